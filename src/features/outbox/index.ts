export { outboxFeature } from './feature';
