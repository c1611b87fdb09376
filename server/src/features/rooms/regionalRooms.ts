import type { Connection, ServerContext } from '../../core';
import { getRoomChannel } from './channels';
import { getEventBatcher } from './EventBatcher';
import { createRoomNotFoundError, getPresence } from './guards';
import { deleteVisitor, insertVisitor } from './repositories/visitors';

async function assertRegionalRoom(
  context: ServerContext,
  roomId: string,
  userId: string,
): Promise<void> {
  const { roomKind } = await getPresence(context.db, roomId, userId);
  if (roomKind !== 'regional') throw createRoomNotFoundError(roomId);
}

export async function removeVisitor(
  context: ServerContext,
  socketId: string,
  roomId?: string,
): Promise<void> {
  if (await deleteVisitor(context.db, socketId, roomId))
    getEventBatcher(context).addDirectoryChange();
}

export async function enterRegionalRoom(
  context: ServerContext,
  roomId: string,
  { userId, socket }: Connection,
): Promise<void> {
  await assertRegionalRoom(context, roomId, userId);
  void socket.join(getRoomChannel(roomId));
  const { nodeId } = context.realtime;
  await insertVisitor(context.db, { socketId: socket.id, roomId, userId, nodeId });
  getEventBatcher(context).addDirectoryChange();
}

export async function exitRegionalRoom(
  context: ServerContext,
  roomId: string,
  { userId, socket }: Connection,
): Promise<void> {
  await assertRegionalRoom(context, roomId, userId);
  void socket.leave(getRoomChannel(roomId));
  await removeVisitor(context, socket.id, roomId);
}
