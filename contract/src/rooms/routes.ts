import { z } from 'zod';

import {
  createPageSchema,
  defineRoute,
  idempotencyKeySchema,
  idSchema,
  pageQuerySchema,
} from '../core';
import { userSummarySchema } from '../users';
import {
  listenerSchema,
  roomCardSchema,
  roomDirectorySchema,
  roomMessageSchema,
  roomSettingsSchema,
} from './schemas';

const roomParams = z.object({ roomId: idSchema });

export const roomRoutes = {
  getDirectory: defineRoute({
    method: 'GET',
    path: '/rooms/directory',
    access: 'member',
    response: roomDirectorySchema,
    isMemoryOnly: true,
  }),
  /** Open live rooms by listener count, optionally filtered by title. */
  listLive: defineRoute({
    method: 'GET',
    path: '/rooms',
    access: 'member',
    query: z.object({
      search: z.string().max(200).optional(),
      cursor: z.string().max(100).optional(),
    }),
    response: createPageSchema(roomCardSchema),
    isMemoryOnly: true,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/rooms',
    access: 'activeMember',
    body: roomSettingsSchema.extend({ idempotencyKey: idempotencyKeySchema }),
    response: z.object({ id: idSchema }),
    rateLimit: { name: 'roomCreate', points: 20, durationSeconds: 3600 },
  }),
  listListeners: defineRoute({
    method: 'GET',
    path: '/rooms/:roomId/listeners',
    access: 'member',
    params: roomParams,
    query: pageQuerySchema,
    response: createPageSchema(listenerSchema),
    isMemoryOnly: true,
  }),
  listBans: defineRoute({
    method: 'GET',
    path: '/rooms/:roomId/bans',
    access: 'member',
    params: roomParams,
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
    isMemoryOnly: true,
  }),
  /** Newest first. */
  listMessages: defineRoute({
    method: 'GET',
    path: '/rooms/:roomId/messages',
    access: 'member',
    params: roomParams,
    query: pageQuerySchema,
    response: createPageSchema(roomMessageSchema),
    isMemoryOnly: true,
  }),
};
