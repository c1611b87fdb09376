import { randomUUID } from 'node:crypto';

import { describe, expect, test, vi } from 'vitest';

import { activityEvents, activityRoutes, roomCommands } from '@diwan/contract';

import { createActivity, deleteActivities } from '.';
import {
  blockMember,
  createMembers,
  followMember,
  listActivities,
} from '../../../../test/support/people';
import { createVoiceRoom } from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';
import { endRoom } from '../rooms';
import { announceRoom } from './service';

const server = useTestServer();

const listPushes = member =>
  server.sentPushes.filter(push => push.userId === member.id).map(push => push.payload);
const getUnreadCount = async member =>
  (await member.call(activityRoutes.getUnreadCount)).unreadCount;

async function prepareAction(type) {
  const [recipient, actor] = await createMembers(server, 2);
  const action = { type, actorId: actor.id, resourceId: randomUUID() };
  const notify = (fields = {}) =>
    createActivity(server.context, { ...action, recipientId: recipient.id, ...fields });
  return { recipient, actor, action, notify };
}

test('an activity reaches the socket, the badge and the push sender', async () => {
  const { recipient, action, notify } = await prepareAction('like');
  const socket = await recipient.connect();

  await notify();

  await socket.waitForEvent(activityEvents.changed);
  expect(await getUnreadCount(recipient)).toBe(1);
  expect(listPushes(recipient)).toEqual([{ type: 'like', resourceId: action.resourceId }]);
});

test("a member's own action creates none", async () => {
  const { recipient, notify } = await prepareAction('like');

  await notify({ actorId: recipient.id });

  expect(await listActivities(recipient)).toEqual([]);
});

test('a blocked member causes no push', async () => {
  const { recipient, actor, notify } = await prepareAction('ludoInvitation');
  await blockMember(recipient, actor);

  await notify();

  expect(listPushes(recipient)).toEqual([]);
});

test('an undone like leaves the list', async () => {
  const { recipient, action, notify } = await prepareAction('like');
  await notify();

  await deleteActivities(server.db, action);

  expect(await listActivities(recipient)).toEqual([]);
});

test('like, unlike and like is listed and pushed once', async () => {
  const { recipient, action, notify } = await prepareAction('like');

  await notify();
  await deleteActivities(server.db, action);
  await notify();

  expect(await listActivities(recipient)).toHaveLength(1);
  expect(listPushes(recipient)).toHaveLength(1);
});

test('a second comment makes the read activity unread again', async () => {
  const { recipient, notify } = await prepareAction('comment');
  await notify();
  const [{ id: newestId }] = await listActivities(recipient);
  await recipient.call(activityRoutes.markRead, { body: { newestId } });

  await notify();

  expect(await listActivities(recipient)).toMatchObject([{ isRead: false }]);
});

test('marking read spares an activity that arrived later', async () => {
  const { recipient, notify } = await prepareAction('like');
  await notify();
  const [{ id: newestId }] = await listActivities(recipient);
  await notify({ resourceId: randomUUID() });

  await recipient.call(activityRoutes.markRead, { body: { newestId } });

  expect(await getUnreadCount(recipient)).toBe(1);
});

test('a failed push keeps the activity', async () => {
  const { recipient, notify } = await prepareAction('like');
  vi.spyOn(server.context.pushSender, 'send').mockRejectedValueOnce(new Error('Vendor is down'));

  await notify();

  expect(await listActivities(recipient)).toHaveLength(1);
});

test('an activity expires after 30 days', async () => {
  const { recipient, notify } = await prepareAction('like');
  await notify();

  server.clock.advance(30 * 86_400_000 + 1000);

  expect(await listActivities(recipient)).toEqual([]);
  expect(await getUnreadCount(recipient)).toBe(0);
});

describe('rooms', () => {
  async function openRoomWithFollower(access) {
    const [owner, follower] = await createMembers(server, 2);
    await followMember(follower, owner);
    const room = await createVoiceRoom(server, { owner, settings: { access } });
    const runJob = () => announceRoom(server.context, { roomId: room.id, ownerId: owner.id });
    return { room, follower, runJob };
  }

  test('followers hear of an open room', async () => {
    const { room, follower } = await openRoomWithFollower('open');

    await expect
      .poll(() => listActivities(follower))
      .toMatchObject([{ type: 'roomOpened', resourceId: room.id }]);
  });

  test('a repeated job pushes once', async () => {
    const { follower, runJob } = await openRoomWithFollower('open');
    await expect.poll(() => listPushes(follower)).toHaveLength(1);

    await runJob();

    expect(listPushes(follower)).toHaveLength(1);
  });

  test('followers do not hear of an invite-only room', async () => {
    const { follower, runJob } = await openRoomWithFollower('invite');

    await runJob();

    expect(await listActivities(follower)).toEqual([]);
  });

  test('an invitation is listed until the room ends', async () => {
    const room = await createVoiceRoom(server);
    const invitee = await server.createMember();
    await room.owner.send(roomCommands.invite, { userId: invitee.id });
    expect(await listActivities(invitee)).toMatchObject([{ type: 'roomInvitation' }]);

    await endRoom(server.context, room.id);

    expect(await listActivities(invitee)).toEqual([]);
  });
});
