export { useActiveSpeakerId, useIsSpeaking, useRoomMediaStatus } from './mediaStore';
export { ParticipantVideo } from './ParticipantVideo';
export {
  flipCamera,
  onCaptureError,
  setCameraFacing,
  startRoomMedia,
  stopRoomMedia,
  updateRoomMedia,
} from './roomMedia';
export type { CaptureKind, RoomMediaIntent, RoomMediaStatus } from './types';
