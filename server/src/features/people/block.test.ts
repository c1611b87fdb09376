import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { peopleEvents, peopleRoutes } from '@diwan/contract';

import {
  blockMember,
  buildUserInput,
  createFollowersOnlyMember,
  createMembers,
  followMember,
  getProfile,
  listActivities,
} from '../../../../test/support/people';
import { createVoiceRoom } from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

describe.each(['blocker', 'blocked member'])('for the %s', role => {
  async function blockFriends() {
    const [viewer, other] = await createMembers(server, 2);
    await followMember(viewer, other);
    await followMember(other, viewer);
    const socket = await viewer.connect();
    await (role === 'blocker' ? blockMember(viewer, other) : blockMember(other, viewer));
    return { viewer, other, socket };
  }

  test.each(['getProfile', 'listFollowers', 'listFollowing', 'follow'])(
    '%s finds no such member',
    async routeName => {
      const { viewer, other } = await blockFriends();

      await expect(
        viewer.call(peopleRoutes[routeName], buildUserInput(other)),
      ).rejects.toMatchObject({ code: 'NOT_FOUND' });
    },
  );

  test('both follows end', async () => {
    const { viewer } = await blockFriends();

    expect((await getProfile(viewer, viewer)).details).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });

  test('search omits the other member', async () => {
    const { viewer, other } = await blockFriends();

    const { items } = await viewer.call(peopleRoutes.searchPeople, {
      query: { text: other.profile.handle },
    });

    expect(items.map(item => item.id)).not.toContain(other.id);
  });

  test('their activities disappear', async () => {
    const { viewer } = await blockFriends();

    expect(await listActivities(viewer)).toEqual([]);
  });

  test('the socket names the other member', async () => {
    const { other, socket } = await blockFriends();

    expect(await socket.waitForEvent(peopleEvents.blockStarted)).toEqual({ userId: other.id });
  });
});

test('a block discards a pending request', async () => {
  const owner = await createFollowersOnlyMember(server);
  const requester = await server.createMember();
  await followMember(requester, owner);

  await blockMember(owner, requester);
  await owner.call(peopleRoutes.unblock, buildUserInput(requester));

  expect((await getProfile(requester, owner)).followStatus).toBe('none');
});

test("a block bars the member from the blocker's room", async () => {
  const room = await createVoiceRoom(server);
  const listener = await room.addListener();

  await blockMember(room.owner.member, listener);

  await expect(listener.join()).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('only the blocker has the block in their list', async () => {
  const [blocker, blocked] = await createMembers(server, 2);

  await blockMember(blocker, blocked);

  const listBlocked = async member =>
    (await member.call(peopleRoutes.listBlocked, { query: {} })).items;
  expect(await listBlocked(blocker)).toMatchObject([{ id: blocked.id }]);
  expect(await listBlocked(blocked)).toEqual([]);
});

test('the blocked member cannot lift the block', async () => {
  const [blocker, blocked] = await createMembers(server, 2);
  await blockMember(blocker, blocked);

  await blocked.call(peopleRoutes.unblock, buildUserInput(blocker));

  await expect(getProfile(blocked, blocker)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a suspended member can block', async () => {
  const member = await server.createMember({ status: 'suspended' });

  expect(await blockMember(member, await server.createMember())).toEqual({ wasFollowing: false });
});

test('blocking oneself or an unknown id is refused', async () => {
  const member = await server.createMember();

  for (const id of [member.id, randomUUID()])
    await expect(blockMember(member, { id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});
