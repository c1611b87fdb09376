import {
  STORY_LIFETIME_MS,
  storyEvents,
  type NewStory,
  type Page,
  type Story,
  type StoryGroup,
} from '@diwan/contract';

import { AppError, buildPage, runIdempotently, type ServerContext } from '../../core';
import { attachMedia, deleteMedia } from '../media';
import { listFollowerIds, type ReportableContent } from '../posts';
import {
  deleteExpiredStoryRows,
  deleteOwnStoryRow,
  findStory,
  insertStory,
  listRecentStoryAuthors,
  listStoriesByAuthors,
  updateStoryHidden,
} from './repository';

function rejectMissingStory(storyId: string): never {
  throw new AppError('NOT_FOUND', `Story ${storyId} does not exist`);
}

async function listAudienceIds(context: ServerContext, authorId: string): Promise<string[]> {
  return [authorId, ...(await listFollowerIds(context.db, authorId))];
}

export async function getStoryGroups(
  context: ServerContext,
  viewerId: string,
  cursor?: string,
): Promise<Page<StoryGroup>> {
  const reader = { viewerId, now: context.clock.getNow() };
  const authorPage = buildPage(
    await listRecentStoryAuthors(context.db, reader, cursor),
    author => author.newestId,
  );
  const authorIds = [
    ...(cursor ? [] : [viewerId]),
    ...authorPage.items.map(author => author.authorId),
  ];
  const allStories = await listStoriesByAuthors(context.db, reader, authorIds);

  const items = authorIds.flatMap(authorId => {
    const stories = allStories.filter(story => story.author.id === authorId);
    return stories[0] ? [{ author: stories[0].author, stories }] : [];
  });
  return { items, nextCursor: authorPage.nextCursor };
}

export async function createStory(
  context: ServerContext,
  authorId: string,
  { idempotencyKey, ...content }: NewStory,
): Promise<Story> {
  const now = context.clock.getNow();
  const request = { userId: authorId, operation: 'story.create', idempotencyKey };
  const { resourceId, isReplay } = await runIdempotently(
    context,
    request,
    async (transaction, id) => {
      const mediaIds = 'mediaId' in content ? [content.mediaId] : [];
      await attachMedia(transaction, { ownerId: authorId, purpose: 'story', mediaIds });
      const expiresAt = new Date(now.getTime() + STORY_LIFETIME_MS);
      await insertStory(transaction, { id, authorId, ...content, createdAt: now, expiresAt });
    },
  );
  if (!isReplay) {
    context.realtime.emitToUsers(await listAudienceIds(context, authorId), storyEvents.updated, {
      authorId,
    });
  }
  return (
    (await findStory(context.db, { viewerId: authorId, now }, resourceId)) ??
    rejectMissingStory(resourceId)
  );
}

export async function deleteStory(
  context: ServerContext,
  userId: string,
  storyId: string,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const { mediaId } =
      (await deleteOwnStoryRow(transaction, userId, storyId)) ?? rejectMissingStory(storyId);
    if (mediaId) await deleteMedia(transaction, [mediaId]);
  });
  context.realtime.emitToUsers(await listAudienceIds(context, userId), storyEvents.removed, {
    storyId,
  });
}

export async function purgeExpiredStories(context: ServerContext): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    await deleteMedia(
      transaction,
      await deleteExpiredStoryRows(transaction, context.clock.getNow()),
    );
  });
}

/** Does nothing for a story that no longer exists. */
export async function setStoryHidden(
  context: ServerContext,
  storyId: string,
  isHidden: boolean,
): Promise<void> {
  const story = await updateStoryHidden(context.db, storyId, isHidden);
  if (!story) return;
  const { authorId } = story;
  const followerIds = await listFollowerIds(context.db, authorId);
  if (isHidden) context.realtime.emitToUsers(followerIds, storyEvents.removed, { storyId });
  context.realtime.emitToUsers(
    isHidden ? [authorId] : [authorId, ...followerIds],
    storyEvents.updated,
    { authorId },
  );
}

export async function removeStoryAuthor(context: ServerContext, authorId: string): Promise<void> {
  context.realtime.emitToUsers(
    await listFollowerIds(context.db, authorId),
    storyEvents.authorRemoved,
    { authorId },
  );
}

export async function findReportableStory(
  context: ServerContext,
  viewerId: string,
  storyId: string,
): Promise<ReportableContent | undefined> {
  const story = await findStory(context.db, { viewerId, now: context.clock.getNow() }, storyId);
  return (
    story && {
      authorId: story.author.id,
      text: story.text ?? '',
      mediaIds: story.photo ? [story.photo.id] : [],
    }
  );
}
