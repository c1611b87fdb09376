import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { authEvents, authRoutes, userRoutes } from '@diwan/contract';

import { buildAccount } from '../../../test/app/builders';
import { emitEvent, mockRoute } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';

test('an address with a dotless i gets an inline error', async () => {
  const { navigate } = await renderApp({ account: null });
  await navigate('Email');

  fireEvent.changeText(screen.getByLabelText('Email address'), 'aydın@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByText(/in English letters/)).toBeOnTheScreen();
});

test('a code pasted in Arabic-Indic digits is sent in ASCII', async () => {
  const verify = mockRoute(authRoutes.verifyEmailSignIn, {
    token: 'token',
    account: buildAccount(),
  });
  const { navigate } = await renderApp({ account: null });
  await navigate('Code', { email: 'rojin@example.com' });

  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '\u200f٠٤٨ ٢٩١');

  await screen.findByRole('tab', { name: 'Rooms' });
  expect(verify.mock.lastCall[0].body.code).toBe('048291');
});

test('profile setup uploads only the public half of the key pair', async () => {
  const account = buildAccount();
  const createProfile = mockRoute(userRoutes.createProfile, account);
  await renderApp({ account: { ...account, profile: null } });

  fireEvent.changeText(screen.getByLabelText('Display name'), 'Rojîn');
  fireEvent.changeText(screen.getByLabelText('Handle'), 'rojin');
  fireEvent.press(screen.getByRole('radio', { name: 'Bakur' }));
  fireEvent.press(screen.getByRole('button', { name: 'Enter Dîwan' }));

  await screen.findByRole('tab', { name: 'Rooms' });
  expect(createProfile.mock.lastCall[0].body).toEqual({
    displayName: 'Rojîn',
    handle: 'rojin',
    region: 'bakur',
    language: 'en',
    theme: 0,
    publicKey: expect.stringMatching(/^.{43}=$/),
  });
});

test('a revoked session returns to Welcome', async () => {
  await renderApp();

  await emitEvent(authEvents.sessionRevoked, { reason: 'revoked' });

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

test('choosing Sorani reloads right to left', async () => {
  const { platform } = await renderApp({ account: null });

  fireEvent.press(screen.getByRole('radio', { name: 'سۆرانی' }));

  await waitFor(() =>
    expect(platform.layoutDirection.reloadWithDirection.mock.calls).toEqual([[true]]),
  );
});
