import { sql, type RawBuilder } from 'kysely';

import type { UserSummary } from '@diwan/contract';

import { isVisibleTo, type Database } from '../../core';

/** Builds a `UserSummary` in SQL from the `users` row aliased as `tableName`. */
export function selectUserSummary(tableName = 'users'): RawBuilder<UserSummary> {
  const user = sql.table(tableName);
  return sql<UserSummary>`json_build_object(
    'id', ${user}.id,
    'handle', ${user}.handle,
    'displayName', ${user}.display_name,
    'avatarUrl', '/media/' || ${user}.avatar_media_id,
    'verified', ${user}.verified,
    'equippedFrameId', ${user}.equipped_frame_id
  )`;
}

/** Resolves to undefined when the member does not exist, is deleted, or has a block with `viewerId`. */
export async function findVisibleUser(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<UserSummary | undefined> {
  const row = await db
    .selectFrom('users')
    .select(selectUserSummary().as('user'))
    .where('id', '=', userId)
    .where(isVisibleTo(viewerId, { userIdColumn: 'users.id', scope: 'identity' }))
    .executeTakeFirst();
  return row?.user;
}

/** The members whom `userId` blocks or is blocked by. */
export async function listBlockedUserIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('blocks')
    .select('blockedId as id')
    .where('blockerId', '=', userId)
    .union(db.selectFrom('blocks').select('blockerId as id').where('blockedId', '=', userId))
    .execute();
  return rows.map(row => row.id);
}
