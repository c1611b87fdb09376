import type { ReceiptVerifier } from '../../server/src/adapters/purchases/ReceiptVerifier';

export const fakeReceiptVerifier: ReceiptVerifier = { verify: () => Promise.resolve(null) };
