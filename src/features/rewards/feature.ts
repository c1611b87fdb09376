import type { AppFeature } from '../../navigation/AppFeature';
import { InventoryScreen } from './InventoryScreen';
import { PointsHistoryScreen } from './PointsHistoryScreen';
import { PrizeScreen } from './PrizeScreen';
import { RewardsScreen } from './RewardsScreen';

export const rewardsFeature: AppFeature = {
  screens: {
    Rewards: { component: RewardsScreen, path: 'rewards' },
    Prize: { component: PrizeScreen, options: { animation: 'fade' } },
    Inventory: { component: InventoryScreen },
    PointsHistory: { component: PointsHistoryScreen },
  },
};
