import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  estimateClockOffsetMs,
  getExpectedPositionSec,
  planSync,
  SEEK_COOLDOWN_MS,
  SYNC_DEAD_BAND_SEC,
  type Seek,
} from './sync';

const watchState = {
  url: 'https://example.org/clip.mp4',
  playing: true,
  positionSec: 10,
  updatedAt: new Date(0).toISOString(),
};
const player = { positionSec: 15, durationSec: 600, isBuffering: false };
const inSync = { watchState, serverTimeMs: 5000, player, lastSeek: undefined };
const lagging = { ...inSync, player: { ...player, positionSec: 14 } };
const recentSeek = {
  positionSec: 14,
  leadSec: 0,
  serverTimeMs: 4000,
  stateUpdatedAt: watchState.updatedAt,
};

test('takes the clock offset from the fastest round trip', () => {
  const samples = [
    { sentAtMs: 0, serverTimeMs: 5900, receivedAtMs: 1000 },
    { sentAtMs: 1000, serverTimeMs: 6020, receivedAtMs: 1040 },
  ];

  expect(estimateClockOffsetMs(samples)).toBe(5000);
});

test('does not advance a paused video', () => {
  expect(getExpectedPositionSec({ ...watchState, playing: false }, 60_000)).toBe(10);
});

test('leaves a player inside the dead band alone', () => {
  expect(planSync({ ...inSync, player: { ...player, positionSec: 15.2 } }).seek).toBeUndefined();
});

test('seeks a late joiner to the position of the room', () => {
  expect(planSync({ ...inSync, player: { ...player, positionSec: 0 } }).seek?.positionSec).toBe(15);
});

test('does not seek again during the cooldown', () => {
  expect(planSync({ ...lagging, lastSeek: recentSeek }).seek).toBeUndefined();
});

test('does not seek again while the player is buffering', () => {
  const buffering = { ...lagging.player, isBuffering: true };
  const input = { ...inSync, serverTimeMs: 60_000, player: buffering, lastSeek: recentSeek };

  expect(planSync(input).seek).toBeUndefined();
});

test('follows a new command during the cooldown', () => {
  const lastSeek = { ...recentSeek, stateUpdatedAt: new Date(-1000).toISOString() };

  expect(planSync({ ...lagging, lastSeek }).seek?.positionSec).toBe(15);
});

test('stops at the end of the video', () => {
  const input = { ...inSync, player: { ...player, positionSec: 12, durationSec: 12 } };

  expect(planSync(input)).toEqual({ shouldPlay: false, hasEnded: true });
});

test('never seeks a live stream', () => {
  const input = { ...inSync, player: { ...player, positionSec: 9000, durationSec: null } };

  expect(planSync(input)).toEqual({ shouldPlay: true, hasEnded: false });
});

test('settles within two seeks on a player whose seeks are slow', () => {
  const TICK_MS = 250;
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2000 }), seekDurationMs => {
      const seeks: Seek[] = [];
      let driftSec = Infinity;
      for (let serverTimeMs = 0; serverTimeMs < 10 * SEEK_COOLDOWN_MS; serverTimeMs += TICK_MS) {
        const lastSeek = seeks.at(-1);
        const playedMs = lastSeek ? serverTimeMs - lastSeek.serverTimeMs - seekDurationMs : 0;
        const positionSec = (lastSeek?.positionSec ?? 0) + Math.max(0, playedMs) / 1000;
        const reading = { ...player, positionSec, isBuffering: playedMs < 0 };
        const { seek } = planSync({ watchState, serverTimeMs, player: reading, lastSeek });
        if (seek) seeks.push(seek);
        driftSec = positionSec - getExpectedPositionSec(watchState, serverTimeMs);
      }

      expect(seeks.length).toBeLessThanOrEqual(2);
      expect(Math.abs(driftSec)).toBeLessThanOrEqual(SYNC_DEAD_BAND_SEC);
    }),
    { seed: 21_03, numRuns: 300 },
  );
});
