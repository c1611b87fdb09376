import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { RoomSettings } from '@diwan/contract';

import { createDevApp } from '../../dev/server/createDevApp';
import { createMember } from '../../dev/server/createMember';
import { dropDatabase, getDatabaseUrl, prepareDatabase } from '../../dev/server/devDatabase';
import { FileBlobStore } from '../../server/src/adapters/blobStore/FileBlobStore';
import type { App } from '../../server/src/app';
import { createLogger } from '../../server/src/core/createLogger';
import { createSession } from '../../server/src/features/auth';
import { connectToRoom, createVoiceRoom, type TestRoom } from '../support/rooms';
import { TestMember } from '../support/TestMember';
import { findFreePort, ServiceProcess } from './ServiceProcess';
import { JANUS_API_SECRET, startJanus, startRedis, type Janus } from './services';

const SERVER_ENTRY_PATH = path.join(__dirname, '../../server/src/main.ts');
const PUBLIC_URL = 'https://diwan.example';

/** Production API processes with their Janus instances, and Redis when there are several nodes. */
export class Deployment {
  readonly nodes: { url: string; process: ServiceProcess }[] = [];
  readonly janusInstances: Janus[] = [];
  /** Never listens and runs no jobs. It gives direct access to the database. */
  app!: App;
  private redis: Awaited<ReturnType<typeof startRedis>> | undefined;
  private readonly databaseName = `diwan_test_${randomUUID().replaceAll('-', '')}`;
  private memberCount = 0;

  /** `getNodeDatabaseUrl` can route the nodes' database connections through a proxy. */
  async start({ nodeCount = 1, janusCount = 1, getNodeDatabaseUrl = (url: string) => url } = {}) {
    const databaseUrl = getDatabaseUrl(this.databaseName);
    // Rooms store no files, so the directory is never created.
    const blobDirectory = path.join(tmpdir(), this.databaseName);
    await prepareDatabase(this.databaseName);
    this.app = await createDevApp({
      logger: createLogger('error'),
      blobStore: new FileBlobStore(blobDirectory),
      config: { DATABASE_URL: databaseUrl, PUBLIC_URL },
    });
    if (nodeCount > 1) this.redis = await startRedis();
    while (this.janusInstances.length < janusCount) this.janusInstances.push(await startJanus());

    while (this.nodes.length < nodeCount) {
      const port = await findFreePort();
      const nodeProcess = new ServiceProcess({
        command: [process.execPath, '--import', 'tsx', SERVER_ENTRY_PATH],
        port,
        environment: {
          PORT: String(port),
          PUBLIC_URL,
          LOG_LEVEL: 'warn',
          SERVER_SECRET: 'test-server-secret-0123456789abcdef',
          DATABASE_URL: getNodeDatabaseUrl(databaseUrl),
          DATABASE_POOL_SIZE: '10',
          REDIS_URL: this.redis?.url,
          SMTP_URL: 'smtp://127.0.0.1:2525',
          MAIL_FROM: 'mail@diwan.example',
          BLOB_STORE_URL: pathToFileURL(blobDirectory).href,
          JANUS_URL: this.janusInstances.map(({ url }) => url).join(','),
          JANUS_API_SECRET,
        },
      });
      this.nodes.push({ url: `http://127.0.0.1:${port}`, process: nodeProcess });
      await nodeProcess.start();
    }
    return this;
  }

  async stop() {
    await Promise.all(this.nodes.map(node => node.process.kill()));
    await Promise.all([...this.janusInstances, this.redis].map(service => service?.stop()));
    await this.app?.close();
    await dropDatabase(this.databaseName);
  }

  /** A signed-in member whose requests go to the node `nodeIndex`. */
  async createMember(nodeIndex = 0) {
    const handle = `member_${++this.memberCount}`;
    const profile = await createMember(this.app.context, { handle, displayName: handle });
    const { token } = await createSession(this.app.context, profile.id, 'Test device');
    return new TestMember(this.nodes[nodeIndex]!.url, token, profile);
  }

  /** A live room. Its owner and the members that `TestRoom` adds are on the first node. */
  createRoom(settings: Partial<RoomSettings> = {}) {
    return createVoiceRoom({ createMember: () => this.createMember() }, { settings });
  }

  async addListener(room: TestRoom, nodeIndex: number) {
    const listener = await connectToRoom(await this.createMember(nodeIndex), room.id);
    await listener.join();
    return listener;
  }

  async addSpeaker(room: TestRoom, nodeIndex: number) {
    const speaker = await this.addListener(room, nodeIndex);
    await room.seat(speaker);
    return speaker;
  }
}
