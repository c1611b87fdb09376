export const SNAKE_COLUMN_COUNT = 34;
export const SNAKE_ROW_COUNT = 44;
export const SNAKE_DIRECTIONS = ['up', 'right', 'down', 'left'] as const;

export type SnakeDirection = (typeof SNAKE_DIRECTIONS)[number];

export interface SnakePoint {
  x: number;
  y: number;
}

export const SNAKE_DIRECTION_VECTORS: Record<SnakeDirection, SnakePoint> = {
  up: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  down: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
};

/** A cell is its index in the grid, row by row. */
export function getSnakeCell({ x, y }: SnakePoint): number {
  return y * SNAKE_COLUMN_COUNT + x;
}

export function getSnakePoint(cell: number): SnakePoint {
  return { x: cell % SNAKE_COLUMN_COUNT, y: Math.floor(cell / SNAKE_COLUMN_COUNT) };
}

/** Returns null beyond a wall. */
export function getAdjacentSnakeCell(cell: number, direction: SnakeDirection): number | null {
  const point = getSnakePoint(cell);
  const x = point.x + SNAKE_DIRECTION_VECTORS[direction].x;
  const y = point.y + SNAKE_DIRECTION_VECTORS[direction].y;
  const isInside = x >= 0 && x < SNAKE_COLUMN_COUNT && y >= 0 && y < SNAKE_ROW_COUNT;
  return isInside ? getSnakeCell({ x, y }) : null;
}

export function isSnakeTurn(from: SnakeDirection, to: SnakeDirection): boolean {
  return (SNAKE_DIRECTION_VECTORS[from].x === 0) !== (SNAKE_DIRECTION_VECTORS[to].x === 0);
}
