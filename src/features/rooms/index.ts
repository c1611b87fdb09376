export { RoomsScreen } from './directory/RoomsScreen';
export { roomsFeature } from './feature';
export { MiniPlayer } from './room/MiniPlayer';
export { useIsInRoom } from './session/roomStore';
