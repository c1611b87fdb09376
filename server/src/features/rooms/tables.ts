import type { Generated } from 'kysely';

import type {
  AudioMode,
  Region,
  RoomBackground,
  RoomRole,
  RoomSettings,
  WatchState,
} from '@diwan/contract';

export interface RoomsTables {
  rooms: {
    id: string;
    kind: 'regional' | 'voice';
    region: Region | null;
    ownerId: string | null;
    title: string;
    searchKey: string;
    background: RoomBackground;
    access: RoomSettings['access'];
    cameraAllowed: boolean;
    audioMode: AudioMode;
    notice: string | null;
    lockedSeatIndexes: Generated<number[]>;
    watchState: WatchState | null;
    state: Generated<'live' | 'ended'>;
    version: Generated<number>;
    listenerCount: Generated<number>;
    hasOwnerJoined: Generated<boolean>;
    ownerHeldUntil: Date | null;
    unhostedSince: Date | null;
    createdAt: Date;
    endedAt: Date | null;
  };
  roomMemberships: {
    roomId: string;
    userId: string;
    role: Generated<RoomRole>;
    isAdmitted: Generated<boolean>;
    isForceMuted: Generated<boolean>;
    inviterId: string | null;
    banId: string | null;
  };
  roomParticipants: {
    userId: string;
    roomId: string;
    entryId: string;
    sessionId: string;
    socketId: string | null;
    nodeId: string | null;
    disconnectedAt: Date | null;
    seatIndex: number | null;
    isSelfMuted: Generated<boolean>;
    isCameraOn: Generated<boolean>;
    seatRequestId: string | null;
    requestedSeatIndex: number | null;
    seatInviterId: string | null;
  };
  roomMessages: {
    id: string;
    roomId: string;
    authorId: string;
    text: string;
    deleted: Generated<boolean>;
    hidden: Generated<boolean>;
    createdAt: Date;
  };
  regionalRoomVisitors: { socketId: string; roomId: string; userId: string; nodeId: string };
  apiNodes: { id: string; heartbeatAt: Date };
}
