import { postEvents, type NewComment, type Page, type PostComment } from '@diwan/contract';

import {
  AppError,
  buildPage,
  getUserChannel,
  runIdempotently,
  type ServerContext,
} from '../../core';
import { createActivity, deleteActivities, publishActivityChange } from '../activity';
import {
  deleteCommentRow,
  findComment,
  findCommentRow,
  hasCommented,
  insertComment,
  listPostComments,
  updateCommentHidden,
} from './commentRepository';
import { listVisiblePosts, lockPost, type ReportableContent } from './postRepository';
import { requireVisiblePost } from './postService';
import { getPostChannel, publishCounts } from './subscriptions';

function rejectMissingComment(commentId: string): never {
  throw new AppError('NOT_FOUND', `Comment ${commentId} does not exist`);
}

export async function getComments(
  context: ServerContext,
  viewerId: string,
  postId: string,
  cursor?: string,
): Promise<Page<PostComment>> {
  await requireVisiblePost(context.db, viewerId, postId);
  return buildPage(
    await listPostComments(context.db, viewerId, postId, cursor),
    comment => comment.id,
  );
}

export async function createComment(
  context: ServerContext,
  authorId: string,
  postId: string,
  { idempotencyKey, text }: NewComment,
): Promise<PostComment> {
  let postAuthorId: string | undefined;
  const request = { userId: authorId, operation: 'comment.create', idempotencyKey };
  const { resourceId: commentId } = await runIdempotently(
    context,
    request,
    async (transaction, id) => {
      await lockPost(transaction, postId);
      postAuthorId = await requireVisiblePost(transaction, authorId, postId);
      await insertComment(transaction, {
        id,
        postId,
        authorId,
        text,
        createdAt: context.clock.getNow(),
      });
    },
  );
  // A replay skips the callback, and notifies nobody.
  if (postAuthorId) {
    context.realtime.emit(getPostChannel(postId), postEvents.commentsUpdated, { postId });
    await publishCounts(context, postId, authorId);
    await createActivity(context, {
      type: 'comment',
      actorId: authorId,
      recipientId: postAuthorId,
      resourceId: postId,
    });
  }
  return (await findComment(context.db, authorId, commentId)) ?? rejectMissingComment(commentId);
}

/** Works also when the member can no longer see the post. */
export async function deleteComment(
  context: ServerContext,
  userId: string,
  commentId: string,
): Promise<void> {
  const comment = await findCommentRow(context.db, commentId);
  if (comment?.authorId !== userId) rejectMissingComment(commentId);
  const { postId } = comment;
  await context.db.transaction().execute(async transaction => {
    await lockPost(transaction, postId);
    await deleteCommentRow(transaction, commentId);
  });
  context.realtime.emit(getPostChannel(postId), postEvents.commentRemoved, { postId, commentId });
  await publishCounts(context, postId, userId);
  if (await hasCommented(context.db, postId, userId)) return;
  const activity = { type: 'comment', actorId: userId, resourceId: postId } as const;
  publishActivityChange(context, await deleteActivities(context.db, activity));
}

/** Does nothing for a comment that no longer exists. */
export async function setCommentHidden(
  context: ServerContext,
  commentId: string,
  isHidden: boolean,
): Promise<void> {
  const comment = await findCommentRow(context.db, commentId);
  if (!comment) return;
  const { postId, authorId } = comment;
  await context.db.transaction().execute(async transaction => {
    await lockPost(transaction, postId);
    await updateCommentHidden(transaction, commentId, isHidden);
  });
  const audience = getPostChannel(postId);
  const ownChannels = [getUserChannel(authorId)];
  if (isHidden)
    context.realtime.emit(audience, postEvents.commentRemoved, { postId, commentId }, ownChannels);
  context.realtime.emit(isHidden ? ownChannels : audience, postEvents.commentsUpdated, { postId });
  await publishCounts(context, postId, authorId);
}

export async function findReportableComment(
  context: ServerContext,
  viewerId: string,
  commentId: string,
): Promise<ReportableContent | undefined> {
  const comment = await findComment(context.db, viewerId, commentId);
  if (!comment) return undefined;
  const [post] = await listVisiblePosts(context.db, viewerId, [comment.postId]);
  return post && { authorId: comment.author.id, text: comment.text, mediaIds: [] };
}
