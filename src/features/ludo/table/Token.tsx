import { memo, useEffect, useId, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Polygon, RadialGradient, Stop } from 'react-native-svg';

import { LUDO_PROGRESS } from '@diwan/contract';

import { buildStarPoints } from '../../games';
import { BOARD_COLORS, getSeatColors } from '../colors';
import type { TokenPlacement } from './geometry';
import { STEP_DURATION_MS } from './playback';
import { useStyles } from './table.styles';
import { usePulseStyle } from './usePulseStyle';

/** In squares. */
const TOKEN_SIZE = 1.14;
const HOP_HEIGHT = 0.45;
const RETURN_DURATION_MS = 550;
/** Each seat has its own emblem, so that colour is not the only difference. */
const EMBLEMS = [
  buildStarPoints(8, 4.8, 2.8),
  buildStarPoints(3, 5, 2.5),
  buildStarPoints(4, 5, 2),
  buildStarPoints(3, 4, 4),
];

const TokenImage = memo(function TokenImage({
  seat,
  size,
}: {
  seat: number;
  size: number;
}): ReactElement {
  const { main, shade, tint } = getSeatColors(seat);
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="-11 -11 22 22">
      <Defs>
        <RadialGradient id={gradientId} cx="35%" cy="25%" r="85%">
          <Stop offset="0" stopColor={tint} />
          <Stop offset="0.45" stopColor={main} />
          <Stop offset="1" stopColor={shade} />
        </RadialGradient>
      </Defs>
      <Circle cy={1.4} r={9.5} fill={BOARD_COLORS.shadow} />
      <Circle cy={0.6} r={9.2} fill={shade} />
      <Circle cy={-1} r={9.2} fill={BOARD_COLORS.white} stroke={shade} strokeWidth={0.6} />
      <Circle cy={-1} r={7.4} fill={`url(#${gradientId})`} />
      <Polygon points={EMBLEMS[seat]} fill={BOARD_COLORS.white} transform="translate(0 -1)" />
    </Svg>
  );
});

interface TokenProps extends TokenPlacement {
  squareSize: number;
  isMovable: boolean;
  isRaised: boolean;
}

/** Hops to each new square, and slides back to the yard when captured. */
export const Token = memo(function Token({
  seat,
  x,
  y,
  scale,
  progress,
  squareSize,
  isMovable,
  isRaised,
}: TokenProps): ReactElement {
  const styles = useStyles();
  const size = TOKEN_SIZE * squareSize;
  const duration = progress === LUDO_PROGRESS.yard ? RETURN_DURATION_MS : STEP_DURATION_MS;
  const placement = useSharedValue({ x, y, scale });
  const hop = useSharedValue(0);
  const previousProgress = useRef(progress);
  const pulseStyle = usePulseStyle(isMovable);

  useEffect(
    () => placement.set(withTiming({ x, y, scale }, { duration })),
    [placement, x, y, scale, duration],
  );
  useEffect(() => {
    if (progress === previousProgress.current) return;
    previousProgress.current = progress;
    const halfTiming = { duration: duration / 2 };
    hop.set(withSequence(withTiming(1, halfTiming), withTiming(0, halfTiming)));
  }, [hop, progress, duration]);

  const placementStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: placement.get().x * squareSize - size / 2 },
      { translateY: (placement.get().y - hop.get() * HOP_HEIGHT) * squareSize - size / 2 },
      { scale: placement.get().scale * (1 + hop.get() / 4) },
    ],
  }));

  return (
    <Animated.View style={[styles.piece, { zIndex: isRaised ? 2 : 1 }, placementStyle]}>
      <Animated.View style={pulseStyle}>
        {isMovable && <View style={styles.halo} />}
        <View>
          <TokenImage seat={seat} size={size} />
        </View>
      </Animated.View>
    </Animated.View>
  );
});
