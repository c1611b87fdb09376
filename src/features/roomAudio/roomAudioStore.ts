import { create } from 'zustand';

import type { RouteState } from './audioRoutes';

export interface RoomAudioHandlers {
  /** From the notification, a phone call, or the start of a voice message. */
  onMuteRequest(): void;
  /** From the notification, or from swiping the app away. */
  onLeaveRequest(): void;
  /** Android keeps playing the room during a phone call, unless this silences it. */
  onInterruptionChange?(isInterrupted: boolean): void;
}

export interface RoomAudioState extends RouteState {
  /** Null outside a room. */
  handlers: RoomAudioHandlers | null;
  isMicrophoneOpen: boolean;
  /** True from the first unmute until the member leaves the seat. */
  usesMicrophone: boolean;
  isInterrupted: boolean;
  isRecording: boolean;
  isNotificationDenied: boolean;
}

export const OUTSIDE_ROOM_STATE = {
  handlers: null,
  isMicrophoneOpen: false,
  usesMicrophone: false,
  isInterrupted: false,
  availableRoutes: [],
  route: 'speaker',
} satisfies Partial<RoomAudioState>;

export const useRoomAudioStore = create<RoomAudioState>(() => ({
  ...OUTSIDE_ROOM_STATE,
  isRecording: false,
  isNotificationDenied: false,
}));
