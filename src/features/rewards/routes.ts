import type { DrawnItem, ItemId } from '@diwan/contract';

export interface RewardsRoutes {
  Rewards: undefined;
  /** `prize` is a number of points, or an item. */
  Prize: { prize: number | DrawnItem };
  /** `itemId` is the item to preview first. */
  Inventory: { itemId?: ItemId } | undefined;
  PointsHistory: undefined;
}
