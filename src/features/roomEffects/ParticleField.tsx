import { memo, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { useStyles } from './ParticleField.styles';
import { ParticleGlyph } from './ParticleGlyph';
import { getParticlePose, getParticleSeed, type ParticleStyle } from './particles';
import { useEffectProgress } from './useEffectProgress';

/** In a single run, particles start at different times within this share of the duration. */
const START_SPREAD = { burst: 0.12, other: 0.4 };

interface ParticleFieldProps {
  particleStyle: ParticleStyle;
  durationMs: number;
  isLooping?: boolean;
}

interface ParticleProps extends Omit<ParticleFieldProps, 'durationMs'> {
  index: number;
  layout: LayoutRectangle;
  progress: SharedValue<number>;
}

function Particle({
  index,
  layout: { width, height },
  progress,
  particleStyle,
  isLooping,
}: ParticleProps): ReactElement {
  const styles = useStyles();
  const directionSign = useTheme().isRtl ? -1 : 1;
  const seed = getParticleSeed(index);
  const {
    shape,
    colors,
    motion,
    sizeRange: [minSize, maxSize],
  } = particleStyle;
  const spread = START_SPREAD[motion === 'burst' ? 'burst' : 'other'];

  const animatedStyle = useAnimatedStyle(() => {
    const age = isLooping
      ? (progress.get() + seed.phase) % 1
      : Math.min(1, Math.max(0, (progress.get() - seed.phase * spread) / (1 - spread)));
    const { x, y, rotationDegrees, opacity } = getParticlePose(
      particleStyle,
      seed,
      age,
      width,
      height,
    );
    return {
      opacity,
      transform: [
        { translateX: x * directionSign },
        { translateY: y },
        { rotate: `${rotationDegrees}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.particle, animatedStyle]}>
      <ParticleGlyph
        shape={shape}
        color={colors[index % colors.length] as string}
        size={minSize + seed.size * (maxSize - minSize)}
      />
    </Animated.View>
  );
}

/** Fills its parent with particles that one animated value drives. */
export const ParticleField = memo(function ParticleField({
  durationMs,
  ...props
}: ParticleFieldProps): ReactElement {
  const styles = useStyles();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const progress = useEffectProgress(durationMs, props.isLooping);

  return (
    <View aria-hidden style={styles.field} onLayout={event => setLayout(event.nativeEvent.layout)}>
      {layout &&
        Array.from({ length: props.particleStyle.count }, (_, index) => (
          <Particle key={index} index={index} layout={layout} progress={progress} {...props} />
        ))}
    </View>
  );
});
