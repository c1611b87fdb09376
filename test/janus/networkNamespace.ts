import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import which from 'which';

import { getDevDatabaseUrl } from '../../dev/server/devDatabase';

export const LAN_INTERFACE = 'lan0';
export const LAN_ADDRESS = '10.77.0.1';

const UNSHARE_ARGUMENTS = ['--user', '--map-root-user', '--net'];
/** Janus ignores loopback for ICE, and Chromium needs a default route. */
const SET_UP_SCRIPT = `set -e
ip link set lo up
ip link add ${LAN_INTERFACE} type veth peer name lan1
ip address add ${LAN_ADDRESS}/24 dev ${LAN_INTERFACE}
ip link set lan1 up
ip link set ${LAN_INTERFACE} up
ip route add default dev ${LAN_INTERFACE}
exec "$@"`;

const PACKAGES_BY_PROGRAM = {
  janus: 'janus',
  turnserver: 'coturn',
  'redis-server': 'redis-server',
  unshare: 'util-linux',
  ip: 'iproute2',
};

function assertPrerequisites() {
  for (const [program, packageName] of Object.entries(PACKAGES_BY_PROGRAM)) {
    if (!which.sync(program, { nothrow: true }))
      throw new Error(`${program} is required (Linux; Debian package ${packageName}).`);
  }
  if (spawnSync('unshare', [...UNSHARE_ARGUMENTS, 'true']).status !== 0)
    throw new Error('User namespaces are required: "unshare --user --net" was refused.');
}

/** A Unix socket crosses network namespaces, so this relays one to the database's address. */
async function startDatabaseRelay(directory: string) {
  const url = new URL(getDevDatabaseUrl());
  const port = Number(url.port || 5432);
  const socketName = `.s.PGSQL.${port}`;
  const host = url.searchParams.get('host') ?? url.hostname;
  const target = host.startsWith('/') ? { path: path.join(host, socketName) } : { host, port };

  const server = createServer(client => {
    const upstream = connect(target).setNoDelay();
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
  }).listen(path.join(directory, socketName));
  await once(server, 'listening');
  url.searchParams.set('host', directory);
  return { server, databaseUrl: url.href };
}

/**
 * Runs `command` in a new network namespace that reaches PostgreSQL and nothing else. Throws a
 * one-line error when a prerequisite is missing or the command fails.
 */
export async function runInNetworkNamespace(
  command: string[],
  environment: NodeJS.ProcessEnv = {},
) {
  assertPrerequisites();
  const directory = await mkdtemp(path.join(tmpdir(), 'diwan-relay-'));
  const { server, databaseUrl } = await startDatabaseRelay(directory);
  try {
    const child = spawn(
      'unshare',
      [...UNSHARE_ARGUMENTS, 'sh', '-c', SET_UP_SCRIPT, 'sh', ...command],
      { stdio: 'inherit', env: { ...process.env, ...environment, DATABASE_URL: databaseUrl } },
    );
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) throw new Error(`"${command.join(' ')}" exited with code ${exitCode}.`);
  } finally {
    server.close();
    await rm(directory, { recursive: true, force: true });
  }
}
