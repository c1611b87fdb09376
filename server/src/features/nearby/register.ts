import { nearbyRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import {
  getNearbyMembers,
  getOwnLocation,
  getRegionMembers,
  hideLocation,
  purgeExpiredLocations,
  setLocation,
} from './service';

export function registerNearby({ context, http, jobs }: FeatureHost): void {
  http.handle(nearbyRoutes.getLocation, ({ userId }) => getOwnLocation(context, userId));
  http.handle(nearbyRoutes.setLocation, ({ userId, body }) => setLocation(context, userId, body));
  http.handle(nearbyRoutes.hideLocation, ({ userId }) => hideLocation(context, userId));
  http.handle(nearbyRoutes.listMembers, async ({ userId, query }) => ({
    items: await getNearbyMembers(context, userId, query.radiusKm),
    nextCursor: null,
  }));
  http.handle(nearbyRoutes.listRegionMembers, async ({ userId, params }) => ({
    items: await getRegionMembers(context, userId, params.region),
    nextCursor: null,
  }));

  jobs.schedule('purgeExpiredLocations', '5 * * * *', () => purgeExpiredLocations(context));
  context.domainEvents.on('accountDeleted', async ({ userId }) => {
    await hideLocation(context, userId);
  });
}
