import type { WatchState } from '../rooms';

/** Two players on opposite edges of the band are still within 500 ms of each other. */
export const SYNC_DEAD_BAND_SEC = 0.25;
export const SEEK_COOLDOWN_MS = 3000;
const MAX_SEEK_LEAD_SEC = 2;

export interface ClockSample {
  sentAtMs: number;
  serverTimeMs: number;
  receivedAtMs: number;
}

/** Server time minus device time, from the fastest round trip, whose error bound is the smallest. */
export function estimateClockOffsetMs(samples: readonly ClockSample[]): number {
  const getRoundTripMs = (sample: ClockSample): number => sample.receivedAtMs - sample.sentAtMs;
  const fastest = samples.reduce((best, sample) =>
    getRoundTripMs(sample) < getRoundTripMs(best) ? sample : best,
  );
  return fastest.serverTimeMs - (fastest.sentAtMs + fastest.receivedAtMs) / 2;
}

export function getExpectedPositionSec(watchState: WatchState, serverTimeMs: number): number {
  const elapsedMs = watchState.playing ? serverTimeMs - Date.parse(watchState.updatedAt) : 0;
  return watchState.positionSec + Math.max(0, elapsedMs) / 1000;
}

export interface PlayerReading {
  positionSec: number;
  /** Null for a live stream, which has no shared position. */
  durationSec: number | null;
  isBuffering: boolean;
}

export interface Seek {
  positionSec: number;
  /** How far `positionSec` is ahead of the room, to make up for the time that a seek takes. */
  leadSec: number;
  serverTimeMs: number;
  /** `updatedAt` of the watch state that this seek followed. */
  stateUpdatedAt: string;
}

export interface SyncPlan {
  shouldPlay: boolean;
  hasEnded: boolean;
  seek?: Seek;
}

interface SyncInput {
  watchState: WatchState;
  serverTimeMs: number;
  player: PlayerReading;
  lastSeek: Seek | undefined;
}

/** The drift that remains just after a seek is the time that the seek took. */
function estimateLeadSec({ lastSeek, serverTimeMs }: SyncInput, driftSec: number): number {
  if (!lastSeek) return 0;
  const isJustAfterSeek = serverTimeMs - lastSeek.serverTimeMs < 2 * SEEK_COOLDOWN_MS;
  const leadSec = isJustAfterSeek ? lastSeek.leadSec - driftSec : lastSeek.leadSec;
  return Math.min(Math.max(leadSec, 0), MAX_SEEK_LEAD_SEC);
}

/** Decides what a player must do to follow the room. A host's command overrides the cooldown. */
export function planSync(input: SyncInput): SyncPlan {
  const { watchState, serverTimeMs, player, lastSeek } = input;
  if (player.durationSec === null) return { shouldPlay: watchState.playing, hasEnded: false };

  const expectedSec = Math.min(
    getExpectedPositionSec(watchState, serverTimeMs),
    player.durationSec,
  );
  const hasEnded = expectedSec >= player.durationSec;
  const plan = { shouldPlay: watchState.playing && !hasEnded, hasEnded };
  const driftSec = player.positionSec - expectedSec;
  if (Math.abs(driftSec) <= SYNC_DEAD_BAND_SEC) return plan;

  const isRepeat = lastSeek?.stateUpdatedAt === watchState.updatedAt;
  if (isRepeat && (player.isBuffering || serverTimeMs - lastSeek.serverTimeMs < SEEK_COOLDOWN_MS))
    return plan;

  const leadSec = plan.shouldPlay && isRepeat ? estimateLeadSec(input, driftSec) : 0;
  const positionSec = Math.min(expectedSec + leadSec, player.durationSec);
  return {
    ...plan,
    seek: { positionSec, leadSec, serverTimeMs, stateUpdatedAt: watchState.updatedAt },
  };
}
