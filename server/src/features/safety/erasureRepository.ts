import type { Database } from '../../core';
import type { SafetyTables } from './tables';

export type PendingErasure = SafetyTables['pendingErasures'];

/** Resolves to false when the account's erasure is already pending. */
export async function insertPendingErasure(
  db: Database,
  erasure: PendingErasure,
): Promise<boolean> {
  const row = await db
    .insertInto('pendingErasures')
    .values(erasure)
    .onConflict(conflict => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  return row !== undefined;
}

export function listPendingErasures(
  db: Database,
  requestedBefore: Date,
): Promise<PendingErasure[]> {
  return db
    .selectFrom('pendingErasures')
    .selectAll()
    .where('requestedAt', '<=', requestedBefore)
    .orderBy('requestedAt')
    .execute();
}

/** Leaves out the files of sent chat messages, which stay readable to their recipients. */
export async function listErasableMediaIds(db: Database, ownerId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('media')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where(expression => expression('purpose', '<>', 'chat').or('isAttached', '=', false))
    .execute();
  return rows.map(row => row.id);
}

/** Every other row of the account goes with this one, through its foreign keys. */
export async function deletePrivateProfile(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('privateProfiles').where('userId', '=', userId).execute();
}
