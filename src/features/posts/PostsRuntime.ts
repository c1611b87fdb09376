import { useEffect } from 'react';

import { postEvents, postRoutes, userEvents } from '@diwan/contract';

import {
  callApi,
  hasErrorCode,
  refetchQueries,
  registerAccountCleanup,
  subscribeToConnect,
  useSocketEvent,
} from '../../api';
import { showToast } from '../../components';
import { useTranslation } from '../../locale';
import { subscribeToBlock } from '../people';
import { commentOutbox, postOutbox } from './postActions';
import {
  addCachedComment,
  addCachedPost,
  removeCachedAuthor,
  removeCachedComments,
  removeCachedPost,
  updateCachedPosts,
} from './postCache';
import { deleteDraftPhotos } from './usePostDraft';
import { restoreSubscriptions } from './usePostSubscription';

export function PostsRuntime(): null {
  const { t } = useTranslation();

  postOutbox.useSender(async ({ id, payload }, { uploadFiles }) => {
    const mediaIds = (await uploadFiles('post')).map(media => media.id);
    addCachedPost(
      await callApi(postRoutes.create, {
        body: { idempotencyKey: id, text: payload.text, mediaIds },
      }),
    );
  });
  commentOutbox.useSender(async ({ id, lane: postId, payload }) => {
    const body = { idempotencyKey: id, text: payload.text };
    try {
      addCachedComment(await callApi(postRoutes.createComment, { params: { postId }, body }));
    } catch (error) {
      if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
      // Without the post, no screen could show the comment as not sent.
      showToast(t('posts.comments.postGone'), { isError: true });
    }
  });

  useSocketEvent(postEvents.removed, ({ postId }) => removeCachedPost(postId));
  useSocketEvent(postEvents.authorRemoved, ({ authorId }) => removeCachedAuthor(authorId));
  useSocketEvent(postEvents.updated, ({ postId, authorId }) => {
    void refetchQueries(postRoutes.listFeed);
    void refetchQueries(postRoutes.listByAuthor, { params: { userId: authorId }, query: {} });
    void refetchQueries(postRoutes.get, { params: { postId } });
  });
  useSocketEvent(postEvents.countsUpdated, ({ postId, ...counts }) =>
    updateCachedPosts(post => post.id === postId, counts),
  );
  useSocketEvent(postEvents.commentRemoved, ({ commentId }) =>
    removeCachedComments(comment => comment.id === commentId),
  );
  useSocketEvent(postEvents.commentsUpdated, ({ postId }) => {
    void refetchQueries(postRoutes.listComments, { params: { postId }, query: {} });
  });
  useSocketEvent(userEvents.accountUpdated, ({ profile }) => {
    if (profile) updateCachedPosts(post => post.author.id === profile.id, { author: profile });
  });

  useEffect(() => subscribeToBlock(removeCachedAuthor), []);
  useEffect(() => subscribeToConnect(restoreSubscriptions), []);
  useEffect(() => registerAccountCleanup(deleteDraftPhotos), []);
  return null;
}
