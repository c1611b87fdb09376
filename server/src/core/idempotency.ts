import type { Database } from '../database/schema';
import type { ServerContext } from './context';
import { createId } from './identifiers';

const KEY_RETENTION_MS = 30 * 86_400_000;

interface IdempotentRequest {
  userId: string;
  /** Names the kind of write, such as `post.create`. */
  operation: string;
  idempotencyKey: string;
}

/**
 * Runs `createResource` in a transaction, at most once per key. A replay, concurrent or later, returns the
 * first `resourceId`. If `createResource` throws, the key stays unused.
 */
export function runIdempotently(
  context: ServerContext,
  { userId, operation, idempotencyKey }: IdempotentRequest,
  createResource: (transaction: Database, resourceId: string) => Promise<void>,
): Promise<{ resourceId: string; isReplay: boolean }> {
  return context.db.transaction().execute(async transaction => {
    const newResourceId = createId();
    const { resourceId } = await transaction
      .insertInto('idempotencyKeys')
      .values({
        userId,
        operation,
        key: idempotencyKey,
        resourceId: newResourceId,
        createdAt: context.clock.getNow(),
      })
      // The update changes nothing; it makes RETURNING yield the existing row.
      .onConflict(conflict =>
        conflict.columns(['userId', 'operation', 'key']).doUpdateSet({ operation }),
      )
      .returning('resourceId')
      .executeTakeFirstOrThrow();

    const isReplay = resourceId !== newResourceId;
    if (!isReplay) await createResource(transaction, resourceId);
    return { resourceId, isReplay };
  });
}

export async function purgeIdempotencyKeys(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.clock.getNow().getTime() - KEY_RETENTION_MS);
  await context.db.deleteFrom('idempotencyKeys').where('createdAt', '<', cutoff).execute();
}
