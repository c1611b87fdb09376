import { act, fireEvent, screen } from '@testing-library/react-native';

import { chatRoutes, keyRoutes } from '@diwan/contract';

import { buildPage } from '../../../test/app/builders';
import { buildChat } from '../../../test/app/chatBuilders';
import { mockRoute } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';
import { clearAccountFromDevice } from '../../api';
import { saveSession } from '../../store';
import { loadKeyring } from './keyring';
import { addFailure, getLockoutSeconds, NO_ATTEMPTS } from './restoreAttempts';

describe('the lockout', () => {
  const NOW = 1_800_000_000_000;
  const buildAttempts = (failureCount: number) =>
    Array.from({ length: failureCount }).reduce(attempts => addFailure(attempts, NOW), NO_ATTEMPTS);

  test.each([
    ['four failures', 4, 0, 0],
    ['five failures', 5, 0, 60],
    ['five failures and 60 seconds', 5, 60_000, 0],
    ['five failures and a clock set back by a day', 5, -86_400_000, 0],
    ['ten failures', 10, 0, 60],
  ])('after %s', (_name, failureCount, elapsedMs, expectedSeconds) => {
    expect(getLockoutSeconds(buildAttempts(failureCount), NOW + elapsedMs)).toBe(expectedSeconds);
  });
});

test('a device without the key offers the choice, and creates no key by itself', async () => {
  mockRoute(chatRoutes.listConversations, buildPage());
  const { account, navigate } = await renderApp();

  await navigate('Home', { screen: 'ChatsTab' });

  await screen.findByRole('button', { name: 'Restore backup' });
  expect(screen.getByRole('button', { name: 'Start fresh' })).toBeOnTheScreen();
  expect(await loadKeyring(account.id)).toEqual([]);
});

test('a confirmed sign-out removes the keyring', async () => {
  const { account } = await renderApp(await buildChat());

  await act(() => clearAccountFromDevice(account.id));

  expect(await loadKeyring(account.id)).toEqual([]);
});

test('an account deletion removes the keyring and attachments after a 401 ended the session', async () => {
  const { account, platform } = await renderApp(await buildChat());
  await platform.files.saveFile(`chats/${account.id}/ciphertext`, Uint8Array.of(1));
  await act(() => saveSession(null));

  await act(() => clearAccountFromDevice(account.id));

  expect(await loadKeyring(account.id)).toEqual([]);
  expect(platform.files.savedFiles.size).toBe(0);
});

test.each([
  ['too short', 'short     ', 'short     ', 'Use at least 10 characters.'],
  [
    'repeated differently',
    'a long password',
    'a long passwort',
    'The two passwords are different.',
  ],
])(
  'a password that is %s saves no backup',
  async (_name, password, confirmation, expectedError) => {
    mockRoute(keyRoutes.listBackups, { backups: [] });
    const saveBackup = mockRoute(keyRoutes.saveBackup);
    const { navigate } = await renderApp(await buildChat());
    await navigate('Backup');

    fireEvent.changeText(await screen.findByLabelText('Password'), password);
    fireEvent.changeText(screen.getByLabelText('Repeat the password'), confirmation);
    fireEvent.press(screen.getByRole('button', { name: 'Create backup' }));

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
    expect(saveBackup).not.toHaveBeenCalled();
  },
);
