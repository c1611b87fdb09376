import type { AppFeature } from '../../navigation/AppFeature';

export const snakeFeature: AppFeature = {};
