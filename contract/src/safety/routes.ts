import { z } from 'zod';

import { createPageSchema, defineEvent, defineRoute, idSchema, pageQuerySchema } from '../core';
import { mediaRoutes } from '../media';
import { userSummarySchema } from '../users';
import {
  auditEntrySchema,
  memberActionSchema,
  newReportSchema,
  reviewDecisionSchema,
  reviewItemSchema,
  reviewMemberSchema,
} from './schemas';

export const safetyRoutes = {
  /** A member has one open report per item, so a retry adds none. */
  createReport: defineRoute({
    method: 'POST',
    path: '/reports',
    access: 'activeMember',
    body: newReportSchema,
    /** `author` is null when a block already separates them from the reporter. */
    response: z.object({ author: userSummarySchema.nullable() }),
    maxBodyBytes: 256 * 1024,
    rateLimit: { name: 'report', points: 30, durationSeconds: 3600 },
  }),
  deleteAccount: defineRoute({
    method: 'POST',
    path: '/me/deletion',
    access: 'session',
    body: z.object({ erasesMessages: z.boolean() }),
  }),
};

/** No response enters the device's cache, since it holds other members' reported content. */
export const reviewRoutes = {
  /** Oldest first, without the caller's own items. */
  listQueue: defineRoute({
    method: 'GET',
    path: '/review/items',
    access: 'staff',
    query: pageQuerySchema,
    response: createPageSchema(reviewItemSchema),
    isMemoryOnly: true,
  }),
  /** The response body is the file. It is readable only while its item is in the queue. */
  readPhoto: defineRoute({
    method: 'GET',
    path: '/review/items/:itemId/photos/:mediaId',
    access: 'staff',
    params: z.object({ itemId: idSchema, mediaId: idSchema }),
    query: mediaRoutes.read.query,
  }),
  decide: defineRoute({
    method: 'POST',
    path: '/review/items/:itemId/decision',
    access: 'staff',
    params: z.object({ itemId: idSchema }),
    body: z.object({ decision: reviewDecisionSchema }),
  }),
  /** Lists the suspended members when `text` is empty. */
  searchMembers: defineRoute({
    method: 'GET',
    path: '/review/members',
    access: 'staff',
    query: pageQuerySchema.extend({ text: z.string().max(100) }),
    response: createPageSchema(reviewMemberSchema),
    isMemoryOnly: true,
  }),
  applyMemberAction: defineRoute({
    method: 'POST',
    path: '/review/members/:userId/actions',
    access: 'staff',
    params: z.object({ userId: idSchema }),
    body: z.object({ action: memberActionSchema }),
  }),
  /** Newest first. */
  listAuditLog: defineRoute({
    method: 'GET',
    path: '/review/log',
    access: 'staff',
    query: pageQuerySchema,
    response: createPageSchema(auditEntrySchema),
    isMemoryOnly: true,
  }),
};

export const reviewEvents = {
  /** Sent to staff when the queue or the audit log changes. */
  changed: defineEvent<Record<string, never>>('review.changed'),
};
