import { useEffect, useEffectEvent } from 'react';

import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';

import type {
  CommandDefinition,
  CommandPayload,
  CommandReply,
  ErrorBody,
  EventDefinition,
  ResponseOf,
} from '@diwan/contract';

import { getSession, saveSession } from '../store';
import { ApiError } from './ApiError';

const COMMAND_TIMEOUT_MS = 10_000;
const REFUSED_RETRY_DELAY_MS = 5000;

/** `connecting` lasts from sign-in or start until the first attempt has a result. */
const useConnectionStore = create<{ status: 'connecting' | 'connected' | 'disconnected' }>(() => ({
  status: 'connecting',
}));

let socket: Socket;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

function handleConnectionError(error: Error & { data?: ErrorBody }): void {
  useConnectionStore.setState({ status: 'disconnected' });
  if (error.data?.code === 'UNAUTHENTICATED') {
    void saveSession(null);
  } else if (!socket.active) {
    // Socket.IO retries a failed transport by itself, but not a refused handshake.
    retryTimer = setTimeout(connectSocket, REFUSED_RETRY_DELAY_MS);
  }
}

export function createSocket(apiUrl: string): void {
  socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelay: 300,
    reconnectionDelayMax: 5000,
    timeout: 10_000,
    auth: sendCredentials => sendCredentials({ token: getSession()?.token }),
  });
  socket.on('connect', () => useConnectionStore.setState({ status: 'connected' }));
  socket.on('disconnect', () => useConnectionStore.setState({ status: 'disconnected' }));
  socket.on('connect_error', handleConnectionError);
}

export function connectSocket(): void {
  socket.connect();
}

export function disconnectSocket(): void {
  clearTimeout(retryTimer);
  socket.disconnect();
  useConnectionStore.setState({ status: 'connecting' });
}

/** Drops a connection that a network change has cut, and skips the backoff. */
export function restartSocket(): void {
  socket.disconnect().connect();
}

export function isSocketConnected(): boolean {
  return useConnectionStore.getState().status === 'connected';
}

export function useIsConnected(): boolean {
  return useConnectionStore(state => state.status === 'connected');
}

export function useIsOffline(): boolean {
  return useConnectionStore(state => state.status === 'disconnected');
}

/** Calls `listener` on each connection, the first included. Returns the unsubscribe function. */
export function subscribeToConnect(listener: (isAfterFailure: boolean) => void): () => void {
  return useConnectionStore.subscribe((state, previous) => {
    if (state.status === 'connected' && previous.status !== 'connected')
      listener(previous.status === 'disconnected');
  });
}

/** Returns the unsubscribe function. */
export function subscribeToDisconnect(listener: () => void): () => void {
  return useConnectionStore.subscribe((state, previous) => {
    if (previous.status === 'connected' && state.status !== 'connected') listener();
  });
}

/** Rejects with an `ApiError`. While offline it rejects at once, so that no stale command is sent later. */
export async function sendCommand<Command extends CommandDefinition>(
  command: Command,
  payload: CommandPayload<Command>,
): Promise<ResponseOf<Command>> {
  if (!socket.connected)
    throw new ApiError({
      code: 'NETWORK',
      message: `The socket is not connected for ${command.name}`,
    });

  const reply: CommandReply<ResponseOf<Command>> = await socket
    .timeout(COMMAND_TIMEOUT_MS)
    .emitWithAck(command.name, payload)
    .catch((error: Error) =>
      Promise.reject(new ApiError({ code: 'NETWORK', message: error.message })),
    );
  if (reply.error) throw new ApiError(reply.error);
  return reply.result;
}

/** Returns the unsubscribe function. */
export function subscribeToEvent<Payload>(
  event: EventDefinition<Payload>,
  listener: (payload: Payload) => void,
): () => void {
  socket.on(event.name, listener);
  return () => void socket.off(event.name, listener);
}

export function useSocketEvent<Payload>(
  event: EventDefinition<Payload>,
  listener: (payload: Payload) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToEvent(event, payload => handleEvent(payload)), [event]);
}
