import type { FollowPair } from '@diwan/contract';

import { createId, type Database } from '../../core';

export interface BlockPair {
  blockerId: string;
  blockedId: string;
}

/**
 * Serializes the follows and blocks between two members, so that no follow outlives a block.
 * The fixed order prevents a deadlock. Resolves to false unless both members exist.
 */
export async function lockUserPair(
  db: Database,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [userId, otherId])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.length === 2;
}

export async function isFollowing(
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('follows')
    .select('followerId')
    .where(({ and }) => and({ followerId, followeeId }))
    .executeTakeFirst();
  return row !== undefined;
}

export async function areFriends(db: Database, userId: string, otherId: string): Promise<boolean> {
  return (await isFollowing(db, userId, otherId)) && isFollowing(db, otherId, userId);
}

export async function insertFollow(db: Database, pair: FollowPair, createdAt: Date): Promise<void> {
  await db
    .insertInto('follows')
    .values({ ...pair, createdAt })
    .execute();
}

export async function insertFollowRequest(db: Database, pair: FollowPair): Promise<void> {
  await db
    .insertInto('followRequests')
    .values({ ...pair, id: createId() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Resolves to true when the row existed. */
export async function deleteFollowRow(
  db: Database,
  table: 'follows' | 'followRequests',
  pair: FollowPair,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom(table)
    .where(({ and }) => and(pair))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function insertBlock(db: Database, pair: BlockPair): Promise<void> {
  await db
    .insertInto('blocks')
    .values(pair)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Resolves to true when the block existed. */
export async function deleteBlock(db: Database, pair: BlockPair): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('blocks')
    .where(({ and }) => and(pair))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
