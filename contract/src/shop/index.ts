import { z } from 'zod';

import { defineRoute } from '../core';
import type { ItemId } from '../items';

export * from './errors';

const MAX_RECEIPT_LENGTH = 32_000;

export const PRODUCT_IDS = [
  'remove_ads',
  'frame_sun',
  'frame_simurgh',
  'frame_starlight',
  'frame_coins',
  'effect_eagle',
  'effect_roses',
] as const;

export const productIdSchema = z.enum(PRODUCT_IDS);
export type ProductId = z.infer<typeof productIdSchema>;

/** The item that a product grants. Money buys no points and no boxes. */
export const PRODUCT_ITEM_IDS: Record<ProductId, ItemId | null> = {
  remove_ads: null,
  frame_sun: 'sun',
  frame_simurgh: 'simurgh',
  frame_starlight: 'starlight',
  frame_coins: 'coins',
  effect_eagle: 'eagle',
  effect_roses: 'roses',
};

export const purchasesSchema = z.object({ productIds: z.array(productIdSchema) });
export type Purchases = z.infer<typeof purchasesSchema>;

export const shopRoutes = {
  listPurchases: defineRoute({
    method: 'GET',
    path: '/me/purchases',
    access: 'member',
    response: purchasesSchema,
  }),
  /** Open to a suspended member too, because the vendor has already taken the payment. */
  redeemReceipt: defineRoute({
    method: 'POST',
    path: '/me/purchases',
    access: 'member',
    body: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
    response: purchasesSchema,
    rateLimit: { name: 'receipt', points: 60, durationSeconds: 60 },
  }),
};
