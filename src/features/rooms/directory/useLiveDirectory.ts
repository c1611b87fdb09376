import { useEffect } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { throttle } from 'throttle-debounce';

import { directoryCommands, roomEvents, roomRoutes } from '@diwan/contract';

import { refetchQueries, sendCommand, subscribeToEvent, useIsConnected } from '../../../api';
import { useIsAppActive } from '../../../components';

/** In a busy hour something always changes, so this bounds what the open tab costs in data. */
const REFETCH_INTERVAL_MS = 5000;

function refetchDirectory(): void {
  void refetchQueries(roomRoutes.getDirectory);
  void refetchQueries(roomRoutes.listLive);
}

/** Keeps the directory current while it is on screen. */
export function useLiveDirectory(): void {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isConnected = useIsConnected();

  useEffect(() => {
    if (!isFocused || !isAppActive || !isConnected) return;
    const scheduleRefetch = throttle(REFETCH_INTERVAL_MS, refetchDirectory);
    const unsubscribe = subscribeToEvent(roomEvents.directoryChanged, scheduleRefetch);
    // Either command fails only with the connection, which ends the subscription anyway.
    sendCommand(directoryCommands.subscribe, {}).then(refetchDirectory, () => undefined);

    return () => {
      unsubscribe();
      scheduleRefetch.cancel();
      sendCommand(directoryCommands.unsubscribe, {}).catch(() => undefined);
    };
  }, [isFocused, isAppActive, isConnected]);
}
