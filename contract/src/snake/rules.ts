import { isSnakeTurn, type SnakeDirection } from './grid';
import { spawnSnakeFoods, type SnakeRandomSource } from './spawning';
import {
  getSnakeDirection,
  isSnakeProtected,
  listUneatenSnakeFoods,
  moveSnake,
  type Snake,
  type SnakeArenaState,
  type SnakeTick,
} from './state';

const MAX_BUFFERED_TURN_COUNT = 3;

/** Appends `direction` unless the buffer is full, or it repeats or reverses the direction before it. */
export function bufferSnakeTurn(
  snake: Snake,
  bufferedTurns: SnakeDirection[],
  direction: SnakeDirection,
): SnakeDirection[] {
  const isAccepted =
    bufferedTurns.length < MAX_BUFFERED_TURN_COUNT &&
    isSnakeTurn(bufferedTurns.at(-1) ?? snake.direction, direction);
  return isAccepted ? [...bufferedTurns, direction] : bufferedTurns;
}

function hasCollided(snake: Snake, snakes: Snake[], tick: number): boolean {
  if (isSnakeProtected(snake, tick)) return false;
  return snakes.some(
    other =>
      !isSnakeProtected(other, tick) &&
      other.cells.includes(snake.cells[0], other === snake ? 1 : 0),
  );
}

/** Moves all snakes at once, so a head may enter the cell that a tail leaves, and two heads that meet both crash. */
export function advanceSnakeArena(
  state: SnakeArenaState,
  turns: NonNullable<SnakeTick['turns']>,
  random: SnakeRandomSource,
): { state: SnakeArenaState; delta: SnakeTick; crashedSnakes: Snake[] } {
  const tick = state.tick + 1;
  const movedSnakes = state.snakes
    .map(snake => moveSnake(snake, getSnakeDirection(snake, turns), state.foods))
    .filter(snake => snake !== null);
  const snakes = movedSnakes.filter(snake => !hasCollided(snake, movedSnakes, tick));
  const crashedSnakes = state.snakes.filter(({ slot }) =>
    snakes.every(snake => snake.slot !== slot),
  );
  const foods = listUneatenSnakeFoods(state.foods, snakes);
  const newFoods = spawnSnakeFoods({ tick, snakes, foods }, crashedSnakes, random);

  const delta: SnakeTick = { tick };
  if (turns.length > 0) delta.turns = turns;
  if (crashedSnakes.length > 0) delta.crashedSlots = crashedSnakes.map(snake => snake.slot);
  if (newFoods.length > 0) delta.newFoods = newFoods;
  return { state: { tick, snakes, foods: [...foods, ...newFoods] }, delta, crashedSnakes };
}
