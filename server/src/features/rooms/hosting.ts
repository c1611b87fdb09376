import {
  buildSearchKey,
  ROOM_GRACE_PERIOD_MS,
  type RoomSettings,
  type WatchState,
} from '@diwan/contract';

import { createId, runIdempotently, type Connection, type ServerContext } from '../../core';
import { runRoomCommand, type RoomCommand } from './changeRoom';
import { getEventBatcher } from './EventBatcher';
import { assertHost, assertOwner, createUnavailableError, getTarget } from './guards';
import { dropParticipant } from './leaving';
import { waitForListeners } from './publishChange';
import { admitCurrentParticipants, upsertMembership } from './repositories/memberships';
import { turnOffCameras } from './repositories/participants';
import { closeRoom, insertRoom, updateRoom } from './repositories/rooms';

/** The room starts unhosted, so it ends after the grace period if the owner never joins. */
export async function createRoom(
  context: ServerContext,
  ownerId: string,
  { idempotencyKey, ...settings }: RoomSettings & { idempotencyKey: string },
): Promise<{ id: string }> {
  const now = context.clock.getNow();
  const { resourceId: roomId, isReplay } = await runIdempotently(
    context,
    { userId: ownerId, operation: 'room.create', idempotencyKey },
    async (transaction, id) => {
      await insertRoom(transaction, {
        ...settings,
        id,
        kind: 'voice',
        ownerId,
        searchKey: buildSearchKey(settings.title),
        ownerHeldUntil: new Date(now.getTime() + ROOM_GRACE_PERIOD_MS),
        unhostedSince: now,
        createdAt: now,
      });
      await upsertMembership(transaction, id, ownerId, { role: 'owner', isAdmitted: true });
    },
  );
  if (!isReplay) {
    getEventBatcher(context).addDirectoryChange();
    const isOpenAccess = settings.access === 'open';
    await waitForListeners(context, [
      context.domainEvents.emit('roomOpened', { roomId, ownerId, isOpenAccess }),
    ]);
  }
  return { id: roomId };
}

export async function endOwnRoom({ transaction, roomId, actor, now }: RoomCommand): Promise<void> {
  assertOwner(actor);
  await closeRoom(transaction, roomId, now);
}

export async function updateRoomSettings(
  { transaction, roomId, actor, state }: RoomCommand,
  { changes }: { changes: Partial<RoomSettings> },
): Promise<void> {
  assertOwner(actor);
  const searchKey = buildSearchKey(changes.title ?? state.details.title);
  await updateRoom(transaction, roomId, { ...changes, searchKey });
  if (changes.access === 'invite') await admitCurrentParticipants(transaction, roomId);
  if (changes.cameraAllowed === false) await turnOffCameras(transaction, roomId);
}

export async function setNotice(
  { transaction, roomId, actor }: RoomCommand,
  { notice }: { notice: string | null },
): Promise<void> {
  assertHost(actor);
  await updateRoom(transaction, roomId, { notice });
}

export async function setModerator(
  { transaction, roomId, actor }: RoomCommand,
  { userId, isModerator }: { userId: string; isModerator: boolean },
): Promise<void> {
  assertOwner(actor);
  const target = await getTarget(transaction, actor, userId);
  if (!isModerator) return upsertMembership(transaction, roomId, userId, { role: 'attendee' });

  if (!target.participant || target.status !== 'active')
    throw createUnavailableError(userId, 'a participant who is not suspended');
  await upsertMembership(transaction, roomId, userId, { role: 'moderator', isAdmitted: true });
}

export async function removeParticipant(
  command: RoomCommand,
  { userId }: { userId: string },
): Promise<void> {
  const { transaction, roomId, actor } = command;
  const { participant } = await getTarget(transaction, actor, userId);
  await upsertMembership(transaction, roomId, userId, {
    banId: createId(),
    role: 'attendee',
    inviterId: null,
  });
  if (participant) await dropParticipant(command, participant, 'removed');
}

export async function liftBan(
  { transaction, roomId, actor }: RoomCommand,
  { userId }: { userId: string },
): Promise<void> {
  await getTarget(transaction, actor, userId);
  await upsertMembership(transaction, roomId, userId, { banId: null });
}

/** Lets the owner or a moderator replace the room's watch state. */
export function updateWatchState(
  context: ServerContext,
  roomId: string,
  connection: Connection,
  getNextState: (current: WatchState | null, now: Date) => WatchState | null,
): Promise<void> {
  return runRoomCommand(context, roomId, connection, async ({ transaction, actor, state, now }) => {
    assertHost(actor);
    await updateRoom(transaction, roomId, { watchState: getNextState(state.watchState, now) });
  });
}
