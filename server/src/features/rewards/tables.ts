import type { Generated } from 'kysely';

import type { ItemId, PointReason } from '@diwan/contract';

export interface RewardsTables {
  pointEntries: {
    id: string;
    userId: string;
    amount: number;
    reason: PointReason;
    resourceId: string;
    createdAt: Date;
  };
  inventoryEntries: { userId: string; itemId: ItemId; acquiredAt: Date };
  rewardDraws: {
    id: string;
    userId: string;
    segmentIndex: number | null;
    itemId: ItemId | null;
    isDuplicate: Generated<boolean>;
  };
}
