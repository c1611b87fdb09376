import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';

import type { RoomRole, UserStatus } from '@diwan/contract';

import type { Database } from '../../../core';
import type { RoomsTables } from '../tables';
import { isRoomVisibleTo } from './rooms';

type ParticipantsTable = RoomsTables['roomParticipants'];

export type Participant = Selectable<ParticipantsTable>;

/** One member's relation to one room. */
export interface Presence {
  roomId: string;
  userId: string;
  roomKind: 'regional' | 'voice';
  roomState: 'live' | 'ended';
  version: number;
  hasOwnerJoined: boolean;
  isRoomVisible: boolean;
  status: UserStatus;
  role: RoomRole;
  isBanned: boolean;
  isForceMuted: boolean;
  hasInvitation: boolean;
  /** Set while the member is in this room, connected or not. */
  participant: Participant | undefined;
  /** Set while the member is in another room. */
  otherParticipant: Participant | undefined;
}

/** Resolves to undefined when the room or the member does not exist. */
export async function findPresence(
  db: Database,
  roomId: string,
  userId: string,
): Promise<Presence | undefined> {
  const { rows } = await sql<Omit<Presence, 'participant' | 'otherParticipant'> & Participant>`
    SELECT
      rooms.kind AS room_kind, rooms.state AS room_state, rooms.version, rooms.has_owner_joined,
      ${isRoomVisibleTo(userId)} AS is_room_visible,
      users.status,
      coalesce(membership.role, 'attendee') AS role,
      membership.ban_id IS NOT NULL AS is_banned,
      coalesce(membership.is_force_muted, false) AS is_force_muted,
      membership.inviter_id IS NOT NULL AS has_invitation,
      participant.*
    FROM rooms
    JOIN users ON users.id = ${userId}
    LEFT JOIN room_memberships membership
      ON membership.room_id = rooms.id AND membership.user_id = users.id
    LEFT JOIN room_participants participant ON participant.user_id = users.id
    WHERE rooms.id = ${roomId}
  `.execute(db);
  const [row] = rows;
  if (!row) return undefined;

  return {
    ...row,
    roomId,
    userId,
    participant: row.roomId === roomId ? row : undefined,
    otherParticipant: row.roomId && row.roomId !== roomId ? row : undefined,
  };
}

export function findParticipant(db: Database, userId: string): Promise<Participant | undefined> {
  return db
    .selectFrom('roomParticipants')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function insertParticipant(
  db: Database,
  participant: Insertable<ParticipantsTable>,
): Promise<void> {
  await db.insertInto('roomParticipants').values(participant).execute();
}

export async function updateParticipant(
  db: Database,
  userId: string,
  changes: Updateable<ParticipantsTable>,
): Promise<void> {
  await db.updateTable('roomParticipants').set(changes).where('userId', '=', userId).execute();
}

export async function deleteParticipant(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('roomParticipants').where('userId', '=', userId).execute();
}

export async function turnOffCameras(db: Database, roomId: string): Promise<void> {
  await db
    .updateTable('roomParticipants')
    .set({ isCameraOn: false })
    .where('roomId', '=', roomId)
    .where('isCameraOn', '=', true)
    .execute();
}

export function listParticipantsDisconnectedBefore(
  db: Database,
  cutoff: Date,
): Promise<Pick<Participant, 'roomId' | 'userId'>[]> {
  return db
    .selectFrom('roomParticipants')
    .select(['roomId', 'userId'])
    .where('disconnectedAt', '<=', cutoff)
    .execute();
}
