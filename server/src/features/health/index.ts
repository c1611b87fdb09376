import { sql } from 'kysely';

import type { FeatureHost } from '../../core';

/** The routes that operators and API clients read. */
export function registerHealth({ context, fastify }: FeatureHost): void {
  const options = { config: { access: 'public' }, schema: { hide: true } } as const;

  fastify.get('/health', options, async () => {
    await sql`SELECT 1`.execute(context.db);
    return { status: 'ok' };
  });
  fastify.get('/openapi.json', options, async () => fastify.swagger());
}
