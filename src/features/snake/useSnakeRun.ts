import { useCallback, useEffect, useReducer } from 'react';

import { useFocusEffect } from '@react-navigation/native';

import { snakeCommands, snakeEvents, snakeRoutes, type SnakeDirection } from '@diwan/contract';

import { refetchQueries, sendCommand, useIsConnected, useSocketEvent } from '../../api';
import { playTapHaptic } from '../../components';
import { playGameSound } from '../games';
import { reduceRun, type SnakeRun } from './runReducer';

export function joinArena(): Promise<void> {
  return sendCommand(snakeCommands.join, {});
}

// A turn or a leave fails only when the run is already over, which the screen shows.

export function turnSnake(direction: SnakeDirection): void {
  sendCommand(snakeCommands.turn, { direction }).catch(() => undefined);
}

export function leaveArena(): void {
  sendCommand(snakeCommands.leave, {}).catch(() => undefined);
}

/** The current or last run. Leaving the screen ends it. */
export function useSnakeRun(): { run: SnakeRun | null; dismissRun: () => void } {
  const [run, dispatch] = useReducer(reduceRun, null);
  const isConnected = useIsConnected();
  const score = run?.ownSnake.score ?? 0;

  useSocketEvent(snakeEvents.started, start => dispatch({ type: 'started', start }));
  useSocketEvent(snakeEvents.playerJoined, player => dispatch({ type: 'playerJoined', ...player }));
  useSocketEvent(snakeEvents.playerLeft, ({ slot }) => dispatch({ type: 'playerLeft', slot }));
  useSocketEvent(snakeEvents.tick, delta => {
    dispatch({ type: 'tick', delta });
    if (!run || !delta.crashedSlots?.includes(run.ownSnake.slot)) return;
    playGameSound('crash');
    playTapHaptic();
  });
  useSocketEvent(snakeEvents.ended, result => {
    dispatch({ type: 'ended', result });
    if (result.isMonthlyBest) void refetchQueries(snakeRoutes.getLeaderboard);
  });

  useEffect(() => {
    if (!isConnected) dispatch({ type: 'disconnected' });
  }, [isConnected]);
  useEffect(() => {
    if (score > 0) playGameSound('eat');
  }, [score]);
  useFocusEffect(useCallback(() => leaveArena, []));

  return { run, dismissRun: () => dispatch({ type: 'dismissed' }) };
}
