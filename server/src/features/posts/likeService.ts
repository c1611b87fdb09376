import type { Page, PostCounts, PostLike } from '@diwan/contract';

import { buildPage, type ServerContext } from '../../core';
import { createActivity, deleteActivities, publishActivityChange } from '../activity';
import { deleteLike, insertLike, listPostLikes } from './likeRepository';
import { lockPost } from './postRepository';
import { rejectMissingPost, requireVisiblePost } from './postService';
import { publishCounts } from './subscriptions';

export async function getLikes(
  context: ServerContext,
  viewerId: string,
  postId: string,
  cursor?: string,
): Promise<Page<PostLike>> {
  await requireVisiblePost(context.db, viewerId, postId);
  return buildPage(await listPostLikes(context.db, viewerId, postId, cursor), like => like.id);
}

/** Sets the state rather than toggling it, so a repeated request changes nothing. */
export async function setPostLiked(
  context: ServerContext,
  userId: string,
  postId: string,
  isLiked: boolean,
): Promise<PostCounts> {
  const { authorId, hasChanged } = await context.db.transaction().execute(async transaction => {
    await lockPost(transaction, postId);
    const authorId = await requireVisiblePost(transaction, userId, postId);
    const hasChanged = await (isLiked ? insertLike : deleteLike)(transaction, postId, userId);
    return { authorId, hasChanged };
  });
  const activity = { type: 'like', actorId: userId, resourceId: postId } as const;
  if (hasChanged && isLiked) await createActivity(context, { ...activity, recipientId: authorId });
  if (hasChanged && !isLiked)
    publishActivityChange(context, await deleteActivities(context.db, activity));
  return (await publishCounts(context, postId, userId)) ?? rejectMissingPost(postId);
}
