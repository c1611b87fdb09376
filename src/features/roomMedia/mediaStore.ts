import { create } from 'zustand';

import type { CameraFacing, MediaTrack } from '../../platform/webrtc';
import type { RoomMediaStatus } from './types';

interface MediaState {
  subscriberStatus: RoomMediaStatus;
  publisherStatus: RoomMediaStatus;
  /** In the order in which they began to speak. */
  speakingUserIds: string[];
  remoteVideoTracks: Record<string, MediaTrack>;
  cameraTrack: MediaTrack | null;
  cameraFacing: CameraFacing;
}

export const useMediaStore = create<MediaState>(() => ({
  subscriberStatus: 'connecting',
  publisherStatus: 'connecting',
  speakingUserIds: [],
  remoteVideoTracks: {},
  cameraTrack: null,
  cameraFacing: 'front',
}));

export function useIsSpeaking(userId: string): boolean {
  return useMediaStore(state => state.speakingUserIds.includes(userId));
}

/** The speaker who has talked the longest without a pause, so an interjection changes nothing. */
export function useActiveSpeakerId(): string | null {
  return useMediaStore(state => state.speakingUserIds[0] ?? null);
}

export function useRoomMediaStatus(): RoomMediaStatus {
  return useMediaStore(state =>
    state.publisherStatus === 'reconnecting' ? 'reconnecting' : state.subscriberStatus,
  );
}
