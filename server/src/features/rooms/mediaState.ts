import type { AudioMode } from '@diwan/contract';

import type { ServerContext } from '../../core';
import { findRoomState, type RoomState } from './repositories/roomState';

export interface RoomMediaSpeaker {
  userId: string;
  seatIndex: number;
  /** Null while the seat is held for a speaker who lost the connection. */
  socketId: string | null;
  isSelfMuted: boolean;
  isForceMuted: boolean;
  isCameraOn: boolean;
}

/** What decides which tracks the SFU may forward. */
export interface RoomMediaState {
  audioMode: AudioMode;
  cameraAllowed: boolean;
  speakers: RoomMediaSpeaker[];
}

export function buildMediaState({ details, speakers }: RoomState): RoomMediaState {
  return {
    audioMode: details.audioMode,
    cameraAllowed: details.cameraAllowed,
    speakers: speakers.map(({ user, ...speaker }) => ({ ...speaker, userId: user.id })),
  };
}

/** Resolves to undefined for an ended room. */
export async function getRoomMediaState(
  context: ServerContext,
  roomId: string,
): Promise<RoomMediaState | undefined> {
  const state = await findRoomState(context.db, roomId);
  return state && buildMediaState(state);
}
