import { postCommands, postRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { createComment, deleteComment, getComments } from './commentService';
import { getLikes, setPostLiked } from './likeService';
import { canReadPostPhoto } from './postRepository';
import { createPost, deletePost, getAuthorPosts, getFeed, getPost } from './postService';
import {
  endAuthorSubscription,
  publishAccountDeletion,
  replaceSubscriptions,
} from './subscriptions';

export function registerPosts({ context, http, sockets, mediaReadRules }: FeatureHost): void {
  http.handle(postRoutes.listFeed, ({ userId, query }) => getFeed(context, userId, query.cursor));
  http.handle(postRoutes.listByAuthor, ({ userId, params, query }) =>
    getAuthorPosts(context, userId, params.userId, query.cursor),
  );
  http.handle(postRoutes.get, ({ userId, params }) => getPost(context, userId, params.postId));
  http.handle(postRoutes.create, ({ userId, body }) => createPost(context, userId, body));
  http.handle(postRoutes.delete, ({ userId, params }) =>
    deletePost(context, userId, params.postId),
  );

  http.handle(postRoutes.listLikes, ({ userId, params, query }) =>
    getLikes(context, userId, params.postId, query.cursor),
  );
  http.handle(postRoutes.like, ({ userId, params }) =>
    setPostLiked(context, userId, params.postId, true),
  );
  http.handle(postRoutes.unlike, ({ userId, params }) =>
    setPostLiked(context, userId, params.postId, false),
  );

  http.handle(postRoutes.listComments, ({ userId, params, query }) =>
    getComments(context, userId, params.postId, query.cursor),
  );
  http.handle(postRoutes.createComment, ({ userId, params, body }) =>
    createComment(context, userId, params.postId, body),
  );
  http.handle(postRoutes.deleteComment, ({ userId, params }) =>
    deleteComment(context, userId, params.commentId),
  );

  sockets.handle(postCommands.subscribe, (payload, connection) =>
    replaceSubscriptions(context, connection, payload),
  );
  mediaReadRules.set('post', (viewerId, mediaId) =>
    canReadPostPhoto(context.db, viewerId, mediaId),
  );

  context.domainEvents.on('accountDeleted', ({ userId }) =>
    publishAccountDeletion(context, userId),
  );
  context.domainEvents.on('blockChanged', ({ blockerId, blockedId, isBlocked }) => {
    if (!isBlocked) return;
    endAuthorSubscription(context, blockerId, blockedId);
    endAuthorSubscription(context, blockedId, blockerId);
  });
}
