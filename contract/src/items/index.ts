import { z } from 'zod';

export const FRAME_IDS = ['oak', 'kilim', 'turquoise', 'narcissus', 'flame', 'sun'] as const;
export const EFFECT_IDS = ['leaves', 'snowfall', 'roses', 'daf', 'torch', 'eagle'] as const;

export const frameIdSchema = z.enum(FRAME_IDS);
export const effectIdSchema = z.enum(EFFECT_IDS);

export type FrameId = z.infer<typeof frameIdSchema>;
export type EffectId = z.infer<typeof effectIdSchema>;
export type Rarity = 'common' | 'rare' | 'epic';

export type Item =
  { id: FrameId; type: 'frame'; rarity: Rarity } | { id: EffectId; type: 'effect'; rarity: Rarity };

/** The catalogue. The app translates an item's name from its id. */
export const ITEMS: readonly Item[] = [
  { id: 'oak', type: 'frame', rarity: 'common' },
  { id: 'kilim', type: 'frame', rarity: 'common' },
  { id: 'turquoise', type: 'frame', rarity: 'rare' },
  { id: 'narcissus', type: 'frame', rarity: 'rare' },
  { id: 'flame', type: 'frame', rarity: 'epic' },
  { id: 'sun', type: 'frame', rarity: 'epic' },
  { id: 'leaves', type: 'effect', rarity: 'common' },
  { id: 'snowfall', type: 'effect', rarity: 'common' },
  { id: 'roses', type: 'effect', rarity: 'rare' },
  { id: 'daf', type: 'effect', rarity: 'rare' },
  { id: 'torch', type: 'effect', rarity: 'epic' },
  { id: 'eagle', type: 'effect', rarity: 'epic' },
];
