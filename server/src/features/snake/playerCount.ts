import type { ServerContext } from '../../core';
import { getArenaHost } from './ArenaHost';
import { countPlayersOnOtherNodes, upsertPlayerCount } from './repository';

export const PLAYER_COUNT_INTERVAL_MS = 5000;

/** A node without players writes nothing, and its last report expires. */
export async function reportPlayerCount(context: ServerContext): Promise<void> {
  const playerCount = getArenaHost(context).listPlayerIds().length;
  if (playerCount === 0) return;
  const expiresAt = new Date(context.clock.getNow().getTime() + 2 * PLAYER_COUNT_INTERVAL_MS);
  await upsertPlayerCount(context.db, { nodeId: context.realtime.nodeId, playerCount, expiresAt });
}

export async function countPlayers(context: ServerContext): Promise<number> {
  const { db, realtime, clock } = context;
  const remoteCount = await countPlayersOnOtherNodes(db, realtime.nodeId, clock.getNow());
  return remoteCount + getArenaHost(context).listPlayerIds().length;
}
