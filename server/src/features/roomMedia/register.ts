import { mediaCommands } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { assertRoomParticipant } from '../rooms';
import { closeOrphanedSfuRooms } from './closeOrphanedSfuRooms';
import { createIceServers } from './createIceServers';
import { MediaService } from './MediaService';

const SYNCHRONIZATION_INTERVAL_MS = 5000;

export function registerRoomMedia({ context, sockets, jobs }: FeatureHost): void {
  const service = new MediaService(context, task => jobs.runInBackground(task));

  sockets.handle(mediaCommands.subscribe, async (request, connection) => ({
    offer: await service.subscribe(connection, request),
  }));
  sockets.handle(mediaCommands.answer, ({ roomId, sdp }, connection) =>
    service.acceptAnswer(connection, roomId, sdp),
  );
  sockets.handle(mediaCommands.publish, async ({ roomId, sdp }, connection) => ({
    sdp: await service.publish(connection, roomId, sdp),
  }));
  sockets.handle(mediaCommands.getIceServers, async ({ roomId }, connection) => {
    await assertRoomParticipant(context, roomId, connection);
    return createIceServers(context, connection.userId);
  });
  sockets.onDisconnect(({ socket }) => service.closeSocket(socket.id));

  const { domainEvents } = context;
  domainEvents.on('roomMediaChanged', ({ roomId }) => service.announceChange({ roomId }));
  domainEvents.on('roomSocketDetached', ({ roomId, socketId }) =>
    service.announceChange({ roomId, detachedSocketId: socketId }),
  );
  domainEvents.on('roomEnded', async ({ roomId }) => {
    await service.announceChange({ roomId, hasEnded: true });
    jobs.runInBackground(() => context.sfu.closeRoom(roomId));
  });

  jobs.repeat(SYNCHRONIZATION_INTERVAL_MS, () => service.synchronizeRooms());
  jobs.schedule('closeOrphanedSfuRooms', '* * * * *', () => closeOrphanedSfuRooms(context));
}
