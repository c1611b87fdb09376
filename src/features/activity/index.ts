export { activityFeature } from './feature';
