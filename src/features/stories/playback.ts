import type { Story, StoryGroup } from '@diwan/contract';

import type { SeenStories } from './seenStories';

/** Names a story by id rather than by index, so that it stays valid when stories are deleted. */
export interface StoryCursor {
  /** An index into the viewer's fixed list of authors. */
  authorIndex: number;
  storyId: string;
}

/** One entry for each author. It is undefined for an author who has no story left. */
export type Playlist = (StoryGroup | undefined)[];

export interface StoryPosition {
  authorIndex: number;
  group: StoryGroup;
  storyIndex: number;
  story: Story;
}

export function hasUnseenStory(group: StoryGroup, seenStories: SeenStories): boolean {
  return group.stories.some(story => !(story.id in seenStories));
}

/** The first unseen story, or else the first, of the nearest author from `startIndex` in the direction `step`. */
export function findAuthorStart(
  playlist: Playlist,
  startIndex: number,
  step: 1 | -1,
  seenStories: SeenStories,
): StoryCursor | undefined {
  for (
    let authorIndex = startIndex;
    authorIndex >= 0 && authorIndex < playlist.length;
    authorIndex += step
  ) {
    const stories = playlist[authorIndex]?.stories ?? [];
    const story = stories.find(({ id }) => !(id in seenStories)) ?? stories[0];
    if (story) return { authorIndex, storyId: story.id };
  }
  return undefined;
}

/** The story at `cursor`, or the next one if that is gone. Undefined at the end of the playlist. */
export function resolveCursor(playlist: Playlist, cursor: StoryCursor): StoryPosition | undefined {
  for (const [authorIndex, group] of playlist.entries()) {
    if (!group || authorIndex < cursor.authorIndex) continue;
    // Ids sort by creation time.
    const storyIndex = group.stories.findIndex(
      ({ id }) => authorIndex > cursor.authorIndex || id >= cursor.storyId,
    );
    const story = group.stories[storyIndex];
    if (story) return { authorIndex, group, storyIndex, story };
  }
  return undefined;
}

export function findAdjacentStory(
  playlist: Playlist,
  { authorIndex, group, storyIndex }: StoryPosition,
  step: 1 | -1,
  seenStories: SeenStories,
): StoryCursor | undefined {
  const story = group.stories[storyIndex + step];
  return story
    ? { authorIndex, storyId: story.id }
    : findAuthorStart(playlist, authorIndex + step, step, seenStories);
}
