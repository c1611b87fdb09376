import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { AppState } from 'react-native';

import { getExpectedPositionSec, planSync, type Seek, type WatchState } from '@diwan/contract';

import type { PlayerHandle } from './player';
import { useClockOffsetMs } from './useClockOffset';

const SYNC_INTERVAL_MS = 250;

export interface Progress {
  /** The room's position, in whole seconds. */
  positionSec: number;
  /** Null for a live stream. */
  durationSec: number | null;
  hasEnded: boolean;
  isBuffering: boolean;
}

function isSameProgress(left: Progress | undefined, right: Progress): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Keeps the player on the room's position. The progress is undefined until the video has loaded. */
export function useSyncedPlayback(
  playerRef: RefObject<PlayerHandle | null>,
  watchState: WatchState,
): Progress | undefined {
  const clockOffsetMs = useClockOffsetMs();
  const lastSeek = useRef<Seek>(undefined);
  const [progress, setProgress] = useState<Progress>();

  const synchronize = useEffectEvent(() => {
    const player = playerRef.current;
    const status = player?.getStatus();
    // The system pauses a video in the background, and it catches up on return.
    const isInBackground = AppState.currentState === 'background';
    if (!player || !status || clockOffsetMs === undefined || isInBackground) return;

    const serverTimeMs = Date.now() + clockOffsetMs;
    const plan = planSync({ watchState, serverTimeMs, player: status, lastSeek: lastSeek.current });
    if (plan.seek) {
      lastSeek.current = plan.seek;
      player.seek(plan.seek.positionSec);
    }
    if (plan.shouldPlay && !status.isPlaying) player.play();
    if (!plan.shouldPlay && status.isPlaying) player.pause();

    const { durationSec } = status;
    const expectedSec = getExpectedPositionSec(watchState, serverTimeMs);
    const next = {
      positionSec: Math.floor(Math.min(expectedSec, durationSec ?? Infinity)),
      durationSec,
      hasEnded: plan.hasEnded,
      isBuffering: plan.shouldPlay && status.isBuffering,
    };
    setProgress(previous => (isSameProgress(previous, next) ? previous : next));
  });

  // A new state restarts the timers, so that a host's command applies without waiting for a tick.
  useEffect(() => {
    const firstRun = setTimeout(() => synchronize());
    const interval = setInterval(() => synchronize(), SYNC_INTERVAL_MS);
    return () => {
      clearTimeout(firstRun);
      clearInterval(interval);
    };
  }, [watchState.updatedAt]);

  return progress;
}
