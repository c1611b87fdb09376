import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../core';
import { coordinatesSchema } from '../geo';
import { roomBackgroundSchema } from '../rooms';
import { userSummarySchema } from '../users';

export const EVENT_TITLE_LIMITS = { min: 3, max: 80 };
export const EVENT_PLACE_NAME_LIMITS = { min: 2, max: 100 };
const MAX_LEAD_TIME_MS = 731 * 86_400_000;

export const eventDetailsSchema = z.object({
  title: createTextSchema({ minLength: EVENT_TITLE_LIMITS.min, maxLength: EVENT_TITLE_LIMITS.max }),
  startsAt: timestampSchema,
  placeName: createTextSchema({
    minLength: EVENT_PLACE_NAME_LIMITS.min,
    maxLength: EVENT_PLACE_NAME_LIMITS.max,
  }),
  coordinates: coordinatesSchema,
  background: roomBackgroundSchema,
});

export const communityEventSchema = eventDetailsSchema.extend({
  id: idSchema,
  title: z.string(),
  placeName: z.string(),
  creator: userSummarySchema,
  /** Includes the creator. */
  attendeeCount: z.int(),
  isAttending: z.boolean(),
  isCancelled: z.boolean(),
  hidden: z.boolean(),
});

export type EventDetails = z.infer<typeof eventDetailsSchema>;
export type CommunityEvent = z.infer<typeof communityEventSchema>;

/** An event starts in the future, and at most two years from `now`. */
export function findStartTimeError(
  startsAt: string,
  now: Date,
): 'EVENT_START_PAST' | 'EVENT_START_TOO_LATE' | undefined {
  const leadTimeMs = Date.parse(startsAt) - now.getTime();
  if (leadTimeMs <= 0) return 'EVENT_START_PAST';
  return leadTimeMs > MAX_LEAD_TIME_MS ? 'EVENT_START_TOO_LATE' : undefined;
}

/** Only an open event can be joined or edited. */
export function isEventOpen(
  event: Pick<CommunityEvent, 'startsAt' | 'isCancelled'>,
  now: Date,
): boolean {
  return !event.isCancelled && Date.parse(event.startsAt) > now.getTime();
}
