export { eventsFeature } from './feature';
