import { randomBytes } from 'node:crypto';

import {
  authEvents,
  type DeviceSession,
  type SessionEndReason,
  type SignInResult,
} from '@diwan/contract';

import { createId, getSessionChannel, type ServerContext } from '../../core';
import { hashSessionToken, SESSION_IDLE_TIMEOUT_MS } from '../../core/access';
import { getAccount } from '../users';
import {
  deleteSessions,
  deleteSessionsUnusedSince,
  insertSession,
  listSessions,
} from './sessionRepository';

const TOKEN_BYTE_COUNT = 32;

export async function createSession(
  context: ServerContext,
  userId: string,
  deviceName: string,
): Promise<SignInResult> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const now = context.clock.getNow();
  await insertSession(context.db, {
    id: createId(),
    userId,
    tokenHash: hashSessionToken(token),
    deviceName,
    createdAt: now,
    lastUsedAt: now,
  });
  return { token, account: await getAccount(context.db, userId) };
}

/** Invalidates the tokens and closes their sockets. */
export async function revokeSessions(
  context: ServerContext,
  sessionIds: string[],
  reason: SessionEndReason,
): Promise<void> {
  if (sessionIds.length === 0) return;
  await deleteSessions(context.db, sessionIds);

  const channels = sessionIds.map(getSessionChannel);
  context.realtime.emit(channels, authEvents.sessionRevoked, { reason });
  context.realtime.io.in(channels).disconnectSockets(true);
}

export async function revokeSessionsOfUser(
  context: ServerContext,
  userId: string,
  { reason, exceptSessionId }: { reason: SessionEndReason; exceptSessionId?: string },
): Promise<void> {
  const sessionIds = (await listSessions(context.db, userId)).map(session => session.id);
  await revokeSessions(
    context,
    sessionIds.filter(id => id !== exceptSessionId),
    reason,
  );
}

export async function listDeviceSessions(
  context: ServerContext,
  userId: string,
  currentSessionId: string,
): Promise<DeviceSession[]> {
  return (await listSessions(context.db, userId)).map(session => ({
    ...session,
    createdAt: session.createdAt.toISOString(),
    isCurrent: session.id === currentSessionId,
  }));
}

export async function revokeOwnSession(
  context: ServerContext,
  userId: string,
  sessionId: string,
): Promise<void> {
  const sessions = await listSessions(context.db, userId);
  if (sessions.some(({ id }) => id === sessionId))
    await revokeSessions(context, [sessionId], 'revoked');
}

export function purgeIdleSessions(context: ServerContext): Promise<void> {
  return deleteSessionsUnusedSince(
    context.db,
    new Date(context.clock.getNow().getTime() - SESSION_IDLE_TIMEOUT_MS),
  );
}
