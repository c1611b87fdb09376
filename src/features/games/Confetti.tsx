import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useStyles } from './ResultOverlay.styles';

const COLORS = ['#e5364d', '#2fa866', '#ffc233', '#2b8cf0', '#ffffff'];
const PIECE_COUNT = 36;
const FALL_DURATION_MS = 3200;

function Piece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  // Multiples of an irrational number spread evenly without a visible pattern.
  const offset = (index * Math.SQRT2) % 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < 1 ? 1 : 0,
    transform: [
      { translateY: (progress.get() * (1.7 + offset) - offset * 0.6) * height - 20 },
      { translateX: Math.sin(progress.get() * 12 + index) * 18 },
      { rotate: `${progress.get() * 900 * (offset - 0.5) + index * 40}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.confettiPiece,
        {
          start: `${(100 * index) / PIECE_COUNT}%`,
          backgroundColor: COLORS[index % COLORS.length],
        },
        animatedStyle,
      ]}
    />
  );
}

/** Falls once. With reduced motion the animation ends at once, so nothing shows. */
export function Confetti(): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.linear })),
    [progress],
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.confetti]}>
      {Array.from({ length: PIECE_COUNT }, (_unused, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}
