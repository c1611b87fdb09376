import { storyRoutes, type Story, type StoryGroup, type UserSummary } from '@diwan/contract';

import { callApi, updateCachedQueries } from '../../api';
import { removePageItems } from '../memberContent';
import { defineOutboxKind } from '../outbox';

export interface TextStoryContent {
  text: string;
  colorIndex: number;
}

export const STORY_LANE = 'stories';
/** The payload is null for a photo story, whose photo is the item's file. */
export const storyOutbox = defineOutboxKind<TextStoryContent | null>('story');

/** Keeps the stories that match, and the groups that still have one. */
export function filterStories(
  groups: StoryGroup[],
  isKept: (story: Story) => boolean,
): StoryGroup[] {
  return groups
    .map(group => ({ ...group, stories: group.stories.filter(isKept) }))
    .filter(group => group.stories.length > 0);
}

export function addCachedOwnStory(author: UserSummary, story: Story): void {
  updateCachedQueries(storyRoutes.list, page => {
    const ownGroup = page.items.find(group => group.author.id === author.id);
    const earlierStories = ownGroup?.stories.filter(({ id }) => id !== story.id) ?? [];
    const otherGroups = page.items.filter(group => group !== ownGroup);
    return { ...page, items: [{ author, stories: [...earlierStories, story] }, ...otherGroups] };
  });
}

export function removeCachedStory(storyId: string): void {
  updateCachedQueries(storyRoutes.list, page => ({
    ...page,
    items: filterStories(page.items, story => story.id !== storyId),
  }));
}

export function removeCachedStoryAuthor(authorId: string): void {
  updateCachedQueries(storyRoutes.list, page =>
    removePageItems(page, group => group.author.id === authorId),
  );
}

export async function deleteStory(storyId: string): Promise<void> {
  await callApi(storyRoutes.delete, { params: { storyId } });
  removeCachedStory(storyId);
}
