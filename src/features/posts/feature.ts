import type { AppFeature } from '../../navigation/AppFeature';

export const postsFeature: AppFeature = {};
