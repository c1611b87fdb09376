import pLimit from 'p-limit';
import type { z } from 'zod';

import {
  directoryCommands,
  regionalRoomCommands,
  roomChatCommands,
  roomCommands,
  roomRoutes,
  seatCommands,
  type CommandDefinition,
} from '@diwan/contract';

import type { Connection, FeatureHost } from '../../core';
import { registerAccountListeners } from './accountListeners';
import { runRoomCommand, type RoomCommand } from './changeRoom';
import { DIRECTORY_CHANNEL } from './channels';
import { deleteMessage, listMessages, sendMessage } from './chat';
import {
  expireGracePeriods,
  purgeEndedRooms,
  releaseLostSockets,
  releaseSocket,
  sendHeartbeat,
} from './cleanup';
import { getDirectory, listBans, listListeners, listLiveRooms } from './directory';
import { sendReaction, triggerEffect } from './effects';
import { getEventBatcher } from './EventBatcher';
import * as hosting from './hosting';
import { dismissInvitation, inviteToRoom } from './invitations';
import { joinRoom } from './joining';
import { leaveRoom, previewLeave } from './leaving';
import { enterRegionalRoom, exitRegionalRoom } from './regionalRooms';
import { insertNode } from './repositories/nodes';
import { runInOrder } from './runInOrder';
import * as seats from './seats';

const REACTION_BATCH_INTERVAL_MS = 250;
const AUDIENCE_BATCH_INTERVAL_MS = 500;
const DIRECTORY_BATCH_INTERVAL_MS = 2000;
const EXPIRY_INTERVAL_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 5000;

function registerRoutes({ context, http }: FeatureHost): void {
  http.handle(roomRoutes.getDirectory, ({ userId }) => getDirectory(context, userId));
  http.handle(roomRoutes.listLive, ({ userId, query }) => listLiveRooms(context, userId, query));
  http.handle(roomRoutes.create, ({ userId, body }) => hosting.createRoom(context, userId, body));
  http.handle(roomRoutes.listListeners, ({ userId, params, query }) =>
    listListeners(context, userId, params.roomId, query.cursor),
  );
  http.handle(roomRoutes.listBans, ({ userId, params, query }) =>
    listBans(context, userId, params.roomId, query.cursor),
  );
  http.handle(roomRoutes.listMessages, ({ userId, params, query }) =>
    listMessages(context, userId, params.roomId, query.cursor),
  );
}

/** The commands that change a voice room's shared state, each in one transaction under its lock. */
function registerStateCommands({ context, sockets }: FeatureHost): void {
  function handle<Payload extends { roomId: string }>(
    definition: Omit<CommandDefinition, 'response'> & { payload: z.ZodType<Payload> },
    apply: (command: RoomCommand, payload: Payload) => Promise<void>,
  ): void {
    sockets.handle<Omit<CommandDefinition, 'response'>>(definition, (parsed, connection) => {
      const payload = parsed as Payload;
      return runRoomCommand(context, payload.roomId, connection, command =>
        apply(command, payload),
      );
    });
  }

  handle(roomCommands.end, hosting.endOwnRoom);
  handle(roomCommands.updateSettings, hosting.updateRoomSettings);
  handle(roomCommands.setNotice, hosting.setNotice);
  handle(roomCommands.setModerator, hosting.setModerator);
  handle(roomCommands.removeParticipant, hosting.removeParticipant);
  handle(roomCommands.liftBan, hosting.liftBan);
  handle(seatCommands.request, seats.requestSeat);
  handle(seatCommands.cancelRequest, seats.cancelSeatRequest);
  handle(seatCommands.answerRequest, seats.answerSeatRequest);
  handle(seatCommands.invite, seats.inviteToSeat);
  handle(seatCommands.answerInvitation, seats.answerSeatInvitation);
  handle(seatCommands.take, seats.takeSeat);
  handle(seatCommands.vacate, seats.vacateSeat);
  handle(seatCommands.setLocked, seats.setSeatLocked);
  handle(seatCommands.setSelfMuted, seats.setSelfMuted);
  handle(seatCommands.setForceMuted, seats.setForceMuted);
  handle(seatCommands.setCameraOn, seats.setCameraOn);
}

