import { z } from 'zod';

import { createPageSchema, defineRoute, type RateLimit } from '../core';
import { coordinatesSchema, radiusKmSchema } from '../geo';
import { regionSchema, userSummarySchema } from '../users';

export const NEARBY_MAX_RESULTS = 100;
export const LOCATION_LIFETIME_DAYS = 7;
/** Counts each upload of another cell than the stored one, so also the first after hiding. */
export const LOCATION_MOVE_RATE_LIMIT: RateLimit = {
  name: 'moveLocation',
  points: 6,
  durationSeconds: 3600,
};

const versionSchema = z.int32().min(0);

const ownLocationSchema = z.object({
  /** Null while the member is hidden. */
  cell: coordinatesSchema.nullable(),
  /** Hiding increments it, which invalidates every upload that started earlier. */
  version: versionSchema,
});
const locationUploadSchema = z.object({ cell: coordinatesSchema, version: versionSchema });
const nearbyMemberSchema = z.object({ user: userSummarySchema, cell: coordinatesSchema });

export type OwnLocation = z.infer<typeof ownLocationSchema>;
export type LocationUpload = z.infer<typeof locationUploadSchema>;
export type NearbyMember = z.infer<typeof nearbyMemberSchema>;

/** Each list is a single page of at most `NEARBY_MAX_RESULTS` members. */
export const nearbyRoutes = {
  getLocation: defineRoute({
    method: 'GET',
    path: '/nearby/location',
    access: 'member',
    response: ownLocationSchema,
    isMemoryOnly: true,
  }),
  setLocation: defineRoute({
    method: 'PUT',
    path: '/nearby/location',
    access: 'activeMember',
    body: locationUploadSchema,
    response: ownLocationSchema,
    isMemoryOnly: true,
  }),
  hideLocation: defineRoute({
    method: 'DELETE',
    path: '/nearby/location',
    access: 'member',
    response: ownLocationSchema,
    isMemoryOnly: true,
  }),
  /** Nearest first, around the caller's stored cell. */
  listMembers: defineRoute({
    method: 'GET',
    path: '/nearby/members',
    access: 'member',
    query: z.object({ radiusKm: radiusKmSchema }),
    response: createPageSchema(nearbyMemberSchema),
    isMemoryOnly: true,
  }),
  /** Visible members by the region on their profile, most recently refreshed first. */
  listRegionMembers: defineRoute({
    method: 'GET',
    path: '/nearby/regions/:region/members',
    access: 'member',
    params: z.object({ region: regionSchema }),
    response: createPageSchema(userSummarySchema),
    isMemoryOnly: true,
  }),
};
