import type { ReceiptVerifier } from './ReceiptVerifier';

/** Production takes no billing vendor, so no receipt is valid. */
export const rejectingReceiptVerifier: ReceiptVerifier = { verify: () => Promise.resolve(null) };
