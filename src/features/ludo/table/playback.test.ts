import { applyLudoRoll, createLudoBoard } from '@diwan/contract';

import { createPlayback, receivePosition } from './playback';

const BOARD = { ...createLudoBoard([0, 2], 0), tokens: [[25], [], [2], []] };
const PLAYBACK = createPlayback(
  { version: 5, board: BOARD, awaySeats: [], turnRemainingMs: 20_000 },
  0,
);

function receiveCapture(version: number) {
  const { board, steps } = applyLudoRoll(BOARD, 3);
  return receivePosition(PLAYBACK, {
    position: { ...PLAYBACK.position, version, board },
    steps,
    nowMs: 0,
  });
}

test('a token visits each square before the captured one leaves', () => {
  const { frames } = receiveCapture(6);

  expect(frames.map(({ tokens }) => tokens.flat().join())).toEqual([
    '25,2',
    '25,2',
    '26,2',
    '27,2',
    '28,2',
    '28,-1',
  ]);
});

test('a gap in the versions shows the new position without an animation', () => {
  expect(receiveCapture(8)).toMatchObject({ frames: [], position: { version: 8 } });
});

test('an older version is ignored', () => {
  expect(receiveCapture(4)).toBe(PLAYBACK);
});
