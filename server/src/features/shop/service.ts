import { PRODUCT_ITEM_IDS, productIdSchema, type Purchases } from '@diwan/contract';

import { AppError, type ServerContext } from '../../core';
import { grantItem } from '../rewards';
import { listPurchases, upsertPurchase } from './repository';

/** Redeeming a receipt again, as a restore does, changes nothing. */
export async function redeemReceipt(
  context: ServerContext,
  userId: string,
  receipt: string,
): Promise<Purchases> {
  const purchase = await context.receiptVerifier.verify(receipt);
  const productId = productIdSchema.safeParse(purchase?.productId).data;
  if (!purchase || !productId)
    throw new AppError('RECEIPT_INVALID', 'The receipt is not a verified purchase of a product');

  await context.db.transaction().execute(async transaction => {
    const { transactionId } = purchase;
    const ownerId = await upsertPurchase(transaction, { transactionId, userId, productId });
    if (ownerId !== userId)
      throw new AppError('RECEIPT_ALREADY_USED', 'Another account redeemed this receipt');

    const itemId = PRODUCT_ITEM_IDS[productId];
    if (itemId) await grantItem(context, transaction, { userId, itemId });
  });
  return listPurchases(context.db, userId);
}
