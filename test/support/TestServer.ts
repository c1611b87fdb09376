import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ApiClient } from '../../dev/server/ApiClient';
import { createDevApp, type DevAppOptions } from '../../dev/server/createDevApp';
import { createMember, type MemberFields } from '../../dev/server/createMember';
import { copyDatabase, dropDatabase, getDatabaseUrl } from '../../dev/server/devDatabase';
import { seedContent } from '../../dev/server/seed/seedContent';
import { createSeedContext } from '../../dev/server/seed/SeedContext';
import { FileBlobStore } from '../../server/src/adapters/blobStore/FileBlobStore';
import type { Mail } from '../../server/src/adapters/mailer/Mailer';
import type { PushPayload } from '../../server/src/adapters/push/PushSender';
import type { App } from '../../server/src/app';
import { createLogger } from '../../server/src/core/createLogger';
import { createSession } from '../../server/src/features/auth';
import { getAccount } from '../../server/src/features/users';
import { TestMember } from './TestMember';

export type TestServerOptions = Partial<Omit<DevAppOptions, 'config'>> & {
  config?: Partial<DevAppOptions['config']>;
};

/** Runs at normal speed, and jumps forward on request. */
class TestClock {
  private offsetMs = 0;

  getNow() {
    return new Date(Date.now() + this.offsetMs);
  }

  advance(durationMs: number) {
    this.offsetMs += durationMs;
  }
}

/** The real server on a free port, with a database and a blob directory of its own. */
export class TestServer {
  app!: App;
  url = '';
  clock = new TestClock();
  sentMails: Mail[] = [];
  sentPushes: { userId: string; payload: PushPayload }[] = [];
  logLines: string[] = [];
  blobDirectory = '';
  private databaseName = '';
  private memberCount = 0;
  private isRunning = false;

  constructor(private readonly options: TestServerOptions = {}) {}

  get context() {
    return this.app.context;
  }

  get db() {
    return this.app.context.db;
  }

  get anonymous() {
    return new ApiClient(this.url);
  }

  async start() {
    Object.assign(this, {
      url: '',
      clock: new TestClock(),
      sentMails: [],
      sentPushes: [],
      logLines: [],
    });
    this.databaseName = `diwan_test_${randomUUID().replaceAll('-', '')}`;
    await copyDatabase(this.databaseName, process.env.TEST_TEMPLATE_DATABASE!);
    this.blobDirectory = await mkdtemp(path.join(tmpdir(), 'diwan-blobs-'));
    await this.startApp();
  }

  async stop() {
    await this.stopApp();
    await dropDatabase(this.databaseName);
    await rm(this.blobDirectory, { recursive: true, force: true });
  }

  /** After `stopApp`, this resumes on the same port and data. */
  async startApp() {
    this.app = await createDevApp({
      clock: this.clock,
      logger: createLogger('info', { write: line => this.recordLogLine(line) }),
      blobStore: new FileBlobStore(this.blobDirectory),
      mailer: { send: async mail => void this.sentMails.push(mail) },
      pushSender: {
        register: async () => {},
        send: async (userId, payload) => void this.sentPushes.push({ userId, payload }),
      },
      ...this.options,
      config: {
        DATABASE_URL: getDatabaseUrl(this.databaseName),
        PUBLIC_URL: 'https://diwan.example',
        ...this.options.config,
      },
    });
    this.url = await this.app.listen({
      host: '127.0.0.1',
      port: this.url ? Number(new URL(this.url).port) : 0,
    });
    this.isRunning = true;
  }

  async stopApp() {
    if (!this.isRunning) return;
    this.isRunning = false;
    await this.app.close();
  }

  async createMember(fields: Partial<MemberFields> = {}) {
    const number = ++this.memberCount;
    const { id } = await createMember(this.context, {
      handle: `member_${number}`,
      displayName: `Member ${number}`,
      ...fields,
    });
    return this.signIn(id);
  }

  /** Starts another session, as a second device would. */
  async signIn(userId: string) {
    const { token } = await createSession(this.context, userId, 'Test device');
    const { profile } = await getAccount(this.db, userId);
    return new TestMember(this.url, token, profile!);
  }

  /** Adds the members and the content that `npm run dev` shows. */
  async seed() {
    const seed = await createSeedContext(this.context, this.url);
    await seedContent(seed);
    return seed;
  }

  getLastSignInCode() {
    return this.sentMails.at(-1)!.text.split('\n')[0]!;
  }

  async listBlobFiles() {
    const entries = await readdir(this.blobDirectory, { recursive: true, withFileTypes: true });
    return entries
      .filter(entry => entry.isFile())
      .map(entry => path.join(entry.parentPath, entry.name));
  }

  private recordLogLine(line: string) {
    this.logLines.push(line);
    if (line.startsWith('{"level":50')) console.error(line);
  }
}
