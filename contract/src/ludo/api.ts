import { z } from 'zod';

import {
  defineCommand,
  defineEvent,
  defineRoute,
  idempotencyKeySchema,
  idSchema,
  type RateLimit,
} from '../core';
import { userSummarySchema, type UserSummary } from '../users';
import { LUDO_SEAT_COUNT, LUDO_TOKEN_COUNT, ludoBoardSchema } from './board';
import type { LudoStep } from './rules';

export const LUDO_HOST_SEAT = 0;
export const LUDO_MAX_INVITEE_COUNT = LUDO_SEAT_COUNT - 1;
export const LUDO_TURN_TIMEOUT_MS = 20_000;

const INVITATION_RATE_LIMIT: RateLimit = { name: 'ludoInvite', points: 20, durationSeconds: 600 };

const playerSchema = z.object({
  seat: z.int(),
  /** Null for a member whom the viewer may not see. */
  user: userSummarySchema.nullable(),
  status: z.enum(['invited', 'joined', 'resigned']),
});

/** The part of a match that every roll and move changes. */
const positionSchema = z.object({
  version: z.int(),
  board: ludoBoardSchema,
  /** The seats that the turn timer plays for after a short wait. */
  awaySeats: z.array(z.int()),
  /** A duration, because a device's clock can be wrong. */
  turnRemainingMs: z.int(),
});

const matchSchema = z.object({
  id: idSchema,
  state: z.enum(['waiting', 'playing', 'finished']),
  players: z.array(playerSchema),
  ownSeat: z.int(),
  ownPoints: z.int(),
  /** Null in the lobby. */
  position: positionSchema.nullable(),
});

export type LudoPlayer = z.infer<typeof playerSchema>;
export type LudoPosition = z.infer<typeof positionSchema>;
export type LudoMatch = z.infer<typeof matchSchema>;

export interface LudoUpdate {
  matchId: string;
  steps: LudoStep[];
  position: LudoPosition;
}

const matchParamsSchema = z.object({ matchId: idSchema });
/** `version` makes a repeated or late command fail instead of playing the next turn. */
const turnSchema = matchParamsSchema.extend({ version: z.int() });

export const ludoRoutes = {
  /** The viewer's invitations, lobbies and running matches, newest first. */
  listOpen: defineRoute({
    method: 'GET',
    path: '/ludo/matches',
    access: 'member',
    response: z.array(matchSchema),
    isMemoryOnly: true,
  }),
  get: defineRoute({
    method: 'GET',
    path: '/ludo/matches/:matchId',
    access: 'member',
    params: matchParamsSchema,
    response: matchSchema,
    isMemoryOnly: true,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/ludo/matches',
    access: 'activeMember',
    body: z.object({
      idempotencyKey: idempotencyKeySchema,
      inviteeIds: z
        .array(idSchema)
        .min(1)
        .max(LUDO_MAX_INVITEE_COUNT)
        .refine(ids => new Set(ids).size === ids.length, 'inviteeIds must be distinct'),
    }),
    response: matchSchema,
    rateLimit: INVITATION_RATE_LIMIT,
  }),
  accept: defineRoute({
    method: 'POST',
    path: '/ludo/matches/:matchId/accept',
    access: 'activeMember',
    params: matchParamsSchema,
  }),
  start: defineRoute({
    method: 'POST',
    path: '/ludo/matches/:matchId/start',
    access: 'activeMember',
    params: matchParamsSchema,
  }),
  /** Declines an invitation, leaves a lobby, closes it as its host, or resigns. */
  leave: defineRoute({
    method: 'POST',
    path: '/ludo/matches/:matchId/leave',
    access: 'member',
    params: matchParamsSchema,
  }),
  /** The first caller opens a lobby for the same players, and later callers join it. */
  rematch: defineRoute({
    method: 'POST',
    path: '/ludo/matches/:matchId/rematch',
    access: 'activeMember',
    params: matchParamsSchema,
    response: matchSchema,
    rateLimit: INVITATION_RATE_LIMIT,
  }),
};

export const ludoCommands = {
  roll: defineCommand({ name: 'ludo.roll', access: 'activeMember', payload: turnSchema }),
  move: defineCommand({
    name: 'ludo.move',
    access: 'activeMember',
    payload: turnSchema.extend({
      tokenIndex: z
        .int()
        .min(0)
        .max(LUDO_TOKEN_COUNT - 1),
    }),
  }),
};

export const ludoEvents = {
  invited: defineEvent<{ matchId: string; inviter: UserSummary }>('ludo.invited'),
  started: defineEvent<{ matchId: string }>('ludo.started'),
  played: defineEvent<LudoUpdate>('ludo.played'),
  /** The state or the players changed. Each viewer refetches, since each sees other names. */
  changed: defineEvent<{ matchId: string }>('ludo.changed'),
};
