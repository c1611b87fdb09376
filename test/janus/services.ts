import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LAN_ADDRESS, LAN_INTERFACE } from './networkNamespace';
import { findFreePort, ServiceProcess } from './ServiceProcess';

export const JANUS_API_SECRET = 'test-janus-api-secret-0123456789abcdef';
export const TURN_SECRET = 'test-turn-secret-0123456789abcdef0123';

const DEPLOY_DIRECTORY = path.join(__dirname, '../../deploy');

/** Copies deploy/`name` to a temporary directory with its variables filled in, as envsubst does. */
function renderConfiguration(name: string, variables: Record<string, string | number>) {
  const templateDirectory = path.join(DEPLOY_DIRECTORY, name);
  const outputDirectory = mkdtempSync(path.join(tmpdir(), `diwan-${name}-`));
  for (const fileName of readdirSync(templateDirectory)) {
    const template = readFileSync(path.join(templateDirectory, fileName), 'utf8');
    const text = template.replace(/\$\{(\w+)\}/g, (_match, variable: string) => {
      if (!(variable in variables)) throw new Error(`${fileName} uses the unknown ${variable}`);
      return String(variables[variable]);
    });
    writeFileSync(path.join(outputDirectory, fileName), text);
  }
  return outputDirectory;
}

async function startService<Details>(
  service: ServiceProcess,
  details: Details,
  configurationDirectory?: string,
) {
  await service.start();
  const stop = async () => {
    await service.kill();
    if (configurationDirectory) rmSync(configurationDirectory, { recursive: true, force: true });
  };
  return { ...details, process: service, stop };
}

/** An `eventLoopCount` of 0 is the default of Janus: one thread per peer connection. */
export async function startJanus({ eventLoopCount = 2 } = {}) {
  const port = await findFreePort();
  const directory = renderConfiguration('janus', {
    JANUS_API_SECRET,
    JANUS_API_ADDRESS: '127.0.0.1',
    JANUS_API_PORT: port,
    JANUS_EVENT_LOOP_COUNT: eventLoopCount,
    JANUS_MEDIA_INTERFACE: LAN_INTERFACE,
  });
  const service = new ServiceProcess({ command: ['janus', '--configs-folder', directory], port });
  return startService(service, { url: `ws://127.0.0.1:${port}` }, directory);
}

export async function startRedis() {
  const port = await findFreePort();
  const service = new ServiceProcess({
    command: ['redis-server', '--port', String(port), '--bind', '127.0.0.1', '--save', ''],
    port,
  });
  return startService(service, { url: `redis://127.0.0.1:${port}` });
}

export async function startCoturn() {
  const port = await findFreePort();
  const directory = renderConfiguration('coturn', {
    TURN_SECRET,
    TURN_ADDRESS: LAN_ADDRESS,
    TURN_PORT: port,
    JANUS_MEDIA_ADDRESS: LAN_ADDRESS,
  });
  const getPath = (fileName: string) => path.join(directory, fileName);
  const service = new ServiceProcess({
    command: [
      'turnserver',
      ...['-c', getPath('turnserver.conf')],
      ...['--pidfile', getPath('pid')],
      ...['--db', getPath('database')],
    ],
    host: LAN_ADDRESS,
    port,
  });
  return startService(service, { tcpUrl: `turn:${LAN_ADDRESS}:${port}?transport=tcp` }, directory);
}

export type Janus = Awaited<ReturnType<typeof startJanus>>;
