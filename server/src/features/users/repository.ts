import type { Insertable, Selectable, Updateable } from 'kysely';

import type { Account } from '@diwan/contract';

import { isVisibleTo, type Database } from '../../core';
import type { AccountTables } from '../../database/accountTables';
import { selectUserSummary } from './userSummary';

type UsersTable = AccountTables['users'];

export async function getAccount(db: Database, userId: string): Promise<Account> {
  const settings = await db
    .selectFrom('privateProfiles')
    .select(['userId as id', 'email', 'dmPolicy', 'profileVisibility', 'isListeningHidden'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const row = await db
    .selectFrom('users')
    .select(['region', 'language', 'theme', 'role', 'status', 'equippedEffectId', 'publicKey'])
    .select(selectUserSummary().as('summary'))
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!row) return { ...settings, profile: null };

  const { summary, ...ownFields } = row;
  return { ...settings, profile: { ...summary, ...ownFields } };
}

/** Resolves to the id of the account with `email`, which is `userId` when it is new. */
export async function upsertAccount(
  db: Database,
  account: Insertable<AccountTables['privateProfiles']>,
): Promise<string> {
  const row = await db
    .insertInto('privateProfiles')
    .values(account)
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email: account.email }))
    .returning('userId')
    .executeTakeFirstOrThrow();
  return row.userId;
}

export async function updatePrivateProfile(
  db: Database,
  userId: string,
  changes: Updateable<AccountTables['privateProfiles']>,
): Promise<void> {
  // Setting the key too keeps the statement valid when `changes` is empty.
  await db
    .updateTable('privateProfiles')
    .set({ ...changes, userId })
    .where('userId', '=', userId)
    .execute();
}

/** Resolves to false when the account already has a profile. */
export async function insertUser(db: Database, user: Insertable<UsersTable>): Promise<boolean> {
  const row = await db
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export function lockUser(db: Database, userId: string): Promise<Selectable<UsersTable>> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function updateUser(
  db: Database,
  userId: string,
  changes: Updateable<UsersTable>,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ ...changes, id: userId })
    .where('id', '=', userId)
    .execute();
}

export async function findUserIdByHandle(
  db: Database,
  handle: string,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('users')
    .select('id')
    .where('handle', '=', handle)
    .executeTakeFirst();
  return row?.id;
}

export async function isAvatarVisible(
  db: Database,
  viewerId: string,
  mediaId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('users')
    .select('id')
    .where('avatarMediaId', '=', mediaId)
    .where(isVisibleTo(viewerId, { userIdColumn: 'users.id', scope: 'identity' }))
    .executeTakeFirst();
  return row !== undefined;
}
