import { z } from 'zod';

import { defineCommand, defineEvent, defineRoute, timestampSchema } from '../core';
import { userSummarySchema, type UserSummary } from '../users';
import { SNAKE_DIRECTIONS } from './grid';
import type { Snake, SnakeArenaState, SnakeTick } from './state';

export const SNAKE_LEADERBOARD_SIZE = 50;

const standingSchema = z.object({ rank: z.int(), score: z.int() });
const leaderboardEntrySchema = standingSchema.extend({ user: userSummarySchema });
const leaderboardSchema = z.object({
  month: z.string(),
  resetsAt: timestampSchema,
  entries: z.array(leaderboardEntrySchema),
  ownStanding: standingSchema.nullable(),
});

export type SnakeStanding = z.infer<typeof standingSchema>;
export type SnakeLeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;
export type SnakeLeaderboard = z.infer<typeof leaderboardSchema>;

export interface SnakePlayer {
  slot: number;
  user: UserSummary;
}

export interface SnakeResult {
  runId: string;
  score: number;
  durationMs: number;
  /** Granted under the daily cap. */
  points: number;
  isMonthlyBest: boolean;
  standing: SnakeStanding | null;
}

export interface SnakeRunStart {
  runId: string;
  ownSlot: number;
  state: SnakeArenaState;
  players: SnakePlayer[];
}

export const snakeRoutes = {
  getLeaderboard: defineRoute({
    method: 'GET',
    path: '/snake/leaderboard',
    access: 'member',
    query: z.object({ limit: z.coerce.number().int().min(1).max(SNAKE_LEADERBOARD_SIZE) }),
    response: leaderboardSchema,
  }),
  getPlayerCount: defineRoute({
    method: 'GET',
    path: '/snake/player-count',
    access: 'member',
    response: z.object({ playerCount: z.int() }),
    isMemoryOnly: true,
  }),
};

export const snakeCommands = {
  /** The snapshot arrives as `snake.started`, which keeps it in order with the ticks. */
  join: defineCommand({
    name: 'snake.join',
    access: 'activeMember',
    payload: z.object({}),
    rateLimit: { name: 'snakeJoin', points: 60, durationSeconds: 60 },
  }),
  /** `member` spares a query per turn: only a player can turn, and a suspension ends the run. */
  turn: defineCommand({
    name: 'snake.turn',
    access: 'member',
    payload: z.object({ direction: z.enum(SNAKE_DIRECTIONS) }),
    rateLimit: { name: 'snakeTurn', points: 200, durationSeconds: 10 },
  }),
  leave: defineCommand({ name: 'snake.leave', access: 'member', payload: z.object({}) }),
};

export const snakeEvents = {
  started: defineEvent<SnakeRunStart>('snake.started'),
  tick: defineEvent<SnakeTick>('snake.tick'),
  playerJoined: defineEvent<{ snake: Snake; user: UserSummary }>('snake.playerJoined'),
  playerLeft: defineEvent<{ slot: number }>('snake.playerLeft'),
  ended: defineEvent<SnakeResult>('snake.ended'),
};
