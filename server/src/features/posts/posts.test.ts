import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { POST_MAX_LENGTH, postCommands, postEvents, postRoutes, userRoutes } from '@diwan/contract';

import { findReportablePost, setPostHidden } from '.';
import { requestMedia, uploadPhoto } from '../../../../test/support/photos';
import { createAuthorWithFollower, createPost } from '../../../../test/support/posts';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

const getPost = (member, postId) => member.call(postRoutes.get, { params: { postId } });
const deletePost = (member, postId) => member.call(postRoutes.delete, { params: { postId } });

async function connectSubscriber(subscriptions) {
  const socket = await (await server.createMember()).connect();
  await socket.send(postCommands.subscribe, { authorIds: [], postIds: [], ...subscriptions });
  return socket;
}

async function createFollowersOnlyPost() {
  const { author, follower } = await createAuthorWithFollower(server);
  await author.call(userRoutes.updateSettings, { body: { profileVisibility: 'followers' } });
  return { author, follower, post: await createPost(author, 'Only for followers', 1) };
}

test('keeps the order of the photos', async () => {
  const author = await server.createMember();
  const photos = [await uploadPhoto(author, 'post'), await uploadPhoto(author, 'post')].reverse();
  const body = { idempotencyKey: randomUUID(), text: '', mediaIds: photos.map(photo => photo.id) };

  expect((await author.call(postRoutes.create, { body })).photos).toEqual(photos);
});

test('counts the text in code points', async () => {
  const text = '🔥'.repeat(POST_MAX_LENGTH);

  expect(await createPost(await server.createMember(), text)).toMatchObject({ text });
});

test.each([
  ['no visible content', ' \u200f\n', 0],
  ['too much text', 'a'.repeat(POST_MAX_LENGTH + 1), 0],
  ['five photos', 'Silav', 5],
])('rejects a post with %s', async (_name, text, photoCount) => {
  await expect(createPost(await server.createMember(), text, photoCount)).rejects.toMatchObject({
    code: 'INVALID_INPUT',
  });
});

test('concurrent requests with one key create one post', async () => {
  const author = await server.createMember();
  const body = {
    idempotencyKey: randomUUID(),
    text: '',
    mediaIds: [(await uploadPhoto(author, 'post')).id],
  };

  const posts = await Promise.all([1, 2, 3].map(() => author.call(postRoutes.create, { body })));

  expect(new Set(posts.map(post => post.id)).size).toBe(1);
});

test('a suspended member cannot post', async () => {
  await expect(
    createPost(await server.createMember({ status: 'suspended' })),
  ).rejects.toMatchObject({ code: 'SUSPENDED' });
});

test('a follower is told of a new post', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const socket = await follower.connect();

  const post = await createPost(author);

  expect(await socket.waitForEvent(postEvents.created)).toEqual({
    postId: post.id,
    authorId: author.id,
  });
});

test.each([
  ['the post', ({ post }) => [postRoutes.get, { params: { postId: post.id } }]],
  ['its comments', ({ post }) => [postRoutes.listComments, { params: { postId: post.id } }]],
  ['its likes', ({ post }) => [postRoutes.listLikes, { params: { postId: post.id } }]],
  [
    'the list of posts',
    ({ author }) => [postRoutes.listByAuthor, { params: { userId: author.id } }],
  ],
  ['its photo', ({ post }) => [{ method: 'GET', path: post.photos[0].url }]],
])('on a followers-only profile, only a follower reads %s', async (_name, buildRequest) => {
  const scenario = await createFollowersOnlyPost();
  const stranger = await server.createMember();

  expect((await scenario.follower.request(...buildRequest(scenario))).status).toBe(200);
  expect((await stranger.request(...buildRequest(scenario))).status).toBe(404);
});

test('a stranger cannot subscribe to a followers-only profile', async () => {
  const { author, post } = await createFollowersOnlyPost();
  const socket = await connectSubscriber({ authorIds: [author.id], postIds: [post.id] });

  await deletePost(author, post.id);
  await socket.flush();

  expect(socket.getEvents(postEvents.removed)).toEqual([]);
});

test('only its author deletes a post', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const post = await createPost(author);

  await expect(deletePost(follower, post.id)).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test('deleting a post removes its files', async () => {
  const author = await server.createMember();
  const { id, photos } = await createPost(author, '', 1);

  await deletePost(author, id);

  expect((await requestMedia(author, photos[0].id)).status).toBe(404);
  await expect
    .poll(async () => (await server.listBlobFiles()).filter(file => file.includes(photos[0].id)), {
      timeout: 20_000,
    })
    .toEqual([]);
});

test('a deletion reaches followers, and strangers who have the profile or the post open', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const { id: postId } = await createPost(author);
  const sockets = [
    await follower.connect(),
    await connectSubscriber({ authorIds: [author.id] }),
    await connectSubscriber({ postIds: [postId] }),
  ];

  await deletePost(author, postId);

  for (const socket of sockets)
    expect(await socket.waitForEvent(postEvents.removed)).toEqual({ postId });
});

test('a hidden post is visible only to its author', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const { id } = await createPost(author);

  await setPostHidden(server.context, id, true);

  expect(await getPost(author, id)).toMatchObject({ hidden: true });
  await expect(getPost(follower, id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('hiding removes a post for followers and updates it for its author', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const { id: postId } = await createPost(author);
  const [authorSocket, followerSocket] = [await author.connect(), await follower.connect()];

  await setPostHidden(server.context, postId, true);

  expect(await followerSocket.waitForEvent(postEvents.removed)).toEqual({ postId });
  await authorSocket.waitForEvent(postEvents.updated);
  expect(authorSocket.getEvents(postEvents.removed)).toEqual([]);
});

test('an account deletion reaches followers', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const socket = await follower.connect();

  await server.context.domainEvents.emit('accountDeleted', { userId: author.id });

  expect(await socket.waitForEvent(postEvents.authorRemoved)).toEqual({ authorId: author.id });
});

test('post_count leaves out deleted and hidden posts', async () => {
  const author = await server.createMember();
  const [deletedPost, hiddenPost] = await Promise.all([1, 2, 3].map(() => createPost(author)));

  await deletePost(author, deletedPost.id);
  await setPostHidden(server.context, hiddenPost.id, true);

  const { rows } = await sql`SELECT post_count FROM users WHERE id = ${author.id}`.execute(
    server.db,
  );
  expect(rows).toEqual([{ postCount: 1 }]);
});

test('only a member who can see a post can report it', async () => {
  const { author, follower, post } = await createFollowersOnlyPost();
  const stranger = await server.createMember();

  expect(await findReportablePost(server.context, follower.id, post.id)).toEqual({
    authorId: author.id,
    text: post.text,
    mediaIds: [post.photos[0].id],
  });
  expect(await findReportablePost(server.context, stranger.id, post.id)).toBeUndefined();
});
