import { BOX_ODDS, ITEMS, type ItemId, type Rarity } from '@diwan/contract';

import type { RandomSource } from '../../core';

export function drawBoxRarity(random: RandomSource): Rarity {
  const percentile = random.getInt(100);
  if (percentile < BOX_ODDS.common) return 'common';
  return percentile < BOX_ODDS.common + BOX_ODDS.rare ? 'rare' : 'epic';
}

/** Every item of `rarity` is equally likely, owned or not. */
export function drawItemId(random: RandomSource, rarity: Rarity): ItemId {
  const candidates = ITEMS.filter(item => item.rarity === rarity);
  return candidates[random.getInt(candidates.length)]!.id;
}
