export { registerRooms } from './register';
