import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../../core';
import type { AccountTables } from '../../database/accountTables';

export async function insertSession(
  db: Database,
  session: Insertable<AccountTables['sessions']>,
): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export function listSessions(
  db: Database,
  userId: string,
): Promise<Pick<Selectable<AccountTables['sessions']>, 'id' | 'deviceName' | 'createdAt'>[]> {
  return db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .execute();
}

export async function deleteSessions(db: Database, sessionIds: string[]): Promise<void> {
  await db.deleteFrom('sessions').where('id', 'in', sessionIds).execute();
}

export async function deleteSessionsUnusedSince(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('sessions').where('lastUsedAt', '<', cutoff).execute();
}
