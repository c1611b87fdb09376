import { expect, test } from 'vitest';

import {
  LUDO_TURN_TIMEOUT_MS,
  ludoCommands,
  ludoEvents,
  ludoRoutes,
  type LudoBoard,
} from '@diwan/contract';

import { playLudoTurn } from '../../../../dev/server/scripted/games/playLudoTurn';
import { LoadedDice, setLudoBoard, startLudoMatch } from '../../../../test/support/games';
import { useIsolatedTestServer } from '../../../../test/support/useTestServer';
import { enforceDeadlines } from './turns';

const dice = new LoadedDice();
const server = useIsolatedTestServer({ random: dice });
const YARD = [-1, -1, -1, -1];

/** It is the host's turn. */
async function createMatch(board: Partial<LudoBoard> = {}) {
  const [host, guest] = [await server.createMember(), await server.createMember()];
  const matchId = await startLudoMatch(server, host, [guest]);
  await setLudoBoard(server, matchId, board);
  const getMatch = (viewer = host) => viewer.call(ludoRoutes.get, { params: { matchId } });
  const turn = { matchId, version: (await getMatch()).position!.version };
  return {
    host,
    guest,
    turn,
    getMatch,
    hostSocket: await host.connect(),
    guestSocket: await guest.connect(),
  };
}

test('the opponent receives the steps of a roll', async () => {
  const { turn, hostSocket, guestSocket } = await createMatch();
  dice.setRolls(6);

  await hostSocket.send(ludoCommands.roll, turn);

  expect((await guestSocket.waitForEvent(ludoEvents.played)).steps).toMatchObject([
    { type: 'roll', value: 6 },
    { type: 'move', from: -1, to: 0 },
  ]);
});

test('a roll out of turn is refused', async () => {
  const { turn, guestSocket } = await createMatch();

  await expect(guestSocket.send(ludoCommands.roll, turn)).rejects.toMatchObject({
    code: 'LUDO_OUT_OF_TURN',
  });
});

test('concurrent rolls of one turn count once', async () => {
  const { turn, hostSocket, getMatch } = await createMatch();
  dice.setRolls(6, 6, 6);

  await Promise.allSettled([1, 2, 3].map(() => hostSocket.send(ludoCommands.roll, turn)));

  expect((await getMatch()).position!.board.rollCount).toBe(1);
});

test('a roll that awaits a move cannot be repeated', async () => {
  const { turn, hostSocket } = await createMatch({
    tokens: [[1, 5, -1, -1], [], YARD, []],
    dice: 1,
  });

  await expect(hostSocket.send(ludoCommands.roll, turn)).rejects.toMatchObject({
    code: 'LUDO_ILLEGAL_MOVE',
  });
});

test('a token without a legal move is refused', async () => {
  const { turn, hostSocket } = await createMatch({
    tokens: [[1, 5, -1, -1], [], YARD, []],
    dice: 1,
  });

  await expect(
    hostSocket.send(ludoCommands.move, { ...turn, tokenIndex: 2 }),
  ).rejects.toMatchObject({ code: 'LUDO_ILLEGAL_MOVE' });
});

test('several nodes play an overdue turn once', async () => {
  const { getMatch } = await createMatch({ tokens: [[1, 9, -1, -1], [], YARD, []] });
  dice.setRolls(2);
  server.clock.advance(600_000);

  await Promise.all([1, 2, 3].map(() => enforceDeadlines(server.context)));

  expect((await getMatch()).position!.board).toMatchObject({
    tokens: [[1, 11, -1, -1], [], YARD, []],
    rollCount: 1,
  });
});

test('a player is away after two timeouts', async () => {
  const { getMatch, guestSocket } = await createMatch();
  dice.setRolls(6, 6);

  server.clock.advance(600_000);
  await guestSocket.waitForEvent(ludoEvents.played);
  server.clock.advance(LUDO_TURN_TIMEOUT_MS);

  await expect.poll(async () => (await getMatch()).position!.awaySeats).toEqual([0]);
});

test('an own roll ends the absence', async () => {
  const { turn, hostSocket, getMatch } = await createMatch();
  await server.db
    .updateTable('ludoPlayers')
    .set({ timeoutCount: 2 })
    .where('seat', '=', 0)
    .execute();

  await hostSocket.send(ludoCommands.roll, turn);

  expect((await getMatch()).position!.awaySeats).toEqual([]);
});

test('a match continues after a server restart', async () => {
  const { host, turn, getMatch } = await createMatch({ tokens: [[7, -1, -1, -1], [], YARD, []] });
  await server.stopApp();
  await server.startApp();
  dice.setRolls(3);

  await (await host.connect()).send(ludoCommands.roll, turn);

  expect((await getMatch()).position!.board.tokens[0]).toEqual([10, -1, -1, -1]);
});

test('a match played to the end awards 50 and 10 points', async () => {
  const { host, guest, turn, getMatch, hostSocket, guestSocket } = await createMatch();

  let position = (await getMatch()).position!;
  while (position.board.winner === null) {
    await playLudoTurn(
      position.board.turn === 0 ? hostSocket : guestSocket,
      turn.matchId,
      position,
    );
    position = (await getMatch()).position!;
  }

  const [winner, loser] = position.board.winner === 0 ? [host, guest] : [guest, host];
  expect(await getMatch(winner)).toMatchObject({ state: 'finished', ownPoints: 50 });
  expect(await getMatch(loser)).toMatchObject({ state: 'finished', ownPoints: 10 });
}, 180_000);

test('an early resignation gives the opponent the win and no points', async () => {
  const { guest, turn, getMatch } = await createMatch();

  await guest.call(ludoRoutes.leave, { params: { matchId: turn.matchId } });

  expect(await getMatch()).toMatchObject({
    state: 'finished',
    ownPoints: 0,
    position: { board: { winner: 0 } },
  });
});

test.each(['userSuspended', 'accountDeleted'] as const)(
  '%s resigns the member',
  async eventName => {
    const { guest, getMatch } = await createMatch();

    await server.context.domainEvents.emit(eventName, { userId: guest.id });

    expect((await getMatch()).players).toMatchObject([
      { status: 'joined' },
      { status: 'resigned' },
    ]);
  },
);

test('no stored row keeps the id of an erased account', async () => {
  const { guest } = await createMatch();

  await server.db.deleteFrom('privateProfiles').where('userId', '=', guest.id).execute();

  const rows = await server.db
    .selectFrom('ludoMatches')
    .innerJoin('ludoPlayers', 'matchId', 'id')
    .selectAll()
    .execute();
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(guest.id);
});
