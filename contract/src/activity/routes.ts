import { z } from 'zod';

import { createPageSchema, defineEvent, defineRoute, idSchema, pageQuerySchema } from '../core';
import { activitySchema } from './schemas';

export const MAX_UNREAD_ACTIVITY_COUNT = 100;

export const activityRoutes = {
  listActivities: defineRoute({
    method: 'GET',
    path: '/me/activities',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(activitySchema),
  }),
  /** Counts up to `MAX_UNREAD_ACTIVITY_COUNT`. */
  getUnreadCount: defineRoute({
    method: 'GET',
    path: '/me/activities/unread',
    access: 'member',
    response: z.object({ unreadCount: z.int() }),
  }),
  /** An activity that arrived after `newestId` stays unread. */
  markRead: defineRoute({
    method: 'POST',
    path: '/me/activities/read',
    access: 'member',
    body: z.object({ newestId: idSchema }),
  }),
};

export const activityEvents = {
  changed: defineEvent<Record<string, never>>('activity.changed'),
  read: defineEvent<Record<string, never>>('activity.read'),
};
