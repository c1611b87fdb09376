import { setInterval, setTimeout } from 'node:timers/promises';

import { ludoEvents, ludoRoutes, type LudoUpdate } from '@diwan/contract';

import { getArenaHost } from '../../../server/src/features/snake';
import type { ApiClient, SocketClient } from '../ApiClient';
import { SEED_MEMBERS, TEST_LOGIN_HANDLES } from '../seed/members';
import type { SeedContext } from '../seed/SeedContext';
import { playLudoTurn } from './games/playLudoTurn';
import { SnakeBot } from './games/SnakeBot';
import { ignoreRefusal } from './rooms/ScriptedParticipant';

const ACCEPT_DELAY_MS = 1500;
/** Long enough for the app to animate the step before. */
const DELAY_PER_STEP_MS = 1000;
const SNAKE_BOT_COUNT = 5;
const SNAKE_CHECK_INTERVAL_MS = 1000;

interface Opponent {
  id: string;
  api: ApiClient;
  client: SocketClient;
}

async function acceptInvitation(
  { api }: Opponent,
  matchId: string,
  signal: AbortSignal,
): Promise<void> {
  await setTimeout(ACCEPT_DELAY_MS, undefined, { signal });
  await api.call(ludoRoutes.accept, { params: { matchId } });
}

async function answerUpdate(
  { api, client }: Opponent,
  { matchId, steps, position }: LudoUpdate,
  signal: AbortSignal,
): Promise<void> {
  const { ownSeat, state } = await api.call(ludoRoutes.get, { params: { matchId } });
  if (state !== 'playing' || position.board.turn !== ownSeat) return;
  await setTimeout(Math.max(1, steps.length) * DELAY_PER_STEP_MS, undefined, { signal });
  await playLudoTurn(client, matchId, position);
}

/** Keeps a few bots in the arena for as long as somebody else plays. */
async function accompanySnakePlayers(
  { context }: SeedContext,
  opponents: Opponent[],
  signal: AbortSignal,
): Promise<void> {
  const bots = opponents.slice(0, SNAKE_BOT_COUNT).map(({ client }) => new SnakeBot(client));
  for await (const arenaHost of setInterval(SNAKE_CHECK_INTERVAL_MS, getArenaHost(context), {
    signal,
  })) {
    const hasDeveloper = arenaHost
      .listPlayerIds()
      .some(id => opponents.every(bot => bot.id !== id));
    for (const bot of bots.filter(({ isPlaying }) => isPlaying !== hasDeveloper))
      await (hasDeveloper ? bot.join() : bot.leave()).catch(ignoreRefusal);
  }
}

/** Seeded members accept Ludo invitations and play Snake. Resolves to a function that stops them. */
export async function startScriptedOpponents(seed: SeedContext): Promise<() => Promise<void>> {
  const controller = new AbortController();
  const { signal } = controller;
  function runScript(script: Promise<void>): void {
    script.catch(ignoreRefusal).catch((error: unknown) => {
      if (!signal.aborted) seed.context.logger.error({ err: error }, 'game script failed');
    });
  }

  const opponents: Opponent[] = [];
  for (const { handle } of SEED_MEMBERS) {
    if (TEST_LOGIN_HANDLES.includes(handle)) continue;
    const member = seed.members[handle];
    const opponent = { ...member, client: await member.api.connect() };
    opponent.client.on(ludoEvents.invited, ({ matchId }) =>
      runScript(acceptInvitation(opponent, matchId, signal)),
    );
    opponent.client.on(ludoEvents.played, update =>
      runScript(answerUpdate(opponent, update, signal)),
    );
    opponents.push(opponent);
  }
  runScript(accompanySnakePlayers(seed, opponents, signal));

  return async () => {
    controller.abort();
    for (const { client } of opponents) client.close();
  };
}
