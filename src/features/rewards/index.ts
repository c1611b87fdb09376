export { rewardsFeature } from './feature';
