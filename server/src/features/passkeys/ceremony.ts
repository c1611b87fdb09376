import { randomBytes } from 'node:crypto';

import { PASSKEY_CHALLENGE_TTL_MS } from '@diwan/contract';

import { AppError, type ServerContext } from '../../core';
import { getRelyingPartyId, listAllowedOrigins } from './relyingParty';
import { consumeChallenge, insertChallenge } from './repository';

const CHALLENGE_BYTE_COUNT = 32;

interface Expectations {
  expectedChallenge: (challenge: string) => Promise<boolean>;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

/** `userId` is null for a sign-in. */
export async function createChallenge(
  context: ServerContext,
  userId: string | null,
): Promise<string> {
  const challenge = randomBytes(CHALLENGE_BYTE_COUNT).toString('base64url');
  const expiresAt = new Date(context.clock.getNow().getTime() + PASSKEY_CHALLENGE_TTL_MS);
  await insertChallenge(context.db, { challenge, userId, expiresAt });
  return challenge;
}

export function buildExpectations(context: ServerContext, userId: string | null): Expectations {
  return {
    expectedChallenge: challenge =>
      consumeChallenge(context.db, challenge, userId, context.clock.getNow()),
    expectedOrigin: listAllowedOrigins(context.config),
    expectedRPID: getRelyingPartyId(context.config),
    requireUserVerification: true,
  };
}

/** Adds the constant fields that @simplewebauthn/server requires. */
export function completeCredential<Credential extends { id: string }>(
  credential: Credential,
): Credential & { rawId: string; type: 'public-key'; clientExtensionResults: {} } {
  return { ...credential, rawId: credential.id, type: 'public-key', clientExtensionResults: {} };
}

/** One error for every cause, so that a caller cannot tell which credentials exist. */
export function rejectPasskey(): never {
  throw new AppError(
    'PASSKEY_REJECTED',
    'The credential, challenge, origin or signature is invalid',
  );
}
