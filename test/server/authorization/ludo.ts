import { randomUUID } from 'node:crypto';

import { ludoCommands, ludoRoutes } from '@diwan/contract';

import { befriendMembers, inviteToLudo, setLudoBoard, startLudoMatch } from '../../support/games';
import {
  ACTIVE_OWNER_ONLY,
  answerActiveMembers,
  defineExpectation,
  MEMBERS,
  OWNER_ONLY,
} from '../authorizationSupport/expectations';

async function createFriend({ server, owner }) {
  const friend = await server.createMember();
  await befriendMembers(server, owner, [friend]);
  return friend;
}

async function addressLobby(fixture) {
  const friend = await createFriend(fixture);
  const params = { matchId: await inviteToLudo(fixture.owner, [friend]) };
  await friend.call(ludoRoutes.accept, { params });
  return { params };
}

async function buildTurn(fixture) {
  const { server, owner } = fixture;
  const matchId = await startLudoMatch(server, owner, [await createFriend(fixture)]);
  await setLudoBoard(server, matchId, {});
  const { position } = await owner.call(ludoRoutes.get, { params: { matchId } });
  return { matchId, version: position.version, tokenIndex: 0 };
}

export default [
  defineExpectation(ludoRoutes.listOpen, MEMBERS, addressLobby),
  defineExpectation(ludoRoutes.get, OWNER_ONLY, addressLobby),
  defineExpectation(
    ludoRoutes.create,
    answerActiveMembers('LUDO_NOT_A_FRIEND', { owner: 'ok' }),
    async fixture => ({
      body: { idempotencyKey: randomUUID(), inviteeIds: [(await createFriend(fixture)).id] },
    }),
  ),
  defineExpectation(ludoRoutes.accept, ACTIVE_OWNER_ONLY, async fixture => ({
    params: { matchId: await inviteToLudo(await createFriend(fixture), [fixture.owner]) },
  })),
  defineExpectation(ludoRoutes.start, ACTIVE_OWNER_ONLY, addressLobby),
  defineExpectation(ludoRoutes.leave, OWNER_ONLY, addressLobby),
  defineExpectation(ludoRoutes.rematch, ACTIVE_OWNER_ONLY, async fixture => {
    const params = { matchId: (await buildTurn(fixture)).matchId };
    await fixture.owner.call(ludoRoutes.leave, { params });
    return { params };
  }),
  defineExpectation(ludoCommands.roll, ACTIVE_OWNER_ONLY, buildTurn),
  // The owner has not rolled yet.
  defineExpectation(
    ludoCommands.move,
    { ...ACTIVE_OWNER_ONLY, owner: 'LUDO_ILLEGAL_MOVE' },
    buildTurn,
  ),
];
