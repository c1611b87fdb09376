import type { AudioMode } from '@diwan/contract';

/** What the member wants now. The engine works out the steps. */
export interface RoomMediaIntent {
  isSeated: boolean;
  isMicrophoneOpen: boolean;
  isCameraOn: boolean;
  audioMode: AudioMode;
  isPlaybackMuted: boolean;
  silencedUserIds: string[];
  isVideoReceived: boolean;
}

export type RoomMediaStatus = 'connecting' | 'connected' | 'reconnecting';

export type CaptureKind = 'microphone' | 'camera';
