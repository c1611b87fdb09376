import { shopRoutes } from '@diwan/contract';

import { useApiQuery } from '../../api';

/** Refreshes the cached purchases at each start, so that an `AdCard` needs no request of its own. */
export function PurchaseSync(): null {
  useApiQuery(shopRoutes.listPurchases, {});
  return null;
}
