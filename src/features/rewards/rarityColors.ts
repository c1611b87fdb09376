import type { Rarity } from '@diwan/contract';

import type { Gradient, Theme } from '../../theme';

export const RARITY_GRADIENTS: Record<Rarity, Gradient> = {
  common: ['#5fc48a', '#1f7f6b'],
  rare: ['#4db5ff', '#4a45e0'],
  epic: ['#ffc93c', '#e5485f'],
};

const TEXT_COLORS = {
  light: { rare: '#1559b0', epic: '#805200' },
  dark: { rare: '#85c0ff', epic: '#ffd45e' },
};

export function getRarityTextColor(theme: Theme, rarity: Rarity): string {
  if (rarity === 'common') return theme.color.textMuted;
  return TEXT_COLORS[theme.isDark ? 'dark' : 'light'][rarity];
}
