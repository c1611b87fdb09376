import { z } from 'zod';

export const FRAME_IDS = [
  'oak',
  'kilim',
  'wheat',
  'river',
  'amber',
  'peaks',
  'turquoise',
  'narcissus',
  'pomegranate',
  'coins',
  'flame',
  'sun',
  'simurgh',
  'starlight',
] as const;
export const EFFECT_IDS = ['leaves', 'snowfall', 'roses', 'daf', 'torch', 'eagle'] as const;
export const RARITIES = ['common', 'rare', 'epic'] as const;

export const frameIdSchema = z.enum(FRAME_IDS);
export const effectIdSchema = z.enum(EFFECT_IDS);
export const itemIdSchema = z.enum([...FRAME_IDS, ...EFFECT_IDS]);

export type FrameId = z.infer<typeof frameIdSchema>;
export type EffectId = z.infer<typeof effectIdSchema>;
export type ItemId = z.infer<typeof itemIdSchema>;
export type Rarity = (typeof RARITIES)[number];

export type Item =
  { id: FrameId; type: 'frame'; rarity: Rarity } | { id: EffectId; type: 'effect'; rarity: Rarity };

const ITEM_RARITIES: Record<ItemId, Rarity> = {
  oak: 'common',
  kilim: 'common',
  wheat: 'common',
  river: 'common',
  amber: 'common',
  peaks: 'common',
  turquoise: 'rare',
  narcissus: 'rare',
  pomegranate: 'rare',
  coins: 'rare',
  flame: 'epic',
  sun: 'epic',
  simurgh: 'epic',
  starlight: 'epic',
  leaves: 'common',
  snowfall: 'common',
  roses: 'rare',
  daf: 'rare',
  torch: 'epic',
  eagle: 'epic',
};

function isFrameId(id: ItemId): id is FrameId {
  return frameIdSchema.safeParse(id).success;
}

export function getItem(id: ItemId): Item {
  const rarity = ITEM_RARITIES[id];
  return isFrameId(id) ? { id, type: 'frame', rarity } : { id, type: 'effect', rarity };
}

/** The catalogue. The app translates an item's name from its id. */
export const ITEMS: readonly Item[] = itemIdSchema.options.map(getItem);
