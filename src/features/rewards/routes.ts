export interface RewardsRoutes {
  Rewards: undefined;
  Inventory: undefined;
}
