import type { LucideIcon } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import Drum from 'lucide-react-native/icons/drum';
import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import Rose from 'lucide-react-native/icons/rose';
import Snowflake from 'lucide-react-native/icons/snowflake';

import type { EffectId } from '@diwan/contract';

import type { Gradient } from '../../theme';
import type { ParticleStyle } from './particles';

export const EFFECT_ICONS: Record<EffectId, LucideIcon> = {
  leaves: Leaf,
  snowfall: Snowflake,
  roses: Rose,
  daf: Drum,
  torch: Flame,
  eagle: Bird,
};

export interface EntranceStyle {
  gradient: Gradient;
  particles: ParticleStyle;
  /** How far the icon rotates, grows and flies, and how often it repeats the first two. */
  iconMotion: { degrees?: number; growth?: number; flight?: number; beatCount: number };
}

export const ENTRANCE_STYLES: Record<EffectId, EntranceStyle> = {
  leaves: {
    gradient: ['#1d6b3a', '#4f7a17'],
    particles: {
      shape: 'leaf',
      colors: ['#8fcf7a', '#58b06a', '#e0b64a'],
      count: 9,
      sizeRange: [10, 17],
      motion: 'drift',
      sway: 8,
      turnCount: 1.5,
    },
    iconMotion: { degrees: 22, beatCount: 3 },
  },
  snowfall: {
    gradient: ['#1b4f8f', '#1f7a9e'],
    particles: {
      shape: 'flake',
      colors: ['#ffffff', '#cfe8ff'],
      count: 12,
      sizeRange: [8, 16],
      motion: 'fall',
      sway: 5,
      turnCount: 0.5,
    },
    iconMotion: { degrees: 180, beatCount: 0.5 },
  },
  roses: {
    gradient: ['#8f1238', '#c22f6b'],
    particles: {
      shape: 'petal',
      colors: ['#ff6f91', '#ffc2d1'],
      count: 16,
      sizeRange: [9, 17],
      motion: 'fall',
      sway: 14,
      turnCount: 1,
    },
    iconMotion: { growth: 0.35, degrees: 10, beatCount: 1.5 },
  },
  daf: {
    gradient: ['#4b2a9c', '#8a3fb8'],
    particles: {
      shape: 'ring',
      colors: ['#ffd45e', '#e8d9ff'],
      count: 16,
      sizeRange: [7, 22],
      motion: 'burst',
    },
    iconMotion: { growth: 0.3, beatCount: 8 },
  },
  torch: {
    gradient: ['#b3122b', '#cc4a0a'],
    particles: {
      shape: 'glow',
      colors: ['#ffd45e', '#ff9a3c'],
      count: 24,
      sizeRange: [9, 20],
      motion: 'rise',
      sway: 7,
    },
    iconMotion: { growth: 0.18, degrees: 7, beatCount: 12 },
  },
  eagle: {
    gradient: ['#5e3a00', '#9a6a00'],
    particles: {
      shape: 'star',
      colors: ['#ffe9a8', '#ffd45e', '#ffffff'],
      count: 24,
      sizeRange: [8, 20],
      motion: 'drift',
      sway: 3,
      turnCount: 1,
    },
    iconMotion: { flight: 150, growth: 0.5, degrees: 12, beatCount: 4 },
  },
};
