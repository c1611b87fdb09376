import assert from 'node:assert/strict';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addSnake,
  advanceSnakeArena,
  applySnakeTick,
  bufferSnakeTurn,
  createSnakeArena,
  getAdjacentSnakeCell,
  getSnakeCell,
  getSnakeSeason,
  isSnakeProtected,
  isSnakeScorePossible,
  SNAKE_DIRECTIONS,
  SNAKE_MAX_FOOD_COUNT,
  SNAKE_TICK_MS,
  spawnSnake,
  type Snake,
  type SnakeArenaState,
} from '.';
import { chooseSnakeDirection } from '../../../dev/server/scripted/games/chooseSnakeDirection';
import { createSeededRandom } from '../../../test/support/seededRandom';

function buildSnake(slot: number, direction: string, points: number[][], protectedUntilTick = 0) {
  const cells = points.map(([x, y]) => getSnakeCell({ x, y }));
  return { slot, direction, cells, score: 0, protectedUntilTick } as Snake;
}

function advanceSnakes(snakes: Snake[], { foods = [], turns = [] } = {}) {
  return advanceSnakeArena({ tick: 0, snakes, foods }, turns, createSeededRandom(1));
}

// prettier-ignore
const EASTBOUND = buildSnake(0, 'right', [[5, 5], [4, 5], [3, 5]]);
// prettier-ignore
const WESTBOUND = buildSnake(1, 'left', [[7, 5], [8, 5], [9, 5]]);

test.each([
  ['fruit', 10],
  ['star', 50],
])('a %s adds one cell and %i to the score', (kind, score) => {
  const { state } = advanceSnakes([EASTBOUND], {
    foods: [{ cell: getSnakeCell({ x: 6, y: 5 }), kind }],
  });

  expect(state.snakes).toMatchObject([{ score, cells: { length: 4 } }]);
});

test('a wall ends a snake', () => {
  expect(advanceSnakes([buildSnake(0, 'left', [[0, 5]])]).delta.crashedSlots).toEqual([0]);
});

test('two heads that meet both crash', () => {
  expect(advanceSnakes([EASTBOUND, WESTBOUND]).delta.crashedSlots).toEqual([0, 1]);
});

test('a protected snake and another pass through each other', () => {
  const { state } = advanceSnakes([EASTBOUND, { ...WESTBOUND, protectedUntilTick: 5 }]);

  expect(state.snakes).toHaveLength(2);
});

test('a head may enter the cell that its tail leaves', () => {
  // prettier-ignore
  const snake = buildSnake(0, 'up', [[5, 5], [5, 6], [6, 6], [6, 5]]);

  expect(advanceSnakes([snake], { turns: [[0, 'right']] }).state.snakes).toHaveLength(1);
});

test('a snake crashes into its own body', () => {
  // prettier-ignore
  const snake = buildSnake(0, 'up', [[5, 5], [5, 6], [6, 6], [6, 5], [6, 4]]);

  expect(advanceSnakes([snake], { turns: [[0, 'right']] }).delta.crashedSlots).toEqual([0]);
});

test('a crashed snake leaves fruit behind', () => {
  const { state } = advanceSnakes([EASTBOUND, WESTBOUND]);

  expect(state.foods).toContainEqual({ cell: EASTBOUND.cells[1], kind: 'fruit' });
});

test.each([
  ['keeps a U-turn of two swipes', ['up', 'left'], ['up', 'left']],
  ['drops a reversal', ['left'], []],
  ['drops a repeat', ['up', 'up'], ['up']],
  ['holds three turns', ['up', 'left', 'down', 'right'], ['up', 'left', 'down']],
])('the turn buffer %s', (_name, swipes, expected) => {
  expect(swipes.reduce((turns, swipe) => bufferSnakeTurn(EASTBOUND, turns, swipe), [])).toEqual(
    expected,
  );
});

test.each([
  ['2027-01-31T23:59:59Z', '2027-01', '2027-02-01T00:00:00.000Z'],
  ['2027-12-01T00:00:00Z', '2027-12', '2028-01-01T00:00:00.000Z'],
])('%s is in the season %s', (time, month, resetsAt) => {
  expect(getSnakeSeason(new Date(time))).toEqual({ month, resetsAt });
});

function assertInvariants({ tick, snakes, foods }: SnakeArenaState) {
  const solidSnakes = snakes.filter(snake => !isSnakeProtected(snake, tick));
  const solidCells = solidSnakes.flatMap(snake => snake.cells);
  for (const { cells } of solidSnakes)
    assert(solidCells.indexOf(cells[0]) === solidCells.lastIndexOf(cells[0]), 'a head is alone');
  for (const { cells, direction, score } of snakes) {
    assert(
      getAdjacentSnakeCell(cells[1]!, direction) === cells[0],
      'the head follows its direction',
    );
    assert(isSnakeScorePossible(score, tick * SNAKE_TICK_MS), 'the score fits the duration');
  }
  assert(new Set(foods.map(food => food.cell)).size === foods.length, 'a cell has one food');
  assert(foods.length <= SNAKE_MAX_FOOD_COUNT, 'food is bounded');
}

test('2,000 random games hold the invariants, and their deltas rebuild every state', () => {
  const property = fc.property(fc.nat(), fc.integer({ min: 1, max: 12 }), (seed, playerCount) => {
    const random = createSeededRandom(seed);
    let state = createSnakeArena(random);
    for (let index = 0; index < playerCount; index++)
      state = addSnake(state, spawnSnake(state, random));

    while (state.snakes.length > 0) {
      assert(state.tick < 10_000, 'the game ends');
      const turns = state.snakes.flatMap(snake => {
        // The players get more careless over time, which ends the game.
        const isCareless = random.getInt(100) < state.tick;
        const swipe = isCareless
          ? SNAKE_DIRECTIONS[random.getInt(4)]!
          : chooseSnakeDirection(state, snake);
        return bufferSnakeTurn(snake, [], swipe).map(direction => [snake.slot, direction]);
      });
      const next = advanceSnakeArena(state, turns, random);
      assert.equal(JSON.stringify(applySnakeTick(state, next.delta)), JSON.stringify(next.state));
      assertInvariants(next.state);
      state = next.state;
    }
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
}, 300_000);
