import type { Updateable } from 'kysely';

import type { UserSummary } from '@diwan/contract';

import { isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../../core';
import { selectUserSummary } from '../../users';
import type { RoomsTables } from '../tables';

export async function upsertMembership(
  db: Database,
  roomId: string,
  userId: string,
  changes: Updateable<RoomsTables['roomMemberships']>,
): Promise<void> {
  await db
    .insertInto('roomMemberships')
    .values({ ...changes, roomId, userId })
    .onConflict(conflict => conflict.columns(['roomId', 'userId']).doUpdateSet(changes))
    .execute();
}

export async function clearInvitation(db: Database, roomId: string, userId: string): Promise<void> {
  await db
    .updateTable('roomMemberships')
    .set({ inviterId: null })
    .where('roomId', '=', roomId)
    .where('userId', '=', userId)
    .execute();
}

export async function admitCurrentParticipants(db: Database, roomId: string): Promise<void> {
  await db
    .insertInto('roomMemberships')
    .columns(['roomId', 'userId', 'isAdmitted'])
    .expression(
      db
        .selectFrom('roomParticipants')
        .select(builder => ['roomId', 'userId', builder.lit(true).as('isAdmitted')])
        .where('roomId', '=', roomId),
    )
    .onConflict(conflict =>
      conflict.columns(['roomId', 'userId']).doUpdateSet({ isAdmitted: true }),
    )
    .execute();
}

/** Newest first. */
export function listBanRows(
  db: Database,
  viewerId: string,
  roomId: string,
  cursor: string | undefined,
): Promise<{ banId: string; user: UserSummary }[]> {
  const query = db
    .selectFrom('roomMemberships')
    .innerJoin('users', 'users.id', 'roomMemberships.userId')
    .select(['banId', selectUserSummary().as('user')])
    .where('roomId', '=', roomId)
    .where('banId', 'is not', null)
    .where(isVisibleTo(viewerId, { userIdColumn: 'users.id', scope: 'identity' }))
    .orderBy('banId', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .$narrowType<{ banId: string }>();
  return (cursor ? query.where('banId', '<', cursor) : query).execute();
}
