import * as NativePasskeys from 'react-native-passkeys';

import { PasskeyError, type Passkeys } from '../passkeys';

/** The library names the cause in `code` on iOS, and in `message` on Android. */
function handleError(error: Error & { code?: string }): null {
  const description = `${error.code} ${error.message}`;
  if (/USER_CANCELLED|UserCancelled|NotAllowedError/.test(description)) return null;
  if (description.includes('NoCredentials')) throw new PasskeyError('PASSKEY_NOT_FOUND', error);
  if (description.includes('InvalidStateError')) throw new PasskeyError('PASSKEY_EXISTS', error);
  throw new PasskeyError('PASSKEY_UNAVAILABLE', error);
}

export function createPasskeys(): Passkeys {
  return {
    isAvailable: async () => NativePasskeys.isSupported(),
    create: options => NativePasskeys.create(options).catch(handleError),
    get: options => NativePasskeys.get(options).catch(handleError),
  };
}
