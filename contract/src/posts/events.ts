import { z } from 'zod';

import { defineCommand, defineEvent, idSchema } from '../core';
import type { PostCounts } from './schemas';

export const MAX_POST_SUBSCRIPTIONS = 20;

export const postCommands = {
  /**
   * Replaces the socket's subscriptions with the profiles and posts that are open on it. Ids that the
   * caller may not see are ignored. Events about own and followed authors need no subscription.
   */
  subscribe: defineCommand({
    name: 'post.subscribe',
    access: 'member',
    payload: z.object({
      authorIds: z.array(idSchema).max(MAX_POST_SUBSCRIPTIONS),
      postIds: z.array(idSchema).max(MAX_POST_SUBSCRIPTIONS),
    }),
  }),
};

/** Events carry no content: a client reads it through the routes, which apply the visibility rules. */
export const postEvents = {
  created: defineEvent<{ postId: string; authorId: string }>('post.new'),
  /** Deleted, or hidden from this recipient. */
  removed: defineEvent<{ postId: string }>('post.deleted'),
  /** Shown again after a review, or, for its author, hidden. */
  updated: defineEvent<{ postId: string; authorId: string }>('post.updated'),
  countsUpdated: defineEvent<PostCounts & { postId: string }>('post.countsUpdated'),
  commentsUpdated: defineEvent<{ postId: string }>('post.commentsUpdated'),
  commentRemoved: defineEvent<{ postId: string; commentId: string }>('comment.deleted'),
  /** The author deleted their account. */
  authorRemoved: defineEvent<{ authorId: string }>('post.authorRemoved'),
};
