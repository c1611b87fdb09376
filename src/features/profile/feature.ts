import type { AppFeature } from '../../navigation/AppFeature';

export const profileFeature: AppFeature = {};
