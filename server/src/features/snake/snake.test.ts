import { beforeEach, expect, test } from 'vitest';

import { getSnakeSeason, snakeCommands, snakeEvents, snakeRoutes } from '@diwan/contract';

import { recordSnakeScore } from '.';
import { SnakeBot } from '../../../../dev/server/scripted/games/SnakeBot';
import { controlSnakeTicks } from '../../../../test/support/games';
import { createSeededRandom } from '../../../../test/support/seededRandom';
import type { TestMember } from '../../../../test/support/TestMember';
import { useIsolatedTestServer } from '../../../../test/support/useTestServer';
import { createId } from '../../core';
import { updateUser } from '../users';

const server = useIsolatedTestServer({ random: createSeededRandom(1) });
let playTicks: (tickCount: number) => void;
beforeEach(() => void (playTicks = controlSnakeTicks(server)));

async function joinArena(existingMember?: TestMember) {
  const member = existingMember ?? (await server.createMember());
  const socket = await member.connect();
  const bot = new SnakeBot(socket);
  await bot.join();
  return { member, socket, bot, start: await socket.waitForEvent(snakeEvents.started) };
}

function recordScore(member: TestMember, score: number, durationMs = 600_000) {
  return recordSnakeScore(server.context, {
    runId: createId(),
    userId: member.id,
    score,
    durationMs,
  });
}

function getLeaderboard(viewer: TestMember, limit = 50) {
  return viewer.call(snakeRoutes.getLeaderboard, { query: { limit } });
}

function insertBlock(blocker: TestMember, blocked: TestMember) {
  return server.db
    .insertInto('blocks')
    .values({ blockerId: blocker.id, blockedId: blocked.id })
    .execute();
}

test('a second player joins the running arena', async () => {
  const first = await joinArena();

  const second = await joinArena();

  expect(second.start.players.map(({ user }) => user.id)).toEqual([
    first.member.id,
    second.member.id,
  ]);
  expect((await first.socket.waitForEvent(snakeEvents.playerJoined)).user.id).toBe(
    second.member.id,
  );
});

test('the thirteenth player gets a new arena', async () => {
  const members = await Promise.all(Array.from({ length: 13 }, () => server.createMember()));
  const sockets = await Promise.all(members.map(member => member.connect()));

  await Promise.all(sockets.map(socket => new SnakeBot(socket).join()));

  const starts = await Promise.all(sockets.map(socket => socket.waitForEvent(snakeEvents.started)));
  expect(starts.filter(start => start.players.length === 1)).toHaveLength(2);
});

test('two quick turns are played on consecutive ticks', async () => {
  const socket = await (await server.createMember()).connect();
  await socket.send(snakeCommands.join, {});

  await Promise.all(
    ['left', 'down'].map(direction => socket.send(snakeCommands.turn, { direction })),
  );

  playTicks(2);

  await socket.flush();
  expect(socket.getEvents(snakeEvents.tick).map(tick => tick.turns)).toEqual([
    [[0, 'left']],
    [[0, 'down']],
  ]);
});

test('the recorded score is the one that the ticks showed', async () => {
  const { member, socket, bot } = await joinArena();
  while (bot.getSnake()!.score < 20) {
    playTicks(1);
    // The first round trip delivers the tick, and the second the bot's turn.
    await socket.flush();
    await socket.flush();
  }
  const shownScore = bot.getSnake()!.score;

  await bot.leave();

  const result = await socket.waitForEvent(snakeEvents.ended);
  expect(result).toMatchObject({
    score: shownScore,
    points: Math.floor(shownScore / 20),
    isMonthlyBest: true,
  });
  expect((await getLeaderboard(member)).ownStanding).toEqual({ rank: 1, score: shownScore });
});

test('a lost connection removes the snake', async () => {
  const [first, second] = [await joinArena(), await joinArena()];

  second.socket.close();

  expect(await first.socket.waitForEvent(snakeEvents.playerLeft)).toEqual({
    slot: second.start.ownSlot,
  });
});

