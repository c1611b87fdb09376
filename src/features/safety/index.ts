export { safetyFeature } from './feature';
export { SuspensionSheet } from './SuspensionSheet';
