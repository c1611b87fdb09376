import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** A Unix socket that leads to PostgreSQL. Unlike a TCP port, it crosses network namespaces. */
export class DatabaseRelay {
  private readonly server = createServer(client => this.relayConnection(client));
  private readonly clients = new Set<Socket>();
  private isAvailable = true;

  private constructor(
    private readonly directory: string,
    private readonly target: NetConnectOpts,
  ) {}

  static async start(databaseUrl: string) {
    const url = new URL(databaseUrl);
    const port = Number(url.port || 5432);
    const host = url.searchParams.get('host') ?? url.hostname;
    const socketName = `.s.PGSQL.${port}`;
    const relay = new DatabaseRelay(
      await mkdtemp(path.join(tmpdir(), 'diwan-relay-')),
      host.startsWith('/') ? { path: path.join(host, socketName) } : { host, port, noDelay: true },
    );
    await once(relay.server.listen(path.join(relay.directory, socketName)), 'listening');
    return relay;
  }

  /** Returns `databaseUrl` with this relay as its host. */
  redirectUrl(databaseUrl: string) {
    const url = new URL(databaseUrl);
    url.searchParams.set('host', this.directory);
    return url.href;
  }

  /** While unavailable, every open connection is dropped and every new one is refused. */
  setAvailable(isAvailable: boolean) {
    this.isAvailable = isAvailable;
    if (!isAvailable) for (const client of this.clients) client.destroy();
  }

  async stop() {
    this.setAvailable(false);
    this.server.close();
    await rm(this.directory, { recursive: true, force: true });
  }

  private relayConnection(client: Socket) {
    if (!this.isAvailable) return void client.destroy();
    const upstream = connect(this.target);
    const closeBoth = () => {
      this.clients.delete(client);
      client.destroy();
      upstream.destroy();
    };
    this.clients.add(client);
    client.on('error', closeBoth).on('close', closeBoth);
    upstream.on('error', closeBoth);
    client.pipe(upstream).pipe(client);
  }
}
