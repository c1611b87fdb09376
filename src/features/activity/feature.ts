import type { AppFeature } from '../../navigation/AppFeature';

export const activityFeature: AppFeature = {};
