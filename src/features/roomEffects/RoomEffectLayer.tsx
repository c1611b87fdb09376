import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { roomEvents, type RoomEffect } from '@diwan/contract';

import confettiSound from '../../../assets/sounds/effects/confetti.mp3';
import petalsSound from '../../../assets/sounds/effects/petals.mp3';
import snowSound from '../../../assets/sounds/effects/snow.mp3';
import sparksSound from '../../../assets/sounds/effects/sparks.mp3';
import { useSocketEvent } from '../../api';
import { playSound } from '../../components';
import { useTranslation } from '../../locale';
import { ParticleField } from './ParticleField';
import type { ParticleStyle } from './particles';
import { useTransientItems } from './useTransientItems';

const EFFECT_DURATION_MS = 4200;
const MAX_CONCURRENT_EFFECTS = 2;

const EFFECT_SOUNDS: Record<RoomEffect, number> = {
  sparks: sparksSound,
  snow: snowSound,
  petals: petalsSound,
  confetti: confettiSound,
};

export const EFFECT_PARTICLES: Record<RoomEffect, ParticleStyle> = {
  sparks: {
    shape: 'glow',
    colors: ['#ffd45e', '#ff9a3c', '#ff5a2f'],
    count: 44,
    sizeRange: [12, 30],
    motion: 'rise',
    sway: 22,
  },
  snow: {
    shape: 'flake',
    colors: ['#ffffff', '#cfe8ff'],
    count: 36,
    sizeRange: [10, 26],
    motion: 'fall',
    sway: 16,
    turnCount: 0.4,
  },
  petals: {
    shape: 'petal',
    colors: ['#ff6f91', '#e8365d', '#ffc2d1'],
    count: 34,
    sizeRange: [14, 26],
    motion: 'fall',
    sway: 30,
    turnCount: 1,
  },
  confetti: {
    shape: 'strip',
    colors: ['#ed2c3c', '#ffd45e', '#2fb867', '#ffffff'],
    count: 48,
    sizeRange: [10, 18],
    motion: 'burst',
    turnCount: 3,
  },
};

/** Shows the room-wide effects that arrive while it is mounted. */
export function RoomEffectLayer({
  roomId,
  isPlaybackMuted,
}: {
  roomId: string;
  isPlaybackMuted: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [effects, addEffect] = useTransientItems<RoomEffect>(
    EFFECT_DURATION_MS,
    MAX_CONCURRENT_EFFECTS,
  );
  const stopSound = useRef<() => void>(undefined);

  useSocketEvent(roomEvents.effectTriggered, event => {
    if (event.roomId !== roomId) return;
    addEffect(event.effect);
    stopSound.current?.();
    stopSound.current = isPlaybackMuted ? undefined : playSound(EFFECT_SOUNDS[event.effect]);
  });
  useEffect(() => {
    if (isPlaybackMuted) stopSound.current?.();
  }, [isPlaybackMuted]);

  return (
    <>
      {effects.map(({ key, value }) => (
        <View
          key={key}
          role="img"
          aria-label={t(`rooms.effects.${value}`)}
          style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
        >
          <ParticleField particleStyle={EFFECT_PARTICLES[value]} durationMs={EFFECT_DURATION_MS} />
        </View>
      ))}
    </>
  );
}
