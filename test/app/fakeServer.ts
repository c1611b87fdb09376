import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { ERROR_STATUSES } from '@diwan/contract';

const routeHandlers: { route; handler }[] = [];
const commandHandlers = new Map();
let socket;

function toHandler(reply) {
  return jest.fn(typeof reply === 'function' ? reply : () => reply);
}

/** Answers `route` with `reply`, or with what `reply({ url, body })` returns. Throw `{ code }` to refuse. */
export function mockRoute(route, reply?) {
  const handler = toHandler(reply);
  routeHandlers.unshift({ route, handler });
  return handler;
}

/** Answers `command` with `reply`, or with what `reply(payload)` returns. Throw `{ code }` to refuse. */
export function mockCommand(command, reply?) {
  const handler = toHandler(reply);
  commandHandlers.set(command.name, handler);
  return handler;
}

export async function emitEvent(event, payload) {
  await act(async () => socket.emit(event.name, payload));
}

export async function setConnected(isConnected: boolean) {
  await act(async () => (isConnected ? socket.connect() : socket.disconnect()));
}

export function resetFakeServer() {
  routeHandlers.length = 0;
  commandHandlers.clear();
}

/** An axios adapter. A route without a mock stays pending, so its screen keeps loading. */
export async function handleRequest(config) {
  const [requestPath] = config.url.split('?');
  const match = routeHandlers.find(
    ({ route }) =>
      route.method === config.method.toUpperCase() &&
      new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(requestPath),
  );
  if (!match) return new Promise(() => {});
  try {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    return {
      status: 200,
      data: await match.handler({ url: config.url, body }),
      headers: {},
      config,
    };
  } catch (error) {
    const response =
      error.code in ERROR_STATUSES
        ? { status: ERROR_STATUSES[error.code], data: error }
        : undefined;
    throw new AxiosError('Request failed', undefined, config, undefined, response);
  }
}

export function createFakeSocket() {
  const setConnection = (isConnected: boolean) => {
    socket.connected = isConnected;
    socket.emit(isConnected ? 'connect' : 'disconnect');
    return socket;
  };
  socket = Object.assign(new EventEmitter().setMaxListeners(0), {
    connected: false,
    connect: () => setConnection(true),
    disconnect: () => setConnection(false),
    timeout: () => socket,
    async emitWithAck(name: string, payload) {
      if (!commandHandlers.has(name)) return new Promise(() => {});
      try {
        return { result: await commandHandlers.get(name)(payload) };
      } catch (error) {
        return { error };
      }
    },
  });
  return socket;
}
