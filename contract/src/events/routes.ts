import { z } from 'zod';

import {
  createPageSchema,
  defineRoute,
  idempotencyKeySchema,
  idSchema,
  pageQuerySchema,
  type RateLimit,
} from '../core';
import { coordinatesSchema, radiusKmSchema } from '../geo';
import { userSummarySchema } from '../users';
import { communityEventSchema, eventDetailsSchema } from './schemas';

const ATTENDANCE_RATE_LIMIT: RateLimit = { name: 'attendEvent', points: 60, durationSeconds: 60 };

const eventParamsSchema = z.object({ eventId: idSchema });
/** `<start time in milliseconds>_<event id>`. */
const eventCursorSchema = z.string().regex(/^\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
const newEventSchema = eventDetailsSchema.extend({ idempotencyKey: idempotencyKeySchema });

export type NewEvent = z.infer<typeof newEventSchema>;

/** Both event lists are soonest first. */
export const eventRoutes = {
  /** A POST, so that `origin` appears in no URL that a proxy could log. */
  search: defineRoute({
    method: 'POST',
    path: '/events/search',
    access: 'member',
    query: z.object({ radiusKm: radiusKmSchema, cursor: eventCursorSchema.optional() }),
    body: z.object({ origin: coordinatesSchema }),
    response: createPageSchema(communityEventSchema),
    isMemoryOnly: true,
  }),
  listGoing: defineRoute({
    method: 'GET',
    path: '/events/going',
    access: 'member',
    query: z.object({ cursor: eventCursorSchema.optional() }),
    response: createPageSchema(communityEventSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/events/:eventId',
    access: 'member',
    params: eventParamsSchema,
    response: communityEventSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/events',
    access: 'activeMember',
    body: newEventSchema,
    response: communityEventSchema,
    rateLimit: { name: 'createEvent', points: 20, durationSeconds: 3600 },
  }),
  update: defineRoute({
    method: 'PUT',
    path: '/events/:eventId',
    access: 'activeMember',
    params: eventParamsSchema,
    body: eventDetailsSchema,
    response: communityEventSchema,
    rateLimit: { name: 'updateEvent', points: 20, durationSeconds: 3600 },
  }),
  cancel: defineRoute({
    method: 'DELETE',
    path: '/events/:eventId',
    access: 'member',
    params: eventParamsSchema,
    response: communityEventSchema,
  }),
  join: defineRoute({
    method: 'PUT',
    path: '/events/:eventId/attendance',
    access: 'activeMember',
    params: eventParamsSchema,
    response: communityEventSchema,
    rateLimit: ATTENDANCE_RATE_LIMIT,
  }),
  leave: defineRoute({
    method: 'DELETE',
    path: '/events/:eventId/attendance',
    access: 'member',
    params: eventParamsSchema,
    response: communityEventSchema,
    rateLimit: ATTENDANCE_RATE_LIMIT,
  }),
  /** For the creator only. */
  listAttendees: defineRoute({
    method: 'GET',
    path: '/events/:eventId/attendees',
    access: 'member',
    params: eventParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
    isMemoryOnly: true,
  }),
};
