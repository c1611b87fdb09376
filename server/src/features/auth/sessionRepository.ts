import type { Insertable } from 'kysely';

import type { Database } from '../../core';
import type { AccountTables } from '../../database/accountTables';

export async function insertSession(
  db: Database,
  session: Insertable<AccountTables['sessions']>,
): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export async function listSessionIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db.selectFrom('sessions').select('id').where('userId', '=', userId).execute();
  return rows.map(row => row.id);
}

export async function deleteSessions(db: Database, sessionIds: string[]): Promise<void> {
  await db.deleteFrom('sessions').where('id', 'in', sessionIds).execute();
}

export async function deleteSessionsUnusedSince(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('sessions').where('lastUsedAt', '<', cutoff).execute();
}
