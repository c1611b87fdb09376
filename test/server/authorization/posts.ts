import { randomUUID } from 'node:crypto';

import { postCommands, postRoutes, userRoutes } from '@diwan/contract';

import { buildUserInput } from '../../support/people';
import { createComment, createPost } from '../../support/posts';
import {
  ACTIVE_MEMBERS,
  defineExpectation,
  MEMBERS,
  OWNER_ONLY,
  OWNER_WRITES,
  UNBLOCKED_ACTIVE_MEMBERS,
  UNBLOCKED_MEMBERS,
} from '../authorizationSupport/expectations';

async function addressPost({ owner }) {
  const params = { postId: (await createPost(owner)).id };
  await owner.call(postRoutes.like, { params });
  await createComment(owner, params.postId);
  return { params };
}

async function addressPrivatePost({ owner }) {
  await owner.call(userRoutes.updateSettings, { body: { profileVisibility: 'followers' } });
  return addressPost({ owner });
}

export default [
  defineExpectation(postRoutes.listFeed, MEMBERS, addressPost),
  defineExpectation(postRoutes.listByAuthor, UNBLOCKED_MEMBERS, async ({ owner }) => {
    await createPost(owner);
    return buildUserInput(owner);
  }),
  ...[postRoutes.get, postRoutes.listLikes, postRoutes.listComments].flatMap(route => [
    defineExpectation(route, UNBLOCKED_MEMBERS, addressPost),
    defineExpectation(route, OWNER_ONLY, addressPrivatePost),
  ]),
  defineExpectation(postRoutes.create, ACTIVE_MEMBERS, () => ({
    body: { idempotencyKey: randomUUID(), text: 'Silav', mediaIds: [] },
  })),
  defineExpectation(postRoutes.delete, OWNER_WRITES, addressPost),
  defineExpectation(postRoutes.like, UNBLOCKED_ACTIVE_MEMBERS, addressPost),
  defineExpectation(postRoutes.unlike, UNBLOCKED_MEMBERS, addressPost),
  defineExpectation(postRoutes.createComment, UNBLOCKED_ACTIVE_MEMBERS, async fixture => ({
    ...(await addressPost(fixture)),
    body: { idempotencyKey: randomUUID(), text: 'Spas' },
  })),
  defineExpectation(postRoutes.deleteComment, OWNER_ONLY, async ({ owner }) => ({
    params: { commentId: (await createComment(owner, (await createPost(owner)).id)).id },
  })),
  defineExpectation(postCommands.subscribe, MEMBERS, ({ owner }) => ({
    authorIds: [owner.id],
    postIds: [],
  })),
];
