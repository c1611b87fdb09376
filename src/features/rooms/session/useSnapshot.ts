import { useRef } from 'react';

import type { RoomSnapshot } from '@diwan/contract';

import { useRoomStore } from './roomStore';

/** Subscribes to one part of the snapshot. For components that mount only while there is one. */
export function useSnapshot<Value>(selectValue: (snapshot: RoomSnapshot) => Value): Value {
  // A sheet or a closing screen can outlive the snapshot by a frame.
  const lastSnapshot = useRef<RoomSnapshot>(undefined);
  return useRoomStore(({ snapshot }) => {
    lastSnapshot.current = snapshot ?? lastSnapshot.current;
    if (!lastSnapshot.current) throw new Error('useSnapshot requires a room snapshot');
    return selectValue(lastSnapshot.current);
  });
}
