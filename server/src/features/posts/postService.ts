import { postEvents, type NewPost, type Page, type Post } from '@diwan/contract';

import {
  AppError,
  buildPage,
  getUserChannel,
  runIdempotently,
  type Database,
  type ServerContext,
} from '../../core';
import { deleteActivities, publishActivityChange } from '../activity';
import { attachMedia, deleteMedia } from '../media';
import { listFollowerIds } from './followedAuthors';
import {
  deletePostRow,
  findPost,
  insertPost,
  listAuthorPosts,
  listFeedPosts,
  listVisibleAuthorIds,
  listVisiblePosts,
  lockPost,
  updatePostHidden,
  type ReportableContent,
} from './postRepository';
import { listAudienceChannels } from './subscriptions';

export function rejectMissingPost(postId: string): never {
  throw new AppError('NOT_FOUND', `Post ${postId} does not exist`);
}

/** Resolves to the id of the post's author. */
export async function requireVisiblePost(
  db: Database,
  viewerId: string,
  postId: string,
): Promise<string> {
  const [post] = await listVisiblePosts(db, viewerId, [postId]);
  return post?.authorId ?? rejectMissingPost(postId);
}

export async function getFeed(
  context: ServerContext,
  viewerId: string,
  cursor?: string,
): Promise<Page<Post>> {
  return buildPage(await listFeedPosts(context.db, viewerId, cursor), post => post.id);
}

export async function getAuthorPosts(
  context: ServerContext,
  viewerId: string,
  authorId: string,
  cursor?: string,
): Promise<Page<Post>> {
  if ((await listVisibleAuthorIds(context.db, viewerId, [authorId])).length === 0) {
    throw new AppError('NOT_FOUND', `Member ${authorId} has no visible profile`);
  }
  return buildPage(await listAuthorPosts(context.db, viewerId, authorId, cursor), post => post.id);
}

export async function getPost(
  context: ServerContext,
  viewerId: string,
  postId: string,
): Promise<Post> {
  return (await findPost(context.db, viewerId, postId)) ?? rejectMissingPost(postId);
}

export async function createPost(
  context: ServerContext,
  authorId: string,
  { idempotencyKey, text, mediaIds }: NewPost,
): Promise<Post> {
  const request = { userId: authorId, operation: 'post.create', idempotencyKey };
  const { resourceId: postId, isReplay } = await runIdempotently(
    context,
    request,
    async (transaction, id) => {
      await attachMedia(transaction, { ownerId: authorId, purpose: 'post', mediaIds });
      await insertPost(
        transaction,
        { id, authorId, text, createdAt: context.clock.getNow() },
        mediaIds,
      );
    },
  );
  if (!isReplay) {
    const recipientIds = [authorId, ...(await listFollowerIds(context.db, authorId))];
    context.realtime.emitToUsers(recipientIds, postEvents.created, { postId, authorId });
  }
  return getPost(context, authorId, postId);
}

export async function deletePost(
  context: ServerContext,
  userId: string,
  postId: string,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    await lockPost(transaction, postId);
    if ((await requireVisiblePost(transaction, userId, postId)) !== userId) {
      throw new AppError('FORBIDDEN', `Only its author can delete post ${postId}`);
    }
    await deleteMedia(transaction, await deletePostRow(transaction, postId));
  });
  context.realtime.emit(await listAudienceChannels(context, userId), postEvents.removed, {
    postId,
  });
  publishActivityChange(context, await deleteActivities(context.db, { resourceId: postId }));
}

/** Does nothing for a post that no longer exists. */
export async function setPostHidden(
  context: ServerContext,
  postId: string,
  isHidden: boolean,
): Promise<void> {
  const post = await updatePostHidden(context.db, postId, isHidden);
  if (!post) return;
  const { authorId } = post;
  const audience = await listAudienceChannels(context, authorId);
  const ownChannels = [getUserChannel(authorId)];
  if (isHidden) context.realtime.emit(audience, postEvents.removed, { postId }, ownChannels);
  context.realtime.emit(isHidden ? ownChannels : audience, postEvents.updated, {
    postId,
    authorId,
  });
}

export async function findReportablePost(
  context: ServerContext,
  viewerId: string,
  postId: string,
): Promise<ReportableContent | undefined> {
  const post = await findPost(context.db, viewerId, postId);
  return (
    post && {
      authorId: post.author.id,
      text: post.text,
      mediaIds: post.photos.map(photo => photo.id),
    }
  );
}