function registerPresenceCommands({ context, sockets }: FeatureHost): void {
  // A crowd that arrives or drops at once queues here, which leaves connections for hosts' commands.
  const limit = pLimit(Math.ceil(context.config.DATABASE_POOL_SIZE / 3));
  const enqueue = <Result>(connection: Connection, run: () => Promise<Result>): Promise<Result> =>
    runInOrder(connection.socket.id, () => limit(run));

  sockets.handle(roomCommands.join, (payload, connection) =>
    enqueue(connection, () => joinRoom(context, { ...payload, connection })),
  );
  sockets.handle(roomCommands.leave, ({ roomId }, connection) =>
    enqueue(connection, () => leaveRoom(context, roomId, connection)),
  );
  sockets.handle(regionalRoomCommands.enter, ({ roomId }, connection) =>
    enqueue(connection, () => enterRegionalRoom(context, roomId, connection)),
  );
  sockets.handle(regionalRoomCommands.exit, ({ roomId }, connection) =>
    enqueue(connection, () => exitRegionalRoom(context, roomId, connection)),
  );
  sockets.onDisconnect(connection => {
    const identity = { userId: connection.userId, socketId: connection.socket.id };
    const occurredAt = context.clock.getNow();
    return enqueue(connection, () => releaseSocket(context, identity, occurredAt));
  });
}

function registerParticipantCommands({ context, sockets }: FeatureHost): void {
  sockets.handle(roomCommands.previewLeave, ({ roomId }, connection) =>
    previewLeave(context, roomId, connection),
  );
  sockets.handle(roomCommands.invite, (payload, connection) =>
    inviteToRoom(context, payload, connection),
  );
  sockets.handle(roomCommands.dismissInvitation, ({ roomId }, { userId }) =>
    dismissInvitation(context, roomId, userId),
  );
  sockets.handle(roomCommands.react, (payload, connection) =>
    sendReaction(context, payload, connection),
  );
  sockets.handle(roomCommands.triggerEffect, (payload, connection) =>
    triggerEffect(context, payload, connection),
  );
  sockets.handle(roomChatCommands.send, (payload, connection) =>
    sendMessage(context, payload, connection),
  );
  sockets.handle(roomChatCommands.delete, (payload, connection) =>
    deleteMessage(context, payload, connection),
  );
  sockets.handle(directoryCommands.subscribe, (_payload, { socket }) =>
    socket.join(DIRECTORY_CHANNEL),
  );
  sockets.handle(directoryCommands.unsubscribe, (_payload, { socket }) =>
    socket.leave(DIRECTORY_CHANNEL),
  );
}

function registerJobs({ context, jobs, fastify }: FeatureHost): void {
  const batcher = getEventBatcher(context);
  jobs.repeat(REACTION_BATCH_INTERVAL_MS, async () => batcher.flushReactions());
  jobs.repeat(AUDIENCE_BATCH_INTERVAL_MS, () => batcher.flushAudiences());
  jobs.repeat(DIRECTORY_BATCH_INTERVAL_MS, async () => batcher.flushDirectory());

  fastify.addHook('onReady', () => insertNode(context.db, context.realtime.nodeId));
  jobs.repeat(HEARTBEAT_INTERVAL_MS, () => sendHeartbeat(context));
  jobs.repeat(HEARTBEAT_INTERVAL_MS, () => releaseLostSockets(context));
  jobs.repeat(EXPIRY_INTERVAL_MS, () => expireGracePeriods(context));
  jobs.schedule('purgeEndedRooms', '20 * * * *', () => purgeEndedRooms(context));
}

export function registerRooms(host: FeatureHost): void {
  registerRoutes(host);
  registerStateCommands(host);
  registerPresenceCommands(host);
  registerParticipantCommands(host);
  registerJobs(host);
  registerAccountListeners(host.context);
}
