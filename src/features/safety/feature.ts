import type { AppFeature } from '../../navigation/AppFeature';

export const safetyFeature: AppFeature = {};
