import type { AppFeature } from '../../navigation/AppFeature';

export const passkeysFeature: AppFeature = {};
