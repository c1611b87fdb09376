import { NoResultError } from 'kysely';

import type { MemberAction } from '@diwan/contract';

import { AppError, type Database, type ServerContext } from '../../core';
import { lockUser, publishAccount, updateUser } from '../users';
import { notifyStaff, recordStaffAction } from './auditLog';

const MEMBER_CHANGES = {
  suspend: { status: 'suspended' },
  lift: { status: 'active' },
  verify: { verified: true },
  revoke: { verified: false },
} as const;

/** Call `publishMemberAction` after the commit. */
export async function writeMemberAction(
  transaction: Database,
  userId: string,
  action: MemberAction,
): Promise<void> {
  const user = await lockUser(transaction, userId).catch((error: unknown) => {
    if (!(error instanceof NoResultError)) throw error;
  });
  if (!user || user.status === 'deleted')
    throw new AppError('NOT_FOUND', `Member ${userId} does not exist`);
  if (action === 'suspend' && user.role === 'staff')
    throw new AppError('STAFF_PROTECTED', `Member ${userId} must lose the staff role first`);
  await updateUser(transaction, userId, MEMBER_CHANGES[action]);
}

export async function publishMemberAction(
  context: ServerContext,
  userId: string,
  action: MemberAction,
): Promise<void> {
  await publishAccount(context, userId);
  if (action === 'suspend') await context.domainEvents.emit('userSuspended', { userId });
}

export async function applyMemberAction(
  context: ServerContext,
  staffId: string,
  userId: string,
  action: MemberAction,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    await writeMemberAction(transaction, userId, action);
    await recordStaffAction(context, transaction, { staffId, subjectId: userId, action });
  });
  await publishMemberAction(context, userId, action);
  await notifyStaff(context);
}
