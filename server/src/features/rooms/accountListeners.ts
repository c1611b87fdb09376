import { roomEvents } from '@diwan/contract';

import type { ServerContext } from '../../core';
import { changePresence, changeRoom } from './changeRoom';
import { retractMessages } from './chat';
import { getEventBatcher } from './EventBatcher';
import { departRoom, endRoom } from './leaving';
import { publishBlocks } from './publishChange';
import { findParticipant, findPresence } from './repositories/participants';
import { listLiveVoiceRoomIds } from './repositories/rooms';
import { assignSeat } from './seats';

/** Sends the member's new name or avatar to the room that they are in. */
async function refreshUser(context: ServerContext, userId: string): Promise<void> {
  const participant = await findParticipant(context.db, userId);
  if (!participant) return;
  const { roomId } = participant;
  await changePresence(context, { roomId, userId }, async change => {
    change.changedUserIds.push(userId);
  });
  getEventBatcher(context).addAudienceChange(roomId);
}

/** Puts the member out if the block is with the room's owner. */
async function applyBlock(context: ServerContext, userId: string): Promise<void> {
  context.realtime.emitToUsers([userId], roomEvents.directoryChanged, {});
  const participant = await findParticipant(context.db, userId);
  if (!participant) return;

  const { roomId } = participant;
  const presence = await findPresence(context.db, roomId, userId);
  if (!presence?.isRoomVisible) return departRoom(context, { roomId, userId, reason: 'removed' });
  await publishBlocks(context, roomId, [userId]);
  getEventBatcher(context).addAudienceChange(roomId);
}

async function unseatUser(context: ServerContext, userId: string): Promise<void> {
  const participant = await findParticipant(context.db, userId);
  if (!participant) return;
  const { roomId } = participant;
  await changeRoom(context, { roomId, userId }, async change => {
    const presence = await findPresence(change.transaction, roomId, userId);
    if (presence?.participant) await assignSeat(change, userId, null);
  });
}

async function removeDeletedUser(context: ServerContext, userId: string): Promise<void> {
  for (const roomId of await listLiveVoiceRoomIds(context.db, { ownerId: userId }))
    await endRoom(context, roomId);
  const participant = await findParticipant(context.db, userId);
  if (participant)
    await departRoom(context, { roomId: participant.roomId, userId, reason: 'removed' });
  await retractMessages(context, userId);
}

export function registerAccountListeners(context: ServerContext): void {
  const { domainEvents } = context;
  domainEvents.on('accountChanged', ({ userId }) => refreshUser(context, userId));
  domainEvents.on('userSuspended', ({ userId }) => unseatUser(context, userId));
  domainEvents.on('accountDeleted', ({ userId }) => removeDeletedUser(context, userId));
  domainEvents.on('blockChanged', async ({ blockerId, blockedId }) => {
    await applyBlock(context, blockedId);
    await applyBlock(context, blockerId);
  });
}
