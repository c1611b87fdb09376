export { rewardsFeature } from './feature';
export { ItemTile, ItemGrid } from './ItemTile';
export { LuckyWheelRow } from './LuckyWheelRow';
export { PointsButton } from './PointsButton';
export { useRewards } from './queries';
