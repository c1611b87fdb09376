import { getAdjacentSnakeCell, type SnakeDirection } from './grid';

export const SNAKE_TICK_MS = 160;
export const SNAKE_MAX_PLAYER_COUNT = 12;
export const SNAKE_MAX_LENGTH = 120;
export const SNAKE_FOOD_SCORES = { fruit: 10, star: 50 } as const;

export interface SnakeFood {
  cell: number;
  kind: keyof typeof SNAKE_FOOD_SCORES;
}

export interface Snake {
  /** From 0 to 11, unique among the arena's living snakes. */
  slot: number;
  /** The head is first. */
  cells: [number, ...number[]];
  direction: SnakeDirection;
  score: number;
  /** Until this tick the snake passes through snakes, and they through it. */
  protectedUntilTick: number;
}

export interface SnakeArenaState {
  tick: number;
  snakes: Snake[];
  foods: SnakeFood[];
}

/** What a client cannot derive from the previous state. An empty field is omitted. */
export interface SnakeTick {
  tick: number;
  turns?: [slot: number, direction: SnakeDirection][];
  crashedSlots?: number[];
  newFoods?: SnakeFood[];
}

export function isSnakeProtected(snake: Snake, tick: number): boolean {
  return tick < snake.protectedUntilTick;
}

export function getSnakeDirection(snake: Snake, turns: SnakeTick['turns']): SnakeDirection {
  return turns?.find(([slot]) => slot === snake.slot)?.[1] ?? snake.direction;
}

/** Returns the snake one cell further, or null if that cell is beyond a wall. */
export function moveSnake(
  snake: Snake,
  direction: SnakeDirection,
  foods: SnakeFood[],
): Snake | null {
  const head = getAdjacentSnakeCell(snake.cells[0], direction);
  if (head === null) return null;

  const food = foods.find(({ cell }) => cell === head);
  const isGrowing = food !== undefined && snake.cells.length < SNAKE_MAX_LENGTH;
  return {
    slot: snake.slot,
    cells: [head, ...(isGrowing ? snake.cells : snake.cells.slice(0, -1))],
    direction,
    score: snake.score + (food ? SNAKE_FOOD_SCORES[food.kind] : 0),
    protectedUntilTick: snake.protectedUntilTick,
  };
}

export function listUneatenSnakeFoods(foods: SnakeFood[], snakes: Snake[]): SnakeFood[] {
  const heads = snakes.map(snake => snake.cells[0]);
  return foods.filter(({ cell }) => !heads.includes(cell));
}

/** Rebuilds the server's next state on a client. */
export function applySnakeTick(state: SnakeArenaState, delta: SnakeTick): SnakeArenaState {
  const snakes = state.snakes
    .filter(snake => !delta.crashedSlots?.includes(snake.slot))
    .flatMap(snake => moveSnake(snake, getSnakeDirection(snake, delta.turns), state.foods) ?? []);
  const foods = [...listUneatenSnakeFoods(state.foods, snakes), ...(delta.newFoods ?? [])];
  return { tick: delta.tick, snakes, foods };
}

export function addSnake(state: SnakeArenaState, snake: Snake): SnakeArenaState {
  return { ...state, snakes: [...state.snakes, snake] };
}

export function removeSnake(state: SnakeArenaState, slot: number): SnakeArenaState {
  return { ...state, snakes: state.snakes.filter(snake => snake.slot !== slot) };
}
