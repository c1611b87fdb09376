import type { ReceiptVerifier } from '../../server/src/adapters/purchases/ReceiptVerifier';

export function createFakeReceipt(productId: string, transactionId: string): string {
  return `fake:${productId}:${transactionId}`;
}

/** Confirms exactly the receipts that `createFakeReceipt` writes. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verify(receipt) {
    const [, productId, transactionId] = /^fake:(\w+):([\w-]+)$/.exec(receipt) ?? [];
    return productId && transactionId ? { productId, transactionId } : null;
  },
};
