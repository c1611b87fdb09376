import type { FastifyRequest } from 'fastify';

import { DEFAULT_RATE_LIMIT, type Access, type RateLimit } from '@diwan/contract';

import { assertAccess, authenticateToken, type Session } from '../core/access';
import type { ServerContext } from '../core/context';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    rateLimit?: RateLimit;
  }
  interface FastifyRequest {
    session?: Session;
  }
}

/** Runs before the body is read. A route that declares no access requires an active member. */
export async function guardRequest(context: ServerContext, request: FastifyRequest): Promise<void> {
  // A CORS preflight has no token and reaches no handler.
  if (request.is404 || request.method === 'OPTIONS') return;

  const { access = 'activeMember', rateLimit = DEFAULT_RATE_LIMIT } = request.routeOptions.config;
  if (access !== 'public') {
    const token = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
    request.session = await authenticateToken(context, token);
    assertAccess(request.session, access);
  }
  await context.rateLimiter.consume(rateLimit, request.session?.userId ?? request.ip);
}
