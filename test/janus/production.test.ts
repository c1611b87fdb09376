import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { authRoutes, roomRoutes, userRoutes } from '@diwan/contract';

import { testLoginRoutes } from '../../dev/app/testLoginRoutes';
import { ApiClient } from '../../dev/server/ApiClient';
import { deriveKeyPair } from '../../dev/server/createMember';
import { copyDatabase, dropDatabase, getDatabaseUrl } from '../../dev/server/devDatabase';
import { startListening, startTalking } from '../support/media/roomClients';
import { connectToRoom, DEFAULT_ROOM_SETTINGS } from '../support/rooms';
import { TestMember } from '../support/TestMember';
import { findFreePort, ServiceProcess } from './ServiceProcess';
import { JANUS_API_SECRET, startJanus } from './services';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const BUILD_PATH = path.join(PROJECT_DIRECTORY, 'server/dist/main.js');

const databaseName = `diwan_test_${randomUUID().replaceAll('-', '')}`;
const codesByAddress = new Map<string, string>();
const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, session, done) {
    codesByAddress.set(
      session.envelope.rcptTo[0].address,
      (await simpleParser(stream)).text.split('\n')[0],
    );
    done();
  },
});
let janus;
let serverProcess;
let anonymous;

beforeAll(async () => {
  execFileSync('npm', ['run', 'build:server'], { cwd: PROJECT_DIRECTORY, stdio: 'pipe' });
  await copyDatabase(databaseName, 'template0');
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  janus = await startJanus();
  const port = await findFreePort();
  serverProcess = new ServiceProcess({
    command: [process.execPath, BUILD_PATH],
    port,
    environment: {
      PORT: String(port),
      PUBLIC_URL: 'https://diwan.example',
      SERVER_SECRET: 'test-server-secret-0123456789abcdef',
      DATABASE_URL: getDatabaseUrl(databaseName),
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
      MAIL_FROM: 'code@diwan.example',
      BLOB_STORE_URL: pathToFileURL(path.join(tmpdir(), databaseName)).href,
      JANUS_URL: janus.url,
      JANUS_API_SECRET,
    },
  });
  await serverProcess.start();
  anonymous = new ApiClient(`http://127.0.0.1:${port}`);
}, 180_000);

afterAll(async () => {
  await serverProcess?.kill();
  await janus?.stop();
  smtpServer.close();
  await dropDatabase(databaseName);
});

async function signUp(handle) {
  const email = `${handle}@example.com`;
  await anonymous.call(authRoutes.startEmailSignIn, { body: { email, language: 'en' } });
  const { token } = await anonymous.call(authRoutes.verifyEmailSignIn, {
    body: { email, code: codesByAddress.get(email) },
  });
  const { publicKey } = await deriveKeyPair(handle);
  const { profile } = await new ApiClient(anonymous.baseUrl, token).call(userRoutes.createProfile, {
    body: { handle, displayName: handle, region: 'bakur', language: 'en', theme: 0, publicKey },
  });
  return new TestMember(anonymous.baseUrl, token, profile);
}

test('two members who signed up by email share audio in a room', async () => {
  const owner = await signUp('rojin');
  const { id } = await owner.call(roomRoutes.create, {
    body: { ...DEFAULT_ROOM_SETTINGS, idempotencyKey: randomUUID() },
  });
  const speaker = await connectToRoom(owner, id);
  const listener = await connectToRoom(await signUp('azad'), id);
  await speaker.join();
  await listener.join();

  const { audio } = await startTalking(speaker);
  const { packets } = await startListening(listener);

  await packets.expectFlowing(audio);
});

test('has no test login', async () => {
  expect((await anonymous.request(testLoginRoutes.list)).status).toBe(404);
});

test('is built from nothing in dev/ or test/', () => {
  const { sources } = JSON.parse(readFileSync(`${BUILD_PATH}.map`, 'utf8'));

  expect(sources.filter(source => /\/(dev|test)\//.test(source))).toEqual([]);
});

test('refuses to start without its secret, and names it', () => {
  const { status, stderr } = spawnSync(process.execPath, [BUILD_PATH], {
    env: {},
    encoding: 'utf8',
  });

  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: expect.stringContaining('SERVER_SECRET: is not set'),
  });
});
