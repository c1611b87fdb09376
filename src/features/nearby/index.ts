export { nearbyFeature } from './feature';
export { LocationExplainer } from './LocationExplainer';
export { RadiusSlider } from './RadiusSlider';
export { useRadiusKm } from './radiusStore';
export { readPosition, usePositionRequest } from './usePositionRequest';
