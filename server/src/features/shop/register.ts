import { shopRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { listPurchases } from './repository';
import { redeemReceipt } from './service';

export function registerShop({ context, http }: FeatureHost): void {
  http.handle(shopRoutes.listPurchases, ({ userId }) => listPurchases(context.db, userId));
  http.handle(shopRoutes.redeemReceipt, ({ userId, body }) =>
    redeemReceipt(context, userId, body.receipt),
  );
}
