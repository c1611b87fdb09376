export { snakeFeature } from './feature';
