import { defineEvent } from '../core';
import type { EffectId } from '../items';
import type { UserSummary } from '../users';
import type {
  Audience,
  Reaction,
  RoomDetails,
  RoomEffect,
  RoomMessage,
  Seat,
  ViewerState,
  WatchState,
} from './schemas';

/**
 * `room.updated`, `seat.updated` and `watch.updated` each raise the room's version by one. The other
 * events carry the version that was current when they were sent. A client that sees a gap joins
 * again for a fresh snapshot.
 */
export interface RoomEvent {
  roomId: string;
  version: number;
}

/** `replaced`: the member joined a room on another device. */
export type RoomExitReason = 'ended' | 'removed' | 'replaced';

export interface SentReaction {
  reaction: Reaction;
  /** Null for a listener, whose reaction floats without a name. */
  seatIndex: number | null;
}

export interface Entrance {
  user: UserSummary;
  effectId: EffectId | null;
}

export const roomEvents = {
  updated: defineEvent<RoomEvent & { details: RoomDetails }>('room.updated'),
  /** Holds only the seats that changed. */
  seatUpdated: defineEvent<RoomEvent & { seats: Seat[] }>('seat.updated'),
  watchUpdated: defineEvent<RoomEvent & { watchState: WatchState | null }>('watch.updated'),
  audienceUpdated: defineEvent<RoomEvent & { audience: Audience; entrances: Entrance[] }>(
    'audience.updated',
  ),
  viewerUpdated: defineEvent<RoomEvent & { viewer: ViewerState }>('viewer.updated'),
  /** Sent to the owner and moderators. */
  seatRequestsUpdated: defineEvent<RoomEvent & { seatRequests: UserSummary[] }>(
    'seatRequests.updated',
  ),
  /** Sent to both sides when a block between two participants starts or ends. */
  blocksUpdated: defineEvent<RoomEvent & { blockedUserIds: string[] }>('room.blocksUpdated'),
  reactionsSent: defineEvent<RoomEvent & { reactions: SentReaction[] }>('reactions.sent'),
  effectTriggered: defineEvent<RoomEvent & { effect: RoomEffect }>('effect.triggered'),
  messageNew: defineEvent<RoomEvent & { message: RoomMessage }>('message.new'),
  messageDeleted: defineEvent<RoomEvent & { messageId: string }>('message.deleted'),
  /** The recipient is no longer a participant. */
  exited: defineEvent<RoomEvent & { reason: RoomExitReason }>('room.exited'),
  directoryChanged: defineEvent<Record<string, never>>('directory.changed'),
};
