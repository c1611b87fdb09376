import { useEffect } from 'react';

import { peopleEvents, storyEvents, storyRoutes } from '@diwan/contract';

import { callApi, refetchQueries, useSocketEvent } from '../../api';
import { useOwnProfile } from '../../store';
import { subscribeToBlock } from '../people';
import { loadSeenStories } from './seenStories';
import {
  addCachedOwnStory,
  removeCachedStory,
  removeCachedStoryAuthor,
  storyOutbox,
} from './storyCache';

export function StoriesRuntime(): null {
  const profile = useOwnProfile();

  storyOutbox.useSender(async ({ id: idempotencyKey, payload }, { uploadFiles }) => {
    const [photo] = await uploadFiles('story');
    const content = photo ? { mediaId: photo.id } : payload;
    if (!content) throw new Error(`Story ${idempotencyKey} has neither a file nor a payload`);
    addCachedOwnStory(
      profile,
      await callApi(storyRoutes.create, { body: { idempotencyKey, ...content } }),
    );
  });

  useSocketEvent(storyEvents.updated, () => void refetchQueries(storyRoutes.list));
  useSocketEvent(storyEvents.removed, ({ storyId }) => removeCachedStory(storyId));
  useSocketEvent(storyEvents.authorRemoved, ({ authorId }) => removeCachedStoryAuthor(authorId));
  useSocketEvent(peopleEvents.followChanged, ({ followerId }) => {
    if (followerId === profile.id) void refetchQueries(storyRoutes.list);
  });

  useEffect(() => subscribeToBlock(removeCachedStoryAuthor), []);
  useEffect(() => void loadSeenStories(profile.id), [profile.id]);
  return null;
}
