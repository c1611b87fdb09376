import { z } from 'zod';

import {
  createPageSchema,
  createTextSchema,
  defineEvent,
  defineRoute,
  idempotencyKeySchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../core';
import { mediaSchema } from '../media';
import { themeIndexSchema, userSummarySchema } from '../users';

export * from './errors';

export const STORY_LIFETIME_MS = 24 * 60 * 60 * 1000;
export const STORY_MAX_LENGTH = 280;

export const storyTextSchema = createTextSchema({
  minLength: 1,
  maxLength: STORY_MAX_LENGTH,
  isMultiline: true,
});

/** A story has either `photo`, or `text` on the gradient of the theme `colorIndex`. */
export const storySchema = z.object({
  id: idSchema,
  photo: mediaSchema.nullable(),
  text: z.string().nullable(),
  colorIndex: themeIndexSchema.nullable(),
  /** Hidden for review. Only its author receives such a story. */
  hidden: z.boolean(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});

/** One author's unexpired stories, oldest first. */
export const storyGroupSchema = z.object({
  author: userSummarySchema,
  stories: z.array(storySchema),
});

const newStorySchema = z.union([
  z.strictObject({ idempotencyKey: idempotencyKeySchema, mediaId: idSchema }),
  z.strictObject({
    idempotencyKey: idempotencyKeySchema,
    text: storyTextSchema,
    colorIndex: themeIndexSchema,
  }),
]);

export type Story = z.infer<typeof storySchema>;
export type StoryGroup = z.infer<typeof storyGroupSchema>;
export type NewStory = z.infer<typeof newStorySchema>;

export const storyRoutes = {
  /** The caller's group first, then followed authors by their newest story. */
  list: defineRoute({
    method: 'GET',
    path: '/stories',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(storyGroupSchema),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/stories',
    access: 'activeMember',
    body: newStorySchema,
    response: storySchema,
    rateLimit: { name: 'createStory', points: 60, durationSeconds: 86_400 },
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/stories/:storyId',
    access: 'member',
    params: z.object({ storyId: idSchema }),
  }),
};

export const storyEvents = {
  /** A story was added or shown again after a review, or, for its author, hidden. */
  updated: defineEvent<{ authorId: string }>('story.updated'),
  /** Deleted, or hidden from this recipient. */
  removed: defineEvent<{ storyId: string }>('story.deleted'),
  /** The author deleted their account. */
  authorRemoved: defineEvent<{ authorId: string }>('story.authorRemoved'),
};
