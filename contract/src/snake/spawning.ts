import { getSnakeCell, SNAKE_COLUMN_COUNT, SNAKE_ROW_COUNT } from './grid';
import { SNAKE_MAX_PLAYER_COUNT, type Snake, type SnakeArenaState, type SnakeFood } from './state';

export const SNAKE_MAX_FOOD_COUNT = 80;
const MIN_FOOD_COUNT = 36;
const CELLS_PER_DROPPED_FOOD = 3;
const FOODS_PER_STAR = 12;
const PROTECTED_TICK_COUNT = 18;
const SPAWN_WALL_DISTANCE = 6;

export interface SnakeRandomSource {
  /** A uniform integer from 0 to `bound - 1`. */
  getInt(bound: number): number;
}

/** Fruit where `crashedSnakes` were, and random food up to the minimum. A taken cell is skipped. */
export function spawnSnakeFoods(
  { snakes, foods }: SnakeArenaState,
  crashedSnakes: Snake[],
  random: SnakeRandomSource,
): SnakeFood[] {
  const candidates = crashedSnakes
    .flatMap(({ cells }) => cells.filter((_cell, index) => index % CELLS_PER_DROPPED_FOOD === 1))
    .map((cell): SnakeFood => ({ cell, kind: 'fruit' }));
  while (foods.length + candidates.length < MIN_FOOD_COUNT) {
    const cell = random.getInt(SNAKE_COLUMN_COUNT * SNAKE_ROW_COUNT);
    candidates.push({ cell, kind: random.getInt(FOODS_PER_STAR) === 0 ? 'star' : 'fruit' });
  }

  return candidates
    .filter(({ cell }, index) => candidates.findIndex(other => other.cell === cell) === index)
    .filter(({ cell }) => !foods.some(food => food.cell === cell))
    .filter(({ cell }) => !snakes.some(snake => snake.cells.includes(cell)))
    .slice(0, SNAKE_MAX_FOOD_COUNT - foods.length);
}

export function createSnakeArena(random: SnakeRandomSource): SnakeArenaState {
  const state = { tick: 0, snakes: [], foods: [] };
  return { ...state, foods: spawnSnakeFoods(state, [], random) };
}

/** A protected snake in the lowest free slot, with most of the arena's height ahead of it. */
export function spawnSnake(state: SnakeArenaState, random: SnakeRandomSource): Snake {
  const slot = [...Array(SNAKE_MAX_PLAYER_COUNT).keys()].find(candidate =>
    state.snakes.every(snake => snake.slot !== candidate),
  );
  if (slot === undefined) throw new RangeError(`All ${SNAKE_MAX_PLAYER_COUNT} slots are taken`);

  const isHeadingUp = slot % 2 === 0;
  const x = SPAWN_WALL_DISTANCE + random.getInt(SNAKE_COLUMN_COUNT - 2 * SPAWN_WALL_DISTANCE);
  const getCell = (index: number): number => {
    const wallDistance = SPAWN_WALL_DISTANCE - index;
    return getSnakeCell({ x, y: isHeadingUp ? SNAKE_ROW_COUNT - 1 - wallDistance : wallDistance });
  };
  return {
    slot,
    cells: [getCell(0), getCell(1), getCell(2), getCell(3)],
    direction: isHeadingUp ? 'up' : 'down',
    score: 0,
    protectedUntilTick: state.tick + PROTECTED_TICK_COUNT,
  };
}
