import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';
import type { WebSocket } from 'ws';

import { defineEvent } from '@diwan/contract';

import { useTestServer } from '../../../test/support/useTestServer';
import { MAX_SEND_QUEUE_LENGTH } from './limitSendQueue';

const server = useTestServer();
const fillerEvent = defineEvent<{ index: number; text: string }>('filler');
const text = 'x'.repeat(32 * 1024);
/** Far more than the operating system buffers for one connection. */
const MAX_EVENT_COUNT = 2000;

test('drops a client that stops reading', async () => {
  const { realtime } = server.context;
  const { socket } = await (await server.createMember()).connect();
  const socketId = socket.id!;
  const { ws } = socket.io.engine.transport as unknown as { ws: WebSocket };
  ws.pause();

  let index = 0;
  for (; index < MAX_EVENT_COUNT && realtime.hasLocalSocket(socketId); index++) {
    realtime.emit(socketId, fillerEvent, { index, text });
    await setImmediate();
  }

  ws.terminate();
  expect(index).toBeLessThan(MAX_EVENT_COUNT);
});

test('keeps a client that reads, however much it receives', async () => {
  const client = await (await server.createMember()).connect();

  for (let index = 0; index * text.length < 4 * MAX_SEND_QUEUE_LENGTH; index++) {
    server.context.realtime.emit(client.socket.id!, fillerEvent, { index, text });
    await client.waitForEvent(fillerEvent, event => event.index === index);
  }

  expect(client.socket.connected).toBe(true);
});
