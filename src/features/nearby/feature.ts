import type { AppFeature } from '../../navigation/AppFeature';
import { NearbyRuntime } from './NearbyRuntime';
import { NearbyScreen } from './NearbyScreen';

export const nearbyFeature: AppFeature = {
  Runtime: NearbyRuntime,
  screens: { Nearby: { component: NearbyScreen, path: 'nearby' } },
};
