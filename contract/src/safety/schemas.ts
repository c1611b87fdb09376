import { z } from 'zod';

import { DIRECT_MESSAGE_MAX_LENGTH } from '../chats';
import { createTextSchema, idSchema, timestampSchema } from '../core';
import { ownProfileSchema, userSummarySchema } from '../users';

/** Open reports from this many distinct members hide an item until it is reviewed. */
export const AUTO_HIDE_REPORT_COUNT = 3;
export const MAX_REPORT_ATTACHMENTS = 10;

export const REPORT_REASONS = ['spam', 'abuse', 'hate', 'other'] as const;
export const REPORT_TARGET_TYPES = [
  'user',
  'post',
  'story',
  'comment',
  'roomMessage',
  'room',
  'event',
] as const;

export const reportReasonSchema = z.enum(REPORT_REASONS);
export const reportTargetTypeSchema = z.enum(REPORT_TARGET_TYPES);

/** A private message as the reporter's device decrypted it. The server cannot verify it. */
const reportAttachmentSchema = z.object({
  text: createTextSchema({
    minLength: 0,
    maxLength: DIRECT_MESSAGE_MAX_LENGTH,
    isMultiline: true,
  }),
  sentAt: timestampSchema,
});

export const newReportSchema = z
  .object({
    targetType: reportTargetTypeSchema,
    targetId: idSchema,
    reason: reportReasonSchema,
    attachments: z.array(reportAttachmentSchema).max(MAX_REPORT_ATTACHMENTS).default([]),
  })
  .refine(
    ({ targetType, attachments }) => targetType === 'user' || attachments.length === 0,
    'attachments require the targetType user',
  );

/** A member as staff see them. It holds no address and no private setting. */
export const reviewMemberSchema = userSummarySchema.extend(
  ownProfileSchema.pick({ role: true, status: true }).shape,
);

/** One reported item with its open reports. It names no reporter. */
export const reviewItemSchema = z.object({
  id: idSchema,
  targetType: reportTargetTypeSchema,
  author: reviewMemberSchema,
  /** As it was at the latest report. */
  text: z.string(),
  /** Paths of `reviewRoutes.readPhoto`. */
  photoUrls: z.array(z.string()),
  isHidden: z.boolean(),
  reasonCounts: z.array(z.object({ reason: reportReasonSchema, count: z.int() })),
  /** One list for each report that has attachments. */
  attachmentGroups: z.array(z.array(z.object({ text: z.string(), sentAt: z.string() }))),
  queuedAt: timestampSchema,
});

/** `hide` ends a room. `suspend` suspends the author and also does what `hide` does. */
export const reviewDecisionSchema = z.enum(['hide', 'dismiss', 'suspend']);
export const memberActionSchema = z.enum(['suspend', 'lift', 'verify', 'revoke']);

export const auditEntrySchema = z.object({
  id: idSchema,
  action: z.enum([...reviewDecisionSchema.options, ...memberActionSchema.options]),
  /** Null for an action on a member outside the queue. */
  targetType: reportTargetTypeSchema.nullable(),
  /** The next two are null once that account is deleted. */
  staff: userSummarySchema.nullable(),
  subject: userSummarySchema.nullable(),
  createdAt: timestampSchema,
});

export type ReportReason = z.infer<typeof reportReasonSchema>;
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;
export type ReportAttachment = z.infer<typeof reportAttachmentSchema>;
export type NewReport = z.infer<typeof newReportSchema>;
export type ReviewMember = z.infer<typeof reviewMemberSchema>;
export type ReviewItem = z.infer<typeof reviewItemSchema>;
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;
export type MemberAction = z.infer<typeof memberActionSchema>;
export type AuditEntry = z.infer<typeof auditEntrySchema>;
