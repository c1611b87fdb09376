import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

import type { Page, Person } from '@diwan/contract';

import { isVisibleTo, type Database } from '../../core';
import type { Tables } from '../../database/schema';
import { selectUserSummary } from '../users';

export const FOLLOWER_COUNT = sql<number>`users.follower_count`;

// OFFSET 0 keeps each test an index lookup. Otherwise PostgreSQL first hashes all the viewer's follows.
export function isFollowedBy(viewerId: string): RawBuilder<SqlBool> {
  return sql`EXISTS (SELECT FROM follows own WHERE own.follower_id = ${viewerId} AND own.followee_id = users.id OFFSET 0)`;
}

export function isFollowerOf(viewerId: string): RawBuilder<SqlBool> {
  return sql`EXISTS (SELECT FROM follows own WHERE own.followee_id = ${viewerId} AND own.follower_id = users.id OFFSET 0)`;
}

/** The `users` rows that `viewerId` may see in `scope`, each as a `Person`. */
export function selectPeople(
  db: Database,
  viewerId: string,
  scope: 'identity' | 'profile',
): SelectQueryBuilder<Tables, 'users', { person: Person }> {
  const person = sql<Person>`${selectUserSummary()}::jsonb || jsonb_build_object(
    'followStatus', CASE
      WHEN ${isFollowedBy(viewerId)} THEN 'following'
      WHEN EXISTS (
        SELECT FROM follow_requests own WHERE own.follower_id = ${viewerId} AND own.followee_id = users.id
      ) THEN 'requested'
      ELSE 'none'
    END,
    'isFollower', ${isFollowerOf(viewerId)},
    'requiresApproval',
      (SELECT profile_visibility = 'followers' FROM private_profiles WHERE user_id = users.id)
  )`;
  return db
    .selectFrom('users')
    .select(person.as('person'))
    .where(isVisibleTo(viewerId, { userIdColumn: 'users.id', scope }));
}

export function buildSinglePage(rows: { person: Person }[]): Page<Person> {
  return { items: rows.map(row => row.person), nextCursor: null };
}
