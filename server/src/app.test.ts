import { once } from 'node:events';
import { connect } from 'node:net';

import { expect, test } from 'vitest';

import { authRoutes, MAX_JSON_BODY_BYTES, userRoutes } from '@diwan/contract';

import { useTestServer } from '../../test/support/useTestServer';

const server = useTestServer();

test('GET /health answers without a session', async () => {
  const response = await fetch(`${server.url}/health`);

  expect(await response.json()).toEqual({ status: 'ok' });
});

test('the OpenAPI document lists the routes', async () => {
  const response = await fetch(`${server.url}/openapi.json`);

  expect(await response.json()).toHaveProperty(['paths', '/auth/email/start', 'post']);
});

test('a route requires a session', async () => {
  await expect(server.anonymous.call(userRoutes.getAccount)).rejects.toMatchObject({
    status: 401,
    code: 'UNAUTHENTICATED',
  });
});

test('a socket requires a session', async () => {
  await expect(server.anonymous.connect()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test.each([
  ['malformed JSON', '{', 'INVALID_INPUT'],
  ['a body that fails its schema', '{"email":1}', 'INVALID_INPUT'],
  ['an oversized body', JSON.stringify('a'.repeat(MAX_JSON_BODY_BYTES)), 'PAYLOAD_TOO_LARGE'],
])('answers %s in the error format', async (_name, body, code) => {
  const response = await fetch(server.url + authRoutes.startEmailSignIn.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });

  expect(await response.json()).toEqual({ code, message: expect.any(String) });
});

test('shutdown drops a socket in a way that makes its client reconnect', async () => {
  const { socket } = await (await server.createMember()).connect();
  const disconnectReason = new Promise(resolve => socket.once('disconnect', resolve));

  await server.stopApp();
  await server.startApp();

  expect(await disconnectReason).toBe('transport close');
});

test('shutdown closes a connection that never sent a request', async () => {
  const connection = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  await once(connection, 'connect');
  await fetch(`${server.url}/health`);

  await server.stopApp();
  await server.startApp();

  expect(connection.destroyed).toBe(true);
});
