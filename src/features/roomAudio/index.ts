export { AudioRouteSheet } from './AudioRouteSheet';
export { roomAudioFeature } from './feature';
export {
  restoreRoomAudio,
  setRecordingActive,
  startRoomAudio,
  stopRoomAudio,
  updateRoomAudio,
} from './roomAudio';
