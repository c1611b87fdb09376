import { findAdjacentStory, findAuthorStart, resolveCursor } from './playback';

const buildGroup = (...ids) => ({ author: {}, stories: ids.map(id => ({ id })) });
const PLAYLIST = [buildGroup('a1', 'a3'), undefined, buildGroup('c1', 'c2')];

test.each([
  ['the first unseen story', { a1: '' }, 'a3'],
  ['the first story once all are seen', { a1: '', a3: '' }, 'a1'],
])('an author starts at %s', (_name, seenStories, storyId) => {
  expect(findAuthorStart(PLAYLIST, 0, 1, seenStories)).toEqual({ authorIndex: 0, storyId });
});

test.each([
  ["the author's next story", { authorIndex: 0, storyId: 'a2' }, 'a3'],
  ['the next author', { authorIndex: 0, storyId: 'a4' }, 'c1'],
  ['the end', { authorIndex: 2, storyId: 'c3' }, undefined],
])('a deleted story resolves to %s', (_name, cursor, storyId) => {
  expect(resolveCursor(PLAYLIST, cursor)?.story.id).toBe(storyId);
});

test('a step skips an author who has no story left', () => {
  const position = resolveCursor(PLAYLIST, { authorIndex: 0, storyId: 'a3' });

  expect(findAdjacentStory(PLAYLIST, position, 1, {})).toEqual({ authorIndex: 2, storyId: 'c1' });
});
