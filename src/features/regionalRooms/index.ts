export { regionalRoomsFeature } from './feature';
