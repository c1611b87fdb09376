import { createHash } from 'node:crypto';

import type { Access, UserRole, UserStatus } from '@diwan/contract';

import { AppError } from './AppError';
import type { ServerContext } from './context';

export const SESSION_IDLE_TIMEOUT_MS = 180 * 86_400_000;
/** Coarse on purpose: the database should not record when a member was online. */
const LAST_USE_RESOLUTION_MS = 86_400_000;

export interface Session {
  sessionId: string;
  userId: string;
  /** Both are null before profile setup. */
  role: UserRole | null;
  status: UserStatus | null;
}

export function hashSessionToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Throws `UNAUTHENTICATED` unless `token` belongs to a live session. */
export async function authenticateToken(context: ServerContext, token: string): Promise<Session> {
  const row = await context.db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'lastUsedAt', 'role', 'status'])
    .where('tokenHash', '=', hashSessionToken(token))
    .executeTakeFirst();

  const now = context.clock.getNow();
  const idleMs = row ? now.getTime() - row.lastUsedAt.getTime() : Infinity;
  if (!row || row.status === 'deleted' || idleMs > SESSION_IDLE_TIMEOUT_MS) {
    throw new AppError('UNAUTHENTICATED', 'The session token is missing, revoked or expired');
  }
  if (idleMs > LAST_USE_RESOLUTION_MS) {
    await context.db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', row.sessionId)
      .execute();
  }
  return { sessionId: row.sessionId, userId: row.userId, role: row.role, status: row.status };
}

export function assertAccess(session: Session, access: Exclude<Access, 'public'>): void {
  if (access === 'session') return;
  if (session.status === null) throw new AppError('PROFILE_REQUIRED', 'The account has no profile');
  if (access === 'member') return;
  if (session.status !== 'active') throw new AppError('SUSPENDED', 'The account is suspended');
  if (access === 'staff' && session.role !== 'staff')
    throw new AppError('FORBIDDEN', 'The staff role is required');
}
