import type { Database } from '../../core';
import type { PasskeysTables } from './tables';

export type PasskeyRow = PasskeysTables['passkeys'];

export async function insertChallenge(
  db: Database,
  challenge: PasskeysTables['passkeyChallenges'],
): Promise<void> {
  await db.insertInto('passkeyChallenges').values(challenge).execute();
}

/** Resolves to true for at most one caller per challenge. */
export async function consumeChallenge(
  db: Database,
  challenge: string,
  userId: string | null,
  now: Date,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('passkeyChallenges')
    .where('challenge', '=', challenge)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteExpiredChallenges(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('passkeyChallenges').where('expiresAt', '<=', now).execute();
}

/** Resolves to false when the credential id is already registered. */
export async function insertPasskey(db: Database, passkey: PasskeyRow): Promise<boolean> {
  const row = await db
    .insertInto('passkeys')
    .values(passkey)
    .onConflict(conflict => conflict.column('credentialId').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export function listPasskeyRows(db: Database, userId: string): Promise<PasskeyRow[]> {
  return db
    .selectFrom('passkeys')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function findUsablePasskey(
  db: Database,
  credentialId: string,
): Promise<PasskeyRow | undefined> {
  return db
    .selectFrom('passkeys')
    .innerJoin('users', 'users.id', 'passkeys.userId')
    .selectAll('passkeys')
    .where('credentialId', '=', credentialId)
    .where('users.status', '!=', 'deleted')
    .executeTakeFirst();
}

export async function updateSignatureCount(
  db: Database,
  passkeyId: string,
  signatureCount: number,
): Promise<void> {
  await db.updateTable('passkeys').set({ signatureCount }).where('id', '=', passkeyId).execute();
}

export async function deletePasskey(
  db: Database,
  userId: string,
  passkeyId: string,
): Promise<void> {
  await db
    .deleteFrom('passkeys')
    .where('userId', '=', userId)
    .where('id', '=', passkeyId)
    .execute();
}

export async function deletePasskeysOfUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('passkeys').where('userId', '=', userId).execute();
}
