import { expect, test } from 'vitest';

import { useTestServer } from '../../../test/support/useTestServer';
import { isVisibleTo } from './visibility';

const server = useTestServer();

const block = (blocker, blocked) =>
  server.db.insertInto('blocks').values({ blockerId: blocker.id, blockedId: blocked.id }).execute();
const restrictToFollowers = member =>
  server.db
    .updateTable('privateProfiles')
    .set({ profileVisibility: 'followers' })
    .where('userId', '=', member.id)
    .execute();

const SITUATIONS = {
  'a public profile': async () => {},
  'a member whom the viewer blocks': (viewer, subject) => block(viewer, subject),
  'a member who blocks the viewer': (viewer, subject) => block(subject, viewer),
  'a deleted member': (_viewer, subject) =>
    server.db
      .updateTable('users')
      .set({ status: 'deleted' })
      .where('id', '=', subject.id)
      .execute(),
  'a followers-only profile': (_viewer, subject) => restrictToFollowers(subject),
  'a followed followers-only profile': async (viewer, subject) => {
    await restrictToFollowers(subject);
    await server.db
      .insertInto('follows')
      .values({ followerId: viewer.id, followeeId: subject.id, createdAt: new Date() })
      .execute();
  },
};

test.each([
  ['a public profile', 'profile', true],
  ['a member whom the viewer blocks', 'identity', false],
  ['a member who blocks the viewer', 'identity', false],
  ['a deleted member', 'identity', false],
  ['a followers-only profile', 'identity', true],
  ['a followers-only profile', 'profile', false],
  ['a followed followers-only profile', 'profile', true],
])('for %s, visibility of the %s is %s', async (situation, scope, expected) => {
  const viewer = await server.createMember();
  const subject = await server.createMember();
  await SITUATIONS[situation](viewer, subject);

  const row = await server.db
    .selectFrom('users')
    .select(isVisibleTo(viewer.id, { userIdColumn: 'users.id', scope }).as('isVisible'))
    .where('id', '=', subject.id)
    .executeTakeFirst();

  expect(row.isVisible).toBe(expected);
});
