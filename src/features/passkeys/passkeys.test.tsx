import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { passkeyRoutes } from '@diwan/contract';

import { buildAccount } from '../../../test/app/builders';
import { createFakePlatform } from '../../../test/app/fakes';
import { mockRoute } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';
import { PasskeyError } from '../../platform/passkeys';
import { schedulePasskeyOffer } from './PasskeyOffer';

const REQUEST_OPTIONS = {
  challenge: 'AA',
  rpId: 'diwan.example',
  userVerification: 'required',
  timeout: 1,
};

test('a phone without a passkey is told to continue with email', async () => {
  mockRoute(passkeyRoutes.startSignIn, REQUEST_OPTIONS);
  const { platform } = await renderApp({ account: null });
  platform.passkeys.get.mockRejectedValue(
    new PasskeyError('PASSKEY_NOT_FOUND', new Error('NoCredentials')),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Use a passkey' }));

  expect(await screen.findByText(/has no passkey for Dîwan/)).toBeOnTheScreen();
});

test('a cancelled sign-in sends no credential', async () => {
  mockRoute(passkeyRoutes.startSignIn, REQUEST_OPTIONS);
  const finishSignIn = mockRoute(passkeyRoutes.finishSignIn);
  const { platform } = await renderApp({ account: null });

  fireEvent.press(screen.getByRole('button', { name: 'Use a passkey' }));

  await waitFor(() => expect(platform.passkeys.get).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Use a passkey', busy: false });
  expect(finishSignIn).not.toHaveBeenCalled();
});

test('a scheduled offer appears for a member without a passkey', async () => {
  const account = buildAccount();
  const platform = createFakePlatform();
  platform.passkeys.isAvailable.mockResolvedValue(true);
  mockRoute(passkeyRoutes.list, []);
  schedulePasskeyOffer(account.id);

  await renderApp({ account, platform });

  expect(await screen.findByRole('button', { name: 'Create a passkey' })).toBeOnTheScreen();
});

test('a restored session gets no offer', async () => {
  const { platform } = await renderApp();

  expect(platform.passkeys.isAvailable).not.toHaveBeenCalled();
});
