import type { AppFeature } from '../../navigation/AppFeature';

export const storiesFeature: AppFeature = {};
