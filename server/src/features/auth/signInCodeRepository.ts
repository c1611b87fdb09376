import { SIGN_IN_CODE_MAX_ATTEMPTS } from '@diwan/contract';

import type { Database } from '../../core';

export async function replaceSignInCode(
  db: Database,
  code: { emailHash: string; codeHash: string; expiresAt: Date },
): Promise<void> {
  const values = { ...code, attemptCount: 0 };
  await db
    .insertInto('signInCodes')
    .values(values)
    .onConflict(conflict => conflict.column('emailHash').doUpdateSet(values))
    .execute();
}

/** Resolves to false when the address has no code that is unexpired and has an attempt left. */
export async function recordAttempt(db: Database, emailHash: string, now: Date): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('signInCodes')
    .set(expression => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', SIGN_IN_CODE_MAX_ATTEMPTS)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Resolves to true for exactly one caller with the matching code. */
export async function consumeSignInCode(
  db: Database,
  emailHash: string,
  codeHash: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteExpiredSignInCodes(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
}
