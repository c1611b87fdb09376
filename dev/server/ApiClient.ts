import { io, type Socket } from 'socket.io-client';

import {
  buildRouteUrl,
  type CommandDefinition,
  type CommandPayload,
  type CommandReply,
  type ErrorBody,
  type ErrorCode,
  type EventDefinition,
  type ResponseOf,
  type RouteDefinition,
  type RouteInput,
} from '@diwan/contract';

const COMMAND_TIMEOUT_MS = 30_000;

export class ApiClientError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterMs?: number;

  constructor(
    body: ErrorBody,
    readonly status?: number,
  ) {
    super(`${body.code}: ${body.message}`);
    this.code = body.code;
    this.retryAfterMs = body.retryAfterMs;
  }
}

export class SocketClient {
  constructor(readonly socket: Socket) {}

  async send<Command extends CommandDefinition>(
    command: Command,
    payload: CommandPayload<Command>,
  ): Promise<ResponseOf<Command>> {
    const reply: CommandReply<ResponseOf<Command>> = await this.socket
      .timeout(COMMAND_TIMEOUT_MS)
      .emitWithAck(command.name, payload);
    if (reply.error) throw new ApiClientError(reply.error);
    return reply.result;
  }

  on<Payload>(event: EventDefinition<Payload>, listener: (payload: Payload) => void): void {
    this.socket.on(event.name, listener);
  }

  close(): void {
    this.socket.disconnect();
  }
}

/** A Node client of the public API, for seeds, scripted participants, tests and benchmarks. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  /** Resolves to the raw response, whatever its status. */
  request(
    route: RouteDefinition,
    input: { params?: unknown; query?: unknown; body?: unknown } = {},
  ): Promise<Response> {
    const headers = new Headers(this.token ? { authorization: `Bearer ${this.token}` } : {});
    const { body } = input;
    const isBinary = body instanceof Uint8Array;
    if (body !== undefined)
      headers.set('content-type', isBinary ? 'application/octet-stream' : 'application/json');
    return fetch(this.baseUrl + buildRouteUrl(route, input), {
      method: route.method,
      headers,
      body: isBinary ? body : JSON.stringify(body),
    });
  }

  async call<Route extends RouteDefinition>(
    route: Route,
    input?: RouteInput<Route>,
  ): Promise<ResponseOf<Route>> {
    const response = await this.request(route, input);
    if (!response.ok)
      throw new ApiClientError((await response.json()) as ErrorBody, response.status);
    return (route.response ? await response.json() : undefined) as ResponseOf<Route>;
  }

  /** The socket does not reconnect by itself. */
  openSocket(): Socket {
    return io(this.baseUrl, {
      transports: ['websocket'],
      auth: { token: this.token },
      forceNew: true,
      reconnection: false,
    });
  }

  async connect(): Promise<SocketClient> {
    const socket = this.openSocket();
    await waitForConnection(socket);
    return new SocketClient(socket);
  }
}

export function waitForConnection(socket: Socket): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', (error: Error & { data?: ErrorBody }) =>
      reject(error.data ? new ApiClientError(error.data) : error),
    );
  });
}
