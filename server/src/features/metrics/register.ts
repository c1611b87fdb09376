import { createHash, timingSafeEqual } from 'node:crypto';

import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import { AppError, type FeatureHost } from '../../core';
import { listLiveRoomIds } from '../rooms';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5];

function isEqualSecret(left: string, right: string): boolean {
  const hashText = (text: string): Buffer => createHash('sha256').update(text).digest();
  return timingSafeEqual(hashText(left), hashText(right));
}

/** Serves `GET /metrics` for Prometheus when `METRICS_TOKEN` is set. No label names a member or a room. */
export function registerMetrics({ context, fastify }: FeatureHost): void {
  const token = context.config.METRICS_TOKEN;
  if (!token) return;

  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  const socketCount = new Gauge({ name: 'diwan_sockets', help: 'Sockets on this node', registers });
  const liveRoomCount = new Gauge({
    name: 'diwan_live_rooms',
    help: 'Live voice rooms on all nodes',
    registers,
  });
  const requestDuration = new Histogram({
    name: 'diwan_http_request_duration_seconds',
    help: 'HTTP request duration by route pattern',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers,
  });

  fastify.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    requestDuration.observe(
      { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
  });
  fastify.get(
    '/metrics',
    { config: { access: 'public' }, schema: { hide: true } },
    async (request, reply) => {
      if (!isEqualSecret(request.headers.authorization ?? '', `Bearer ${token}`))
        throw new AppError('UNAUTHENTICATED', 'METRICS_TOKEN is required');
      socketCount.set(context.realtime.io.engine.clientsCount);
      liveRoomCount.set((await listLiveRoomIds(context)).length);
      return reply.type(registry.contentType).send(await registry.metrics());
    },
  );
}
