import type { Purchases } from '@diwan/contract';

import type { Database } from '../../core';
import type { ShopTables } from './tables';

/** Resolves to the id of the member who redeemed the transaction first. */
export async function upsertPurchase(
  db: Database,
  purchase: ShopTables['purchases'],
): Promise<string> {
  const row = await db
    .insertInto('purchases')
    .values(purchase)
    .onConflict(conflict =>
      conflict.column('transactionId').doUpdateSet({ transactionId: purchase.transactionId }),
    )
    .returning('userId')
    .executeTakeFirstOrThrow();
  return row.userId;
}

export async function listPurchases(db: Database, userId: string): Promise<Purchases> {
  const rows = await db
    .selectFrom('purchases')
    .select('productId')
    .distinct()
    .where('userId', '=', userId)
    .orderBy('productId')
    .execute();
  return { productIds: rows.map(row => row.productId) };
}
