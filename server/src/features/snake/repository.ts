import { sql, type SelectQueryBuilder } from 'kysely';

import type { SnakeLeaderboardEntry, SnakeStanding } from '@diwan/contract';

import { isVisibleTo, selectHiddenUserIds, type Database } from '../../core';
import type { Tables } from '../../database/schema';
import { selectUserSummary } from '../users';
import type { SnakeTables } from './tables';

function selectVisibleScores(
  db: Database,
  viewerId: string,
  month: string,
): SelectQueryBuilder<Tables, 'snakeScores', object> {
  return db
    .selectFrom('snakeScores')
    .where('month', '=', month)
    .where(isVisibleTo(viewerId, { userIdColumn: 'snakeScores.userId', scope: 'identity' }));
}

/** Resolves to true when `row.score` is the member's best of the month. */
export async function upsertBestScore(
  db: Database,
  row: SnakeTables['snakeScores'],
): Promise<boolean> {
  const written = await db
    .insertInto('snakeScores')
    .values(row)
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'month'])
        .doUpdateSet({ score: row.score })
        .where('snakeScores.score', '<', row.score),
    )
    .returning('score')
    .executeTakeFirst();
  return written !== undefined;
}

/** Equal scores share a rank. */
export function listTopScores(
  db: Database,
  viewerId: string,
  { month, limit }: { month: string; limit: number },
): Promise<SnakeLeaderboardEntry[]> {
  const topScores = selectVisibleScores(db, viewerId, month)
    .select(['userId', 'score'])
    .orderBy('score', 'desc')
    .orderBy('userId')
    .limit(limit);
  return db
    .selectFrom(topScores.as('top'))
    .innerJoin('users', 'users.id', 'top.userId')
    .select([
      'score',
      selectUserSummary().as('user'),
      sql<number>`rank() OVER (ORDER BY score DESC)`.as('rank'),
    ])
    .orderBy('score', 'desc')
    .orderBy('userId')
    .execute();
}

export async function findStanding(
  db: Database,
  userId: string,
  month: string,
): Promise<SnakeStanding | null> {
  const own = await db
    .selectFrom('snakeScores')
    .select('score')
    .where('userId', '=', userId)
    .where('month', '=', month)
    .executeTakeFirst();
  if (!own) return null;

  // The few members whom `isVisibleTo` hides are excluded as a set, since testing each higher score is slow.
  const { higherCount } = await db
    .selectFrom('snakeScores')
    .select(db.fn.countAll<number>().as('higherCount'))
    .where('month', '=', month)
    .where('score', '>', own.score)
    .where('userId', 'not in', selectHiddenUserIds(userId))
    .executeTakeFirstOrThrow();
  return { score: own.score, rank: higherCount + 1 };
}

export async function deleteExpiredRows(db: Database, month: string, now: Date): Promise<void> {
  await db.deleteFrom('snakeScores').where('month', '<', month).execute();
  await db.deleteFrom('snakePlayerCounts').where('expiresAt', '<', now).execute();
}

export async function upsertPlayerCount(
  db: Database,
  row: SnakeTables['snakePlayerCounts'],
): Promise<void> {
  await db
    .insertInto('snakePlayerCounts')
    .values(row)
    .onConflict(conflict => conflict.column('nodeId').doUpdateSet(row))
    .execute();
}

export async function countPlayersOnOtherNodes(
  db: Database,
  nodeId: string,
  now: Date,
): Promise<number> {
  const { playerCount } = await db
    .selectFrom('snakePlayerCounts')
    .select(sql<number>`coalesce(sum(player_count), 0)`.as('playerCount'))
    .where('nodeId', '<>', nodeId)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return playerCount;
}

export async function listActiveUserIds(db: Database, userIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('status', '=', 'active')
    .execute();
  return rows.map(row => row.id);
}

export function listBlocksAmong(
  db: Database,
  userIds: string[],
): Promise<{ blockerId: string; blockedId: string }[]> {
  return db
    .selectFrom('blocks')
    .select(['blockerId', 'blockedId'])
    .where('blockerId', 'in', userIds)
    .where('blockedId', 'in', userIds)
    .execute();
}
