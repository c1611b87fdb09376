import { z } from 'zod';

import {
  createPageSchema,
  defineRoute,
  idempotencyKeySchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../core';
import { effectIdSchema, frameIdSchema, itemIdSchema } from '../items';
import { accountSchema } from '../users';

export const POINT_GAMES = ['snake', 'ludo', 'quiz'] as const;
export const pointReasonSchema = z.enum([...POINT_GAMES, 'wheel', 'box', 'duplicate']);

/** Returned to its owner only. */
export const rewardsSchema = z.object({
  points: z.int(),
  gamePointsToday: z.int(),
  /** Null while today's spin is unused. */
  nextSpinAt: timestampSchema.nullable(),
  /** Newest first. */
  ownedItemIds: z.array(itemIdSchema),
});

export const pointEntrySchema = z.object({
  id: idSchema,
  amount: z.int(),
  reason: pointReasonSchema,
  createdAt: timestampSchema,
});

/** A duplicate is paid out as `DUPLICATE_ITEM_POINTS`. */
export const drawnItemSchema = z.object({ itemId: itemIdSchema, isDuplicate: z.boolean() });

export const wheelSpinSchema = z.object({
  /** An index of `WHEEL_SEGMENTS`. */
  segmentIndex: z.int(),
  /** Null when the segment's prize is points. */
  drawnItem: drawnItemSchema.nullable(),
  rewards: rewardsSchema,
});

export const boxOpeningSchema = z.object({ drawnItem: drawnItemSchema, rewards: rewardsSchema });

/** Null unequips, and an absent field stays as it is. */
export const equipmentChangesSchema = z
  .object({
    equippedFrameId: frameIdSchema.nullable(),
    equippedEffectId: effectIdSchema.nullable(),
  })
  .partial();

export type PointGame = (typeof POINT_GAMES)[number];
export type PointReason = z.infer<typeof pointReasonSchema>;
export type Rewards = z.infer<typeof rewardsSchema>;
export type PointEntry = z.infer<typeof pointEntrySchema>;
export type DrawnItem = z.infer<typeof drawnItemSchema>;
export type WheelSpin = z.infer<typeof wheelSpinSchema>;
export type BoxOpening = z.infer<typeof boxOpeningSchema>;
export type EquipmentChanges = z.infer<typeof equipmentChangesSchema>;

const drawRequestSchema = z.object({ idempotencyKey: idempotencyKeySchema });

export const rewardRoutes = {
  getRewards: defineRoute({
    method: 'GET',
    path: '/me/rewards',
    access: 'member',
    response: rewardsSchema,
  }),
  listPointEntries: defineRoute({
    method: 'GET',
    path: '/me/point-entries',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(pointEntrySchema),
  }),
  spinWheel: defineRoute({
    method: 'POST',
    path: '/me/wheel-spins',
    access: 'activeMember',
    body: drawRequestSchema,
    response: wheelSpinSchema,
  }),
  openBox: defineRoute({
    method: 'POST',
    path: '/me/box-openings',
    access: 'activeMember',
    body: drawRequestSchema,
    response: boxOpeningSchema,
  }),
  updateEquipment: defineRoute({
    method: 'PATCH',
    path: '/me/equipment',
    access: 'activeMember',
    body: equipmentChangesSchema,
    response: accountSchema,
    rateLimit: { name: 'equipment', points: 60, durationSeconds: 60 },
  }),
};
