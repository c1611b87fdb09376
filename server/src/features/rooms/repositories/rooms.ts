import { sql, type Insertable, type RawBuilder, type SqlBool, type Updateable } from 'kysely';

import { isVisibleTo, type Database } from '../../../core';
import type { RoomsTables } from '../tables';

/** Whether the voice room in `rooms` exists for `viewerId`. A ban is checked separately. */
export function isRoomVisibleTo(viewerId: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`(
    ${isVisibleTo(viewerId, { userIdColumn: 'rooms.ownerId', scope: 'identity' })}
    AND (rooms.access = 'open' OR EXISTS (
      SELECT FROM room_memberships WHERE room_id = rooms.id AND user_id = ${viewerId} AND is_admitted
    ))
  )`;
}

export async function insertRoom(
  db: Database,
  room: Insertable<RoomsTables['rooms']>,
): Promise<void> {
  await db.insertInto('rooms').values(room).execute();
}

export async function updateRoom(
  db: Database,
  roomId: string,
  changes: Updateable<RoomsTables['rooms']>,
): Promise<void> {
  await db.updateTable('rooms').set(changes).where('id', '=', roomId).execute();
}

/** Marks the room ended, and deletes who was in it and what they wrote. */
export async function closeRoom(db: Database, roomId: string, endedAt: Date): Promise<void> {
  await updateRoom(db, roomId, {
    state: 'ended',
    endedAt,
    unhostedSince: null,
    notice: null,
    watchState: null,
  });
  await db.deleteFrom('roomParticipants').where('roomId', '=', roomId).execute();
  await db.deleteFrom('roomMessages').where('roomId', '=', roomId).execute();
}

export async function deleteRoomsEndedBefore(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('rooms').where('endedAt', '<', cutoff).execute();
}

export async function listLiveVoiceRoomIds(
  db: Database,
  filter: { ownerId?: string; unhostedBefore?: Date } = {},
): Promise<string[]> {
  let query = db
    .selectFrom('rooms')
    .select('id')
    .where('kind', '=', 'voice')
    .where('state', '=', 'live');
  if (filter.ownerId) query = query.where('ownerId', '=', filter.ownerId);
  if (filter.unhostedBefore) query = query.where('unhostedSince', '<=', filter.unhostedBefore);
  const rows = await query.execute();
  return rows.map(row => row.id);
}

export interface ReportableRoom {
  id: string;
  ownerId: string;
  title: string;
  notice: string | null;
}

export function findVisibleRoom(
  db: Database,
  viewerId: string,
  roomId: string,
): Promise<ReportableRoom | undefined> {
  return db
    .selectFrom('rooms')
    .select(['id', 'ownerId', 'title', 'notice'])
    .where('id', '=', roomId)
    .where(isRoomVisibleTo(viewerId))
    .$narrowType<{ ownerId: string }>()
    .executeTakeFirst();
}
