export { AdCard } from './AdCard';
export { shopFeature } from './feature';
