import type { Insertable, Selectable } from 'kysely';

import { POINT_GAMES, type ItemId, type PointReason, type UserStatus } from '@diwan/contract';

import { PAGE_QUERY_LIMIT, type Database } from '../../core';
import type { RewardsTables } from './tables';

export type RewardDraw = Selectable<RewardsTables['rewardDraws']>;
type PointEntryRow = Selectable<RewardsTables['pointEntries']>;

/** Serializes the member's ledger. Resolves to undefined when the account is erased. */
export function lockBalance(
  db: Database,
  userId: string,
): Promise<{ points: number; status: UserStatus } | undefined> {
  return db
    .selectFrom('users')
    .select(['points', 'status'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function getBalanceAndLastSpin(
  db: Database,
  userId: string,
): Promise<{ points: number; lastSpinDate: string | null }> {
  return db
    .selectFrom('users')
    .innerJoin('privateProfiles', 'privateProfiles.userId', 'users.id')
    .select(['points', 'lastSpinDate'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function insertPointEntry(db: Database, entry: PointEntryRow): Promise<void> {
  await db.insertInto('pointEntries').values(entry).execute();
}

export async function findPointAmount(
  db: Database,
  entry: { userId: string; reason: PointReason; resourceId: string },
): Promise<number | undefined> {
  const row = await db
    .selectFrom('pointEntries')
    .select('amount')
    .where(where => where.and(entry))
    .executeTakeFirst();
  return row?.amount;
}

export async function sumGamePoints(db: Database, userId: string, since: Date): Promise<number> {
  const row = await db
    .selectFrom('pointEntries')
    .select(({ fn }) => fn.sum<number | null>('amount').as('total'))
    .where('userId', '=', userId)
    .where('createdAt', '>=', since)
    .where('reason', 'in', POINT_GAMES)
    .executeTakeFirstOrThrow();
  return row.total ?? 0;
}

export function selectPointEntries(
  db: Database,
  userId: string,
  cursor: string | undefined,
): Promise<PointEntryRow[]> {
  const query = db
    .selectFrom('pointEntries')
    .selectAll()
    .where('userId', '=', userId)
    .where('amount', '<>', 0)
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  return (cursor ? query.where('id', '<', cursor) : query).execute();
}

/** Resolves to false when the member already owns the item. */
export async function insertInventoryEntry(
  db: Database,
  entry: RewardsTables['inventoryEntries'],
): Promise<boolean> {
  const row = await db
    .insertInto('inventoryEntries')
    .values(entry)
    .onConflict(conflict => conflict.doNothing())
    .returning('itemId')
    .executeTakeFirst();
  return row !== undefined;
}

export async function listOwnedItemIds(db: Database, userId: string): Promise<ItemId[]> {
  const rows = await db
    .selectFrom('inventoryEntries')
    .select('itemId')
    .where('userId', '=', userId)
    .orderBy('acquiredAt', 'desc')
    .orderBy('itemId')
    .execute();
  return rows.map(row => row.itemId);
}

export async function insertDraw(
  db: Database,
  draw: Insertable<RewardsTables['rewardDraws']>,
): Promise<void> {
  await db.insertInto('rewardDraws').values(draw).execute();
}

export function getDraw(db: Database, drawId: string): Promise<RewardDraw> {
  return db
    .selectFrom('rewardDraws')
    .selectAll()
    .where('id', '=', drawId)
    .executeTakeFirstOrThrow();
}
