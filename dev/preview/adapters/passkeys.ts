import { passkeyAssertionSchema, passkeyAttestationSchema } from '@diwan/contract';

import { PasskeyError, type Passkeys } from '../../../src/platform/passkeys';

function serializeCredential(credential: Credential | null): unknown {
  return (credential as PublicKeyCredential).toJSON();
}

/** A browser reports a cancellation and a missing passkey alike. */
function handleError(error: Error): null {
  if (error.name === 'NotAllowedError') return null;
  throw new PasskeyError(
    error.name === 'InvalidStateError' ? 'PASSKEY_EXISTS' : 'PASSKEY_UNAVAILABLE',
    error,
  );
}

export function createPasskeys(): Passkeys {
  return {
    isAvailable: async () =>
      isSecureContext && PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
    create: options =>
      navigator.credentials
        .create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options) })
        .then(
          credential => passkeyAttestationSchema.parse(serializeCredential(credential)),
          handleError,
        ),
    get: options =>
      navigator.credentials
        .get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options) })
        .then(
          credential => passkeyAssertionSchema.parse(serializeCredential(credential)),
          handleError,
        ),
  };
}
