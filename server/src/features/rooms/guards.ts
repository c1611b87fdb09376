import { canActOnParticipant, canModerateRoom } from '@diwan/contract';

import { AppError, type Connection, type Database, type ServerContext } from '../../core';
import { findPresence, type Participant, type Presence } from './repositories/participants';

/** A member who is in the room. */
export type Actor = Presence & { participant: Participant };

export function createRoomNotFoundError(roomId: string): AppError {
  return new AppError('NOT_FOUND', `Room ${roomId} does not exist`);
}

export function createRoomEndedError(roomId: string): AppError {
  return new AppError('ROOM_ENDED', `Room ${roomId} has ended`);
}

export function createNotInRoomError(roomId: string): AppError {
  return new AppError('NOT_IN_ROOM', `The caller is not a participant of room ${roomId}`);
}

export async function getPresence(db: Database, roomId: string, userId: string): Promise<Presence> {
  const presence = await findPresence(db, roomId, userId);
  if (!presence) throw new AppError('NOT_FOUND', `Room ${roomId} or user ${userId} does not exist`);
  return presence;
}

/** Throws unless the member may enter the voice room now. */
export function assertCanEnter(presence: Presence): void {
  const { roomId } = presence;
  if (presence.isBanned && presence.roomState === 'live')
    throw new AppError('ROOM_BANNED', `The caller is banned from room ${roomId}`);
  if (!presence.isRoomVisible || presence.status === 'deleted')
    throw createRoomNotFoundError(roomId);
  if (presence.roomState === 'ended') throw createRoomEndedError(roomId);
}

/** With `connection`, the member must be in the room on that socket and not on another device. */
export function assertInRoom(
  presence: Presence,
  connection?: Connection,
): asserts presence is Actor {
  const { participant, roomId } = presence;
  if (presence.roomState === 'ended' && presence.isRoomVisible) throw createRoomEndedError(roomId);
  if (!participant || (connection && participant.socketId !== connection.socket.id))
    throw createNotInRoomError(roomId);
}

export async function getActor(
  db: Database,
  roomId: string,
  connection: Connection,
): Promise<Actor> {
  const presence = await getPresence(db, roomId, connection.userId);
  assertInRoom(presence, connection);
  return presence;
}

export function assertOwner(actor: Presence): void {
  if (actor.role !== 'owner') throw new AppError('FORBIDDEN', 'The owner role is required');
}

export function assertHost(actor: Presence): void {
  if (!canModerateRoom(actor.role))
    throw new AppError('FORBIDDEN', 'The owner or moderator role is required');
}

/** Loads the member whom `actor` acts on, who need not be in the room. */
export async function getTarget(db: Database, actor: Presence, userId: string): Promise<Presence> {
  assertHost(actor);
  if (actor.status !== 'active') throw new AppError('SUSPENDED', 'The account is suspended');
  const target = await getPresence(db, actor.roomId, userId);
  if (!canActOnParticipant(actor.role, target.role))
    throw new AppError('FORBIDDEN', `Role ${actor.role} cannot act on role ${target.role}`);
  return target;
}

export function createUnavailableError(userId: string, requirement: string): AppError {
  return new AppError('PARTICIPANT_UNAVAILABLE', `User ${userId} must be ${requirement}`);
}

/** Throws `NOT_IN_ROOM` or `ROOM_ENDED` unless `connection` is a participant's socket in the room. */
export async function assertRoomParticipant(
  context: ServerContext,
  roomId: string,
  connection: Connection,
): Promise<void> {
  await getActor(context.db, roomId, connection);
}
