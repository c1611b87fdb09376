import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { SNAKE_TICK_MS } from '@diwan/contract';

import { Text } from '../../../components';
import { addOpacity } from '../../../theme';
import { NAME_WIDTH, useStyles } from './arena.styles';
import { findSegment, getSegmentKey, getSegmentPoint, type Segment } from './segments';
import { HeadShape, SHAPE_VIEW_BOX } from './shapes';

const PROTECTED_OPACITY = 0.55;
// In cells.
const BODY_WIDTH = 0.82;
const HEAD_IMAGE_SIZE = 1.8;

interface DrawingProps {
  color: string;
  cellSize: number;
  /** The fractional tick that is on screen. */
  clock: SharedValue<number>;
}

const BodySegment = memo(function BodySegment({
  color,
  cellSize,
  clock,
  tailTick,
  ...segment
}: DrawingProps & Segment & { tailTick: DerivedValue<number> }): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const front = getSegmentPoint(segment, clock.get());
    const back = getSegmentPoint(segment, tailTick.get());
    const margin = (1 - BODY_WIDTH) / 2;
    return {
      opacity: clock.get() >= segment.startTick && tailTick.get() <= segment.endTick ? 1 : 0,
      left: (Math.min(front.x, back.x) + margin) * cellSize,
      top: (Math.min(front.y, back.y) + margin) * cellSize,
      width: (Math.abs(front.x - back.x) + BODY_WIDTH) * cellSize,
      height: (Math.abs(front.y - back.y) + BODY_WIDTH) * cellSize,
    };
  });
  return <Animated.View style={[styles.segment, { backgroundColor: color }, animatedStyle]} />;
});

const HeadImage = memo(function HeadImage({
  color,
  size,
}: {
  color: string;
  size: number;
}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={SHAPE_VIEW_BOX}>
      <HeadShape color={color} />
    </Svg>
  );
});

interface SnakeBodyProps extends DrawingProps {
  segments: Segment[];
  length: number;
  name: string | undefined;
  isProtected: boolean;
}

/** One view per straight segment. Between two ticks only the first and the last change. */
export function SnakeBody({
  segments,
  length,
  name,
  isProtected,
  ...drawing
}: SnakeBodyProps): ReactElement {
  const styles = useStyles();
  const { color, cellSize, clock } = drawing;
  const headSize = HEAD_IMAGE_SIZE * cellSize;
  const shownLength = useDerivedValue(() =>
    withTiming(length, { duration: 2 * SNAKE_TICK_MS, reduceMotion: ReduceMotion.Never }),
  );
  const tailTick = useDerivedValue(() => clock.get() - (shownLength.get() - 1));

  const positionStyle = useAnimatedStyle(() => {
    const segment = findSegment(segments, clock.get());
    const { x, y } = segment ? getSegmentPoint(segment, clock.get()) : { x: 0, y: 0 };
    return {
      transform: [
        { translateX: (x + 0.5) * cellSize - headSize / 2 },
        { translateY: (y + 0.5) * cellSize - headSize / 2 },
      ],
    };
  });
  const rotationStyle = useAnimatedStyle(() => {
    const segment = findSegment(segments, clock.get());
    const angle = segment ? Math.atan2(segment.velocityY, segment.velocityX) : 0;
    return { transform: [{ rotate: `${angle}rad` }] };
  });

  return (
    <>
      {segments.map(segment => (
        <BodySegment
          key={getSegmentKey(segment)}
          {...segment}
          {...drawing}
          color={isProtected ? addOpacity(color, PROTECTED_OPACITY) : color}
          tailTick={tailTick}
        />
      ))}
      <Animated.View style={[styles.layer, { width: headSize, height: headSize }, positionStyle]}>
        <Animated.View style={rotationStyle}>
          <HeadImage color={color} size={headSize} />
        </Animated.View>
        <View style={[styles.name, { left: (headSize - NAME_WIDTH) / 2, bottom: 0.85 * headSize }]}>
          <Text
            variant="caption"
            weight="bold"
            color="onArt"
            align="center"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.nameText}
          >
            {name}
          </Text>
        </View>
      </Animated.View>
    </>
  );
}
