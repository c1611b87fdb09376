import { randomUUID } from 'expo-crypto';

import { PRODUCT_IDS, type ProductId } from '@diwan/contract';

import type { PurchaseOutcome, Store, StoreProduct } from '../../src/platform/store';
import { createFakeReceipt } from './fakeReceiptVerifier';

type NextStatuses = Partial<Record<ProductId, PurchaseOutcome['status']>>;

/** Sells every product without payment. A pending purchase is complete by the next `restore`. */
export class FakeStore implements Store {
  private readonly receipts = new Map<ProductId, string>();

  /** `nextStatuses` decides the next attempt to buy a product. Any other attempt succeeds. */
  constructor(readonly nextStatuses: NextStatuses = {}) {}

  async products(): Promise<StoreProduct[]> {
    return PRODUCT_IDS.map(id => ({ id, price: id === 'remove_ads' ? '€4.99' : '€1.99' }));
  }

  async purchase(id: ProductId): Promise<PurchaseOutcome> {
    const status = this.nextStatuses[id] ?? 'purchased';
    delete this.nextStatuses[id];
    if (status === 'cancelled' || status === 'failed') return { status };

    const receipt = this.receipts.get(id) ?? createFakeReceipt(id, randomUUID());
    this.receipts.set(id, receipt);
    return status === 'pending' ? { status } : { status, receipt };
  }

  async restore(): Promise<string[]> {
    return [...this.receipts.values()];
  }
}
