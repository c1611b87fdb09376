import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { PAGE_SIZE, STORY_LIFETIME_MS, storyEvents, storyRoutes } from '@diwan/contract';

import { setStoryHidden } from '.';
import { followMember } from '../../../../test/support/people';
import { requestMedia, uploadPhoto } from '../../../../test/support/photos';
import {
  createAuthorWithFollower,
  createPhotoStory,
  createTextStory,
} from '../../../../test/support/posts';
import { useTestServer } from '../../../../test/support/useTestServer';
import { purgeExpiredStories } from './service';

const server = useTestServer();

const listGroups = (member, cursor?) => member.call(storyRoutes.list, { query: { cursor } });
const listStoryIds = async member =>
  (await listGroups(member)).items.map(group => group.stories.map(story => story.id));

test('lists the own group first, and each group oldest first', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const ownStory = await createTextStory(follower);
  const stories = [await createTextStory(author), await createPhotoStory(author)];
  await createTextStory(await server.createMember());

  expect(await listStoryIds(follower)).toEqual([[ownStory.id], stories.map(story => story.id)]);
});

test('pages list each author once, by newest story', async () => {
  const viewer = await server.createMember();
  const authors = [];
  while (authors.length < PAGE_SIZE + 2) authors.push(await server.createMember());
  await Promise.all(authors.map(author => followMember(viewer, author)));
  for (const author of [...authors, ...authors]) await createTextStory(author);

  const firstPage = await listGroups(viewer);
  const secondPage = await listGroups(viewer, firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(group => group.author.id)).toEqual(
    authors.map(author => author.id).reverse(),
  );
});

test('rejects a story with both a photo and text', async () => {
  const author = await server.createMember();
  const body = {
    idempotencyKey: randomUUID(),
    mediaId: (await uploadPhoto(author, 'story')).id,
    text: 'Silav',
    colorIndex: 0,
  };

  await expect(author.call(storyRoutes.create, { body })).rejects.toMatchObject({
    code: 'INVALID_INPUT',
  });
});

test('a story and its photo are readable until just before 24 hours', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const story = await createPhotoStory(author);

  server.clock.advance(STORY_LIFETIME_MS - 120_000);

  expect(await listStoryIds(follower)).toEqual([[story.id]]);
  expect((await requestMedia(follower, story.photo.id)).status).toBe(200);
});

test('at 24 hours nobody reads a story or its photo, the author included', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const story = await createPhotoStory(author);

  server.clock.advance(STORY_LIFETIME_MS);

  for (const member of [author, follower]) {
    expect(await listStoryIds(member)).toEqual([]);
    expect((await requestMedia(member, story.photo.id)).status).toBe(404);
  }
});

test('the purge removes expired stories with their files, and keeps the others', async () => {
  const author = await server.createMember();
  const { photo } = await createPhotoStory(author);
  server.clock.advance(STORY_LIFETIME_MS);
  const { id } = await createTextStory(author);

  await purgeExpiredStories(server.context);

  expect(await server.db.selectFrom('stories').select('id').execute()).toEqual([{ id }]);
  await expect
    .poll(async () => (await server.listBlobFiles()).filter(file => file.includes(photo.id)), {
      timeout: 20_000,
    })
    .toEqual([]);
});

test('a deletion reaches followers and makes the photo unreadable', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const { id: storyId, photo } = await createPhotoStory(author);
  const socket = await follower.connect();

  await author.call(storyRoutes.delete, { params: { storyId } });

  expect(await socket.waitForEvent(storyEvents.removed)).toEqual({ storyId });
  expect((await requestMedia(author, photo.id)).status).toBe(404);
});

test('only its author deletes a story', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const { id: storyId } = await createTextStory(author);

  await expect(follower.call(storyRoutes.delete, { params: { storyId } })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('a hidden story is listed only for its author', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const { id } = await createTextStory(author);

  await setStoryHidden(server.context, id, true);

  expect((await listGroups(author)).items).toMatchObject([{ stories: [{ id, hidden: true }] }]);
  expect(await listStoryIds(follower)).toEqual([]);
});
