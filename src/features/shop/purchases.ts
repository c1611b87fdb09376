import { rewardRoutes, shopRoutes, type ProductId } from '@diwan/contract';

import { ApiError, callApi, refetchQueries, updateCachedQueries } from '../../api';
import { getPlatform } from '../../platform';

/** `undelivered`: the vendor took the payment, but the server has not confirmed the receipt. */
export type PurchaseNotice =
  | 'purchased'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'undelivered'
  | 'restored'
  | 'nothingToRestore';

async function redeemReceipt(receipt: string): Promise<void> {
  const purchases = await callApi(shopRoutes.redeemReceipt, { body: { receipt } });
  updateCachedQueries(shopRoutes.listPurchases, () => purchases);
  await refetchQueries(rewardRoutes.getRewards);
}

export async function buyProduct(productId: ProductId): Promise<PurchaseNotice> {
  const outcome = await getPlatform().store.purchase(productId);
  if (outcome.status !== 'purchased') return outcome.status;
  try {
    await redeemReceipt(outcome.receipt);
    return 'purchased';
  } catch (error) {
    if (error instanceof ApiError && error.isTransient) return 'undelivered';
    throw error;
  }
}

/** A refused receipt does not stop the others. It rejects the promise after all were sent. */
export async function restorePurchases(): Promise<PurchaseNotice> {
  const receipts = await getPlatform().store.restore();
  const errors: unknown[] = [];
  for (const receipt of receipts) await redeemReceipt(receipt).catch(error => errors.push(error));
  if (errors.length > 0) throw errors[0];
  return receipts.length > 0 ? 'restored' : 'nothingToRestore';
}
