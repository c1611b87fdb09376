import type { Database } from '../../../core';
import type { RoomsTables } from '../tables';

export async function insertVisitor(
  db: Database,
  visitor: RoomsTables['regionalRoomVisitors'],
): Promise<void> {
  await db
    .insertInto('regionalRoomVisitors')
    .values(visitor)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Without `roomId`, deletes the socket from every regional room. Resolves to whether it was in one. */
export async function deleteVisitor(
  db: Database,
  socketId: string,
  roomId?: string,
): Promise<boolean> {
  const query = db.deleteFrom('regionalRoomVisitors').where('socketId', '=', socketId);
  const result = await (roomId ? query.where('roomId', '=', roomId) : query).executeTakeFirst();
  return result.numDeletedRows > 0;
}
