import { randomUUID } from 'node:crypto';

import {
  buildSearchKey,
  userEvents,
  type Account,
  type NewProfile,
  type ProfileChanges,
  type SettingsChanges,
} from '@diwan/contract';

import { AppError, type ServerContext } from '../../core';
import { isUniqueViolation } from '../../database/connection';
import { attachMedia, deleteMedia } from '../media';
import {
  findUserIdByHandle,
  getAccount,
  insertUser,
  lockUser,
  updatePrivateProfile,
  updateUser,
  upsertAccount,
} from './repository';

/** The space cannot occur in a query's key, so no match spans both parts. */
export function buildUserSearchKey(user: { displayName: string; handle: string }): string {
  return `${buildSearchKey(user.displayName)} ${buildSearchKey(user.handle)}`;
}

function rethrowHandleConflict(error: unknown): never {
  throw isUniqueViolation(error, 'users_handle_unique')
    ? new AppError('HANDLE_TAKEN', 'Another member has this handle')
    : error;
}

export function findOrCreateAccountId(context: ServerContext, email: string): Promise<string> {
  // Random rather than time-ordered, since other members see this id.
  return upsertAccount(context.db, {
    userId: randomUUID(),
    email,
    createdAt: context.clock.getNow(),
  });
}

/** Call after any commit that changes an `Account`. Updates the member's devices and other features. */
export async function publishAccount(context: ServerContext, userId: string): Promise<Account> {
  const account = await getAccount(context.db, userId);
  context.realtime.emitToUsers([userId], userEvents.accountUpdated, account);
  await context.domainEvents.emit('accountChanged', { userId });
  return account;
}

export async function createProfile(
  context: ServerContext,
  userId: string,
  { avatarMediaId, ...profile }: NewProfile,
): Promise<Account> {
  await context.db
    .transaction()
    .execute(async transaction => {
      const user = {
        ...profile,
        id: userId,
        searchKey: buildUserSearchKey(profile),
        createdAt: context.clock.getNow(),
      };
      const isNew = await insertUser(transaction, user);
      if (!isNew || !avatarMediaId) return;
      await attachMedia(transaction, {
        ownerId: userId,
        purpose: 'avatar',
        mediaIds: [avatarMediaId],
      });
      await updateUser(transaction, userId, { avatarMediaId });
    })
    .catch(rethrowHandleConflict);
  return getAccount(context.db, userId);
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  changes: ProfileChanges,
): Promise<Account> {
  await context.db
    .transaction()
    .execute(async transaction => {
      const user = await lockUser(transaction, userId);
      const { avatarMediaId = user.avatarMediaId } = changes;
      if (avatarMediaId !== user.avatarMediaId) {
        if (avatarMediaId)
          await attachMedia(transaction, {
            ownerId: userId,
            purpose: 'avatar',
            mediaIds: [avatarMediaId],
          });
        if (user.avatarMediaId) await deleteMedia(transaction, [user.avatarMediaId]);
      }
      await updateUser(transaction, userId, {
        ...changes,
        searchKey: buildUserSearchKey({ ...user, ...changes }),
      });
    })
    .catch(rethrowHandleConflict);
  return publishAccount(context, userId);
}

export async function updateSettings(
  context: ServerContext,
  userId: string,
  { language, theme, ...privacy }: SettingsChanges,
): Promise<Account> {
  await context.db.transaction().execute(async transaction => {
    await updateUser(transaction, userId, { language, theme });
    await updatePrivateProfile(transaction, userId, privacy);
  });
  return publishAccount(context, userId);
}

export async function isHandleAvailable(
  context: ServerContext,
  userId: string,
  handle: string,
): Promise<boolean> {
  const ownerId = await findUserIdByHandle(context.db, handle);
  return ownerId === undefined || ownerId === userId;
}
