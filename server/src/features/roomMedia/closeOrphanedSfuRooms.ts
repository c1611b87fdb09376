import type { ServerContext } from '../../core';
import { listLiveRoomIds } from '../rooms';

/** Closes the SFU rooms whose voice room ended while the SFU or the API node was unreachable. */
export async function closeOrphanedSfuRooms(context: ServerContext): Promise<void> {
  // In this order, a room that opens between the two reads is not taken for an orphan.
  const sfuRoomIds = await context.sfu.listRoomIds();
  const liveRoomIds = new Set(await listLiveRoomIds(context));
  for (const roomId of sfuRoomIds)
    if (!liveRoomIds.has(roomId)) await context.sfu.closeRoom(roomId);
}
