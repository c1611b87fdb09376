import path from 'node:path';

import { FileBlobStore } from '../../server/src/adapters/blobStore/FileBlobStore';
import { createLogger } from '../../server/src/core/createLogger';
import { createDevApp } from './createDevApp';
import { getDevDatabaseUrl, prepareDatabase } from './devDatabase';
import { API_PORT, PHONE_METRO_PORT, PREVIEW_PORT } from './ports';
import { startScriptedOpponents } from './scripted/startScriptedOpponents';
import { startScriptedRooms } from './scripted/startScriptedRooms';
import { TEST_LOGIN_HANDLES } from './seed/members';
import { seedContent } from './seed/seedContent';
import { createSeedContext } from './seed/SeedContext';

async function startDevServer(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await prepareDatabase(databaseName);

  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  const app = await createDevApp({
    config: { DATABASE_URL: databaseUrl, PUBLIC_URL: previewUrl },
    logger: createLogger(process.env.LOG_LEVEL ?? 'warn'),
    blobStore: new FileBlobStore(path.join(__dirname, '../../.data', databaseName)),
  });
  // All interfaces, so that a phone on the same network can connect.
  await app.listen({ host: '0.0.0.0', port: API_PORT });

  const isDatabaseEmpty = !(await app.context.db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst());
  const seed = await createSeedContext(app.context, `http://127.0.0.1:${API_PORT}`);
  if (isDatabaseEmpty) await seedContent(seed);
  const stopFunctions = [await startScriptedRooms(seed), await startScriptedOpponents(seed)];

  console.log(
    [
      'Dîwan is running.',
      `  Browser preview  ${previewUrl}`,
      `  Phone (Metro)    port ${PHONE_METRO_PORT}, for a development build on this network`,
      `  API              http://localhost:${API_PORT}/health`,
      `  Test logins      ${TEST_LOGIN_HANDLES.join(', ')}: one tap on the Welcome screen`,
      '  Any other email address works too; its code is printed here.',
    ].join('\n'),
  );

  const stopServer = async (): Promise<void> => {
    await Promise.all(stopFunctions.map(stop => stop()));
    await app.close();
    process.exit(0);
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stopServer());
}

startDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
