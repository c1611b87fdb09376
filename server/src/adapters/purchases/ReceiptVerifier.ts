export interface VerifiedPurchase {
  transactionId: string;
  productId: string;
}

export interface ReceiptVerifier {
  /** Resolves to null when the billing vendor does not confirm `receipt`. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}
