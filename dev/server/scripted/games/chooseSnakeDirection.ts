import {
  getAdjacentSnakeCell,
  getSnakePoint,
  isSnakeTurn,
  SNAKE_DIRECTIONS,
  type Snake,
  type SnakeArenaState,
  type SnakeDirection,
} from '@diwan/contract';

function getDistance(firstCell: number, secondCell: number): number {
  const first = getSnakePoint(firstCell);
  const second = getSnakePoint(secondCell);
  return Math.abs(first.x - second.x) + Math.abs(first.y - second.y);
}

/** Heads for the nearest food, and looks one cell ahead. */
export function chooseSnakeDirection(state: SnakeArenaState, snake: Snake): SnakeDirection {
  const turns = SNAKE_DIRECTIONS.filter(direction => isSnakeTurn(snake.direction, direction));
  const options = [snake.direction, ...turns].flatMap(direction => {
    const cell = getAdjacentSnakeCell(snake.cells[0], direction);
    if (cell === null || state.snakes.some(other => other.cells.includes(cell))) return [];
    const foodDistance = Math.min(...state.foods.map(food => getDistance(cell, food.cell)));
    return { direction, foodDistance };
  });
  options.sort((left, right) => left.foodDistance - right.foodDistance);
  return options[0]?.direction ?? snake.direction;
}
