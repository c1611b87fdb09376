import { useEffect, useReducer } from 'react';

import { ludoEvents, ludoRoutes, type LudoPosition } from '@diwan/contract';

import { refetchQueries, useSocketEvent } from '../../../api';
import { playTapHaptic } from '../../../components';
import { playGameSound } from '../../games';
import { createPlayback, receivePosition, type Playback, type PositionArrival } from './playback';

function reducePlayback(playback: Playback, action: PositionArrival | 'frameEnded'): Playback {
  return action === 'frameEnded'
    ? { ...playback, frames: playback.frames.slice(1) }
    : receivePosition(playback, action);
}

/** Merges fetched positions with live updates, and plays their frames one after another. */
export function usePlayback(matchId: string, fetchedPosition: LudoPosition): Playback {
  const [playback, dispatch] = useReducer(reducePlayback, fetchedPosition, position =>
    createPlayback(position, Date.now()),
  );
  const [frame] = playback.frames;

  useSocketEvent(ludoEvents.played, ({ matchId: updatedId, position, steps }) => {
    if (updatedId === matchId) dispatch({ position, steps, nowMs: Date.now() });
  });
  // An update can have arrived between the fetch and the subscription above.
  useEffect(() => void refetchQueries(ludoRoutes.get, { params: { matchId } }), [matchId]);
  useEffect(
    () => dispatch({ position: fetchedPosition, steps: [], nowMs: Date.now() }),
    [fetchedPosition],
  );

  useEffect(() => {
    if (!frame) return undefined;
    if (frame.sound) playGameSound(frame.sound);
    if (frame.notice === 'capture') playTapHaptic();
    const timer = setTimeout(() => dispatch('frameEnded'), frame.durationMs);
    return () => clearTimeout(timer);
  }, [frame]);

  return playback;
}
