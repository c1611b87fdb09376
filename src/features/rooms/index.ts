export { roomsFeature } from './feature';
export { RoomsScreen } from './RoomsScreen';
export { MiniPlayer } from './MiniPlayer';
export { useIsInRoom } from './useIsInRoom';
