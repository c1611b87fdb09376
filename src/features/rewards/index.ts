export { rewardsFeature } from './feature';
export { LuckyWheelRow } from './LuckyWheelRow';
export { PointsButton } from './PointsButton';
