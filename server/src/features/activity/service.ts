import { activityEvents, type ActivityType } from '@diwan/contract';

import { createId, type ServerContext } from '../../core';
import { findVisibleUser } from '../users';
import { insertActivities, listRoomOwnerFollowerIds, setWithdrawn } from './repository';

const RETENTION_MS = 30 * 86_400_000;
const FAN_OUT_BATCH_SIZE = 500;

/** Each of these is news every time. The other types can be toggled, so they notify once. */
const REPEATABLE_TYPES: ActivityType[] = [
  'followAccepted',
  'comment',
  'roomInvitation',
  'ludoInvitation',
  'eventUpdated',
];

interface Action {
  actorId: string;
  type: ActivityType;
  resourceId: string;
}

export function getRetentionStart(context: ServerContext): Date {
  return new Date(context.clock.getNow().getTime() - RETENTION_MS);
}

/** Makes the recipients' devices fetch their list and badge again. */
export function publishActivityChange(context: ServerContext, recipientIds: string[]): void {
  context.realtime.emitToUsers(recipientIds, activityEvents.changed, {});
}

async function deliverActivities(
  context: ServerContext,
  recipientIds: string[],
  { actorId, type, resourceId }: Action,
  isRead = false,
): Promise<void> {
  const row = { actorId, type, resourceId, isRead, createdAt: context.clock.getNow() };
  const notifiedIds = await insertActivities(
    context.db,
    recipientIds.map(recipientId => ({ ...row, id: createId(), recipientId })),
    REPEATABLE_TYPES.includes(type),
  );
  publishActivityChange(context, notifiedIds);
  if (isRead) return;

  // The action is already committed, so a failed push must not fail its request.
  await Promise.all(notifiedIds.map(id => context.pushSender.send(id, { type, resourceId }))).catch(
    (error: unknown) => context.logger.warn({ err: error, type }, 'activity push failed'),
  );
}

/** Call after the commit. With `isRead`, the activity is listed without a badge or a push. */
export async function createActivity(
  context: ServerContext,
  { recipientId, isRead, ...action }: Action & { recipientId: string; isRead?: boolean },
): Promise<void> {
  if (recipientId === action.actorId) return;
  if (!(await findVisibleUser(context.db, action.actorId, recipientId))) return;

  await deliverActivities(context, [recipientId], action, isRead);
  const restoredIds = await setWithdrawn(context.db, { ...action, recipientId }, false);
  publishActivityChange(context, restoredIds);
}

/** A block ends both follows, so no follower has one with the owner. A retry notifies nobody twice. */
export async function announceRoom(
  context: ServerContext,
  { roomId, ownerId }: { roomId: string; ownerId: string },
): Promise<void> {
  const action: Action = { actorId: ownerId, type: 'roomOpened', resourceId: roomId };
  const listBatch = (afterId?: string): Promise<string[]> =>
    listRoomOwnerFollowerIds(context.db, { roomId, afterId, limit: FAN_OUT_BATCH_SIZE });

  let followerIds = await listBatch();
  while (followerIds.length > 0) {
    await deliverActivities(context, followerIds, action);
    followerIds = await listBatch(followerIds.at(-1));
  }
}
