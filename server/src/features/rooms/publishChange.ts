import { isDeepStrictEqual } from 'node:util';

import { roomEvents, type Seat, type UserSummary } from '@diwan/contract';

import type { ServerContext } from '../../core';
import { listBlockedUserIds } from '../users';
import { getRoomChannel } from './channels';
import { getEventBatcher } from './EventBatcher';
import { buildMediaState } from './mediaState';
import { listViewers, type ViewerRow } from './repositories/audience';
import type { RoomState } from './repositories/roomState';
import type { RoomChange } from './RoomChange';

export interface StateDifference {
  hasNewDetails: boolean;
  changedSeats: Seat[];
  hasNewWatchState: boolean;
  hasNewSeatRequests: boolean;
  /** The version after the events for this difference. */
  version: number;
}

export function compareStates(
  before: RoomState,
  after: RoomState,
  changedUserIds: string[],
): StateDifference {
  const isChangedUser = (user?: UserSummary): boolean => changedUserIds.includes(user?.id ?? '');
  const hasNewDetails =
    !isDeepStrictEqual(before.details, after.details) || isChangedUser(after.details.owner);
  const changedSeats = after.seats.filter(
    seat => !isDeepStrictEqual(before.seats[seat.index], seat) || isChangedUser(seat.speaker?.user),
  );
  const hasNewWatchState = !isDeepStrictEqual(before.watchState, after.watchState);
  const hasNewSeatRequests =
    !isDeepStrictEqual(before.seatRequests, after.seatRequests) ||
    after.seatRequests.some(isChangedUser);
  const eventCount = [hasNewDetails, changedSeats.length > 0, hasNewWatchState].filter(
    Boolean,
  ).length;
  return {
    hasNewDetails,
    changedSeats,
    hasNewWatchState,
    hasNewSeatRequests,
    version: before.version + eventCount,
  };
}

/** The change is committed, so a failing listener is logged and the command still succeeds. */
export async function waitForListeners(
  context: ServerContext,
  emissions: Promise<void>[],
): Promise<void> {
  for (const result of await Promise.allSettled(emissions)) {
    if (result.status === 'rejected')
      context.logger.error({ err: result.reason }, 'room event listener failed');
  }
}

/** Runs before any other event of the change, so that a removed member receives none of them. */
export function publishDetachments(
  context: ServerContext,
  { roomId, detachments }: RoomChange,
  version: number,
): Promise<void>[] {
  return detachments.map(({ userId, socketId, reason }) => {
    getEventBatcher(context).addAudienceChange(roomId);
    context.realtime.removeFromChannel(socketId, getRoomChannel(roomId));
    if (reason) context.realtime.emit(socketId, roomEvents.exited, { roomId, version, reason });
    return context.domainEvents.emit('roomSocketDetached', { roomId, userId, socketId });
  });
}

export function publishEnd(context: ServerContext, roomId: string, version: number): Promise<void> {
  const channel = getRoomChannel(roomId);
  context.realtime.emit(channel, roomEvents.exited, { roomId, version, reason: 'ended' });
  context.realtime.closeChannel(channel);
  getEventBatcher(context).addDirectoryChange();
  return context.domainEvents.emit('roomEnded', { roomId });
}

function listHostSocketIds(state: RoomState): string[] {
  return state.hosts.flatMap(host => host.socketId ?? []);
}

function listSpeakerIds(state: RoomState): string[] {
  return state.speakers.map(speaker => speaker.user.id);
}

export interface LiveOutcome {
  before: RoomState;
  after: RoomState;
  difference: StateDifference;
  changedViewers: ViewerRow[];
}

function publishVersionedEvents(
  { realtime }: ServerContext,
  { before, after, difference }: LiveOutcome,
): void {
  const { details, watchState } = after;
  const roomId = details.id;
  const channel = getRoomChannel(roomId);
  let { version } = before;
  if (difference.hasNewDetails)
    realtime.emit(channel, roomEvents.updated, { roomId, version: ++version, details });
  if (difference.changedSeats.length > 0) {
    const seats = difference.changedSeats;
    realtime.emit(channel, roomEvents.seatUpdated, { roomId, version: ++version, seats });
  }
  if (difference.hasNewWatchState)
    realtime.emit(channel, roomEvents.watchUpdated, { roomId, version: ++version, watchState });
}

function publishPrivateEvents(
  { realtime }: ServerContext,
  { before, after, difference, changedViewers }: LiveOutcome,
): void {
  const event = { roomId: after.details.id, version: difference.version };
  for (const { socketId, viewer } of changedViewers)
    realtime.emit(socketId, roomEvents.viewerUpdated, { ...event, viewer });

  const informedSocketIds = difference.hasNewSeatRequests ? [] : listHostSocketIds(before);
  realtime.emit(
    listHostSocketIds(after).filter(socketId => !informedSocketIds.includes(socketId)),
    roomEvents.seatRequestsUpdated,
    { ...event, seatRequests: after.seatRequests },
  );
}

/** Tells each of `userIds` which participants their device must silence. */
export async function publishBlocks(
  context: ServerContext,
  roomId: string,
  userIds: readonly string[],
): Promise<void> {
  const viewers = await listViewers(context.db, roomId, userIds);
  for (const { socketId, version, blockedUserIds } of viewers)
    context.realtime.emit(socketId, roomEvents.blocksUpdated, { roomId, version, blockedUserIds });
}

/** A hidden listener is in no `blockedUserIds` until they take a seat. */
export async function publishBlocksOfNewSpeakers(
  context: ServerContext,
  { before, after }: LiveOutcome,
): Promise<void> {
  const previousIds = listSpeakerIds(before);
  for (const userId of listSpeakerIds(after).filter(id => !previousIds.includes(id)))
    await publishBlocks(context, after.details.id, await listBlockedUserIds(context.db, userId));
}

export async function publishLiveOutcome(
  context: ServerContext,
  outcome: LiveOutcome,
): Promise<void> {
  const { before, after, difference } = outcome;
  const roomId = after.details.id;
  publishVersionedEvents(context, outcome);
  publishPrivateEvents(context, outcome);

  const batcher = getEventBatcher(context);
  if (difference.hasNewDetails) batcher.addDirectoryChange();
  if (!isDeepStrictEqual(listSpeakerIds(before), listSpeakerIds(after)))
    batcher.addAudienceChange(roomId);
  if (!isDeepStrictEqual(buildMediaState(before), buildMediaState(after)))
    await context.domainEvents.emit('roomMediaChanged', { roomId });
}
