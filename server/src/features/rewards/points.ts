import {
  DAILY_GAME_POINTS_CAP,
  type Page,
  type PointEntry,
  type PointGame,
  type PointReason,
} from '@diwan/contract';

import { buildPage, createId, type Database, type ServerContext } from '../../core';
import {
  findPointAmount,
  insertPointEntry,
  lockBalance,
  selectPointEntries,
  sumGamePoints,
} from './repository';
import { getUtcDay } from './utcDay';

interface NewPointEntry {
  userId: string;
  amount: number;
  reason: PointReason;
  resourceId: string;
}

interface GameAward {
  userId: string;
  game: PointGame;
  /** A non-negative integer. */
  points: number;
  /** Identifies the match or round. */
  resourceId: string;
}

/** A trigger adds `entry.amount` to the balance, and the insert fails if that would go negative. */
export function addPointEntry(
  context: ServerContext,
  transaction: Database,
  entry: NewPointEntry,
): Promise<void> {
  return insertPointEntry(transaction, {
    ...entry,
    id: createId(),
    createdAt: context.clock.getNow(),
  });
}

/**
 * Resolves to the points granted under the daily cap: none for a member who is not active. A second
 * call with the same `userId` and `resourceId` grants nothing and resolves to the first amount.
 * It locks the member's row, so award several members of one transaction in the order of their ids.
 */
export async function awardGamePoints(
  context: ServerContext,
  transaction: Database,
  { userId, game, points, resourceId }: GameAward,
): Promise<number> {
  const balance = await lockBalance(transaction, userId);
  if (balance?.status !== 'active' || points === 0) return 0;

  const entry = { userId, reason: game, resourceId };
  const firstAmount = await findPointAmount(transaction, entry);
  if (firstAmount !== undefined) return firstAmount;

  const { startsAt } = getUtcDay(context.clock.getNow());
  const pointsToday = await sumGamePoints(transaction, userId, startsAt);
  const amount = Math.max(0, Math.min(points, DAILY_GAME_POINTS_CAP - pointsToday));
  await addPointEntry(context, transaction, { ...entry, amount });
  return amount;
}

export async function listPointEntries(
  context: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<PointEntry>> {
  const rows = await selectPointEntries(context.db, userId, cursor);
  const entries = rows.map(({ id, amount, reason, createdAt }) => ({
    id,
    amount,
    reason,
    createdAt: createdAt.toISOString(),
  }));
  return buildPage(entries, entry => entry.id);
}
