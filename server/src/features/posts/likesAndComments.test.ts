import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  COMMENT_MAX_LENGTH,
  peopleRoutes,
  postCommands,
  postEvents,
  postRoutes,
} from '@diwan/contract';

import { setCommentHidden } from '.';
import { createMembers, listActivities } from '../../../../test/support/people';
import {
  createAuthorWithFollower,
  createComment,
  createPost,
} from '../../../../test/support/posts';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

async function createScenario() {
  const { author, follower } = await createAuthorWithFollower(server);
  const { id: postId } = await createPost(author);
  return { author, follower, postId, input: { params: { postId }, query: {} } };
}

async function listPostActivities(member, postId) {
  const items = await listActivities(member);
  return items.filter(activity => activity.resourceId === postId).map(activity => activity.type);
}

test('a repeated like counts once', async () => {
  const { follower, input } = await createScenario();

  await Promise.all([1, 2, 3].map(() => follower.call(postRoutes.like, input)));

  expect(await follower.call(postRoutes.get, input)).toMatchObject({ likeCount: 1, isLiked: true });
});

test('counts equal the rows after concurrent likes, unlikes, comments and deletions', async () => {
  const { author, postId, input } = await createScenario();
  const members = await createMembers(server, 12);

  await Promise.all(
    members.flatMap((member, index) => [
      member.call(postRoutes.like, input),
      member.call(postRoutes.unlike, input),
      member.call(postRoutes.like, input),
      createComment(member, postId).then(
        ({ id: commentId }) =>
          index % 2 === 0 && member.call(postRoutes.deleteComment, { params: { commentId } }),
      ),
    ]),
  );

  const likes = await author.call(postRoutes.listLikes, input);
  expect(await author.call(postRoutes.get, input)).toMatchObject({
    likeCount: likes.items.length,
    commentCount: 6,
  });
});

test('likes and comments that race with a deletion succeed or find no post', async () => {
  const { author, postId, input } = await createScenario();
  const members = await createMembers(server, 6);
  await Promise.all(members.map(member => member.call(postRoutes.like, input)));

  const results = await Promise.allSettled([
    ...members.map(member => member.call(postRoutes.unlike, input)),
    author.call(postRoutes.delete, input),
    ...members.map(member => createComment(member, postId)),
  ]);

  expect(
    results.filter(result => result.status === 'rejected' && result.reason.code !== 'NOT_FOUND'),
  ).toEqual([]);
});

test('erasing an account lowers the counts of the posts that it liked and commented on', async () => {
  const { author, follower, postId, input } = await createScenario();
  await follower.call(postRoutes.like, input);
  await createComment(follower, postId);

  await server.db.deleteFrom('privateProfiles').where('userId', '=', follower.id).execute();

  expect(await author.call(postRoutes.get, input)).toMatchObject({ likeCount: 0, commentCount: 0 });
});

test('a like and a comment notify the author', async () => {
  const { author, follower, postId, input } = await createScenario();

  await follower.call(postRoutes.like, input);
  await createComment(follower, postId);

  expect(await listPostActivities(author, postId)).toEqual(['comment', 'like']);
});

test('undoing a like and a comment withdraws their activities', async () => {
  const { author, follower, postId, input } = await createScenario();
  await follower.call(postRoutes.like, input);
  const { id: commentId } = await createComment(follower, postId);

  await follower.call(postRoutes.unlike, input);
  await follower.call(postRoutes.deleteComment, { params: { commentId } });

  expect(await listPostActivities(author, postId)).toEqual([]);
});

test('a replayed comment is stored once', async () => {
  const { follower, input } = await createScenario();
  const request = { ...input, body: { idempotencyKey: randomUUID(), text: 'Spas' } };

  await follower.call(postRoutes.createComment, request);
  await follower.call(postRoutes.createComment, request);

  expect((await follower.call(postRoutes.listComments, input)).items).toHaveLength(1);
});

test.each(['', 'a'.repeat(COMMENT_MAX_LENGTH + 1)])(
  'rejects a comment of invalid length (%#)',
  async text => {
    const { follower, postId } = await createScenario();

    await expect(createComment(follower, postId, text)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  },
);

test('a blocked member cannot comment', async () => {
  const { author, follower, postId } = await createScenario();
  await author.call(peopleRoutes.block, { params: { userId: follower.id } });

  await expect(createComment(follower, postId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test("a block hides a member's comment and like on a third member's post", async () => {
  const { follower, postId, input } = await createScenario();
  const viewer = await server.createMember();
  await createComment(follower, postId);
  await follower.call(postRoutes.like, input);

  await viewer.call(peopleRoutes.block, { params: { userId: follower.id } });

  expect((await viewer.call(postRoutes.listComments, input)).items).toEqual([]);
  expect((await viewer.call(postRoutes.listLikes, input)).items).toEqual([]);
});

test('only its author deletes a comment', async () => {
  const { author, follower, postId } = await createScenario();
  const { id: commentId } = await createComment(follower, postId);

  await expect(
    author.call(postRoutes.deleteComment, { params: { commentId } }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a hidden comment is listed only for its author', async () => {
  const { author, follower, postId, input } = await createScenario();
  const { id } = await createComment(follower, postId);

  await setCommentHidden(server.context, id, true);

  expect((await follower.call(postRoutes.listComments, input)).items).toMatchObject([
    { id, hidden: true },
  ]);
  expect((await author.call(postRoutes.listComments, input)).items).toEqual([]);
});

test('a subscriber of a post learns of a deleted comment and the new count', async () => {
  const { author, follower, postId } = await createScenario();
  const { id: commentId } = await createComment(follower, postId);
  const socket = await author.connect();
  await socket.send(postCommands.subscribe, { authorIds: [], postIds: [postId] });

  await follower.call(postRoutes.deleteComment, { params: { commentId } });

  expect(await socket.waitForEvent(postEvents.commentRemoved)).toEqual({ postId, commentId });
  expect(await socket.waitForEvent(postEvents.countsUpdated)).toMatchObject({ commentCount: 0 });
});
