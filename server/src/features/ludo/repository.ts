import type { Insertable, Selectable, Updateable } from 'kysely';

import type { UserSummary } from '@diwan/contract';

import { isVisibleTo, type Database } from '../../core';
import { selectUserSummary } from '../users';
import type { LudoTables } from './tables';

export type MatchRow = Selectable<LudoTables['ludoMatches']>;
export type PlayerRow = Selectable<LudoTables['ludoPlayers']>;
export type VisiblePlayerRow = PlayerRow & { user: UserSummary | null };

const EXPIRY_BATCH_SIZE = 200;

export async function insertMatch(
  db: Database,
  match: Insertable<LudoTables['ludoMatches']>,
  players: Insertable<LudoTables['ludoPlayers']>[],
): Promise<void> {
  await db.insertInto('ludoMatches').values(match).execute();
  await db.insertInto('ludoPlayers').values(players).execute();
}

export function findMatch(db: Database, matchId: string): Promise<MatchRow | undefined> {
  return db.selectFrom('ludoMatches').selectAll().where('id', '=', matchId).executeTakeFirst();
}

export function lockMatch(db: Database, matchId: string): Promise<MatchRow | undefined> {
  return db
    .selectFrom('ludoMatches')
    .selectAll()
    .where('id', '=', matchId)
    .forUpdate()
    .executeTakeFirst();
}

export async function updateMatch(
  db: Database,
  matchId: string,
  changes: Updateable<LudoTables['ludoMatches']>,
): Promise<void> {
  await db.updateTable('ludoMatches').set(changes).where('id', '=', matchId).execute();
}

export async function deleteMatch(db: Database, matchId: string): Promise<void> {
  await db.deleteFrom('ludoMatches').where('id', '=', matchId).execute();
}

/** The unfinished matches that `userId` is invited to or plays in, newest first. */
export function listOpenMatches(db: Database, userId: string): Promise<MatchRow[]> {
  return db
    .selectFrom('ludoPlayers')
    .innerJoin('ludoMatches', 'ludoMatches.id', 'ludoPlayers.matchId')
    .selectAll('ludoMatches')
    .where('userId', '=', userId)
    .where('status', '<>', 'resigned')
    .where('state', '<>', 'finished')
    .orderBy('matchId', 'desc')
    .execute();
}

export async function listOverdueMatchIds(db: Database, now: Date): Promise<string[]> {
  const rows = await db
    .selectFrom('ludoMatches')
    .select('id')
    .where('deadlineAt', '<=', now)
    .orderBy('deadlineAt')
    .limit(EXPIRY_BATCH_SIZE)
    .execute();
  return rows.map(row => row.id);
}

/** Ordered by user id, so that two transactions lock their players' balances in the same order. */
export function listPlayers(db: Database, matchId: string): Promise<PlayerRow[]> {
  return db
    .selectFrom('ludoPlayers')
    .selectAll()
    .where('matchId', '=', matchId)
    .orderBy('userId')
    .execute();
}

export function listVisiblePlayers(
  db: Database,
  viewerId: string,
  matchIds: string[],
): Promise<VisiblePlayerRow[]> {
  return db
    .selectFrom('ludoPlayers')
    .innerJoin('users', 'users.id', 'ludoPlayers.userId')
    .selectAll('ludoPlayers')
    .select(builder =>
      builder
        .case()
        .when(isVisibleTo(viewerId, { userIdColumn: 'users.id', scope: 'identity' }))
        .then(selectUserSummary())
        .end()
        .as('user'),
    )
    .where('matchId', 'in', matchIds)
    .orderBy('seat')
    .execute();
}

/** Those of `userIds` who are active and have no block with `viewerId`. */
export async function listAvailableUserIds(
  db: Database,
  viewerId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('status', '=', 'active')
    .where(isVisibleTo(viewerId, { userIdColumn: 'users.id', scope: 'identity' }))
    .execute();
  return rows.map(row => row.id);
}

/** Writes `changes` to the database and to `player`, which later steps of the transaction read. */
export async function updatePlayer(
  db: Database,
  player: PlayerRow,
  changes: Updateable<LudoTables['ludoPlayers']>,
): Promise<void> {
  await db
    .updateTable('ludoPlayers')
    .set(changes)
    .where('matchId', '=', player.matchId)
    .where('userId', '=', player.userId)
    .execute();
  Object.assign(player, changes);
}

export async function deletePlayer(db: Database, { matchId, userId }: PlayerRow): Promise<void> {
  await db
    .deleteFrom('ludoPlayers')
    .where('matchId', '=', matchId)
    .where('userId', '=', userId)
    .execute();
}
