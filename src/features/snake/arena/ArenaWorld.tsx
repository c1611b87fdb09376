import { useEffect, type ReactElement } from 'react';

import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  getSnakePoint,
  isSnakeProtected,
  SNAKE_COLUMN_COUNT,
  SNAKE_DIRECTION_VECTORS,
  SNAKE_ROW_COUNT,
  SNAKE_TICK_MS,
} from '@diwan/contract';

import { getSnakeColor } from '../colors';
import type { SnakeRun } from '../runReducer';
import { useStyles } from './arena.styles';
import { CrashRing, Food, Ground } from './scenery';
import { buildSegments } from './segments';
import { SnakeBody } from './SnakeBody';

const VISIBLE_COLUMN_COUNT = 19;
const CAMERA_LAG_TICKS = 3;
/** How far the camera may look past a wall, so that the panels never cover a snake at the top. */
const OVERSCROLL_CELLS = 5;

// The movement is the game, so it stays smooth with reduced motion: steps would be harsher.
const LINEAR_MOTION = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
/** A little longer than a tick, so that a late event does not stop the snakes. */
const CLOCK_TIMING = { ...LINEAR_MOTION, duration: 1.2 * SNAKE_TICK_MS };
const CAMERA_TIMING = { ...LINEAR_MOTION, duration: CAMERA_LAG_TICKS * SNAKE_TICK_MS };

/** In cells: the offset that centres `focus` in the viewport, as far as the walls allow. */
function getCameraOffset(focus: number, viewportLength: number, worldLength: number): number {
  const minOffset = viewportLength - worldLength - OVERSCROLL_CELLS;
  return Math.min(OVERSCROLL_CELLS, Math.max(minOffset, viewportLength / 2 - focus - 0.5));
}

interface ArenaWorldProps {
  run: SnakeRun;
  width: number;
  height: number;
}

/** The whole grid, moved under the viewport so that it follows the viewer's snake. */
export function ArenaWorld({ run, width, height }: ArenaWorldProps): ReactElement {
  const styles = useStyles();
  const { arena, ownSnake } = run;
  const cellSize = Math.round(width / VISIBLE_COLUMN_COUNT);

  // The camera aims as far ahead as it lags.
  const head = getSnakePoint(ownSnake.cells[0]);
  const heading = SNAKE_DIRECTION_VECTORS[ownSnake.direction];
  const focusX = head.x + heading.x * CAMERA_LAG_TICKS;
  const focusY = head.y + heading.y * CAMERA_LAG_TICKS;
  const targetX = cellSize * getCameraOffset(focusX, width / cellSize, SNAKE_COLUMN_COUNT);
  const targetY = cellSize * getCameraOffset(focusY, height / cellSize, SNAKE_ROW_COUNT);

  const clock = useSharedValue(arena.tick);
  const cameraX = useSharedValue(targetX);
  const cameraY = useSharedValue(targetY);
  useEffect(() => clock.set(withTiming(arena.tick, CLOCK_TIMING)), [clock, arena.tick]);
  useEffect(() => cameraX.set(withTiming(targetX, CAMERA_TIMING)), [cameraX, targetX]);
  useEffect(() => cameraY.set(withTiming(targetY, CAMERA_TIMING)), [cameraY, targetY]);
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: cameraX.get() }, { translateY: cameraY.get() }],
  }));

  const size = { width: SNAKE_COLUMN_COUNT * cellSize, height: SNAKE_ROW_COUNT * cellSize };
  return (
    <Animated.View aria-hidden style={[styles.layer, size, cameraStyle]}>
      <Ground cellSize={cellSize} />
      {arena.foods.map(food => (
        <Food key={food.cell} {...food} cellSize={cellSize} />
      ))}
      {arena.snakes.map(snake => (
        <SnakeBody
          key={`${snake.slot}/${snake.protectedUntilTick}`}
          segments={buildSegments(run.trailsBySlot[snake.slot] ?? snake.cells, arena.tick)}
          length={snake.cells.length}
          name={snake === ownSnake ? undefined : run.usersBySlot[snake.slot]?.displayName}
          isProtected={isSnakeProtected(snake, arena.tick)}
          color={getSnakeColor(snake.slot, ownSnake.slot)}
          cellSize={cellSize}
          clock={clock}
        />
      ))}
      {run.recentCrashes.map(({ tick, slot, cell }) => (
        <CrashRing
          key={`${slot}/${tick}`}
          cell={cell}
          color={getSnakeColor(slot, ownSnake.slot)}
          cellSize={cellSize}
        />
      ))}
    </Animated.View>
  );
}
