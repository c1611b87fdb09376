import { once } from 'node:events';

import WebSocket from 'ws';

import { SfuError } from './Sfu';

const CONNECT_TIMEOUT_MS = 3000;
const REQUEST_TIMEOUT_MS = 10_000;
const KEEPALIVE_INTERVAL_MS = 5000;

/** The fields that this client reads from replies and events. */
export interface JanusMessage<PluginData = object> {
  janus: string;
  transaction?: string;
  /** The handle that an event belongs to. */
  sender?: number;
  data?: { id: number };
  error?: { code: number; reason: string };
  plugindata?: {
    data: PluginData & { videoroom: string; error_code?: number; error?: string };
  };
  jsep?: { sdp: string };
  /** The media kind and its state, in a `media` event. */
  type?: string;
  receiving?: boolean;
}

export interface JanusRequest {
  janus: 'create' | 'keepalive' | 'attach' | 'detach' | 'message';
  [field: string]: unknown;
}

export class JanusError extends SfuError {
  constructor(
    readonly code: number,
    reason: string | undefined,
  ) {
    super(`Janus error ${code}: ${reason}`);
  }
}

interface PendingRequest {
  /** A plugin message is acknowledged first and answered later. */
  isSettledByAck: boolean;
  settle(outcome: JanusMessage | Error): void;
}

/** One WebSocket and its session. Janus destroys the session's handles when the socket closes. */
export class JanusSession {
  readonly eventListeners = new Map<number, (event: JanusMessage) => void>();
  readonly closed: Promise<void>;
  private readonly pendingRequests = new Map<string, PendingRequest>();
  private readonly keepaliveTimer: NodeJS.Timeout;
  private sessionId: number | undefined;
  private transactionCount = 0;

  private constructor(
    private readonly socket: WebSocket,
    private readonly apiSecret: string,
  ) {
    this.keepaliveTimer = setInterval(
      () => this.sendRequest({ janus: 'keepalive' }).catch(() => this.close()),
      KEEPALIVE_INTERVAL_MS,
    );
    socket.on('message', data => this.dispatchMessage(JSON.parse(String(data))));
    socket.on('error', () => this.close());
    this.closed = new Promise(resolve => socket.once('close', () => resolve(this.failHandles())));
  }

  static async open(url: string, apiSecret: string): Promise<JanusSession> {
    const socket = new WebSocket(url, 'janus-protocol', { handshakeTimeout: CONNECT_TIMEOUT_MS });
    await once(socket, 'open');
    const session = new JanusSession(socket, apiSecret);
    try {
      session.sessionId = await session.createResource({ janus: 'create' });
      return session;
    } catch (error) {
      session.close();
      throw error;
    }
  }

  sendRequest(request: JanusRequest): Promise<JanusMessage> {
    const transaction = String(++this.transactionCount);
    return new Promise((resolve, reject) => {
      const settle: PendingRequest['settle'] = outcome => {
        clearTimeout(timer);
        this.pendingRequests.delete(transaction);
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      };
      const timer = setTimeout(
        () => settle(new SfuError(`Janus "${request.janus}" exceeded ${REQUEST_TIMEOUT_MS} ms`)),
        REQUEST_TIMEOUT_MS,
      );
      this.pendingRequests.set(transaction, {
        isSettledByAck: request.janus === 'keepalive',
        settle,
      });
      const envelope = { transaction, session_id: this.sessionId, apisecret: this.apiSecret };
      this.socket.send(JSON.stringify({ ...request, ...envelope }), error => {
        if (error) settle(new SfuError(`Janus is unreachable: ${error.message}`));
      });
    });
  }

  /** Sends a `create` or `attach` request and resolves to the new id. */
  async createResource(request: JanusRequest): Promise<number> {
    const { data } = await this.sendRequest(request);
    if (!data) throw new SfuError(`Janus "${request.janus}" returned no id`);
    return data.id;
  }

  close(): void {
    this.socket.terminate();
  }

  private dispatchMessage(message: JanusMessage): void {
    if (message.janus === 'timeout') return this.close();
    if (message.transaction === undefined) {
      if (message.sender !== undefined) this.eventListeners.get(message.sender)?.(message);
      return;
    }
    const request = this.pendingRequests.get(message.transaction);
    if (!request || (message.janus === 'ack' && !request.isSettledByAck)) return;
    const { error } = message;
    request.settle(error ? new JanusError(error.code, error.reason) : message);
  }

  private failHandles(): void {
    clearInterval(this.keepaliveTimer);
    for (const request of this.pendingRequests.values())
      request.settle(new SfuError('The Janus connection closed'));
    for (const listener of this.eventListeners.values()) listener({ janus: 'detached' });
  }
}
