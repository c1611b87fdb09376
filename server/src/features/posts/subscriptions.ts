import { postEvents, type PostCounts } from '@diwan/contract';

import { getUserChannel, type Connection, type ServerContext } from '../../core';
import { listCommentedPostIds } from './commentRepository';
import { listFollowerIds } from './followedAuthors';
import { findPostCounts, listVisibleAuthorIds, listVisiblePosts } from './postRepository';

const CHANNEL_PREFIX = 'posts:';

function getAuthorChannel(authorId: string): string {
  return `${CHANNEL_PREFIX}author:${authorId}`;
}

export function getPostChannel(postId: string): string {
  return `${CHANNEL_PREFIX}post:${postId}`;
}

/** The channels of everyone who can have a post by `authorId` on screen. */
export async function listAudienceChannels(
  context: ServerContext,
  authorId: string,
): Promise<string[]> {
  const userIds = [authorId, ...(await listFollowerIds(context.db, authorId))];
  return [getAuthorChannel(authorId), ...userIds.map(getUserChannel)];
}

export async function replaceSubscriptions(
  context: ServerContext,
  { socket, userId }: Connection,
  { authorIds, postIds }: { authorIds: string[]; postIds: string[] },
): Promise<void> {
  const posts = await listVisiblePosts(context.db, userId, postIds);
  const channels = [
    ...(await listVisibleAuthorIds(context.db, userId, authorIds)).map(getAuthorChannel),
    ...posts.flatMap(post => [getAuthorChannel(post.authorId), getPostChannel(post.id)]),
  ];
  for (const channel of [...socket.rooms]) {
    if (channel.startsWith(CHANNEL_PREFIX)) void socket.leave(channel);
  }
  void socket.join(channels);
}

/** Sends the counts to the post's subscribers and to `actorId`, and resolves to them. */
export async function publishCounts(
  context: ServerContext,
  postId: string,
  actorId: string,
): Promise<PostCounts | undefined> {
  const counts = await findPostCounts(context.db, postId);
  if (counts) {
    context.realtime.emit(
      [getPostChannel(postId), getUserChannel(actorId)],
      postEvents.countsUpdated,
      { postId, ...counts },
    );
  }
  return counts;
}

export async function publishAccountDeletion(
  context: ServerContext,
  authorId: string,
): Promise<void> {
  const commentedPostIds = await listCommentedPostIds(context.db, authorId);
  const channels = [
    ...(await listAudienceChannels(context, authorId)),
    ...commentedPostIds.map(getPostChannel),
  ];
  context.realtime.emit(channels, postEvents.authorRemoved, { authorId });
}

export function endAuthorSubscription(
  context: ServerContext,
  viewerId: string,
  authorId: string,
): void {
  context.realtime.io.in(getUserChannel(viewerId)).socketsLeave(getAuthorChannel(authorId));
}
