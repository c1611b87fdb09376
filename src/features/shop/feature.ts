import type { AppFeature } from '../../navigation/AppFeature';
import { PurchaseSync } from './PurchaseSync';
import { ShopScreen } from './ShopScreen';

export const shopFeature: AppFeature = {
  Runtime: PurchaseSync,
  screens: { Shop: { component: ShopScreen } },
};
