export { registerRoomMedia } from './register';
