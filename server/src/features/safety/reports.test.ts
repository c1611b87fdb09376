import { expect, test } from 'vitest';

import {
  eventRoutes,
  postEvents,
  postRoutes,
  reviewEvents,
  roomRoutes,
  safetyRoutes,
  storyRoutes,
} from '@diwan/contract';

import { BERLIN, createEvent } from '../../../../test/support/nearby';
import {
  blockMember,
  createFollowersOnlyMember,
  getProfile,
} from '../../../../test/support/people';
import {
  createAuthorWithFollower,
  createComment,
  createPost,
  createTextStory,
} from '../../../../test/support/posts';
import { connectToRoom, createVoiceRoom, getRegionalRoom } from '../../../../test/support/rooms';
import {
  createStaff,
  decideItem,
  findQueueItem,
  reportItem,
  reportThreeTimes,
} from '../../../../test/support/safety';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

const getPost = (viewer, post) => viewer.call(postRoutes.get, { params: { postId: post.id } });

/** Each creates an item, and a function that lists what `viewer` sees in its place. */
const HIDEABLE_ITEMS = {
  async post(author, viewer) {
    const { id } = await createPost(author);
    return {
      id,
      listItems: async () => (await viewer.call(postRoutes.listFeed, { query: {} })).items,
    };
  },
  async story(author, viewer) {
    await createTextStory(author);
    const listItems = async () =>
      (await viewer.call(storyRoutes.list, { query: {} })).items.flatMap(group => group.stories);
    return { id: (await listItems())[0].id, listItems };
  },
  async comment(author, viewer) {
    const { id: postId } = await createPost(viewer);
    const { id } = await createComment(author, postId);
    return {
      id,
      listItems: async () =>
        (await viewer.call(postRoutes.listComments, { params: { postId }, query: {} })).items,
    };
  },
  async event(author, viewer) {
    const { id } = await createEvent(author);
    const input = { query: { radiusKm: 10 }, body: { origin: BERLIN } };
    return { id, listItems: async () => (await viewer.call(eventRoutes.search, input)).items };
  },
  async roomMessage(author, viewer) {
    const { id: roomId } = await getRegionalRoom(author, 'bakur');
    const { id } = await (await connectToRoom(author, roomId)).sendMessage('Silav');
    return {
      id,
      listItems: async () =>
        (await viewer.call(roomRoutes.listMessages, { params: { roomId }, query: {} })).items,
    };
  },
};

async function createHiddenItem(targetType) {
  const { author, follower } = await createAuthorWithFollower(server);
  const { id, listItems } = await HIDEABLE_ITEMS[targetType](author, follower);
  const reporters = await reportThreeTimes(server, targetType, id);
  const isListed = async () => (await listItems()).some(item => item.id === id);
  return { author, follower, id, reporters, isListed };
}

test.each(Object.keys(HIDEABLE_ITEMS))('three reports hide a %s', async targetType => {
  const { isListed } = await createHiddenItem(targetType);

  expect(await isListed()).toBe(false);
});

test.each(Object.keys(HIDEABLE_ITEMS))('a dismissal restores a %s', async targetType => {
  const { author, isListed } = await createHiddenItem(targetType);

  await decideItem(await createStaff(server), author, 'dismiss');

  expect(await isListed()).toBe(true);
});

test('the author still sees a hidden post, marked as hidden', async () => {
  const { author, id } = await createHiddenItem('post');

  expect(await getPost(author, { id })).toMatchObject({ hidden: true });
});

test('a follower learns at once that a post is hidden', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const post = await createPost(author);
  const socket = await follower.connect();

  await reportThreeTimes(server, 'post', post.id);

  expect(await socket.waitForEvent(postEvents.removed)).toEqual({ postId: post.id });
});

test('repeated reports of one member count once', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const post = await createPost(author);

  await Promise.all([1, 2, 3].map(() => reportItem(follower, 'post', post.id)));

  expect(await findQueueItem(await createStaff(server), author)).toMatchObject({
    isHidden: false,
    reasonCounts: [{ reason: 'spam', count: 1 }],
  });
});

test('dismissed reporters cannot hide the item again', async () => {
  const { author, id, reporters, isListed } = await createHiddenItem('post');
  await decideItem(await createStaff(server), author, 'dismiss');

  for (const reporter of reporters) await reportItem(reporter, 'post', id);

  expect(await isListed()).toBe(true);
});

test('three other members can hide a dismissed item', async () => {
  const { author, id, isListed } = await createHiddenItem('post');
  await decideItem(await createStaff(server), author, 'dismiss');

  await reportThreeTimes(server, 'post', id);

  expect(await isListed()).toBe(false);
});

test('reports never hide a person', async () => {
  const member = await server.createMember();

  const [reporter] = await reportThreeTimes(server, 'user', member.id);

  await expect(getProfile(reporter, member)).resolves.toBeDefined();
});

test('reports never end a room', async () => {
  const room = await createVoiceRoom(server);

  await reportThreeTimes(server, 'room', room.id);

  await expect(room.addListener()).resolves.toBeDefined();
});

test('a member can report the person who blocked them', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  await blockMember(author, follower);

  expect(await reportItem(follower, 'user', author.id)).toEqual({ author: null });
});

test('a post that the reporter may not see is not found', async () => {
  const post = await createPost(await createFollowersOnlyMember(server));

  await expect(reportItem(await server.createMember(), 'post', post.id)).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('a member cannot report their own post', async () => {
  const author = await server.createMember();

  await expect(reportItem(author, 'post', (await createPost(author)).id)).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

test('reporting is rate-limited', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  for (let count = 0; count < safetyRoutes.createReport.rateLimit.points; count++)
    await reportItem(follower, 'user', author.id);

  await expect(reportItem(follower, 'user', author.id)).rejects.toMatchObject({
    code: 'RATE_LIMITED',
  });
});

test('only staff learn of a new report', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const sockets = [await (await createStaff(server)).connect(), await author.connect()];

  await reportItem(follower, 'user', author.id);
  await Promise.all(sockets.map(socket => socket.flush()));

  expect(sockets.map(socket => socket.getEvents(reviewEvents.changed).length)).toEqual([1, 0]);
});
