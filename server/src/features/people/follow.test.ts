import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { PAGE_SIZE, peopleEvents, peopleRoutes } from '@diwan/contract';

import {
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
const listIds = page => page.items.map(item => item.id);

describe('an open profile', () => {
  test('a repeated follow counts once', async () => {
    const [follower, followee] = await createMembers(server, 2);

    await Promise.all([followMember(follower, followee), followMember(follower, followee)]);

    expect(await getProfile(follower, followee)).toMatchObject({
      followStatus: 'following',
      details: { followerCount: 1, followingCount: 0 },
    });
  });

  test("a follow reaches the followee's socket", async () => {
    const [follower, followee] = await createMembers(server, 2);
    const socket = await followee.connect();

    await followMember(follower, followee);

    expect(await socket.waitForEvent(peopleEvents.followChanged)).toEqual({
      followerId: follower.id,
      followeeId: followee.id,
      followStatus: 'following',
    });
  });

  test('a member cannot follow themselves', async () => {
    const member = await server.createMember();

    await expect(followMember(member, member)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  test('a suspended member cannot follow', async () => {
    const member = await server.createMember({ status: 'suspended' });

    await expect(followMember(member, await server.createMember())).rejects.toMatchObject({
      code: 'SUSPENDED',
    });
  });

  test('it links to the open room that the member hosts', async () => {
    const room = await createVoiceRoom(server);

    const { details } = await getProfile(await server.createMember(), room.owner);

    expect(details.hostedRoom.id).toBe(room.id);
  });

  test('it does not reveal an invite-only room', async () => {
    const room = await createVoiceRoom(server, { settings: { access: 'invite' } });

    const { details } = await getProfile(await server.createMember(), room.owner);

    expect(details.hostedRoom).toBeNull();
  });
});

describe('a followers-only profile', () => {
  async function requestFollow() {
    const owner = await createFollowersOnlyMember(server);
    const requester = await server.createMember();
    await followMember(requester, owner);
    return { owner, requester };
  }

  test('a request shows the name and no details', async () => {
    const { owner, requester } = await requestFollow();

    expect(await getProfile(requester, owner)).toMatchObject({
      handle: owner.profile.handle,
      followStatus: 'requested',
      details: null,
    });
  });

  test.each(['listFollowers', 'listFollowing'])('%s refuses a requester', async routeName => {
    const { owner, requester } = await requestFollow();

    await expect(
      requester.call(peopleRoutes[routeName], buildUserInput(owner)),
    ).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('an approval opens the profile', async () => {
    const { owner, requester } = await requestFollow();

    await owner.call(peopleRoutes.approveFollowRequest, buildUserInput(requester));

    expect((await getProfile(requester, owner)).details).toMatchObject({ followerCount: 1 });
  });

  test('an approval replaces the request in both activity lists', async () => {
    const { owner, requester } = await requestFollow();

    await owner.call(peopleRoutes.approveFollowRequest, buildUserInput(requester));

    expect(await listActivities(owner)).toMatchObject([{ type: 'follow', isRead: true }]);
    expect(await listActivities(requester)).toMatchObject([{ type: 'followAccepted' }]);
  });

  test('a withdrawn request cannot be approved', async () => {
    const { owner, requester } = await requestFollow();
    await requester.call(peopleRoutes.unfollow, buildUserInput(owner));

    await expect(
      owner.call(peopleRoutes.approveFollowRequest, buildUserInput(requester)),
    ).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('a declined request leaves the list', async () => {
    const { owner, requester } = await requestFollow();
    const listRequests = () => owner.call(peopleRoutes.listFollowRequests, { query: {} });
    expect(listIds(await listRequests())).toEqual([requester.id]);

    await owner.call(peopleRoutes.removeFollower, buildUserInput(requester));

    expect(listIds(await listRequests())).toEqual([]);
  });

  test('a removed follower loses access', async () => {
    const { owner, requester } = await requestFollow();
    await owner.call(peopleRoutes.approveFollowRequest, buildUserInput(requester));

    await owner.call(peopleRoutes.removeFollower, buildUserInput(requester));

    expect(await getProfile(requester, owner)).toMatchObject({
      followStatus: 'none',
      details: null,
    });
  });

  test("only the list's owner sees it among their followers", async () => {
    const follower = await createFollowersOnlyMember(server);
    const [followee, stranger] = await createMembers(server, 2);
    await followMember(follower, followee);
    const input = buildUserInput(followee);

    expect(listIds(await followee.call(peopleRoutes.listFollowers, input))).toEqual([follower.id]);
    expect(listIds(await stranger.call(peopleRoutes.listFollowers, input))).toEqual([]);
  });
});

describe('lists and counts', () => {
  test('followers page from the newest to the oldest', async () => {
    const [followee, ...followers] = await createMembers(server, PAGE_SIZE + 3);
    for (const follower of followers) await followMember(follower, followee);
    const input = buildUserInput(followee);

    const firstPage = await followee.call(peopleRoutes.listFollowers, input);
    const secondPage = await followee.call(peopleRoutes.listFollowers, {
      ...input,
      query: { cursor: firstPage.nextCursor },
    });

    expect([...listIds(firstPage), ...listIds(secondPage)]).toEqual(
      followers.map(follower => follower.id).reverse(),
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  test('friends are the mutual follows', async () => {
    const [member, friend, followee, follower] = await createMembers(server, 4);
    await followMember(member, friend);
    await followMember(friend, member);
    await followMember(member, followee);
    await followMember(follower, member);

    expect(listIds(await member.call(peopleRoutes.listFriends, { query: {} }))).toEqual([
      friend.id,
    ]);
  });

  test('erasing an account corrects the counts of the others', async () => {
    const [member, erased] = await createMembers(server, 2);
    await followMember(member, erased);
    await followMember(erased, member);

    await server.db.deleteFrom('privateProfiles').where('userId', '=', erased.id).execute();

    expect((await getProfile(member, member)).details).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });

  test('counts equal the lists after any concurrent follows, removals and blocks', async () => {
    const action = fc.record({
      routeName: fc.constantFrom(
        'follow',
        'follow',
        'follow',
        'unfollow',
        'removeFollower',
        'block',
      ),
      indexes: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 2, maxLength: 2 }),
    });
    const property = fc.asyncProperty(fc.array(action, { minLength: 12 }), async actions => {
      const members = await createMembers(server, 4);

      const responses = await Promise.all(
        actions.map(({ routeName, indexes: [actorIndex, targetIndex] }) =>
          members[actorIndex].request(
            peopleRoutes[routeName],
            buildUserInput(members[targetIndex]),
          ),
        ),
      );

      expect(responses.filter(response => response.status >= 500)).toEqual([]);
      for (const member of members) {
        const followers = await member.call(peopleRoutes.listFollowers, buildUserInput(member));
        const following = await member.call(peopleRoutes.listFollowing, buildUserInput(member));
        expect((await getProfile(member, member)).details).toMatchObject({
          followerCount: followers.items.length,
          followingCount: following.items.length,
        });
      }
    });
    await fc.assert(property, { seed: 21, numRuns: 8 });
  });
});
