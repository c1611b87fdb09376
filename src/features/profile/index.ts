export { profileFeature } from './feature';
export { OwnProfileScreen } from './OwnProfileScreen';
