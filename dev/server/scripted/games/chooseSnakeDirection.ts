import {
  getAdjacentSnakeCell,
  getSnakePoint,
  isSnakeTurn,
  SNAKE_DIRECTIONS,
  type Snake,
  type SnakeArenaState,
  type SnakeDirection,
} from '@diwan/contract';

/** Outweighs any distance in the arena. */
const RISK_PENALTY = 100;

function getDistance(firstCell: number, secondCell: number): number {
  const first = getSnakePoint(firstCell);
  const second = getSnakePoint(secondCell);
  return Math.abs(first.x - second.x) + Math.abs(first.y - second.y);
}

function findFreeCell(
  { snakes }: SnakeArenaState,
  cell: number,
  direction: SnakeDirection,
): number | null {
  const next = getAdjacentSnakeCell(cell, direction);
  return next === null || snakes.some(({ cells }) => cells.includes(next)) ? null : next;
}

/** Heads for the nearest food, and avoids dead ends and cells that another head can reach. */
export function chooseSnakeDirection(state: SnakeArenaState, snake: Snake): SnakeDirection {
  const [head] = snake.cells;
  const distances = state.foods.map(food => getDistance(head, food.cell));
  const target = state.foods[distances.indexOf(Math.min(...distances))]?.cell ?? head;
  const turns = SNAKE_DIRECTIONS.filter(direction => isSnakeTurn(snake.direction, direction));

  const options = [snake.direction, ...turns].flatMap(direction => {
    const cell = findFreeCell(state, head, direction);
    if (cell === null) return [];
    const isRisky =
      SNAKE_DIRECTIONS.every(exit => findFreeCell(state, cell, exit) === null) ||
      state.snakes.some(other => other !== snake && getDistance(other.cells[0], cell) === 1);
    return { direction, cost: getDistance(cell, target) + (isRisky ? RISK_PENALTY : 0) };
  });
  options.sort((left, right) => left.cost - right.cost);
  return options[0]?.direction ?? snake.direction;
}
