import {
  convertSnakeScoreToPoints,
  getSnakeSeason,
  isSnakeScorePossible,
  type SnakeLeaderboard,
  type SnakeResult,
} from '@diwan/contract';

import type { ServerContext } from '../../core';
import { awardGamePoints } from '../rewards';
import {
  deleteExpiredRows,
  findStanding,
  listActiveUserIds,
  listTopScores,
  upsertBestScore,
} from './repository';

interface FinishedRun {
  runId: string;
  userId: string;
  score: number;
  durationMs: number;
}

/** The only way onto the leaderboard. No route or command passes it a client's number. */
export async function recordSnakeScore(
  context: ServerContext,
  { runId, userId, score, durationMs }: FinishedRun,
): Promise<SnakeResult> {
  if (!isSnakeScorePossible(score, durationMs))
    throw new RangeError(`A score of ${score} is impossible in ${durationMs} ms`);

  const { month } = getSnakeSeason(context.clock.getNow());
  const reward = await context.db.transaction().execute(async transaction => {
    const isRanked = score > 0 && (await listActiveUserIds(transaction, [userId])).length > 0;
    if (!isRanked) return { points: 0, isMonthlyBest: false };

    const points = await awardGamePoints(context, transaction, {
      userId,
      game: 'snake',
      points: convertSnakeScoreToPoints(score),
      resourceId: runId,
    });
    return { points, isMonthlyBest: await upsertBestScore(transaction, { userId, month, score }) };
  });
  const standing = await findStanding(context.db, userId, month);
  return { runId, score, durationMs, standing, ...reward };
}

export async function getLeaderboard(
  context: ServerContext,
  viewerId: string,
  limit: number,
): Promise<SnakeLeaderboard> {
  const season = getSnakeSeason(context.clock.getNow());
  const [entries, ownStanding] = await Promise.all([
    listTopScores(context.db, viewerId, { month: season.month, limit }),
    findStanding(context.db, viewerId, season.month),
  ]);
  return { ...season, entries, ownStanding };
}

export function purgePastSeasons(context: ServerContext): Promise<void> {
  const now = context.clock.getNow();
  return deleteExpiredRows(context.db, getSnakeSeason(now).month, now);
}
