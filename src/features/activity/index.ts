export { ActivityButton } from './ActivityButton';
export { activityFeature } from './feature';
