import { SNAKE_FOOD_SCORES, SNAKE_TICK_MS } from './state';

const SCORE_PER_POINT = 20;
const MAX_POINTS_PER_RUN = 50;

/** A snake eats at most one food per tick. */
export function isSnakeScorePossible(score: number, durationMs: number): boolean {
  const maxScore = Math.ceil(durationMs / SNAKE_TICK_MS) * SNAKE_FOOD_SCORES.star;
  return Number.isInteger(score) && score >= 0 && score <= maxScore;
}

export function convertSnakeScoreToPoints(score: number): number {
  return Math.min(MAX_POINTS_PER_RUN, Math.floor(score / SCORE_PER_POINT));
}

/** The UTC month of `time` as `YYYY-MM`, and the instant at which it ends. */
export function getSnakeSeason(time: Date): { month: string; resetsAt: string } {
  const end = new Date(Date.UTC(time.getUTCFullYear(), time.getUTCMonth() + 1));
  return { month: time.toISOString().slice(0, 7), resetsAt: end.toISOString() };
}
