import type { ProductId } from '@diwan/contract';

export interface StoreProduct {
  id: ProductId;
  /** Formatted by the vendor, with its currency. */
  price: string;
}

/** `pending`: the vendor awaits the payment, and `restore` returns the receipt once it is made. */
export type PurchaseOutcome =
  { status: 'purchased'; receipt: string } | { status: 'pending' | 'cancelled' | 'failed' };

/** The billing vendor on this device. Only the server decides what a receipt grants. */
export interface Store {
  products(): Promise<StoreProduct[]>;
  purchase(id: ProductId): Promise<PurchaseOutcome>;
  /** Resolves to the receipt of every completed purchase. */
  restore(): Promise<string[]>;
}
