export { nearbyFeature } from './feature';
