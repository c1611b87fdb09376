import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../core';
import { mediaSchema } from '../media';
import { userSummarySchema } from '../users';

export const POST_MAX_LENGTH = 2000;
export const POST_MAX_PHOTOS = 4;
export const COMMENT_MAX_LENGTH = 500;

export const postTextSchema = createTextSchema({
  minLength: 0,
  maxLength: POST_MAX_LENGTH,
  isMultiline: true,
});
export const commentTextSchema = createTextSchema({
  minLength: 1,
  maxLength: COMMENT_MAX_LENGTH,
  isMultiline: true,
});

export const postSchema = z.object({
  id: idSchema,
  author: userSummarySchema,
  /** Empty for a post that has only photos. */
  text: z.string(),
  photos: z.array(mediaSchema),
  likeCount: z.int(),
  commentCount: z.int(),
  isLiked: z.boolean(),
  /** Hidden for review. Only its author receives such an item. */
  hidden: z.boolean(),
  createdAt: timestampSchema,
});

export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  author: userSummarySchema,
  text: z.string(),
  hidden: z.boolean(),
  createdAt: timestampSchema,
});

export const likeSchema = z.object({ id: idSchema, user: userSummarySchema });
export const postCountsSchema = postSchema.pick({ likeCount: true, commentCount: true });

export type Post = z.infer<typeof postSchema>;
export type PostComment = z.infer<typeof commentSchema>;
export type PostLike = z.infer<typeof likeSchema>;
export type PostCounts = z.infer<typeof postCountsSchema>;
