import type { AppFeature } from '../../navigation/AppFeature';
import { PurchaseSync } from './PurchaseSync';

export const shopFeature: AppFeature = { Runtime: PurchaseSync };
