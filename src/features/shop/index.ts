export { shopFeature } from './feature';
