export { playFeature } from './feature';
export { PlayScreen } from './PlayScreen';
