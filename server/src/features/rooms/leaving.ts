import { ROOM_GRACE_PERIOD_MS, type RoomExitReason } from '@diwan/contract';

import type { Connection, ServerContext } from '../../core';
import { changePresence, changeRoom } from './changeRoom';
import { getActor } from './guards';
import type { SocketIdentity } from './repositories/nodes';
import {
  deleteParticipant,
  findParticipant,
  updateParticipant,
  type Participant,
} from './repositories/participants';
import { closeRoom, updateRoom } from './repositories/rooms';
import { findRoomState, type RoomState } from './repositories/roomState';
import type { RoomChange } from './RoomChange';

/** The last host to leave ends the room, unless it is being held for a disconnected owner. */
function willLeaveEndRoom(state: RoomState, userId: string, now: Date): boolean {
  const isLastHost = state.hosts.length === 1 && state.hosts[0]?.userId === userId;
  const isHeldForOwner = state.ownerHeldUntil !== null && state.ownerHeldUntil > now;
  return isLastHost && (userId === state.details.owner.id || !isHeldForOwner);
}

export async function dropParticipant(
  change: RoomChange,
  { userId, socketId }: Participant,
  reason?: RoomExitReason,
): Promise<void> {
  await deleteParticipant(change.transaction, userId);
  if (socketId) change.detachments.push({ userId, socketId, reason });
}

interface Departure {
  roomId: string;
  userId: string;
  /** Checked under the lock. The member stays when it returns false. */
  isDue?: (participant: Participant) => boolean;
  /** Sent to the member's socket, unless that is `callerSocketId`. */
  reason: RoomExitReason;
  callerSocketId?: string;
}

/** A deliberate departure, to which the room end rule applies. */
export async function departRoom(context: ServerContext, departure: Departure): Promise<void> {
  const { roomId, userId, isDue = () => true } = departure;
  await changePresence(context, { roomId, userId }, async (change, presence, state) => {
    const participant = presence?.participant;
    if (!participant || !isDue(participant)) return;

    const isCaller = participant.socketId === departure.callerSocketId;
    await dropParticipant(change, participant, isCaller ? undefined : departure.reason);
    if (state && willLeaveEndRoom(state, userId, change.now))
      await closeRoom(change.transaction, roomId, change.now);
    else if (presence.role === 'owner')
      await updateRoom(change.transaction, roomId, { ownerHeldUntil: null });
  });
}

/** Does nothing when the member is not in the room, or is in it on another device. */
export function leaveRoom(
  context: ServerContext,
  roomId: string,
  { userId, sessionId, socket }: Connection,
): Promise<void> {
  return departRoom(context, {
    roomId,
    userId,
    isDue: participant => participant.sessionId === sessionId,
    reason: 'replaced',
    callerSocketId: socket.id,
  });
}

export async function previewLeave(
  context: ServerContext,
  roomId: string,
  connection: Connection,
): Promise<{ willEndRoom: boolean }> {
  const { userId } = await getActor(context.db, roomId, connection);
  const state = await findRoomState(context.db, roomId);
  return { willEndRoom: !state || willLeaveEndRoom(state, userId, context.clock.getNow()) };
}

/** Starts the grace period of the participant on `socketId`, if there is one. */
export async function disconnectParticipant(
  context: ServerContext,
  { userId, socketId }: SocketIdentity,
  occurredAt: Date,
): Promise<void> {
  const participant = await findParticipant(context.db, userId);
  if (participant?.socketId !== socketId) return;

  const { roomId } = participant;
  await changePresence(context, { roomId, userId, occurredAt }, async (change, presence) => {
    if (presence?.participant?.socketId !== socketId) return;
    await updateParticipant(change.transaction, userId, {
      socketId: null,
      nodeId: null,
      disconnectedAt: occurredAt,
    });
    change.detachments.push({ userId, socketId });
    if (presence.role !== 'owner') return;
    const ownerHeldUntil = new Date(occurredAt.getTime() + ROOM_GRACE_PERIOD_MS);
    await updateRoom(change.transaction, roomId, { ownerHeldUntil });
  });
}

/** Ends the room for everyone. Does nothing unless it is a live voice room. */
export async function endRoom(context: ServerContext, roomId: string): Promise<void> {
  await changeRoom(context, { roomId }, change =>
    closeRoom(change.transaction, roomId, change.now),
  );
}
