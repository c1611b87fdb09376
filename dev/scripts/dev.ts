import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import concurrently from 'concurrently';

import { getDevDatabaseUrl, prepareDatabase } from '../server/devDatabase';
import { API_PORT, PHONE_METRO_PORT, PREVIEW_PORT } from '../server/ports';
import { EXPO_ENVIRONMENT, PROJECT_DIRECTORY } from './expoEnvironment';

async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Is "npm run dev" already running?`);
  });
  await once(server.close(), 'close');
}

async function startProcesses(): Promise<void> {
  await Promise.all([API_PORT, PHONE_METRO_PORT, PREVIEW_PORT].map(assertPortIsFree));
  await prepareDatabase(new URL(getDevDatabaseUrl()).pathname.slice(1));

  const env = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_API_PORT: API_PORT, BROWSER: 'none' };
  const { result } = concurrently(
    [
      { name: 'server', command: 'tsx dev/server/main.ts', cwd: PROJECT_DIRECTORY },
      {
        name: 'preview',
        command: `expo start --web --port ${PREVIEW_PORT}`,
        cwd: path.join(PROJECT_DIRECTORY, 'dev/preview'),
        env,
      },
      {
        name: 'phone',
        command: `expo start --dev-client --port ${PHONE_METRO_PORT}`,
        cwd: path.join(PROJECT_DIRECTORY, 'dev/phone'),
        env,
      },
    ],
    { killOthersOn: ['failure', 'success'], prefix: 'name', prefixColors: 'auto' },
  );
  // Each process has already printed its own error.
  await result.catch(() => process.exit(1));
}

startProcesses().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
