import {
  canModerateRoom,
  getRoomRole,
  PAGE_SIZE,
  roomEvents,
  type Entrance,
  type RateLimit,
  type RoomSnapshot,
} from '@diwan/contract';

import { AppError, createId, type Connection, type ServerContext } from '../../core';
import { changePresence } from './changeRoom';
import { getRoomChannel } from './channels';
import { getEventBatcher } from './EventBatcher';
import {
  assertCanEnter,
  createNotInRoomError,
  createRoomEndedError,
  createRoomNotFoundError,
} from './guards';
import { departRoom } from './leaving';
import { publishBlocks } from './publishChange';
import { findViewerSnapshot } from './repositories/audience';
import { clearInvitation } from './repositories/memberships';
import { listVisibleMessages } from './repositories/messages';
import {
  insertParticipant,
  updateParticipant,
  type Participant,
  type Presence,
} from './repositories/participants';
import { updateRoom } from './repositories/rooms';
import { findRoomState } from './repositories/roomState';
import type { RoomChange } from './RoomChange';

const ENTRANCE_RATE_LIMIT: RateLimit = { name: 'roomEntrance', points: 2, durationSeconds: 60 };

interface JoinRequest {
  roomId: string;
  isRejoin: boolean;
  connection: Connection;
}

type Attachment = Pick<Participant, 'sessionId' | 'socketId' | 'nodeId' | 'disconnectedAt'>;

async function addParticipant(
  { transaction, roomId }: RoomChange,
  presence: Presence,
  attachment: Attachment,
): Promise<void> {
  const { userId } = presence;
  const isOwnersFirstJoin = presence.role === 'owner' && !presence.hasOwnerJoined;
  const seatIndex = isOwnersFirstJoin && presence.status === 'active' ? 0 : null;
  const entryId = createId();
  await insertParticipant(transaction, { ...attachment, roomId, userId, entryId, seatIndex });
  if (isOwnersFirstJoin) await updateRoom(transaction, roomId, { hasOwnerJoined: true });
  if (presence.hasInvitation) await clearInvitation(transaction, roomId, userId);
}

async function moveParticipantToSocket(
  change: RoomChange,
  { userId, socketId, sessionId }: Participant,
  attachment: Attachment,
  isRejoin: boolean,
): Promise<void> {
  // Only a reconnect of the same device finds its microphone and camera as it left them.
  const isResumed = isRejoin && sessionId === attachment.sessionId;
  const media = isResumed ? {} : { isSelfMuted: true, isCameraOn: false };
  await updateParticipant(change.transaction, userId, { ...attachment, ...media });
  if (socketId)
    change.detachments.push({ userId, socketId, reason: isResumed ? undefined : 'replaced' });
}

/** Makes `connection` the member's socket in the room. Resolves to whether the member is new to it. */
async function attachConnection(context: ServerContext, request: JoinRequest): Promise<boolean> {
  const { roomId, isRejoin } = request;
  const { userId, sessionId, socket } = request.connection;
  const { nodeId } = context.realtime;
  const attachment = { sessionId, socketId: socket.id, nodeId, disconnectedAt: null };

  const previous = await changePresence(context, { roomId, userId }, async (change, presence) => {
    if (!presence) throw createRoomNotFoundError(roomId);
    assertCanEnter(presence);
    const current = presence.participant ?? presence.otherParticipant;
    if (isRejoin && current?.socketId && current.sessionId !== sessionId) {
      const exit = { roomId, version: presence.version, reason: 'replaced' } as const;
      context.realtime.emit(socket.id, roomEvents.exited, exit);
      throw createNotInRoomError(roomId);
    }
    if (!current) await addParticipant(change, presence, attachment);
    else if (current.roomId === roomId && current.socketId !== socket.id)
      await moveParticipantToSocket(change, current, attachment, isRejoin);
    return current;
  });
  if (!previous || previous.roomId === roomId) return !previous;

  // The member leaves the other room only now that this one is known to admit them.
  await departRoom(context, {
    roomId: previous.roomId,
    userId,
    reason: 'replaced',
    callerSocketId: socket.id,
  });
  return attachConnection(context, request);
}

async function announceEntrance(
  context: ServerContext,
  roomId: string,
  entrance: Entrance,
): Promise<void> {
  try {
    await context.rateLimiter.consume(ENTRANCE_RATE_LIMIT, `${roomId}:${entrance.user.id}`);
    getEventBatcher(context).addAudienceChange(roomId, entrance);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
  }
}

export async function joinRoom(
  context: ServerContext,
  request: JoinRequest,
): Promise<RoomSnapshot> {
  const { db } = context;
  const { roomId, isRejoin } = request;
  const { userId, socket } = request.connection;

  // A join that waited in a queue must not take the room back from the client's next socket.
  if (socket.disconnected) throw createNotInRoomError(roomId);

  const isNew = await attachConnection(context, request);
  getEventBatcher(context).addAudienceChange(roomId);
  // Subscribing before the reads means that no event falls between the snapshot and the stream.
  void socket.join(getRoomChannel(roomId));

  const [state, own, messages] = await Promise.all([
    findRoomState(db, roomId),
    findViewerSnapshot(db, { roomId, userId, socketId: socket.id }),
    listVisibleMessages(db, userId, { roomId }),
  ]);
  if (!state || !own) {
    void socket.leave(getRoomChannel(roomId));
    throw state ? createNotInRoomError(roomId) : createRoomEndedError(roomId);
  }

  const { viewer, blockedUserIds, listenerCount, entrance } = own;
  // The event alone would tell its recipients that a hidden listener has arrived.
  if (entrance) await publishBlocks(context, roomId, blockedUserIds);
  if (isNew && !isRejoin && entrance) await announceEntrance(context, roomId, entrance);

  const { version, details, seats, watchState } = state;
  const listenerPreview = own.listenerPreview.filter(user => !blockedUserIds.includes(user.id));
  return {
    version,
    details,
    seats,
    watchState,
    audience: { listenerCount, listenerPreview },
    viewer,
    seatRequests: canModerateRoom(getRoomRole(details, userId)) ? state.seatRequests : [],
    messages: messages.slice(0, PAGE_SIZE).reverse(),
    blockedUserIds,
  };
}
