import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';

import type { RoomBackground } from '@diwan/contract';

import { Scene } from '../../components';
import { addOpacity, useTheme } from '../../theme';
import { ParticleField } from './ParticleField';
import type { ParticleStyle } from './particles';
import { useAreEffectsStill } from './useEffectProgress';

const CROSS_FADE_MS = 700;
const AMBIENT_CYCLE_MS = 16_000;
const TINT_OPACITIES = [0.88, 0.6, 0.12, 0.3, 0.94] as const;
const TINT_LOCATIONS = [0, 0.3, 0.5, 0.68, 0.96] as const;

const AMBIENT_PARTICLES: Record<RoomBackground, ParticleStyle> = {
  hawraman: {
    shape: 'glow',
    colors: ['#e4f59a'],
    count: 9,
    sizeRange: [7, 13],
    motion: 'twinkle',
    sway: 18,
  },
  zagros: {
    shape: 'dot',
    colors: ['#ffffff99'],
    count: 12,
    sizeRange: [2, 4],
    motion: 'fall',
    sway: 12,
  },
  newroz: {
    shape: 'glow',
    colors: ['#ffb347', '#ff7a2f'],
    count: 12,
    sizeRange: [6, 11],
    motion: 'rise',
    sway: 14,
  },
  citadel: {
    shape: 'star',
    colors: ['#ffe9c7aa'],
    count: 9,
    sizeRange: [5, 10],
    motion: 'twinkle',
  },
  lake: {
    shape: 'glow',
    colors: ['#c9f3f0'],
    count: 8,
    sizeRange: [5, 10],
    motion: 'drift',
    sway: 8,
  },
  sunrise: {
    shape: 'glow',
    colors: ['#ffe08a'],
    count: 9,
    sizeRange: [6, 12],
    motion: 'drift',
    sway: 16,
  },
  teahouse: {
    shape: 'dot',
    colors: ['#ffe2b81c'],
    count: 8,
    sizeRange: [18, 44],
    motion: 'rise',
    sway: 20,
  },
  kilim: {
    shape: 'star',
    colors: ['#e8b765aa'],
    count: 9,
    sizeRange: [5, 9],
    motion: 'twinkle',
    turnCount: 0.5,
  },
};

/** The room's art under the viewer's tint, with slow ambient motion. */
export const RoomBackdrop = memo(function RoomBackdrop({
  background,
}: {
  background: RoomBackground;
}): ReactElement {
  const { roomTint } = useTheme();
  const isStill = useAreEffectsStill();
  const isFocused = useIsFocused();
  const tintColors = TINT_OPACITIES.map(opacity => addOpacity(roomTint, opacity)) as [
    string,
    string,
    ...string[],
  ];

  return (
    <>
      <Scene name={background} transitionMs={isStill ? 0 : CROSS_FADE_MS} />
      {isFocused && !isStill && (
        <ParticleField
          key={background}
          particleStyle={AMBIENT_PARTICLES[background]}
          durationMs={AMBIENT_CYCLE_MS}
          isLooping
        />
      )}
      <LinearGradient
        colors={tintColors}
        locations={TINT_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
});
