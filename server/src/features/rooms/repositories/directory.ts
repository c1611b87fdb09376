import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { PAGE_SIZE, type RegionalRoom, type RoomCard, type RoomDirectory } from '@diwan/contract';

import { isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../../core';
import { selectUserSummary } from '../../users';
import { isRoomVisibleTo } from './rooms';

function selectRoomCard(viewerId: string): RawBuilder<RoomCard> {
  return sql<RoomCard>`json_build_object(
    'id', rooms.id,
    'title', rooms.title,
    'background', rooms.background,
    'access', rooms.access,
    'listenerCount', rooms.listener_count,
    'owner', (SELECT ${selectUserSummary('owner')} FROM users owner WHERE id = rooms.owner_id),
    'speakers', ARRAY(
      SELECT ${selectUserSummary('speaker')}
      FROM room_participants JOIN users speaker ON speaker.id = user_id
      WHERE room_id = rooms.id AND seat_index IS NOT NULL
        AND ${isVisibleTo(viewerId, { userIdColumn: 'speaker.id', scope: 'identity' })}
      ORDER BY seat_index
    )
  )`;
}

function canEnterRoom(viewerId: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`rooms.kind = 'voice' AND rooms.state = 'live' AND ${isRoomVisibleTo(viewerId)}
    AND NOT EXISTS (
      SELECT FROM room_memberships
      WHERE room_id = rooms.id AND user_id = ${viewerId} AND ban_id IS NOT NULL
    )`;
}

interface OpenRoomFilter {
  searchKey?: string;
  /** Selects the rooms that sort after this one. */
  after?: Pick<RoomCard, 'listenerCount' | 'id'>;
  /** Selects the rooms that this member owns and has not left at `now`. */
  host?: { ownerId: string; now: Date };
}

/** By listener count, descending. */
export async function listOpenRoomCards(
  db: Database,
  viewerId: string,
  { searchKey, after, host }: OpenRoomFilter,
): Promise<RoomCard[]> {
  let query = db
    .selectFrom('rooms')
    .select(selectRoomCard(viewerId).as('card'))
    .where('access', '=', 'open')
    .where(canEnterRoom(viewerId))
    .orderBy('listenerCount', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (searchKey) query = query.where('searchKey', 'like', `%${searchKey}%`);
  if (after) {
    query = query.where(sql<SqlBool>`(listener_count, id) < (${after.listenerCount}, ${after.id})`);
  }
  if (host) {
    query = query.where('ownerId', '=', host.ownerId).where(sql<SqlBool>`(
      owner_held_until > ${host.now}
      OR EXISTS (SELECT FROM room_participants WHERE user_id = owner_id AND room_id = rooms.id)
    )`);
  }
  const rows = await query.execute();
  return rows.map(row => row.card);
}

export function listInvitations(
  db: Database,
  viewerId: string,
): Promise<RoomDirectory['invitations']> {
  return db
    .selectFrom('roomMemberships as invitation')
    .innerJoin('rooms', 'rooms.id', 'invitation.roomId')
    .innerJoin('users as inviter', 'inviter.id', 'invitation.inviterId')
    .select([selectRoomCard(viewerId).as('room'), selectUserSummary('inviter').as('inviter')])
    .where('invitation.userId', '=', viewerId)
    .where(canEnterRoom(viewerId))
    .where(isVisibleTo(viewerId, { userIdColumn: 'inviter.id', scope: 'identity' }))
    .orderBy('rooms.id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
}

export function listRegionalRooms(db: Database): Promise<RegionalRoom[]> {
  const selectParticipantCount = sql<number>`(
    SELECT count(DISTINCT user_id) FROM regional_room_visitors WHERE room_id = rooms.id
  )`;
  return db
    .selectFrom('rooms')
    .select(['id', 'region', selectParticipantCount.as('participantCount')])
    .where('region', 'is not', null)
    .$narrowType<Pick<RegionalRoom, 'region'>>()
    .execute();
}
