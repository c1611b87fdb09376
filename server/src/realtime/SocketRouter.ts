import type { Socket } from 'socket.io';
import { z } from 'zod';

import {
  DEFAULT_RATE_LIMIT,
  SOCKET_CONNECTION_RATE_LIMIT,
  type CommandDefinition,
  type CommandReply,
  type ErrorBody,
  type ResponseOf,
} from '@diwan/contract';

import { assertAccess, authenticateToken, type Session } from '../core/access';
import { AppError, INTERNAL_ERROR_BODY } from '../core/AppError';
import type { ServerContext } from '../core/context';
import { PendingTasks } from '../core/PendingTasks';
import { getSessionChannel, getUserChannel } from './Realtime';

export interface Connection {
  socket: Socket;
  userId: string;
  sessionId: string;
}

type CommandHandler<Command extends CommandDefinition> = (
  payload: z.output<Command['payload']>,
  connection: Connection,
) => Promise<ResponseOf<Command>> | ResponseOf<Command>;

interface Registration {
  command: CommandDefinition;
  handler: (payload: never, connection: Connection) => unknown;
}

/** Authenticates sockets and dispatches their commands. */
export class SocketRouter {
  private readonly registrations = new Map<string, Registration>();
  private readonly disconnectHandlers: ((connection: Connection) => Promise<void> | void)[] = [];
  private readonly pendingTasks: PendingTasks;

  constructor(private readonly context: ServerContext) {
    this.pendingTasks = new PendingTasks(context.logger);
    context.realtime.io.use((socket, next) => {
      this.admitSocket(socket).then(
        () => next(),
        (error: unknown) =>
          next(
            Object.assign(new Error('Connection refused'), {
              data: this.convertToErrorBody(error),
            }),
          ),
      );
    });
    context.realtime.io.on('connection', socket => this.attachSocket(socket));
  }

  get commands(): CommandDefinition[] {
    return [...this.registrations.values()].map(registration => registration.command);
  }

  /** Serves `command`. Its schemas validate the payload and allow-list the result. */
  handle<Command extends CommandDefinition>(
    command: Command,
    handler: CommandHandler<Command>,
  ): void {
    if (this.registrations.has(command.name))
      throw new Error(`Command ${command.name} is already registered`);
    this.registrations.set(command.name, { command, handler });
  }

  onDisconnect(handler: (connection: Connection) => Promise<void> | void): void {
    this.disconnectHandlers.push(handler);
  }

  /** Drops the transports, which clients answer by reconnecting, and waits for running handlers. */
  async close(): Promise<void> {
    this.context.realtime.io.engine.close();
    await this.pendingTasks.waitUntilIdle();
  }

  private async authenticateSocket(socket: Socket): Promise<Session> {
    const { token } = socket.handshake.auth;
    return authenticateToken(this.context, typeof token === 'string' ? token : '');
  }

  private async admitSocket(socket: Socket): Promise<void> {
    const session = await this.authenticateSocket(socket);
    assertAccess(session, 'member');
    await this.context.rateLimiter.consume(SOCKET_CONNECTION_RATE_LIMIT, session.userId);
    socket.data = { userId: session.userId, sessionId: session.sessionId };
  }

  private attachSocket(socket: Socket): void {
    const connection: Connection = { socket, ...socket.data };
    void socket.join([getUserChannel(connection.userId), getSessionChannel(connection.sessionId)]);

    socket.onAny((name: string, payload: unknown, acknowledge: unknown) => {
      this.pendingTasks.run(async () => {
        const reply = await this.runCommand(connection, name, payload);
        if (typeof acknowledge === 'function') acknowledge(reply);
      });
    });
    socket.on('disconnect', () => {
      for (const handler of this.disconnectHandlers)
        this.pendingTasks.run(async () => handler(connection));
    });
  }

  private async runCommand(
    connection: Connection,
    name: string,
    payload: unknown,
  ): Promise<CommandReply<unknown>> {
    try {
      const registration = this.registrations.get(name);
      await this.context.rateLimiter.consume(
        registration?.command.rateLimit ?? DEFAULT_RATE_LIMIT,
        connection.userId,
      );
      if (!registration) throw new AppError('NOT_FOUND', 'No such command');

      const { command, handler } = registration;
      // The handshake proved `member`. A suspension or a role can change while the socket is open.
      if (command.access !== 'member')
        assertAccess(await this.authenticateSocket(connection.socket), command.access);

      const parsed = command.payload.safeParse(payload);
      if (!parsed.success) throw new AppError('INVALID_INPUT', z.prettifyError(parsed.error));
      const result = await handler(parsed.data as never, connection);
      return { result: command.response?.parse(result) };
    } catch (error) {
      return { error: this.convertToErrorBody(error) };
    }
  }

  private convertToErrorBody(error: unknown): ErrorBody {
    if (error instanceof AppError) return error.toBody();
    this.context.logger.error({ err: error }, 'socket request failed');
    return INTERNAL_ERROR_BODY;
  }
}
