export { peopleFeature } from './feature';
