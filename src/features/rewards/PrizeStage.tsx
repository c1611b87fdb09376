import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Rarity } from '@diwan/contract';

import { BoxBody, BoxLid } from './GiftBox';
import { RARITY_GRADIENTS } from './rarityColors';
import { Rays } from './Rays';
import { REVEAL_CONFIGS } from './revealConfigs';

const REVEAL_DURATION_MS = 1400;
const RAY_TURN_DURATION_MS = 40_000;
const SHAKE_PERIOD_MS = 170;
/** The golden angle, in radians, spreads any number of particles evenly. */
const PARTICLE_ANGLE_STEP = 2.4;

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute' },
  particle: { position: 'absolute', width: 10, height: 10, borderRadius: 2 },
});

interface ParticleProps {
  index: number;
  color: string;
  maxDistance: number;
  progress: SharedValue<number>;
}

function Particle({ index, color, maxDistance, progress }: ParticleProps): ReactElement {
  const angle = index * PARTICLE_ANGLE_STEP;
  const distance = maxDistance * (0.5 + (index % 6) / 10);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.05, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${angle + progress.get() * 6}rad` },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor: color }, animatedStyle]} />;
}

interface PrizeStageProps extends PropsWithChildren {
  size: number;
  rarity: Rarity;
  /** Whether the prize comes out of a box, which shakes until `isRevealed`. */
  hasBox: boolean;
  isRevealed: boolean;
}

/** Reveals its children with rays and particles. A rarer prize gets more of both. */
export function PrizeStage({
  size,
  rarity,
  hasBox,
  isRevealed,
  children,
}: PrizeStageProps): ReactElement {
  const { shakeDurationMs, rayCount, particleCount } = REVEAL_CONFIGS[rarity];
  const colors = [...RARITY_GRADIENTS[rarity], '#ffffff'];
  const shakeProgress = useSharedValue(0);
  const revealProgress = useSharedValue(0);
  const rayDegrees = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.linear;
    shakeProgress.set(withTiming(1, { duration: shakeDurationMs, easing }));
    rayDegrees.set(withRepeat(withTiming(360, { duration: RAY_TURN_DURATION_MS, easing }), -1));
  }, [rayDegrees, shakeDurationMs, shakeProgress]);

  useEffect(() => {
    if (!isRevealed) return;
    revealProgress.set(
      withTiming(1, { duration: REVEAL_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [isRevealed, revealProgress]);

  const raysStyle = useAnimatedStyle(() => ({
    opacity: 0.3 * shakeProgress.get() + 0.7 * revealProgress.get(),
    transform: [{ rotate: `${rayDegrees.get()}deg` }, { scale: 0.6 + 0.4 * revealProgress.get() }],
  }));
  const boxStyle = useAnimatedStyle(() => {
    const phase = (shakeProgress.get() * shakeDurationMs * 2 * Math.PI) / SHAKE_PERIOD_MS;
    return {
      opacity: interpolate(revealProgress.get(), [0, 0.3, 0.65, 1], [1, 1, 0, 0]),
      transform: [
        { translateY: revealProgress.get() * size * 0.4 },
        { rotate: `${Math.sin(phase) * 9 * shakeProgress.get()}deg` },
        { scale: 0.8 + 0.25 * shakeProgress.get() },
      ],
    };
  });
  const lidStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -revealProgress.get() * size * 1.5 },
      { rotate: `${-revealProgress.get() * 60}deg` },
    ],
  }));
  const prizeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(revealProgress.get(), [0, 0.4, 1], [0, 1, 1]),
    transform: [{ scale: interpolate(revealProgress.get(), [0, 0.8, 1], [0.2, 1.15, 1]) }],
  }));

  return (
    <View aria-hidden style={[styles.centered, { height: size }]}>
      <Animated.View style={[styles.layer, raysStyle]}>
        <Rays size={size * 1.6} count={rayCount} color={RARITY_GRADIENTS[rarity][0]} />
      </Animated.View>
      {Array.from({ length: particleCount }, (_, index) => (
        <Particle
          key={index}
          index={index}
          color={colors[index % colors.length]!}
          maxDistance={size * 0.75}
          progress={revealProgress}
        />
      ))}
      <Animated.View style={prizeStyle}>{children}</Animated.View>
      {hasBox && (
        <Animated.View style={[styles.layer, { width: size * 0.6, height: size * 0.6 }, boxStyle]}>
          <BoxBody />
          <Animated.View style={[StyleSheet.absoluteFill, lidStyle]}>
            <BoxLid />
          </Animated.View>
        </Animated.View>
      )}
    </View>
  );
}
