import type { Connection, Database, ServerContext } from '../../core';
import { createRoomEndedError, getActor, type Actor } from './guards';
import {
  compareStates,
  publishBlocksOfNewSpeakers,
  publishDetachments,
  publishEnd,
  publishLiveOutcome,
  waitForListeners,
  type LiveOutcome,
} from './publishChange';
import { listViewers } from './repositories/audience';
import { lockRoom } from './repositories/locks';
import { findPresence, type Presence } from './repositories/participants';
import { updateRoom } from './repositories/rooms';
import { findRoomState, type RoomState } from './repositories/roomState';
import type { RoomChange } from './RoomChange';
import { runInOrder } from './runInOrder';

interface ChangeScope {
  roomId: string;
  /** The member whose presence changes. */
  userId?: string;
  /** When the cause occurred, if that was before now. */
  occurredAt?: Date;
}

function createChange(
  context: ServerContext,
  transaction: Database,
  { roomId, occurredAt = context.clock.getNow() }: ChangeScope,
): RoomChange {
  return {
    transaction,
    roomId,
    now: occurredAt,
    detachments: [],
    changedViewerIds: [],
    changedUserIds: [],
  };
}

/** Stores what follows from the new state. Resolves to undefined when the change ended the room. */
async function finishChange(
  change: RoomChange,
  before: RoomState,
): Promise<LiveOutcome | undefined> {
  const { transaction, roomId } = change;
  const after = await findRoomState(transaction, roomId);
  if (!after) return undefined;

  const difference = compareStates(before, after, change.changedUserIds);
  const isHosted = after.hosts.some(host => host.socketId !== null);
  await updateRoom(transaction, roomId, {
    version: difference.version,
    unhostedSince: isHosted ? null : (after.unhostedSince ?? change.now),
  });
  const changedViewers = await listViewers(transaction, roomId, change.changedViewerIds);
  return { before, after, difference, changedViewers };
}

/**
 * Runs `apply` under the room's exclusive lock. After the commit, it sends the events for whatever
 * changed and waits for the SFU. Resolves to false, without calling `apply`, unless the room is live.
 */
export async function changeRoom(
  context: ServerContext,
  scope: ChangeScope,
  apply: (change: RoomChange, state: RoomState) => Promise<void>,
): Promise<boolean> {
  const result = await context.db.transaction().execute(async transaction => {
    await lockRoom(transaction, { ...scope, mode: 'exclusive' });
    const before = await findRoomState(transaction, scope.roomId);
    if (!before) return undefined;

    const change = createChange(context, transaction, scope);
    await apply(change, before);
    return { change, version: before.version, outcome: await finishChange(change, before) };
  });
  if (!result) return false;

  const { change, version, outcome } = result;
  await waitForListeners(context, [
    ...publishDetachments(context, change, version),
    ...(outcome
      ? [publishLiveOutcome(context, outcome), publishBlocksOfNewSpeakers(context, outcome)]
      : [publishEnd(context, scope.roomId, version)]),
  ]);
  return true;
}

export interface RoomCommand extends RoomChange {
  actor: Actor;
  /** The state before the command. */
  state: RoomState;
}

/**
 * `changeRoom` for a command, whose caller must be in the room on `connection`. One socket's commands
 * run in order: in parallel, a quick unmute and mute could swap and leave the microphone open.
 */
export function runRoomCommand(
  context: ServerContext,
  roomId: string,
  connection: Connection,
  apply: (command: RoomCommand) => Promise<void>,
): Promise<void> {
  async function commitCommand(): Promise<void> {
    const isLive = await changeRoom(context, { roomId }, async (change, state) => {
      const actor = await getActor(change.transaction, roomId, connection);
      await apply({ ...change, actor, state });
    });
    if (!isLive) throw createRoomEndedError(roomId);
  }

  return runInOrder(connection.socket.id, async () => {
    const { role, participant } = await getActor(context.db, roomId, connection);
    // Listeners wait here instead of at the lock, so that a thousand raised hands neither fill
    // the connection pool nor stand in front of a host's or a speaker's command.
    const isListener = role === 'attendee' && participant.seatIndex === null;
    return isListener ? runInOrder(roomId, commitCommand) : commitCommand();
  });
}

function isInSharedState({ role, roomState, participant }: Presence): boolean {
  const hasSeatOrRequest =
    participant && (participant.seatIndex ?? participant.seatRequestId) !== null;
  return roomState === 'live' && (role !== 'attendee' || Boolean(hasSeatOrRequest));
}

/**
 * For a member who comes or goes. A plain listener is no part of the shared state, so `apply` runs
 * under the shared lock and without `state`, in parallel with other listeners. A host, a speaker or
 * a member in the queue goes through `changeRoom`. `presence` is undefined for an unknown id.
 */
export async function changePresence<Result>(
  context: ServerContext,
  scope: ChangeScope & { userId: string },
  apply: (change: RoomChange, presence: Presence | undefined, state?: RoomState) => Promise<Result>,
): Promise<Result> {
  const { roomId, userId } = scope;
  const listenerChange = await context.db.transaction().execute(async transaction => {
    await lockRoom(transaction, { ...scope, mode: 'shared' });
    const presence = await findPresence(transaction, roomId, userId);
    if (presence && isInSharedState(presence)) return undefined;

    const change = createChange(context, transaction, scope);
    return { change, version: presence?.version ?? 0, result: await apply(change, presence) };
  });
  if (listenerChange) {
    const { change, version, result } = listenerChange;
    await waitForListeners(context, publishDetachments(context, change, version));
    return result;
  }

  let result!: Result;
  const isLive = await changeRoom(context, scope, async (change, state) => {
    result = await apply(change, await findPresence(change.transaction, roomId, userId), state);
  });
  // The room ended between the two transactions, so the repeat takes the shared path.
  return isLive ? result : changePresence(context, scope, apply);
}
