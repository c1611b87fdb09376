import { sql } from 'kysely';

import {
  SEAT_COUNT,
  type RoomDetails,
  type Seat,
  type Speaker,
  type UserSummary,
  type WatchState,
} from '@diwan/contract';

import type { Database } from '../../../core';
import { selectUserSummary } from '../../users';

/** Hosts see the head of the queue; later requests move up as these are answered. */
const LISTED_SEAT_REQUEST_COUNT = 50;

interface SpeakerRow extends Omit<Speaker, 'isConnected'> {
  seatIndex: number;
  socketId: string | null;
}

/** What all participants of a live voice room share. Its size does not depend on the audience. */
export interface RoomState {
  version: number;
  details: RoomDetails;
  seats: Seat[];
  speakers: SpeakerRow[];
  watchState: WatchState | null;
  seatRequests: UserSummary[];
  /** The owner and the moderators who are in the room. `socketId` is null while disconnected. */
  hosts: { userId: string; socketId: string | null }[];
  ownerHeldUntil: Date | null;
  unhostedSince: Date | null;
}

const selectModeratorIds = sql<string[]>`ARRAY(
  SELECT user_id FROM room_memberships
  WHERE room_id = rooms.id AND role = 'moderator' ORDER BY user_id
)`;

const selectSpeakers = sql<SpeakerRow[]>`to_json(ARRAY(
  SELECT json_build_object(
    'user', ${selectUserSummary('speaker')},
    'seatIndex', participant.seat_index,
    'socketId', participant.socket_id,
    'isSelfMuted', participant.is_self_muted,
    'isForceMuted', coalesce(membership.is_force_muted, false),
    'isCameraOn', participant.is_camera_on
  )
  FROM room_participants participant
  JOIN users speaker ON speaker.id = participant.user_id
  LEFT JOIN room_memberships membership USING (room_id, user_id)
  WHERE participant.room_id = rooms.id AND participant.seat_index IS NOT NULL
  ORDER BY participant.seat_index
))`;

const selectHosts = sql<RoomState['hosts']>`to_json(ARRAY(
  SELECT json_build_object('userId', user_id, 'socketId', socket_id)
  FROM room_memberships JOIN room_participants USING (room_id, user_id)
  WHERE room_id = rooms.id AND role <> 'attendee'
))`;

const selectSeatRequests = sql<UserSummary[]>`to_json(ARRAY(
  SELECT ${selectUserSummary('requester')}
  FROM room_participants JOIN users requester ON requester.id = user_id
  WHERE room_id = rooms.id AND seat_request_id IS NOT NULL AND socket_id IS NOT NULL
  ORDER BY seat_request_id LIMIT ${sql.lit(LISTED_SEAT_REQUEST_COUNT)}
))`;

function buildSeats(speakers: SpeakerRow[], lockedSeatIndexes: number[]): Seat[] {
  return Array.from({ length: SEAT_COUNT }, (_unused, index) => {
    const row = speakers.find(speaker => speaker.seatIndex === index);
    const speaker = row && {
      user: row.user,
      isSelfMuted: row.isSelfMuted,
      isForceMuted: row.isForceMuted,
      isCameraOn: row.isCameraOn,
      isConnected: row.socketId !== null,
    };
    return { index, isLocked: lockedSeatIndexes.includes(index), speaker: speaker ?? null };
  });
}

/** One statement, so `version` matches the rest. Undefined unless `roomId` is a live voice room. */
export async function findRoomState(db: Database, roomId: string): Promise<RoomState | undefined> {
  const row = await db
    .selectFrom('rooms')
    .innerJoin('users', 'users.id', 'rooms.ownerId')
    .select(['title', 'background', 'access', 'cameraAllowed', 'audioMode', 'notice'])
    .select(['version', 'watchState', 'lockedSeatIndexes', 'ownerHeldUntil', 'unhostedSince'])
    .select([
      'rooms.createdAt',
      selectUserSummary().as('owner'),
      selectModeratorIds.as('moderatorIds'),
      selectSpeakers.as('speakers'),
      selectHosts.as('hosts'),
      selectSeatRequests.as('seatRequests'),
    ])
    .where('rooms.id', '=', roomId)
    .where('state', '=', 'live')
    .executeTakeFirst();
  if (!row) return undefined;

  const { title, background, access, cameraAllowed, audioMode, notice, owner, moderatorIds } = row;
  const settings = { title, background, access, cameraAllowed, audioMode };
  const createdAt = row.createdAt.toISOString();
  return {
    version: row.version,
    details: { ...settings, id: roomId, owner, moderatorIds, notice, createdAt },
    seats: buildSeats(row.speakers, row.lockedSeatIndexes),
    speakers: row.speakers,
    watchState: row.watchState,
    seatRequests: row.seatRequests,
    hosts: row.hosts,
    ownerHeldUntil: row.ownerHeldUntil,
    unhostedSince: row.unhostedSince,
  };
}
