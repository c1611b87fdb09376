import type { Database } from '../../core';

export async function listJoinedSocketIds(db: Database, roomId: string): Promise<Set<string>> {
  const rows = await db
    .selectFrom('roomParticipants')
    .select('socketId')
    .where('roomId', '=', roomId)
    .execute();
  return new Set(rows.flatMap(({ socketId }) => socketId ?? []));
}
