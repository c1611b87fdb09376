import { afterEach, beforeEach, expect, test } from 'vitest';

import { ludoEvents, ludoRoutes, snakeEvents } from '@diwan/contract';

import { SnakeBot } from '../../dev/server/scripted/games/SnakeBot';
import { startScriptedOpponents } from '../../dev/server/scripted/startScriptedOpponents';
import { createSeedContext, type SeedContext } from '../../dev/server/seed/SeedContext';
import { befriendMembers, inviteToLudo } from '../support/games';
import { useTestServer } from '../support/useTestServer';

// The highest value makes the guest roll first.
const server = useTestServer({
  random: { getInt: bound => (bound === 2 ? 1 : Math.floor(Math.random() * bound)) },
});
let seed: SeedContext;
let stopOpponents: () => Promise<void>;

beforeEach(async () => {
  seed = await createSeedContext(server.context, server.url);
  stopOpponents = await startScriptedOpponents(seed);
});
afterEach(() => stopOpponents());

test('a seeded friend accepts a Ludo invitation and rolls', async () => {
  const host = await server.createMember();
  const socket = await host.connect();
  await befriendMembers(server, host, [seed.members.baran]);
  const input = { params: { matchId: await inviteToLudo(host, [seed.members.baran]) } };
  await expect
    .poll(async () => (await host.call(ludoRoutes.get, input)).players[1]?.status)
    .toBe('joined');

  await host.call(ludoRoutes.start, input);

  const { steps } = await socket.waitForEvent(ludoEvents.played, update => update.steps.length > 0);
  expect(steps[0]).toMatchObject({ type: 'roll', seat: 2 });
});

test('seeded members join the arena of a developer', async () => {
  const socket = await (await server.createMember()).connect();

  await new SnakeBot(socket).join();

  expect((await socket.waitForEvent(snakeEvents.playerJoined)).user.handle).toBe('baran');
});
