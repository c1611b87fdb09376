import { sql } from 'kysely';

import type { Database } from '../../../core';

interface LockRequest {
  roomId: string;
  /** `shared` lets listeners come, go and chat in parallel while seats and roles stand still. */
  mode: 'shared' | 'exclusive';
  /** Serializes this member's own requests, across rooms. */
  userId?: string;
}

/**
 * Holds the locks until `transaction` ends. Advisory locks are granted in arrival order, whereas a
 * stream of shared row locks would starve a moderator's command. The member's lock always comes
 * first, which rules out a deadlock.
 */
export async function lockRoom(
  transaction: Database,
  { roomId, mode, userId }: LockRequest,
): Promise<void> {
  const roomKey = sql`hashtextextended(${`room:${roomId}`}, 0)`;
  const roomLock =
    mode === 'shared'
      ? sql`pg_advisory_xact_lock_shared(${roomKey})`
      : sql`pg_advisory_xact_lock(${roomKey})`;
  const userLock = sql`pg_advisory_xact_lock(hashtextextended(${`roomUser:${userId}`}, 0))`;
  await sql`SELECT ${sql.join(userId ? [userLock, roomLock] : [roomLock])}`.execute(transaction);
}
