export { registerNearby } from './register';
export { isWithinRadius } from './sphere';
