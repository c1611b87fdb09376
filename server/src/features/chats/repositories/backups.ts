import { sql, type Insertable } from 'kysely';

import type { Backup } from '@diwan/contract';

import type { Database } from '../../../core';
import type { ChatsTables } from '../tables';

export async function listBackups(db: Database, userId: string): Promise<Backup[]> {
  const rows = await db
    .selectFrom('backups')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .execute();
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function insertBackup(
  db: Database,
  backup: Insertable<ChatsTables['backups']>,
): Promise<void> {
  await db.insertInto('backups').values(backup).execute();
}

/** Deletes the backups that hold no key outside `keyIds`. */
export async function deleteCoveredBackups(
  db: Database,
  userId: string,
  keyIds: string[],
): Promise<void> {
  await db
    .deleteFrom('backups')
    .where('userId', '=', userId)
    .where(sql<boolean>`key_ids <@ ${keyIds}::text[]`)
    .execute();
}

export async function deleteBackup(db: Database, userId: string, backupId: string): Promise<void> {
  await db.deleteFrom('backups').where('userId', '=', userId).where('id', '=', backupId).execute();
}
