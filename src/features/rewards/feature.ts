import type { AppFeature } from '../../navigation/AppFeature';

export const rewardsFeature: AppFeature = {};
