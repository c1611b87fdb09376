import type { Rarity } from '@diwan/contract';

import fanfareSound from '../../../assets/sounds/rewards/fanfare.mp3';
import winSound from '../../../assets/sounds/rewards/win.mp3';

interface RevealConfig {
  /** How long the box shakes before it opens. */
  shakeDurationMs: number;
  rayCount: number;
  particleCount: number;
  sound: number;
}

export const REVEAL_CONFIGS: Record<Rarity, RevealConfig> = {
  common: { shakeDurationMs: 900, rayCount: 8, particleCount: 10, sound: winSound },
  rare: { shakeDurationMs: 1400, rayCount: 12, particleCount: 22, sound: winSound },
  epic: { shakeDurationMs: 2100, rayCount: 21, particleCount: 40, sound: fanfareSound },
};
