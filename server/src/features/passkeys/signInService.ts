import { verifyAuthenticationResponse } from '@simplewebauthn/server';

import {
  PASSKEY_CHALLENGE_TTL_MS,
  type PasskeyAssertion,
  type PasskeyRequestOptions,
  type SignInResult,
} from '@diwan/contract';

import type { ServerContext } from '../../core';
import { createSession } from '../auth';
import { buildExpectations, completeCredential, createChallenge, rejectPasskey } from './ceremony';
import { getRelyingPartyId } from './relyingParty';
import { findUsablePasskey, updateSignatureCount } from './repository';

/** Names no account: the phone offers the passkeys that it holds for this host. */
export async function startSignIn(context: ServerContext): Promise<PasskeyRequestOptions> {
  return {
    challenge: await createChallenge(context, null),
    rpId: getRelyingPartyId(context.config),
    userVerification: 'required',
    timeout: PASSKEY_CHALLENGE_TTL_MS,
  };
}

export async function finishSignIn(
  context: ServerContext,
  { credential, deviceName }: { credential: PasskeyAssertion; deviceName: string },
): Promise<SignInResult> {
  const passkey = (await findUsablePasskey(context.db, credential.id)) ?? rejectPasskey();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...buildExpectations(context, null),
    response: completeCredential(credential),
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.signatureCount,
    },
  }).catch(rejectPasskey);
  if (!verified) rejectPasskey();

  await updateSignatureCount(context.db, passkey.id, authenticationInfo.newCounter);
  return createSession(context, passkey.userId, deviceName);
}
