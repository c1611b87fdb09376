import { verifyRegistrationResponse } from '@simplewebauthn/server';

import {
  MAX_PASSKEYS_PER_ACCOUNT,
  PASSKEY_CHALLENGE_TTL_MS,
  type Passkey,
  type PasskeyAttestation,
  type PasskeyCreationOptions,
} from '@diwan/contract';

import { AppError, createId, type ServerContext } from '../../core';
import { getAccount } from '../users';
import { buildExpectations, completeCredential, createChallenge, rejectPasskey } from './ceremony';
import { getRelyingPartyId } from './relyingParty';
import { insertPasskey, listPasskeyRows, type PasskeyRow } from './repository';

/** ES256 and RS256. */
const ALGORITHM_IDS = [-7, -257];

function mapPasskey({ id, deviceName, createdAt }: PasskeyRow): Passkey {
  return { id, deviceName, createdAt: createdAt.toISOString() };
}

function assertBelowLimit(passkeys: PasskeyRow[]): void {
  if (passkeys.length >= MAX_PASSKEYS_PER_ACCOUNT)
    throw new AppError(
      'PASSKEY_LIMIT_REACHED',
      `An account holds at most ${MAX_PASSKEYS_PER_ACCOUNT} passkeys`,
    );
}

export async function listPasskeys(context: ServerContext, userId: string): Promise<Passkey[]> {
  return (await listPasskeyRows(context.db, userId)).map(mapPasskey);
}

export async function startRegistration(
  context: ServerContext,
  userId: string,
): Promise<PasskeyCreationOptions> {
  const passkeys = await listPasskeyRows(context.db, userId);
  assertBelowLimit(passkeys);
  // The phone's password manager stores and syncs this name, so it is the handle and not the email address.
  const name = (await getAccount(context.db, userId)).profile?.handle ?? userId;

  return {
    challenge: await createChallenge(context, userId),
    rp: { id: getRelyingPartyId(context.config), name: 'Dîwan' },
    user: { id: Buffer.from(userId).toString('base64url'), name, displayName: name },
    pubKeyCredParams: ALGORITHM_IDS.map(alg => ({ type: 'public-key', alg })),
    excludeCredentials: passkeys.map(({ credentialId }) => ({
      type: 'public-key',
      id: credentialId,
    })),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    timeout: PASSKEY_CHALLENGE_TTL_MS,
  };
}

export async function finishRegistration(
  context: ServerContext,
  userId: string,
  { credential, deviceName }: { credential: PasskeyAttestation; deviceName: string },
): Promise<Passkey> {
  assertBelowLimit(await listPasskeyRows(context.db, userId));
  const { registrationInfo } = await verifyRegistrationResponse({
    ...buildExpectations(context, userId),
    response: completeCredential(credential),
    supportedAlgorithmIDs: ALGORITHM_IDS,
  }).catch(rejectPasskey);
  if (!registrationInfo) rejectPasskey();

  const passkey = {
    id: createId(),
    userId,
    credentialId: registrationInfo.credential.id,
    publicKey: Buffer.from(registrationInfo.credential.publicKey),
    signatureCount: registrationInfo.credential.counter,
    deviceName,
    createdAt: context.clock.getNow(),
  };
  if (!(await insertPasskey(context.db, passkey))) rejectPasskey();
  return mapPasskey(passkey);
}
