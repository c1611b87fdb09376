export { roomAudioFeature } from './feature';
