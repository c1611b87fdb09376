import type { AppFeature } from '../../navigation/AppFeature';

export const playFeature: AppFeature = {};
