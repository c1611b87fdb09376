import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import which from 'which';

import { getDevDatabaseUrl } from '../../dev/server/devDatabase';
import { DatabaseRelay } from './DatabaseRelay';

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

/**
 * Runs `command` in a new network namespace that reaches PostgreSQL and nothing else. Throws a
 * one-line error when a prerequisite is missing or the command fails.
 */
export async function runInNetworkNamespace(command: string[]) {
  assertPrerequisites();
  const relay = await DatabaseRelay.start(getDevDatabaseUrl());
  const databaseUrl = relay.redirectUrl(getDevDatabaseUrl());
  try {
    const child = spawn(
      'unshare',
      [...UNSHARE_ARGUMENTS, 'sh', '-c', SET_UP_SCRIPT, 'sh', ...command],
      { stdio: 'inherit', env: { ...process.env, DATABASE_URL: databaseUrl } },
    );
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) throw new Error(`"${command.join(' ')}" exited with code ${exitCode}.`);
  } finally {
    await relay.stop();
  }
}
