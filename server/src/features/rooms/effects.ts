import { roomEvents, type Reaction, type RoomEffect } from '@diwan/contract';

import type { Connection, ServerContext } from '../../core';
import { getRoomChannel } from './channels';
import { getEventBatcher } from './EventBatcher';
import { assertHost, getActor } from './guards';

export async function sendReaction(
  context: ServerContext,
  { roomId, reaction }: { roomId: string; reaction: Reaction },
  connection: Connection,
): Promise<void> {
  const { version, participant } = await getActor(context.db, roomId, connection);
  const { seatIndex } = participant;
  getEventBatcher(context).addReaction(roomId, version, { reaction, seatIndex });
}

export async function triggerEffect(
  context: ServerContext,
  { roomId, effect }: { roomId: string; effect: RoomEffect },
  connection: Connection,
): Promise<void> {
  const actor = await getActor(context.db, roomId, connection);
  assertHost(actor);
  const payload = { roomId, version: actor.version, effect };
  context.realtime.emit(getRoomChannel(roomId), roomEvents.effectTriggered, payload);
}
