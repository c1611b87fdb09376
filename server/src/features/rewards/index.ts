export { registerRewards } from './register';
