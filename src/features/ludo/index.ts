export { ludoFeature } from './feature';
