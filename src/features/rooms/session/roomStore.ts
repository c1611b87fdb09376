import { create } from 'zustand';

import {
  findSeatOfUser,
  getRoomRole,
  isMicrophoneOpen,
  type RoomExitReason,
  type RoomRole,
  type RoomSnapshot,
  type Speaker,
} from '@diwan/contract';

import { getSession } from '../../../store';

/** `rejoining`: the snapshot is on screen, but the connection is down or the snapshot is stale. */
type RoomStatus = 'idle' | 'joining' | 'joined' | 'rejoining' | 'exited' | 'failed';

export interface RoomState {
  status: RoomStatus;
  roomId: string | null;
  /** Stays set after an exit, so that a closing screen keeps its content. */
  snapshot: RoomSnapshot | null;
  exitReason: RoomExitReason | null;
  joinError: unknown;
  /** The member's own choices. Without them, no server state opens the microphone or the camera. */
  isMicrophoneRequested: boolean;
  isCameraRequested: boolean;
  /** True until the server has answered an unmute. */
  isUnmutePending: boolean;
  /** "Mute all" and "mute for me". Neither leaves the device. */
  isPlaybackMuted: boolean;
  locallyMutedUserIds: string[];
  /** A phone call has the device's audio. */
  isInterrupted: boolean;
}

export const INITIAL_ROOM_STATE: RoomState = {
  status: 'idle',
  roomId: null,
  snapshot: null,
  exitReason: null,
  joinError: undefined,
  isMicrophoneRequested: false,
  isCameraRequested: false,
  isUnmutePending: false,
  isPlaybackMuted: false,
  locallyMutedUserIds: [],
  isInterrupted: false,
};

export const useRoomStore = create<RoomState>(() => INITIAL_ROOM_STATE);

function getOwnUserId(): string {
  return getSession()?.account.id ?? '';
}

export function selectIsInRoom({ status }: RoomState): boolean {
  return status === 'joined' || status === 'rejoining';
}

export function selectOwnSpeaker({ snapshot }: RoomState): Speaker | null {
  return findSeatOfUser(snapshot?.seats ?? [], getOwnUserId())?.speaker ?? null;
}

export function selectOwnRole({ snapshot }: RoomState): RoomRole {
  return snapshot ? getRoomRole(snapshot.details, getOwnUserId()) : 'attendee';
}

export function selectIsMicrophoneOpen(state: RoomState): boolean {
  const speaker = selectOwnSpeaker(state);
  return state.isMicrophoneRequested && speaker !== null && isMicrophoneOpen(speaker);
}

export function selectIsCameraOn(state: RoomState): boolean {
  return state.isCameraRequested && selectOwnSpeaker(state)?.isCameraOn === true;
}

/** Applies to voices, effect sounds and the shared video alike. */
export function selectIsPlaybackSilenced(state: RoomState): boolean {
  return state.isPlaybackMuted || state.isInterrupted;
}

export function useIsInRoom(): boolean {
  return useRoomStore(selectIsInRoom);
}

export function useIsInputPaused(): boolean {
  return useRoomStore(state => state.status !== 'joined');
}
