export { ludoFeature } from './feature';
export { LudoLogo } from './LudoLogo';
export { OpenMatches } from './OpenMatches';
