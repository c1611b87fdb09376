import assert from 'node:assert/strict';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  applyLudoMove,
  applyLudoResignation,
  applyLudoRoll,
  chooseLudoMove,
  createLudoBoard,
  getLudoSquare,
  isLudoSquareSafe,
  listLudoMoves,
  listLudoSeats,
  type LudoBoard,
  type LudoTransition,
} from '.';
import { createSeededRandom } from '../../../test/support/seededRandom';

/** Seat 0 is to roll against seat 2, whose start square is seat 0's progress 26. */
function buildBoard(ownTokens: number[], opponentTokens = [-1, -1, -1, -1], fields = {}) {
  return { ...createLudoBoard([0, 2], 0), tokens: [ownTokens, [], opponentTokens, []], ...fields };
}

test.each([1, 2, 3, 4, 5])('a %i leaves the tokens in the yard and passes the turn', value => {
  const board = createLudoBoard([0, 2], 0);

  expect(applyLudoRoll(board, value).board).toMatchObject({ tokens: board.tokens, turn: 2 });
});

test('a six enters a token and earns another roll', () => {
  const { board } = applyLudoRoll(createLudoBoard([0, 2], 0), 6);

  expect(board).toMatchObject({ turn: 0, dice: null });
  expect(board.tokens[0]).toEqual([0, -1, -1, -1]);
});

test('a roll with a choice awaits a move', () => {
  const { board } = applyLudoRoll(buildBoard([3, 10, -1, -1]), 2);

  expect(listLudoMoves(board).map(move => move.to)).toEqual([5, 12]);
});

test('the third six in a row ends the turn without a move', () => {
  const before = buildBoard([12, 56, 56, 56], undefined, { sixCount: 2 });

  const { board, steps } = applyLudoRoll(before, 6);

  expect(board).toMatchObject({ tokens: before.tokens, turn: 2, sixCount: 0 });
  expect(steps).toMatchObject([{ outcome: 'thirdSix' }]);
});

test('a capture sends the token to its yard and earns another roll', () => {
  const { board } = applyLudoRoll(buildBoard([25, -1, -1, -1], [2, -1, -1, -1]), 3);

  expect(board.tokens[2]).toEqual([-1, -1, -1, -1]);
  expect(board.turn).toBe(0);
});

test.each([
  ['start', 0],
  ['star', 8],
])('a token on a %s square is safe', (_name, progress) => {
  const { board } = applyLudoRoll(
    buildBoard([23 + progress, -1, -1, -1], [progress, -1, -1, -1]),
    3,
  );

  expect(board.tokens[2]![0]).toBe(progress);
});

test('a token in the home column captures nothing on the track', () => {
  const { board } = applyLudoRoll(buildBoard([50, -1, -1, -1], [25, -1, -1, -1]), 1);

  expect(board.tokens).toEqual([[51, -1, -1, -1], [], [25, -1, -1, -1], []]);
});

test('a roll past the finish is no move', () => {
  const { steps } = applyLudoRoll(buildBoard([54, 56, 56, 56]), 3);

  expect(steps).toMatchObject([{ outcome: 'noMove' }]);
});

test('a finished token earns another roll', () => {
  expect(applyLudoRoll(buildBoard([54, -1, -1, -1]), 2).board.turn).toBe(0);
});

test('the fourth finished token wins', () => {
  expect(applyLudoRoll(buildBoard([54, 56, 56, 56]), 2).board.winner).toBe(0);
});

test('a resignation on the own turn passes it on', () => {
  const board = applyLudoResignation({ ...createLudoBoard([0, 1, 3], 1), dice: 4 }, 1);

  expect(board).toMatchObject({ turn: 3, dice: null, winner: null });
});

test('the last seat in play wins', () => {
  expect(applyLudoResignation(createLudoBoard([0, 2], 0), 2).winner).toBe(0);
});

test('the automatic move prefers a capture to a leading token', () => {
  const board = buildBoard([40, 25, -1, -1], [2, -1, -1, -1], { dice: 3 });

  expect(chooseLudoMove(board)?.tokenIndex).toBe(1);
});

function assertInvariants(before: LudoBoard, { board, steps }: LudoTransition) {
  const seatsBySquare = new Map<number, number>();
  const move = steps.find(step => step.type === 'move');
  board.tokens.forEach((tokens, seat) =>
    tokens.forEach((progress, tokenIndex) => {
      const isToken = token => token.seat === seat && token.tokenIndex === tokenIndex;
      const unmovedProgress = move?.captures.some(isToken) ? -1 : before.tokens[seat]![tokenIndex];
      assert(
        progress === (move && isToken(move) ? move.to : unmovedProgress),
        'steps explain every change',
      );
      assert(progress >= -1 && progress <= 56, 'progress is in range');

      const square = getLudoSquare(seat, progress);
      if (square === null || isLudoSquareSafe(square)) return;
      assert((seatsBySquare.get(square) ?? seat) === seat, 'two seats share only safe squares');
      seatsBySquare.set(square, seat);
    }),
  );
  assert(listLudoSeats(board).includes(board.turn), 'the turn belongs to a seat in play');
  assert(board.dice === null || listLudoMoves(board).length > 1, 'a waiting roll has a choice');
  assert(board.sixCount <= 2, 'no third six stands');
}

test('2,000 random games hold the invariants and end with a rightful winner', () => {
  const seatsArbitrary = fc.subarray([0, 1, 2, 3], { minLength: 2 });
  const property = fc.property(fc.nat(), seatsArbitrary, (seed, seats) => {
    const random = createSeededRandom(seed);
    let board = createLudoBoard(seats, seats[0]!);
    while (board.winner === null) {
      assert(board.rollCount < 10_000, 'the game ends');
      const moves = listLudoMoves(board);
      const transition =
        moves.length > 0
          ? applyLudoMove(board, moves[random.getInt(moves.length)]!)
          : applyLudoRoll(board, random.getInt(6) + 1);
      assertInvariants(board, transition);
      board = transition.board;

      const activeSeats = listLudoSeats(board);
      if (board.winner === null && random.getInt(2000) === 0)
        board = applyLudoResignation(board, activeSeats[random.getInt(activeSeats.length)]!);
    }
    return (
      listLudoSeats(board).length === 1 || board.tokens[board.winner]!.every(token => token === 56)
    );
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
}, 300_000);
