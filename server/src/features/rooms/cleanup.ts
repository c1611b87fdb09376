import pLimit from 'p-limit';

import { ROOM_GRACE_PERIOD_MS, SEAT_GRACE_PERIOD_MS } from '@diwan/contract';

import type { ServerContext } from '../../core';
import { changePresence, changeRoom } from './changeRoom';
import { disconnectParticipant, dropParticipant } from './leaving';
import { removeVisitor } from './regionalRooms';
import {
  deleteNode,
  insertNode,
  listNodeSockets,
  listSilentNodes,
  recordHeartbeat,
  type SocketIdentity,
} from './repositories/nodes';
import { listParticipantsDisconnectedBefore } from './repositories/participants';
import { closeRoom, deleteRoomsEndedBefore, listLiveVoiceRoomIds } from './repositories/rooms';

export const NODE_TIMEOUT_MS = 15_000;
/** Until then, a link to the room says that it has ended. */
const ENDED_ROOM_RETENTION_MS = 86_400_000;
/** Leaves most of the connection pool to commands. */
const CLEANUP_CONCURRENCY = 4;

function getTimeAgo(context: ServerContext, durationMs: number): Date {
  return new Date(context.clock.getNow().getTime() - durationMs);
}

async function processEach<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const limit = pLimit(CLEANUP_CONCURRENCY);
  await Promise.all(items.map(item => limit(processItem, item)));
}

/** Records that a socket is gone, in whichever rooms it was. */
export async function releaseSocket(
  context: ServerContext,
  identity: SocketIdentity,
  occurredAt = context.clock.getNow(),
): Promise<void> {
  await disconnectParticipant(context, identity, occurredAt);
  await removeVisitor(context, identity.socketId);
}

/** Every node runs this. Each deadline is checked again under the lock. */
export async function expireGracePeriods(context: ServerContext): Promise<void> {
  const seatCutoff = getTimeAgo(context, SEAT_GRACE_PERIOD_MS);
  await processEach(await listParticipantsDisconnectedBefore(context.db, seatCutoff), scope =>
    changePresence(context, scope, async (change, presence) => {
      const participant = presence?.participant;
      if (participant?.disconnectedAt && participant.disconnectedAt <= seatCutoff)
        await dropParticipant(change, participant);
    }),
  );

  const unhostedBefore = getTimeAgo(context, ROOM_GRACE_PERIOD_MS);
  await processEach(await listLiveVoiceRoomIds(context.db, { unhostedBefore }), roomId =>
    changeRoom(context, { roomId }, async (change, { unhostedSince }) => {
      if (unhostedSince && unhostedSince <= unhostedBefore)
        await closeRoom(change.transaction, roomId, change.now);
    }),
  );
}

export async function sendHeartbeat({ db, realtime }: ServerContext): Promise<void> {
  if (await recordHeartbeat(db, realtime.nodeId)) return;
  // Another node released this node's sockets, so their clients must reconnect and join again.
  await insertNode(db, realtime.nodeId);
  realtime.dropLocalConnections();
}

/** Releases the sockets of dead nodes, and this node's own whose disconnect was never recorded. */
export async function releaseLostSockets(context: ServerContext): Promise<void> {
  const { db, realtime } = context;
  const ownSockets = await listNodeSockets(db, realtime.nodeId);
  await processEach(
    ownSockets.filter(({ socketId }) => !realtime.hasLocalSocket(socketId)),
    identity => releaseSocket(context, identity),
  );

  for (const node of await listSilentNodes(db, NODE_TIMEOUT_MS)) {
    if (node.id === realtime.nodeId) continue;
    // The grace period runs from the last heartbeat.
    const occurredAt = getTimeAgo(context, node.silenceMs);
    await processEach(await listNodeSockets(db, node.id), identity =>
      releaseSocket(context, identity, occurredAt),
    );
    await deleteNode(db, node.id);
  }
}

export function purgeEndedRooms(context: ServerContext): Promise<void> {
  return deleteRoomsEndedBefore(context.db, getTimeAgo(context, ENDED_ROOM_RETENTION_MS));
}
