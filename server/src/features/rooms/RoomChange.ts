import type { RoomExitReason } from '@diwan/contract';

import type { Database } from '../../core';

export interface Detachment {
  userId: string;
  socketId: string;
  /** Omitted when the client itself left or is gone. */
  reason?: RoomExitReason;
}

/**
 * One transaction on a voice room. Changes to the shared state are found by comparing it before and
 * after; these lists hold what that comparison cannot show.
 */
export interface RoomChange {
  transaction: Database;
  roomId: string;
  now: Date;
  /** The sockets that no longer belong to the room. */
  detachments: Detachment[];
  /** The participants whose `ViewerState` changed. */
  changedViewerIds: string[];
  /** The members whose name or avatar changed before this transaction. */
  changedUserIds: string[];
}
