import { randomUUID } from 'node:crypto';

import { createAdapter } from '@socket.io/redis-adapter';
import type { Redis } from 'ioredis';
import { Server } from 'socket.io';

import { MAX_SOCKET_PAYLOAD_BYTES, type EventDefinition } from '@diwan/contract';

import { limitSendQueue } from './limitSendQueue';

export function getUserChannel(userId: string): string {
  return `user:${userId}`;
}

export function getSessionChannel(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Sends events to channels, on whichever node their sockets are. A socket id is a channel too. */
export class Realtime {
  /** Identifies this API node until it exits. */
  readonly nodeId = randomUUID();
  readonly io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
    pingInterval: 15_000,
    pingTimeout: 10_000,
  });

  constructor(redis: { publisher: Redis; subscriber: Redis } | undefined) {
    if (redis) this.io.adapter(createAdapter(redis.publisher, redis.subscriber));
    this.io.on('connection', limitSendQueue);
  }

  hasLocalSocket(socketId: string): boolean {
    return this.io.sockets.sockets.has(socketId);
  }

  /** Takes effect at once for a socket of this node, and through Redis for any other. */
  removeFromChannel(socketId: string, channel: string): void {
    const localSocket = this.io.sockets.sockets.get(socketId);
    if (localSocket) void localSocket.leave(channel);
    else this.io.in(socketId).socketsLeave(channel);
  }

  closeChannel(channel: string): void {
    this.io.in(channel).socketsLeave(channel);
  }

  /** Drops the transports of this node, which clients answer by reconnecting. */
  dropLocalConnections(): void {
    for (const socket of this.io.sockets.sockets.values()) socket.conn.close(true);
  }

  /** Call after the commit. The payload is sent as it is, so build it from allow-listed fields. */
  emit<Payload>(
    channels: string | string[],
    event: EventDefinition<Payload>,
    payload: NoInfer<Payload>,
    exceptChannels: string[] = [],
  ): void {
    // Socket.IO broadcasts to every socket when the channel list is empty.
    if (channels.length === 0) return;
    this.io.to(channels).except(exceptChannels).emit(event.name, payload);
  }

  emitToUsers<Payload>(
    userIds: readonly string[],
    event: EventDefinition<Payload>,
    payload: NoInfer<Payload>,
  ): void {
    this.emit(userIds.map(getUserChannel), event, payload);
  }
}
