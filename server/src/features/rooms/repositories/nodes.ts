import { sql } from 'kysely';

import type { Database } from '../../../core';

// Heartbeats use PostgreSQL's time: a node with a wrong clock must not declare the others dead.

export async function insertNode(db: Database, nodeId: string): Promise<void> {
  await db
    .insertInto('apiNodes')
    .values({ id: nodeId, heartbeatAt: sql`now()` })
    .execute();
}

/** Resolves to false when the node has no row, because another node declared it dead. */
export async function recordHeartbeat(db: Database, nodeId: string): Promise<boolean> {
  const result = await db
    .updateTable('apiNodes')
    .set({ heartbeatAt: sql`now()` })
    .where('id', '=', nodeId)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

export function listSilentNodes(
  db: Database,
  timeoutMs: number,
): Promise<{ id: string; silenceMs: number }[]> {
  const silenceMs = sql<number>`(extract(epoch FROM now() - heartbeat_at) * 1000)::bigint`;
  return db
    .selectFrom('apiNodes')
    .select(['id', silenceMs.as('silenceMs')])
    .where(silenceMs, '>', timeoutMs)
    .execute();
}

export async function deleteNode(db: Database, nodeId: string): Promise<void> {
  await db.deleteFrom('apiNodes').where('id', '=', nodeId).execute();
}

export interface SocketIdentity {
  userId: string;
  socketId: string;
}

/** The sockets that the database believes `nodeId` holds in voice rooms and regional rooms. */
export function listNodeSockets(db: Database, nodeId: string): Promise<SocketIdentity[]> {
  return db
    .selectFrom('roomParticipants')
    .select(['userId', 'socketId'])
    .where('nodeId', '=', nodeId)
    .$narrowType<{ socketId: string }>()
    .union(
      db
        .selectFrom('regionalRoomVisitors')
        .select(['userId', 'socketId'])
        .where('nodeId', '=', nodeId),
    )
    .execute();
}
