import { randomUUID } from 'node:crypto';

import { createLudoBoard, ludoRoutes, SNAKE_TICK_MS, type LudoBoard } from '@diwan/contract';

import { getArenaHost } from '../../server/src/features/snake';
import { createSeededRandom } from './seededRandom';
import type { TestMember } from './TestMember';
import type { TestServer } from './TestServer';

/** A random source whose next dice values a test can set. */
export class LoadedDice {
  private values: number[] = [];
  private readonly fallback = createSeededRandom(1);

  setRolls(...values: number[]) {
    this.values = values;
  }

  getInt(bound: number) {
    const value = bound === 6 ? this.values.shift() : undefined;
    return value === undefined ? this.fallback.getInt(bound) : value - 1;
  }
}

export async function befriendMembers(
  server: TestServer,
  member: { id: string },
  friends: { id: string }[],
) {
  const createdAt = new Date();
  const follows = friends.flatMap(friend => [
    { followerId: member.id, followeeId: friend.id, createdAt },
    { followerId: friend.id, followeeId: member.id, createdAt },
  ]);
  await server.db
    .insertInto('follows')
    .values(follows)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function inviteToLudo(host: TestMember, guests: { id: string }[]) {
  const body = { idempotencyKey: randomUUID(), inviteeIds: guests.map(guest => guest.id) };
  return (await host.call(ludoRoutes.create, { body })).id;
}

/** Replaces the stored board. The turn timer is put off, so that it cannot interfere on a slow machine. */
export async function setLudoBoard(server: TestServer, matchId: string, board: Partial<LudoBoard>) {
  await server.db
    .updateTable('ludoMatches')
    .set(builder => ({
      board: { ...createLudoBoard([0, 2], 0), ...board },
      version: builder('version', '+', 1),
      deadlineAt: new Date(server.clock.getNow().getTime() + 600_000),
    }))
    .where('id', '=', matchId)
    .execute();
}

export async function startLudoMatch(server: TestServer, host: TestMember, guests: TestMember[]) {
  await befriendMembers(server, host, guests);
  const matchId = await inviteToLudo(host, guests);
  for (const guest of guests) await guest.call(ludoRoutes.accept, { params: { matchId } });
  await host.call(ludoRoutes.start, { params: { matchId } });
  return matchId;
}

/** Stops the Snake ticks, so that a slow machine cannot crash a snake. Returns a function that plays some. */
export function controlSnakeTicks(server: TestServer) {
  const arenaHost = getArenaHost(server.context);
  const advanceArenas = arenaHost.advanceArenas.bind(arenaHost);
  arenaHost.advanceArenas = () => {};
  return (tickCount: number) => {
    for (let index = 0; index < tickCount; index++) {
      server.clock.advance(SNAKE_TICK_MS);
      advanceArenas();
    }
  };
}
