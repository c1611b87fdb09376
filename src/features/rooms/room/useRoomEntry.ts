import { useEffect, useEffectEvent, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { enterRoom, leaveRoom } from '../session/roomConnection';
import { selectIsInRoom, useRoomStore } from '../session/roomStore';
import { useConfirmLeave } from '../session/useConfirmLeave';
import { useCloseRoomScreen } from './useCloseRoomScreen';

/** Enters the room when its screen opens, and closes the screen once the member has left the room. */
export function useRoomEntry(roomId: string): void {
  const closeScreen = useEffectEvent(useCloseRoomScreen());
  const confirmLeave = useEffectEvent(useConfirmLeave());
  const isFocused = useIsFocused();
  const isCurrentRoom = useRoomStore(state => state.roomId === roomId);
  const [hasEntered, setHasEntered] = useState(false);
  if (isCurrentRoom && !hasEntered) setHasEntered(true);

  useEffect(() => {
    let isOpen = true;
    if (useRoomStore.getState().roomId === roomId) enterRoom(roomId);
    else
      void confirmLeave().then(isConfirmed => {
        if (!isOpen) return;
        if (isConfirmed) enterRoom(roomId);
        else closeScreen();
      });

    return () => {
      isOpen = false;
      // Closing the screen minimizes a room, but abandons a join.
      const state = useRoomStore.getState();
      if (state.roomId === roomId && !selectIsInRoom(state)) leaveRoom();
    };
  }, [roomId]);

  useEffect(() => {
    if (hasEntered && !isCurrentRoom && isFocused) closeScreen();
  }, [hasEntered, isCurrentRoom, isFocused]);
}
