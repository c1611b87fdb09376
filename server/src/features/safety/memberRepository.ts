import { sql, type RawBuilder } from 'kysely';

import { buildSearchKey, type ReviewMember, type UserRole } from '@diwan/contract';

import { PAGE_QUERY_LIMIT, type Database } from '../../core';
import type { ReportableContent } from '../posts';
import { selectUserSummary } from '../users';

/** Builds a `ReviewMember` in SQL from the `users` row. */
export function selectReviewMember(): RawBuilder<ReviewMember> {
  return sql<ReviewMember>`${selectUserSummary()}::jsonb || jsonb_build_object('role', users.role, 'status', users.status)`;
}

export async function findReportableUser(
  db: Database,
  userId: string,
): Promise<ReportableContent | undefined> {
  const user = await db
    .selectFrom('users')
    .select('avatarMediaId')
    .where('id', '=', userId)
    .where('status', '<>', 'deleted')
    .executeTakeFirst();
  return (
    user && { authorId: userId, text: '', mediaIds: user.avatarMediaId ? [user.avatarMediaId] : [] }
  );
}

/** Ignores blocks and privacy settings, which must not put a member out of the staff's reach. */
export async function searchMembers(
  db: Database,
  text: string,
  cursor?: string,
): Promise<ReviewMember[]> {
  const key = buildSearchKey(text);
  const members = db
    .selectFrom('users')
    .select(selectReviewMember().as('member'))
    .where(
      key === ''
        ? sql<boolean>`status = 'suspended'`
        : sql<boolean>`status <> 'deleted' AND strpos(search_key, ${key}) > 0`,
    )
    .orderBy('id')
    .limit(PAGE_QUERY_LIMIT);
  const rows = await (cursor ? members.where('id', '>', cursor) : members).execute();
  return rows.map(row => row.member);
}

export async function listStaffIds(db: Database): Promise<string[]> {
  const rows = await db.selectFrom('users').select('id').where('role', '=', 'staff').execute();
  return rows.map(row => row.id);
}

/** Resolves to false when no member with a profile has the address `email`. */
export async function updateRoleByEmail(
  db: Database,
  email: string,
  role: UserRole,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ role })
    .where('id', '=', db.selectFrom('privateProfiles').select('userId').where('email', '=', email))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
