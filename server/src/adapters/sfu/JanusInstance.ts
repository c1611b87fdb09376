import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

import { JanusHandle } from './JanusHandle';
import { JanusSession } from './JanusSession';

const RECONNECT_DELAY_MS = 500;

export interface JanusConnection {
  session: JanusSession;
  /** For requests about rooms. It joins none. */
  controlHandle: JanusHandle;
}

/** Keeps a connection to one Janus process open. */
export class JanusInstance {
  /** Resolves to undefined while the process is unreachable. Only the first attempt is awaited. */
  connection: Promise<JanusConnection | undefined>;
  private readonly abortController = new AbortController();
  private readonly stopped: Promise<void>;

  constructor(
    readonly url: string,
    private readonly apiSecret: string,
    private readonly logger: Logger,
  ) {
    this.connection = this.connect().catch((error: unknown) => {
      logger.warn({ err: error, url }, 'cannot connect to Janus');
      return undefined;
    });
    this.stopped = this.reconnectUntilClosed();
  }

  async close(): Promise<void> {
    this.abortController.abort();
    (await this.connection)?.session.close();
    await this.stopped;
  }

  private async connect(): Promise<JanusConnection> {
    const session = await JanusSession.open(this.url, this.apiSecret);
    try {
      const controlHandle = await JanusHandle.attach(session);
      this.abortController.signal.throwIfAborted();
      return { session, controlHandle };
    } catch (error) {
      session.close();
      throw error;
    }
  }

  private async reconnectUntilClosed(): Promise<void> {
    const { signal } = this.abortController;
    let connection = await this.connection;
    while (!signal.aborted) {
      if (connection) {
        await connection.session.closed;
        if (signal.aborted) return;
        this.logger.warn({ url: this.url }, 'Janus connection lost');
        this.connection = Promise.resolve(undefined);
      }
      connection = await sleep(RECONNECT_DELAY_MS, undefined, { signal })
        .then(() => this.connect())
        .catch(() => undefined);
      this.connection = Promise.resolve(connection);
    }
  }
}
