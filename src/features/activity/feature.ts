import type { AppFeature } from '../../navigation/AppFeature';
import { ActivityRuntime } from './ActivityRuntime';
import { ActivityScreen } from './ActivityScreen';

export const activityFeature: AppFeature = {
  Runtime: ActivityRuntime,
  screens: { Activity: { component: ActivityScreen, path: 'activity' } },
};
