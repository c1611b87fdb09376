import Emittery from 'emittery';
import { Redis } from 'ioredis';

import type { ServerContext, ServerDependencies } from './core/context';
import type { FeatureHost } from './core/FeatureHost';
import { purgeIdempotencyKeys } from './core/idempotency';
import { RateLimiter } from './core/RateLimiter';
import { createDatabase, createPool } from './database/connection';
import { FEATURES } from './features';
import { createHttpServer } from './http/createHttpServer';
import { HttpRouter } from './http/HttpRouter';
import { JobRunner } from './jobs/JobRunner';
import { Realtime } from './realtime/Realtime';
import { SocketRouter } from './realtime/SocketRouter';

const SHUTDOWN_GRACE_PERIOD_MS = 5000;

export interface App extends FeatureHost {
  /** Starts the jobs and the server, and resolves to its URL. */
  listen(address: { host: string; port: number }): Promise<string>;
  /** Finishes running requests, commands and jobs, then releases every connection. */
  close(): Promise<void>;
}

/** Expects a migrated database. */
export async function createApp(dependencies: ServerDependencies): Promise<App> {
  const { config, logger } = dependencies;
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const connectRedis = (url: string): Redis =>
    new Redis(url).on('error', error => logger.warn({ err: error }, 'Redis connection lost'));
  const redis = config.REDIS_URL
    ? { publisher: connectRedis(config.REDIS_URL), subscriber: connectRedis(config.REDIS_URL) }
    : undefined;

  const context: ServerContext = {
    ...dependencies,
    db: createDatabase(pool),
    redis: redis?.publisher,
    realtime: new Realtime(redis),
    rateLimiter: new RateLimiter(redis?.publisher),
    domainEvents: new Emittery(),
  };
  const fastify = await createHttpServer(context);
  context.realtime.io.attach(fastify.server);

  const sockets = new SocketRouter(context);
  const jobs = new JobRunner(pool, logger);
  const host: FeatureHost = {
    context,
    fastify,
    http: new HttpRouter(fastify),
    sockets,
    jobs,
    mediaReadRules: new Map(),
  };
  for (const registerFeature of FEATURES) registerFeature(host);
  jobs.schedule('purgeIdempotencyKeys', '10 3 * * *', () => purgeIdempotencyKeys(context));

  fastify.addHook('preClose', () => sockets.close());
  return {
    ...host,
    async listen(address) {
      await jobs.start();
      return fastify.listen(address);
    },
    async close() {
      // Node would wait without limit for a connection that a client opened ahead of a request.
      const timer = setTimeout(
        () => fastify.server.closeAllConnections(),
        SHUTDOWN_GRACE_PERIOD_MS,
      );
      await fastify.close();
      clearTimeout(timer);
      await jobs.stop();
      await dependencies.sfu.close();
      await Promise.all([pool.end(), redis?.publisher.quit(), redis?.subscriber.quit()]);
    },
  };
}
