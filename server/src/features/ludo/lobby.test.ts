import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { ludoEvents, ludoRoutes } from '@diwan/contract';

import { befriendMembers, inviteToLudo, startLudoMatch } from '../../../../test/support/games';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

function createMembers(memberCount: number) {
  return Promise.all(Array.from({ length: memberCount }, () => server.createMember()));
}

async function createLobby(guestCount = 1) {
  const [host, ...guests] = await createMembers(guestCount + 1);
  await befriendMembers(server, host, guests);
  return { host, guests, input: { params: { matchId: await inviteToLudo(host, guests) } } };
}

async function blockMember(blockerId: string, blockedId: string) {
  await server.db.insertInto('blocks').values({ blockerId, blockedId }).execute();
  await server.context.domainEvents.emit('blockChanged', { blockerId, blockedId, isBlocked: true });
}

test('an invitation reaches the friend live', async () => {
  const [host, guest] = await createMembers(2);
  await befriendMembers(server, host, [guest]);
  const socket = await guest.connect();

  const matchId = await inviteToLudo(host, [guest]);

  expect(await socket.waitForEvent(ludoEvents.invited)).toMatchObject({
    matchId,
    inviter: { id: host.id },
  });
});

test('a member who does not follow back cannot be invited', async () => {
  const [host, guest] = await createMembers(2);
  await server.db
    .insertInto('follows')
    .values({ followerId: host.id, followeeId: guest.id, createdAt: new Date() })
    .execute();

  await expect(inviteToLudo(host, [guest])).rejects.toMatchObject({ code: 'LUDO_NOT_A_FRIEND' });
});

test('a retried invitation opens one lobby', async () => {
  const [host, guest] = await createMembers(2);
  await befriendMembers(server, host, [guest]);
  const body = { idempotencyKey: randomUUID(), inviteeIds: [guest.id] };

  await Promise.all([1, 2].map(() => host.call(ludoRoutes.create, { body })));

  expect(await guest.call(ludoRoutes.listOpen)).toHaveLength(1);
});

test.each(['get', 'accept', 'start', 'leave', 'rematch'])(
  '%s is NOT_FOUND for an outsider',
  async name => {
    const { input } = await createLobby();
    const outsider = await server.createMember();

    await expect(outsider.call(ludoRoutes[name], input)).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  },
);

test('a match needs a guest who has joined', async () => {
  const { host, input } = await createLobby();

  await expect(host.call(ludoRoutes.start, input)).rejects.toMatchObject({
    code: 'LUDO_TOO_FEW_PLAYERS',
  });
});

test('a guest cannot start the match', async () => {
  const { guests, input } = await createLobby();
  await guests[0].call(ludoRoutes.accept, input);

  await expect(guests[0].call(ludoRoutes.start, input)).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

test('the start drops open invitations and seats two players opposite each other', async () => {
  const { host, guests, input } = await createLobby(3);
  await guests[0].call(ludoRoutes.accept, input);

  await host.call(ludoRoutes.start, input);

  expect((await host.call(ludoRoutes.get, input)).players).toMatchObject([
    { seat: 0, user: { id: host.id } },
    { seat: 2, user: { id: guests[0].id } },
  ]);
});

test('the lobby closes when its host leaves', async () => {
  const { host, guests, input } = await createLobby();

  await host.call(ludoRoutes.leave, input);

  expect(await guests[0].call(ludoRoutes.listOpen)).toEqual([]);
});

test('a lobby expires after 30 minutes', async () => {
  const { host } = await createLobby();

  server.clock.advance(30 * 60_000);

  await expect.poll(() => host.call(ludoRoutes.listOpen)).toEqual([]);
});

test('blocking the host withdraws the invitation', async () => {
  const { host, guests } = await createLobby();

  await blockMember(guests[0].id, host.id);

  expect(await guests[0].call(ludoRoutes.listOpen)).toEqual([]);
});

test('a block in a running match hides the name and leaves the match running', async () => {
  const [host, guest] = await createMembers(2);
  const matchId = await startLudoMatch(server, host, [guest]);

  await blockMember(host.id, guest.id);

  expect(await guest.call(ludoRoutes.get, { params: { matchId } })).toMatchObject({
    state: 'playing',
    players: [{ user: null }, { user: { id: guest.id } }],
  });
});

test('players who ask for a rematch at once meet in one lobby', async () => {
  const [host, guest] = await createMembers(2);
  const input = { params: { matchId: await startLudoMatch(server, host, [guest]) } };
  await guest.call(ludoRoutes.leave, input);

  await Promise.all([host, guest].map(member => member.call(ludoRoutes.rematch, input)));

  expect(await host.call(ludoRoutes.listOpen)).toMatchObject([
    { state: 'waiting', players: [{ status: 'joined' }, { status: 'joined' }] },
  ]);
});
