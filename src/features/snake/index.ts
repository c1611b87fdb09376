export { snakeFeature } from './feature';
export { TopSnakesCard } from './leaderboard/TopSnakesCard';
export { SnakeBanner } from './SnakeBanner';
