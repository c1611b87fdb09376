import { useEffect, type ReactElement } from 'react';

import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Polygon, Rect } from 'react-native-svg';

import { useNow } from '../../../components';
import { buildStarPoints } from '../../games';
import { BOARD_COLORS, getSeatColors } from '../colors';
import { usePulseStyle } from './usePulseStyle';

const SIZE = 60;
const FACE_INTERVAL_MS = 90;
const SPIN_DURATION_MS = 420;
const TUMBLE_FACES = [3, 6, 2, 5, 1, 4];
const SUN_POINTS = buildStarPoints(12, 17, 10);
/** For each value, the pips' indexes in a 3 × 3 grid. */
const PIP_INDEXES = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];

/** A null `value` is the face before a roll. */
function Face({ value, seat }: { value: number | null; seat: number }): ReactElement {
  const { main, shade } = getSeatColors(seat);
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-30 -29 60 60">
      <Rect x={-27} y={-24} width={54} height={54} rx={14} fill={shade} />
      <Rect
        x={-26}
        y={-27}
        width={52}
        height={52}
        rx={13}
        fill={BOARD_COLORS.square}
        stroke={main}
        strokeWidth={2.5}
      />
      {value === null ? (
        <Polygon points={SUN_POINTS} fill={main} transform="translate(0 -1)" />
      ) : (
        PIP_INDEXES[value - 1]?.map(index => (
          <Circle
            key={index}
            cx={13 * (index % 3) - 13}
            cy={13 * Math.floor(index / 3) - 14}
            r={4.8}
            fill={BOARD_COLORS.pip}
          />
        ))
      )}
    </Svg>
  );
}

function TumblingFace({ seat }: { seat: number }): ReactElement {
  const index = Math.floor(useNow(FACE_INTERVAL_MS) / FACE_INTERVAL_MS) % TUMBLE_FACES.length;
  return <Face seat={seat} value={useReducedMotion() ? null : (TUMBLE_FACES[index] ?? null)} />;
}

interface DiceProps {
  value: number | null;
  seat: number;
  isRolling: boolean;
  isPulsing: boolean;
}

export function Dice({ value, seat, isRolling, isPulsing }: DiceProps): ReactElement {
  const spin = useSharedValue(0);
  const lift = useSharedValue(0);
  const pulseStyle = usePulseStyle(isPulsing);
  useEffect(() => {
    spin.set(
      isRolling
        ? withRepeat(withTiming(360, { duration: SPIN_DURATION_MS, easing: Easing.linear }), -1)
        : 0,
    );
    lift.set(withSpring(isRolling ? 1 : 0, { duration: 300, dampingRatio: 0.45 }));
  }, [isRolling, spin, lift]);
  const tumbleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -14 * lift.get() },
      { scale: 1 + 0.15 * lift.get() },
      { rotate: `${spin.get()}deg` },
    ],
  }));

  return (
    <Animated.View style={pulseStyle}>
      <Animated.View style={tumbleStyle}>
        {isRolling ? <TumblingFace seat={seat} /> : <Face value={value} seat={seat} />}
      </Animated.View>
    </Animated.View>
  );
}
