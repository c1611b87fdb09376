import { isSeatFree } from '@diwan/contract';

import { AppError, createId } from '../../core';
import type { RoomCommand } from './changeRoom';
import { assertHost, createUnavailableError, getTarget, type Actor } from './guards';
import { upsertMembership } from './repositories/memberships';
import { updateParticipant, type Presence } from './repositories/participants';
import { updateRoom } from './repositories/rooms';
import type { RoomState } from './repositories/roomState';
import type { RoomChange } from './RoomChange';

const NO_SEAT_REQUEST = { seatRequestId: null, requestedSeatIndex: null };

function isSeated({ participant }: Presence): boolean {
  return participant !== undefined && participant.seatIndex !== null;
}

function assertSeated(actor: Actor): void {
  if (!isSeated(actor)) throw new AppError('NOT_SEATED', 'The caller is not on a seat');
}

function assertCanBeSeated(target: Presence): void {
  if (!target.participant?.socketId || isSeated(target) || target.status !== 'active')
    throw createUnavailableError(target.userId, 'a connected listener who is not suspended');
}

function createSeatsFullError(): AppError {
  return new AppError('SEATS_FULL', 'Every seat is occupied or locked');
}

function assertHasFreeSeat({ seats }: RoomState): void {
  if (!seats.some(isSeatFree)) throw createSeatsFullError();
}

/** The preferred seat if it is free, and otherwise the first free one. */
function chooseFreeSeat({ seats }: RoomState, preferredIndex: number | null): number {
  const freeSeats = seats.filter(isSeatFree);
  const seat = freeSeats.find(({ index }) => index === preferredIndex) ?? freeSeats[0];
  if (!seat) throw createSeatsFullError();
  return seat.index;
}

/** Seats the participant, or with null unseats them. Either way they are muted and out of the queue. */
export async function assignSeat(
  change: RoomChange,
  userId: string,
  seatIndex: number | null,
): Promise<void> {
  await updateParticipant(change.transaction, userId, {
    ...NO_SEAT_REQUEST,
    seatIndex,
    seatInviterId: null,
    isSelfMuted: true,
    isCameraOn: false,
  });
  change.changedViewerIds.push(userId);
}

export async function requestSeat(
  command: RoomCommand,
  { seatIndex }: { seatIndex?: number },
): Promise<void> {
  const { actor } = command;
  if (isSeated(actor)) return;
  assertHasFreeSeat(command.state);
  await updateParticipant(command.transaction, actor.userId, {
    seatRequestId: actor.participant.seatRequestId ?? createId(),
    requestedSeatIndex: seatIndex ?? null,
  });
  command.changedViewerIds.push(actor.userId);
}

async function clearSeatRequest(change: RoomChange, userId: string): Promise<void> {
  await updateParticipant(change.transaction, userId, NO_SEAT_REQUEST);
  change.changedViewerIds.push(userId);
}

export function cancelSeatRequest(command: RoomCommand): Promise<void> {
  return clearSeatRequest(command, command.actor.userId);
}

export async function answerSeatRequest(
  command: RoomCommand,
  { userId, isApproved }: { userId: string; isApproved: boolean },
): Promise<void> {
  const target = await getTarget(command.transaction, command.actor, userId);
  if (!target.participant?.seatRequestId) throw createUnavailableError(userId, 'in the seat queue');
  if (!isApproved) return clearSeatRequest(command, userId);

  assertCanBeSeated(target);
  const seatIndex = chooseFreeSeat(command.state, target.participant.requestedSeatIndex);
  await assignSeat(command, userId, seatIndex);
}

export async function inviteToSeat(
  command: RoomCommand,
  { userId }: { userId: string },
): Promise<void> {
  const { transaction, actor } = command;
  assertCanBeSeated(await getTarget(transaction, actor, userId));
  assertHasFreeSeat(command.state);
  await updateParticipant(transaction, userId, { seatInviterId: actor.userId });
  command.changedViewerIds.push(userId);
}

export async function answerSeatInvitation(
  command: RoomCommand,
  { isAccepted }: { isAccepted: boolean },
): Promise<void> {
  const { userId, participant } = command.actor;
  if (!isAccepted) {
    await updateParticipant(command.transaction, userId, { seatInviterId: null });
    command.changedViewerIds.push(userId);
    return;
  }
  if (!participant.seatInviterId)
    throw new AppError('FORBIDDEN', 'The caller has no seat invitation');
  await assignSeat(command, userId, chooseFreeSeat(command.state, participant.requestedSeatIndex));
}

export async function takeSeat(
  command: RoomCommand,
  { seatIndex }: { seatIndex: number },
): Promise<void> {
  const { actor, state } = command;
  assertHost(actor);
  if (actor.participant.seatIndex === seatIndex) return;
  if (!state.seats.some(seat => seat.index === seatIndex && isSeatFree(seat)))
    throw new AppError('SEAT_UNAVAILABLE', `Seat ${seatIndex} is occupied or locked`);
  await assignSeat(command, actor.userId, seatIndex);
}

export async function vacateSeat(
  command: RoomCommand,
  { userId }: { userId: string },
): Promise<void> {
  const { transaction, actor } = command;
  const target = userId === actor.userId ? actor : await getTarget(transaction, actor, userId);
  if (isSeated(target)) await assignSeat(command, userId, null);
}

export async function setSeatLocked(
  { transaction, roomId, actor, state }: RoomCommand,
  { seatIndex, isLocked }: { seatIndex: number; isLocked: boolean },
): Promise<void> {
  assertHost(actor);
  if (isLocked && state.seats[seatIndex]?.speaker)
    throw new AppError('SEAT_UNAVAILABLE', `Seat ${seatIndex} is occupied`);
  const lockedSeatIndexes = state.seats
    .filter(seat => (seat.index === seatIndex ? isLocked : seat.isLocked))
    .map(seat => seat.index);
  await updateRoom(transaction, roomId, { lockedSeatIndexes });
}

export async function setSelfMuted(
  { transaction, actor }: RoomCommand,
  { isSelfMuted }: { isSelfMuted: boolean },
): Promise<void> {
  assertSeated(actor);
  if (!isSelfMuted && actor.isForceMuted)
    throw new AppError('FORCE_MUTED', 'A host has muted the caller');
  await updateParticipant(transaction, actor.userId, { isSelfMuted });
}

/** The mute belongs to the member and not to the seat, so changing seats does not lift it. */
export async function setForceMuted(
  { transaction, roomId, actor }: RoomCommand,
  { userId, isForceMuted }: { userId: string; isForceMuted: boolean },
): Promise<void> {
  if (!isSeated(await getTarget(transaction, actor, userId)))
    throw createUnavailableError(userId, 'on a seat');
  await upsertMembership(transaction, roomId, userId, { isForceMuted });
  if (isForceMuted) await updateParticipant(transaction, userId, { isSelfMuted: true });
}

export async function setCameraOn(
  { transaction, actor, state }: RoomCommand,
  { isCameraOn }: { isCameraOn: boolean },
): Promise<void> {
  assertSeated(actor);
  if (isCameraOn && !state.details.cameraAllowed)
    throw new AppError('CAMERA_NOT_ALLOWED', 'cameraAllowed is false for this room');
  await updateParticipant(transaction, actor.userId, { isCameraOn });
}
