import fc from 'fast-check';
import { expect, test } from 'vitest';

import { peopleRoutes, postRoutes } from '@diwan/contract';

import { createAuthorWithFollower, createPost } from '../../../../test/support/posts';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createId } from '../../core';

const server = useTestServer();

async function listFeedIds(member) {
  const ids = [];
  let cursor;
  do {
    const page = await member.call(postRoutes.listFeed, { query: { cursor } });
    ids.push(...page.items.map(post => post.id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

test('lists own and followed posts, newest first', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  const followedPost = await createPost(author);
  await createPost(await server.createMember());
  const ownPost = await createPost(follower);

  expect(await listFeedIds(follower)).toEqual([ownPost.id, followedPost.id]);
});

test('drops the posts of a blocked member', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  await createPost(author);

  await author.call(peopleRoutes.block, { params: { userId: follower.id } });

  expect(await listFeedIds(follower)).toEqual([]);
});

test('drops the posts of a deleted account before its rows are erased', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  await createPost(author);

  await server.db
    .updateTable('users')
    .set({ status: 'deleted' })
    .where('id', '=', author.id)
    .execute();

  expect(await listFeedIds(follower)).toEqual([]);
});

test('pages hold every visible post once, however the posts are spread over the authors', async () => {
  const viewer = await server.createMember();
  const authorIds = [viewer.id];
  while (authorIds.length < 45) authorIds.push((await server.createMember()).id);
  const createdAt = new Date();
  await server.db
    .insertInto('follows')
    .values(
      authorIds.slice(1).map(followeeId => ({ followerId: viewer.id, followeeId, createdAt })),
    )
    .execute();
  const postArbitrary = fc.record({
    authorId: fc.oneof(fc.constantFrom(...authorIds), fc.constantFrom(...authorIds.slice(0, 3))),
    hidden: fc.integer({ min: 0, max: 5 }).map(value => value === 0),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(postArbitrary, { minLength: 1, maxLength: 250, size: 'max' }),
      async fields => {
        const posts = fields.map(post => ({ ...post, id: createId(), text: 'x', createdAt }));
        await server.db.deleteFrom('posts').where('authorId', 'in', authorIds).execute();
        await server.db.insertInto('posts').values(posts).execute();

        const visiblePosts = posts.filter(post => !post.hidden || post.authorId === viewer.id);
        expect(await listFeedIds(viewer)).toEqual(visiblePosts.map(post => post.id).reverse());
      },
    ),
    { seed: 5, numRuns: 15 },
  );
});
