export { storiesFeature } from './feature';
