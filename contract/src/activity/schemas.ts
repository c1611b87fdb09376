import { z } from 'zod';

import { idSchema, timestampSchema } from '../core';
import { userSummarySchema } from '../users';

export const activityTypeSchema = z.enum([
  'follow',
  'followRequest',
  'followAccepted',
  'like',
  'comment',
  'roomInvitation',
  'roomOpened',
  'ludoInvitation',
  'eventUpdated',
  'eventCancelled',
]);

export const activitySchema = z.object({
  id: idSchema,
  type: activityTypeSchema,
  actor: userSummarySchema,
  /** The post, room, match or event. For the three follow types, the recipient. */
  resourceId: idSchema,
  isRead: z.boolean(),
  createdAt: timestampSchema,
});

export type ActivityType = z.infer<typeof activityTypeSchema>;
export type Activity = z.infer<typeof activitySchema>;
