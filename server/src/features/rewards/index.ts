export { grantItem } from './inventory';
export { addPointEntry, awardGamePoints } from './points';
export { registerRewards } from './register';
