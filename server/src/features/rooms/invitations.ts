import { canModerateRoom, roomEvents } from '@diwan/contract';

import type { Connection, ServerContext } from '../../core';
import { findVisibleUser } from '../users';
import { assertHost, createUnavailableError, getActor, getPresence } from './guards';
import { waitForListeners } from './publishChange';
import { lockRoom } from './repositories/locks';
import { clearInvitation, upsertMembership } from './repositories/memberships';
import { findRoomState } from './repositories/roomState';

/** Anyone in an open room may invite. Only a host's invitation admits to an invite-only room. */
export async function inviteToRoom(
  context: ServerContext,
  { roomId, userId: inviteeId }: { roomId: string; userId: string },
  connection: Connection,
): Promise<void> {
  const inviterId = connection.userId;
  const isNewInvitation = await context.db.transaction().execute(async transaction => {
    await lockRoom(transaction, { roomId, mode: 'shared', userId: inviteeId });
    const actor = await getActor(transaction, roomId, connection);
    const state = await findRoomState(transaction, roomId);
    if (state?.details.access !== 'open') assertHost(actor);

    const unavailableError = createUnavailableError(inviteeId, 'neither banned nor blocked');
    if (!(await findVisibleUser(transaction, inviterId, inviteeId))) throw unavailableError;
    if (canModerateRoom(actor.role))
      await upsertMembership(transaction, roomId, inviteeId, { isAdmitted: true });
    const invitee = await getPresence(transaction, roomId, inviteeId);
    if (invitee.isBanned || !invitee.isRoomVisible) throw unavailableError;
    // Succeeding silently keeps a hidden listener hidden.
    if (invitee.participant || invitee.hasInvitation) return false;

    await upsertMembership(transaction, roomId, inviteeId, { inviterId });
    return true;
  });
  if (!isNewInvitation) return;

  context.realtime.emitToUsers([inviteeId], roomEvents.directoryChanged, {});
  await waitForListeners(context, [
    context.domainEvents.emit('roomInvitationSent', { roomId, inviterId, inviteeId }),
  ]);
}

/** Removes the invitation from the Rooms tab. The member stays admitted. */
export async function dismissInvitation(
  context: ServerContext,
  roomId: string,
  userId: string,
): Promise<void> {
  await clearInvitation(context.db, roomId, userId);
  context.realtime.emitToUsers([userId], roomEvents.directoryChanged, {});
}
