import * as NativePasskeys from 'react-native-passkeys';

import { createPasskeys } from './passkeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));

const createError = (code, message) => Object.assign(new Error(message), { code });

test.each([
  ['iOS', 'ERR_USER_CANCELLED', 'User cancelled the passkey interaction'],
  ['Android', 'Passkey Get', 'UserCancelled'],
])('a cancellation on %s resolves to null', async (_platform, code, message) => {
  NativePasskeys.get.mockRejectedValue(createError(code, message));

  expect(await createPasskeys().get({})).toBeNull();
});

test.each([
  ['get', 'Passkey Get', 'NoCredentials', 'PASSKEY_NOT_FOUND'],
  [
    'create',
    'Passkey Create',
    'DomError: InvalidStateError - Excluded credential',
    'PASSKEY_EXISTS',
  ],
  ['create', 'ERR_BIOMETRIC', 'Biometrics must be enabled', 'PASSKEY_UNAVAILABLE'],
])('%s maps %s (%s) to %s', async (method, code, message, expectedCode) => {
  NativePasskeys[method].mockRejectedValue(createError(code, message));

  await expect(createPasskeys()[method]({})).rejects.toMatchObject({ code: expectedCode });
});
