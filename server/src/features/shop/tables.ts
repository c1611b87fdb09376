import type { ProductId } from '@diwan/contract';

export interface ShopTables {
  purchases: { transactionId: string; userId: string; productId: ProductId };
}
