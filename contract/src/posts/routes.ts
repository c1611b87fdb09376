import { z } from 'zod';

import {
  createPageSchema,
  defineRoute,
  idempotencyKeySchema,
  idSchema,
  pageQuerySchema,
  type RateLimit,
} from '../core';
import {
  commentSchema,
  commentTextSchema,
  likeSchema,
  POST_MAX_PHOTOS,
  postCountsSchema,
  postSchema,
  postTextSchema,
} from './schemas';

const LIKE_RATE_LIMIT: RateLimit = { name: 'like', points: 240, durationSeconds: 60 };

const postParamsSchema = z.object({ postId: idSchema });

const newPostSchema = z
  .object({
    idempotencyKey: idempotencyKeySchema,
    text: postTextSchema,
    mediaIds: z.array(idSchema).max(POST_MAX_PHOTOS),
  })
  .refine(
    ({ text, mediaIds }) => text !== '' || mediaIds.length > 0,
    'text and mediaIds are both empty',
  );
const newCommentSchema = z.object({
  idempotencyKey: idempotencyKeySchema,
  text: commentTextSchema,
});

export type NewPost = z.infer<typeof newPostSchema>;
export type NewComment = z.infer<typeof newCommentSchema>;

/** Every list is newest first. */
export const postRoutes = {
  listFeed: defineRoute({
    method: 'GET',
    path: '/feed',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(postSchema),
  }),
  listByAuthor: defineRoute({
    method: 'GET',
    path: '/users/:userId/posts',
    access: 'member',
    params: z.object({ userId: idSchema }),
    query: pageQuerySchema,
    response: createPageSchema(postSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/posts/:postId',
    access: 'member',
    params: postParamsSchema,
    response: postSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/posts',
    access: 'activeMember',
    body: newPostSchema,
    response: postSchema,
    rateLimit: { name: 'createPost', points: 60, durationSeconds: 600 },
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/posts/:postId',
    access: 'member',
    params: postParamsSchema,
  }),
  like: defineRoute({
    method: 'PUT',
    path: '/posts/:postId/like',
    access: 'activeMember',
    params: postParamsSchema,
    response: postCountsSchema,
    rateLimit: LIKE_RATE_LIMIT,
  }),
  unlike: defineRoute({
    method: 'DELETE',
    path: '/posts/:postId/like',
    access: 'member',
    params: postParamsSchema,
    response: postCountsSchema,
    rateLimit: LIKE_RATE_LIMIT,
  }),
  listLikes: defineRoute({
    method: 'GET',
    path: '/posts/:postId/likes',
    access: 'member',
    params: postParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(likeSchema),
  }),
  listComments: defineRoute({
    method: 'GET',
    path: '/posts/:postId/comments',
    access: 'member',
    params: postParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  }),
  createComment: defineRoute({
    method: 'POST',
    path: '/posts/:postId/comments',
    access: 'activeMember',
    params: postParamsSchema,
    body: newCommentSchema,
    response: commentSchema,
    rateLimit: { name: 'createComment', points: 120, durationSeconds: 600 },
  }),
  deleteComment: defineRoute({
    method: 'DELETE',
    path: '/comments/:commentId',
    access: 'member',
    params: z.object({ commentId: idSchema }),
  }),
};
