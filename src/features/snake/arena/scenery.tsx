import { memo, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  getSnakePoint,
  SNAKE_COLUMN_COUNT,
  SNAKE_ROW_COUNT,
  type SnakeFood,
} from '@diwan/contract';

import { useStyles } from './arena.styles';
import { FoodImage } from './shapes';

const CRASH_DURATION_MS = 550;
const CRASH_SCALE = 5;

function listEvenIndexes(length: number): number[] {
  return [...Array(length).keys()].filter(index => index % 2 === 0);
}

function getCellFrame(
  cell: number,
  cellSize: number,
): Record<'left' | 'top' | 'width' | 'height', number> {
  const { x, y } = getSnakePoint(cell);
  return { left: x * cellSize, top: y * cellSize, width: cellSize, height: cellSize };
}

/** Stripes of views: an SVG of this size would be a bitmap of tens of megabytes on Android. */
export const Ground = memo(function Ground({ cellSize }: { cellSize: number }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.ground} />
      {listEvenIndexes(SNAKE_COLUMN_COUNT).map(x => (
        <View
          key={x}
          style={[styles.stripe, { left: x * cellSize, width: cellSize, height: '100%' }]}
        />
      ))}
      {listEvenIndexes(SNAKE_ROW_COUNT).map(y => (
        <View
          key={y}
          style={[styles.stripe, { top: y * cellSize, height: cellSize, width: '100%' }]}
        />
      ))}
    </>
  );
});

export const Food = memo(function Food({
  cell,
  kind,
  cellSize,
}: SnakeFood & { cellSize: number }): ReactElement {
  return (
    <View style={[useStyles().layer, getCellFrame(cell, cellSize)]}>
      <FoodImage kind={kind} size={cellSize} />
    </View>
  );
});

export const CrashRing = memo(function CrashRing({
  cell,
  color,
  cellSize,
}: {
  cell: number;
  color: string;
  cellSize: number;
}): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: CRASH_DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + progress.get() * CRASH_SCALE }],
  }));
  return (
    <Animated.View
      style={[
        styles.crashRing,
        getCellFrame(cell, cellSize),
        { borderColor: color },
        animatedStyle,
      ]}
    />
  );
});
