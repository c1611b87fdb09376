import type { ItemId, PointReason } from '@diwan/contract';

import { createId } from '../../../server/src/core';
import { addPointEntry, grantItem } from '../../../server/src/features/rewards';
import { getAccount } from '../../../server/src/features/users';
import { TEST_LOGIN_HANDLES } from './members';
import type { SeedContext } from './SeedContext';

const HOUR_MS = 3_600_000;
const SPARE_ITEM_IDS: ItemId[] = ['leaves', 'river', 'oak', 'pomegranate'];
/** Oldest first. They add up to 350 points. */
const POINT_HISTORY: { hoursAgo: number; reason: PointReason; amount: number }[] = [
  { hoursAgo: 100, reason: 'wheel', amount: 100 },
  { hoursAgo: 99, reason: 'quiz', amount: 45 },
  { hoursAgo: 77, reason: 'ludo', amount: 40 },
  { hoursAgo: 76, reason: 'wheel', amount: 50 },
  { hoursAgo: 53, reason: 'box', amount: -100 },
  { hoursAgo: 53, reason: 'duplicate', amount: 50 },
  { hoursAgo: 29, reason: 'wheel', amount: 100 },
  { hoursAgo: 27, reason: 'snake', amount: 25 },
  { hoursAgo: 1, reason: 'quiz', amount: 40 },
];

export async function seedRewards({ context, members }: SeedContext): Promise<void> {
  const now = context.clock.getNow().getTime();

  for (const handle of TEST_LOGIN_HANDLES) {
    const userId = members[handle].id;
    for (const itemId of SPARE_ITEM_IDS) await grantItem(context, context.db, { userId, itemId });
    for (const { hoursAgo, ...entry } of POINT_HISTORY) {
      const clock = { getNow: () => new Date(now - hoursAgo * HOUR_MS) };
      await addPointEntry({ ...context, clock }, context.db, {
        ...entry,
        userId,
        resourceId: createId(),
      });
    }
  }

  for (const { id: userId } of Object.values(members)) {
    const { profile } = await getAccount(context.db, userId);
    for (const itemId of [profile?.equippedEffectId, profile?.equippedFrameId]) {
      if (itemId) await grantItem(context, context.db, { userId, itemId });
    }
  }
}