test('a run on a second device ends the first', async () => {
  const first = await joinArena();

  await joinArena(await server.signIn(first.member.id));

  expect((await first.socket.waitForEvent(snakeEvents.ended)).runId).toBe(first.start.runId);
});

test('a turn without a run is refused', async () => {
  const socket = await (await server.createMember()).connect();

  await expect(socket.send(snakeCommands.turn, { direction: 'up' })).rejects.toMatchObject({
    code: 'SNAKE_NOT_PLAYING',
  });
});

test('members with a block get different arenas', async () => {
  const first = await joinArena();
  const blocked = await server.createMember();
  await insertBlock(first.member, blocked);

  expect((await joinArena(blocked)).start.players).toHaveLength(1);
});

test('a block on another node ends the run of the blocker', async () => {
  const [blocker, blocked] = [await joinArena(), await joinArena()];

  await insertBlock(blocker.member, blocked.member);

  expect(await blocked.socket.waitForEvent(snakeEvents.playerLeft)).toEqual({
    slot: blocker.start.ownSlot,
  });
});

test('a suspension ends the run without a score', async () => {
  const { member, socket } = await joinArena();

  await updateUser(server.db, member.id, { status: 'suspended' });
  await server.context.domainEvents.emit('userSuspended', { userId: member.id });

  expect(await socket.waitForEvent(snakeEvents.ended)).toMatchObject({ points: 0, standing: null });
});

test('the player count includes the current reports of other nodes', async () => {
  const { member } = await joinArena();
  await server.db
    .insertInto('snakePlayerCounts')
    .values([
      { nodeId: createId(), playerCount: 5, expiresAt: new Date(Date.now() + 600_000) },
      { nodeId: createId(), playerCount: 7, expiresAt: new Date(0) },
    ])
    .execute();

  expect(await member.call(snakeRoutes.getPlayerCount)).toEqual({ playerCount: 6 });
});

test('a score that the duration cannot explain is rejected', async () => {
  await expect(recordScore(await server.createMember(), 5000, 3000)).rejects.toThrow('impossible');
});

test('only the best score of the month counts', async () => {
  const member = await server.createMember();
  await recordScore(member, 300);

  expect(await recordScore(member, 200)).toMatchObject({
    isMonthlyBest: false,
    standing: { score: 300 },
  });
});

test('equal scores share a rank, and a viewer below the list gets theirs', async () => {
  const viewer = await server.createMember();
  await recordScore(viewer, 100);
  for (const score of [500, 500, 300]) await recordScore(await server.createMember(), score);

  const { entries, ownStanding } = await getLeaderboard(viewer, 3);

  expect(entries.map(entry => entry.rank)).toEqual([1, 1, 3]);
  expect(ownStanding).toEqual({ rank: 4, score: 100 });
});

test('the leaderboard leaves out a member with a block', async () => {
  const [viewer, blocker] = [await server.createMember(), await server.createMember()];
  await recordScore(blocker, 500);

  await insertBlock(blocker, viewer);

  expect((await getLeaderboard(viewer)).entries).toEqual([]);
});

test('the leaderboard is empty in the next UTC month', async () => {
  const member = await server.createMember();
  await recordScore(member, 500);

  server.clock.advance(Date.parse(getSnakeSeason(new Date()).resetsAt) - Date.now());

  expect(await getLeaderboard(member)).toMatchObject({ entries: [], ownStanding: null });
});

test('a member with a block does not count towards the rank', async () => {
  const [viewer, blocker] = [await server.createMember(), await server.createMember()];
  await recordScore(viewer, 100);
  await recordScore(blocker, 500);

  await insertBlock(blocker, viewer);

  expect((await getLeaderboard(viewer)).ownStanding).toEqual({ score: 100, rank: 1 });
});
