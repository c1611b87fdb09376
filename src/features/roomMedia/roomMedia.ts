import type { CameraFacing } from '../../platform/webrtc';
import { MediaSession } from './MediaSession';
import { useMediaStore } from './mediaStore';
import type { CaptureKind, RoomMediaIntent } from './types';

const LISTENER_INTENT = { isSeated: false, isMicrophoneOpen: false, isCameraOn: false };

const captureErrorListeners = new Set<(kind: CaptureKind) => void>();
let session: MediaSession | undefined;
let intent: RoomMediaIntent = {
  ...LISTENER_INTENT,
  audioMode: 'speech',
  isPlaybackMuted: false,
  silencedUserIds: [],
  isVideoReceived: true,
};

/** Call after every successful `room.join`, a rejoin included. */
export function startRoomMedia(roomId: string): void {
  if (session?.roomId !== roomId) {
    session?.close();
    session = new MediaSession(roomId, intent, kind =>
      captureErrorListeners.forEach(listener => listener(kind)),
    );
  }
  session.handleJoin();
}

/** Closes both connections and releases the microphone and the camera. */
export function stopRoomMedia(): void {
  session?.close();
  session = undefined;
  intent = { ...intent, ...LISTENER_INTENT };
}

/** May precede `startRoomMedia`, which then starts with `nextIntent`. */
export function updateRoomMedia(nextIntent: RoomMediaIntent): void {
  intent = nextIntent;
  session?.setIntent(nextIntent);
}

/** Reports a refused permission or a busy device. Returns the unsubscribe function. */
export function onCaptureError(listener: (kind: CaptureKind) => void): () => void {
  captureErrorListeners.add(listener);
  return () => void captureErrorListeners.delete(listener);
}

export function setCameraFacing(cameraFacing: CameraFacing): void {
  useMediaStore.setState({ cameraFacing });
  session?.updateCaptures();
}

export function flipCamera(): void {
  setCameraFacing(useMediaStore.getState().cameraFacing === 'front' ? 'back' : 'front');
}
