import type { AppFeature } from '../../navigation/AppFeature';

export const ludoFeature: AppFeature = {};
