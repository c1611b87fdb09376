import cors from '@fastify/cors';

import { createApp, type App } from '../../server/src/app';
import type { AppConfig } from '../../server/src/config';
import type { ServerDependencies } from '../../server/src/core/context';
import { secureRandom, systemClock } from '../../server/src/core/system';
import { fakeReceiptVerifier } from '../../test/fakes/fakeReceiptVerifier';
import { ConsoleMailer } from './ConsoleMailer';
import { LoggingPushSender } from './LoggingPushSender';
import { createDevSfu } from './sfu/createDevSfu';
import { registerTestLogins } from './testLogins';

export type DevAppOptions = Partial<Omit<ServerDependencies, 'config'>> &
  Pick<ServerDependencies, 'logger' | 'blobStore'> & {
    config: Partial<AppConfig> & Pick<AppConfig, 'DATABASE_URL' | 'PUBLIC_URL'>;
  };

/** The production app, with stand-ins for what a developer's computer lacks. */
export async function createDevApp(options: DevAppOptions): Promise<App> {
  const app = await createApp({
    clock: systemClock,
    random: secureRandom,
    mailer: new ConsoleMailer(),
    pushSender: new LoggingPushSender(options.logger),
    receiptVerifier: fakeReceiptVerifier,
    ...options,
    sfu: options.sfu ?? createDevSfu(options.logger),
    config: {
      DATABASE_POOL_SIZE: 8,
      SERVER_SECRET: 'dev-server-secret',
      TRUSTED_PROXIES: [],
      TURN_URLS: [],
      ANDROID_CERTIFICATE_FINGERPRINTS: [],
      ...options.config,
    },
  });
  // The browser preview is served from another port of the same host.
  await app.fastify.register(cors, {
    origin: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 600,
  });
  // The plugin's hook runs after the access guard, so it misses the guard's refusals.
  app.fastify.addHook('onSend', async (request, reply) => {
    reply.header('access-control-allow-origin', request.headers.origin ?? '*');
  });
  registerTestLogins(app);
  return app;
}
