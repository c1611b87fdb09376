import type { Socket } from 'socket.io-client';

import type { EventDefinition, OwnProfile } from '@diwan/contract';

import { ApiClient, SocketClient, waitForConnection } from '../../dev/server/ApiClient';

const EVENT_TIMEOUT_MS = 15_000;

/** Records every event, so that a test can look for one that already arrived. */
export class TestSocket extends SocketClient {
  readonly receivedEvents: { name: string; payload: unknown }[] = [];

  constructor(socket: Socket) {
    super(socket);
    socket.onAny((name, payload) => this.receivedEvents.push({ name, payload }));
  }

  getEvents<Payload>(event: EventDefinition<Payload>) {
    return this.receivedEvents
      .filter(({ name }) => name === event.name)
      .map(({ payload }) => payload as Payload);
  }

  waitForEvent<Payload>(
    event: EventDefinition<Payload>,
    isMatch: (payload: Payload) => boolean = () => true,
  ) {
    return new Promise<Payload>((resolve, reject) => {
      const receivedPayload = this.getEvents(event).find(isMatch);
      if (receivedPayload) return resolve(receivedPayload);

      const error = new Error(`No matching ${event.name} event within ${EVENT_TIMEOUT_MS} ms`);
      const timer = setTimeout(() => reject(error), EVENT_TIMEOUT_MS);
      this.on(event, payload => {
        if (!isMatch(payload)) return;
        clearTimeout(timer);
        resolve(payload);
      });
    });
  }

  /** A round trip. Every event that the server sent before it has arrived afterwards. */
  async flush() {
    await this.socket.emitWithAck('unknown', {});
  }
}

export class TestMember extends ApiClient {
  readonly id: string;

  constructor(
    baseUrl: string,
    override readonly token: string,
    readonly profile: OwnProfile,
  ) {
    super(baseUrl, token);
    this.id = profile.id;
  }

  override async connect() {
    const testSocket = new TestSocket(this.openSocket());
    await waitForConnection(testSocket.socket);
    return testSocket;
  }
}
