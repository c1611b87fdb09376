import type { AppFeature } from '../../navigation/AppFeature';

export const shopFeature: AppFeature = {};
