import { sql } from 'kysely';

import type { Page, Person, ProfileDetails, UserSummary } from '@diwan/contract';

import { buildPage, isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../core';
import { selectUserSummary } from '../users';
import { FOLLOWER_COUNT, isFollowerOf, selectPeople } from './personQuery';

const SEQUENCE_NUMBER = sql<number>`follows.sequence_number`;

export interface FollowListQuery {
  viewerId: string;
  userId: string;
  relation: 'followers' | 'following' | 'friends';
  cursor?: string;
}

function buildPersonPage(rows: { person: Person; cursor: string | number }[]): Page<Person> {
  const page = buildPage(rows, row => String(row.cursor));
  return { ...page, items: page.items.map(row => row.person) };
}

export async function findPerson(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<Person | undefined> {
  const row = await selectPeople(db, viewerId, 'identity')
    .where('users.id', '=', userId)
    .executeTakeFirst();
  return row?.person;
}

export function findProfileDetails(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<Omit<ProfileDetails, 'hostedRoom'> | undefined> {
  return db
    .selectFrom('users')
    .select([
      'region',
      sql<number>`users.post_count`.as('postCount'),
      FOLLOWER_COUNT.as('followerCount'),
      sql<number>`users.following_count`.as('followingCount'),
    ])
    .where('id', '=', userId)
    .where(isVisibleTo(viewerId, { userIdColumn: 'users.id', scope: 'profile' }))
    .executeTakeFirst();
}

export async function listFollows(
  db: Database,
  { viewerId, userId, relation, cursor }: FollowListQuery,
): Promise<Page<Person>> {
  const [ownerColumn, listedColumn] =
    relation === 'followers'
      ? (['follows.followeeId', 'follows.followerId'] as const)
      : (['follows.followerId', 'follows.followeeId'] as const);
  // Other members' lists would reveal the connections that a followers-only profile hides.
  const scope = userId === viewerId ? 'identity' : 'profile';
  const rows = await selectPeople(db, viewerId, scope)
    .innerJoin('follows', listedColumn, 'users.id')
    .select(SEQUENCE_NUMBER.as('cursor'))
    .where(ownerColumn, '=', userId)
    .$if(relation === 'friends', query => query.where(isFollowerOf(userId)))
    .$if(cursor !== undefined, query => query.where(SEQUENCE_NUMBER, '<', Number(cursor)))
    .orderBy(SEQUENCE_NUMBER, 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPersonPage(rows);
}

export async function listFollowRequests(
  db: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Person>> {
  const query = selectPeople(db, userId, 'identity')
    .innerJoin('followRequests', 'followRequests.followerId', 'users.id')
    .select('followRequests.id as cursor')
    .where('followRequests.followeeId', '=', userId)
    .orderBy('followRequests.id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  return buildPersonPage(
    await (cursor ? query.where('followRequests.id', '<', cursor) : query).execute(),
  );
}

/** The one read that passes a block: without a name, the blocker could not lift it. */
export async function listBlocked(
  db: Database,
  blockerId: string,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const query = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(selectUserSummary().as('user'))
    .where('blockerId', '=', blockerId)
    .where('users.status', '<>', 'deleted')
    .orderBy('blockedId')
    .limit(PAGE_QUERY_LIMIT);
  const rows = await (cursor ? query.where('blockedId', '>', cursor) : query).execute();
  // The block also applies to the avatar's file.
  const users = rows.map(row => ({ ...row.user, avatarUrl: null }));
  return buildPage(users, user => user.id);
}
