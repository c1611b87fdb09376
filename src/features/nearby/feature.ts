import type { AppFeature } from '../../navigation/AppFeature';

export const nearbyFeature: AppFeature = {};
