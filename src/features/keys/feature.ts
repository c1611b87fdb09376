import type { AppFeature } from '../../navigation/AppFeature';

export const keysFeature: AppFeature = {};
