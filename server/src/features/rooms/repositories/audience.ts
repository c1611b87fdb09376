import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Audience, Entrance, Listener, UserSummary, ViewerState } from '@diwan/contract';

import { isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../../core';
import { selectUserSummary } from '../../users';

const LISTENER_PREVIEW_COUNT = 3;

/** Selects from the connected listeners of `roomId`, aliased as `listener`. */
function buildListenerFilter(roomId: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`listener.room_id = ${roomId}
    AND listener.seat_index IS NULL AND listener.socket_id IS NOT NULL`;
}

function selectListenerCount(roomId: string): RawBuilder<number> {
  return sql<number>`(
    SELECT count(*) FROM room_participants listener WHERE ${buildListenerFilter(roomId)}
  )`;
}

/** The newest listeners who do not hide their listening. */
function selectListenerPreview(roomId: string): RawBuilder<UserSummary[]> {
  return sql<UserSummary[]>`to_json(ARRAY(
    SELECT (SELECT ${selectUserSummary()} FROM users WHERE id = listener.user_id)
    FROM room_participants listener
    WHERE ${buildListenerFilter(roomId)}
      AND NOT (SELECT is_listening_hidden FROM private_profiles WHERE user_id = listener.user_id)
    ORDER BY listener.entry_id DESC LIMIT ${sql.lit(LISTENER_PREVIEW_COUNT)}
  ))`;
}

/**
 * The participants of the same room who have a block with the participant aliased as `viewer`.
 * Hidden listeners are left out, or blocking a member would reveal which room they listen to.
 */
const selectBlockedUserIds = sql<string[]>`ARRAY(
  SELECT other.id FROM (
    SELECT blocked_id AS id FROM blocks WHERE blocker_id = viewer.user_id
    UNION SELECT blocker_id FROM blocks WHERE blocked_id = viewer.user_id
  ) other
  JOIN room_participants ON user_id = other.id AND room_id = viewer.room_id
  WHERE seat_index IS NOT NULL
    OR NOT (SELECT is_listening_hidden FROM private_profiles WHERE user_id = other.id)
)`;

const selectViewerState = sql<ViewerState>`json_build_object(
  'hasSeatRequest', viewer.seat_request_id IS NOT NULL,
  'seatInvitation', (
    SELECT json_build_object('inviter', ${selectUserSummary()})
    FROM users WHERE id = viewer.seat_inviter_id
  )
)`;

export interface ViewerRow {
  socketId: string;
  version: number;
  viewer: ViewerState;
  blockedUserIds: string[];
}

/** The private state of those of `userIds` who are connected to the room. */
export async function listViewers(
  db: Database,
  roomId: string,
  userIds: readonly string[],
): Promise<ViewerRow[]> {
  if (userIds.length === 0) return [];
  const { rows } = await sql<ViewerRow>`
    SELECT viewer.socket_id, rooms.version,
      ${selectViewerState} AS viewer, ${selectBlockedUserIds} AS blocked_user_ids
    FROM room_participants viewer JOIN rooms ON rooms.id = viewer.room_id
    WHERE viewer.room_id = ${roomId} AND viewer.user_id = ANY(${userIds})
      AND viewer.socket_id IS NOT NULL
  `.execute(db);
  return rows;
}

type ViewerSnapshot = Audience &
  Pick<ViewerRow, 'viewer' | 'blockedUserIds'> & {
    /** Null for a member who hides their listening. */
    entrance: Entrance | null;
  };

/** Resolves to undefined unless `socketId` is the participant's socket in that room. */
export async function findViewerSnapshot(
  db: Database,
  { roomId, userId, socketId }: { roomId: string; userId: string; socketId: string },
): Promise<ViewerSnapshot | undefined> {
  const { rows } = await sql<ViewerSnapshot>`
    SELECT
      ${selectViewerState} AS viewer,
      ${selectBlockedUserIds} AS blocked_user_ids,
      ${selectListenerCount(roomId)} AS listener_count,
      ${selectListenerPreview(roomId)} AS listener_preview,
      (
        SELECT json_build_object('user', ${selectUserSummary()}, 'effectId', equipped_effect_id)
        FROM users JOIN private_profiles ON user_id = id
        WHERE id = viewer.user_id AND NOT is_listening_hidden
      ) AS entrance
    FROM room_participants viewer
    WHERE viewer.user_id = ${userId} AND viewer.room_id = ${roomId} AND viewer.socket_id = ${socketId}
  `.execute(db);
  return rows[0];
}

/** Stores the listener count for the directory. Resolves to undefined for an ended room. */
export function recountAudience(
  db: Database,
  roomId: string,
): Promise<(Audience & { version: number }) | undefined> {
  return db
    .updateTable('rooms')
    .set({ listenerCount: selectListenerCount(roomId) })
    .where('id', '=', roomId)
    .where('state', '=', 'live')
    .returning(['version', 'listenerCount', selectListenerPreview(roomId).as('listenerPreview')])
    .executeTakeFirst();
}

/** The connected participants who have a block with any of `userIds`, and with which of them. */
export async function listViewersBlocking(
  db: Database,
  roomId: string,
  userIds: readonly string[],
): Promise<Pick<ViewerRow, 'socketId' | 'blockedUserIds'>[]> {
  const { rows } = await sql<Pick<ViewerRow, 'socketId' | 'blockedUserIds'>>`
    SELECT socket_id, array_agg(other_id) AS blocked_user_ids
    FROM (
      SELECT blocker_id AS user_id, blocked_id AS other_id FROM blocks WHERE blocked_id = ANY(${userIds})
      UNION SELECT blocked_id, blocker_id FROM blocks WHERE blocker_id = ANY(${userIds})
    ) block
    JOIN room_participants USING (user_id)
    WHERE room_id = ${roomId} AND socket_id IS NOT NULL
    GROUP BY socket_id
  `.execute(db);
  return rows;
}

interface ListenerQuery {
  roomId: string;
  viewerId: string;
  includesHidden: boolean;
  cursor: string | undefined;
}

/** In order of arrival. A hidden listener always sees themself. */
export function listListenerRows(
  db: Database,
  { roomId, viewerId, includesHidden, cursor }: ListenerQuery,
): Promise<(Listener & { entryId: string })[]> {
  let query = db
    .selectFrom('roomParticipants as listener')
    .innerJoin('users', 'users.id', 'listener.userId')
    .innerJoin('privateProfiles', 'privateProfiles.userId', 'users.id')
    .select(['entryId', 'isListeningHidden as isHidden', selectUserSummary().as('user')])
    .where(buildListenerFilter(roomId))
    .where(isVisibleTo(viewerId, { userIdColumn: 'users.id', scope: 'identity' }))
    .orderBy('entryId')
    .limit(PAGE_QUERY_LIMIT);
  if (!includesHidden) {
    query = query.where(builder =>
      builder('isListeningHidden', '=', false).or('users.id', '=', viewerId),
    );
  }
  if (cursor) query = query.where('entryId', '>', cursor);
  return query.execute();
}
