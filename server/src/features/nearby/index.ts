export { registerNearby } from './register';
