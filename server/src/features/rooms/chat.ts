import { roomEvents, SLOW_MODE_INTERVAL_MS, type Page, type RoomMessage } from '@diwan/contract';

import {
  AppError,
  buildPage,
  getUserChannel,
  runIdempotently,
  type Connection,
  type Database,
  type ServerContext,
} from '../../core';
import { listBlockedUserIds } from '../users';
import { getRoomChannel } from './channels';
import { assertInRoom, getPresence, getTarget } from './guards';
import { lockRoom } from './repositories/locks';
import {
  insertMessage,
  listMessageRows,
  listVisibleMessages,
  updateMessage,
  type MessageRow,
} from './repositories/messages';
import { findPresence, type Presence } from './repositories/participants';

/** Clients hold only recent lines, and fetch older ones through the visibility predicate. */
const RETRACTED_MESSAGE_COUNT = 200;

function createMessageNotFoundError(messageId: string): AppError {
  return new AppError('NOT_FOUND', `Message ${messageId} does not exist`);
}

/** A regional room's chat is public. A voice room's chat is for its participants. */
async function getChatPresence(
  db: Database,
  roomId: string,
  userId: string,
  connection?: Connection,
): Promise<Presence> {
  const presence = await getPresence(db, roomId, userId);
  if (presence.roomKind === 'voice') assertInRoom(presence, connection);
  return presence;
}

async function assertSlowModeElapsed(db: Database, author: Presence, now: Date): Promise<void> {
  const filter = { roomId: author.roomId, authorId: author.userId };
  const [lastMessage] = await listMessageRows(db, filter, 1);
  if (!lastMessage) return;
  const remainingMs = lastMessage.createdAt.getTime() + SLOW_MODE_INTERVAL_MS - now.getTime();
  if (remainingMs <= 0) return;
  const message = `Slow mode allows one message in ${SLOW_MODE_INTERVAL_MS} ms`;
  throw new AppError('SLOW_MODE', message, remainingMs);
}

async function publishMessage(
  context: ServerContext,
  message: RoomMessage,
  version: number,
): Promise<void> {
  const { roomId } = message;
  const blockedUserIds = await listBlockedUserIds(context.db, message.author.id);
  context.realtime.emit(
    getRoomChannel(roomId),
    roomEvents.messageNew,
    { roomId, version, message },
    blockedUserIds.map(getUserChannel),
  );
}

function publishDeletion(
  context: ServerContext,
  { id: messageId, roomId, version }: MessageRow,
  exceptChannels?: string[],
): void {
  const payload = { roomId, version, messageId };
  context.realtime.emit(getRoomChannel(roomId), roomEvents.messageDeleted, payload, exceptChannels);
}

export async function sendMessage(
  context: ServerContext,
  { roomId, text, idempotencyKey }: { roomId: string; text: string; idempotencyKey: string },
  connection: Connection,
): Promise<RoomMessage> {
  const { userId } = connection;
  let version = 0;
  const { resourceId: messageId, isReplay } = await runIdempotently(
    context,
    { userId, operation: 'roomMessage.send', idempotencyKey },
    async (transaction, id) => {
      // No line lands after the purge of an ended room, and none slips past slow mode in parallel.
      await lockRoom(transaction, { roomId, mode: 'shared', userId });
      const author = await getChatPresence(transaction, roomId, userId, connection);
      const createdAt = context.clock.getNow();
      if (author.roomKind === 'regional')
        await assertSlowModeElapsed(transaction, author, createdAt);
      await insertMessage(transaction, { id, roomId, authorId: userId, text, createdAt });
      version = author.version;
    },
  );

  const [message] = await listVisibleMessages(context.db, userId, { messageId });
  if (!message) throw createMessageNotFoundError(messageId);
  if (!isReplay) await publishMessage(context, message, version);
  return message;
}

export async function deleteMessage(
  context: ServerContext,
  { roomId, messageId }: { roomId: string; messageId: string },
  connection: Connection,
): Promise<void> {
  const { db } = context;
  const actor = await getChatPresence(db, roomId, connection.userId, connection);
  const [row] = await listMessageRows(db, { roomId, messageId }, 1);
  if (!row) throw createMessageNotFoundError(messageId);
  if (row.authorId !== actor.userId) await getTarget(db, actor, row.authorId);

  await updateMessage(db, messageId, { deleted: true, text: '' });
  publishDeletion(context, row);
}

export async function listMessages(
  context: ServerContext,
  viewerId: string,
  roomId: string,
  cursor: string | undefined,
): Promise<Page<RoomMessage>> {
  await getChatPresence(context.db, roomId, viewerId);
  const messages = await listVisibleMessages(context.db, viewerId, { roomId, beforeId: cursor });
  return buildPage(messages, message => message.id);
}

/** Hides a line from everyone but its author, or shows it again. Does nothing for a purged line. */
export async function setRoomMessageHidden(
  context: ServerContext,
  messageId: string,
  isHidden: boolean,
): Promise<void> {
  const [row] = await listMessageRows(context.db, { messageId }, 1);
  if (!row || row.hidden === isHidden) return;

  await updateMessage(context.db, messageId, { hidden: isHidden });
  if (isHidden) return publishDeletion(context, row, [getUserChannel(row.authorId)]);
  const [message] = await listVisibleMessages(context.db, row.authorId, { messageId });
  if (message) await publishMessage(context, message, row.version);
}

/** Takes the lines of a deleted account off the screens that show them. */
export async function retractMessages(context: ServerContext, authorId: string): Promise<void> {
  const rows = await listMessageRows(context.db, { authorId }, RETRACTED_MESSAGE_COUNT);
  for (const row of rows) publishDeletion(context, row);
}

/** A line that `viewerId` can see, or could see by entering its room. */
export async function findReportableRoomMessage(
  context: ServerContext,
  viewerId: string,
  messageId: string,
): Promise<(RoomMessage & { authorId: string }) | undefined> {
  const [message] = await listVisibleMessages(context.db, viewerId, { messageId });
  if (!message) return undefined;

  const presence = await findPresence(context.db, message.roomId, viewerId);
  const isReadable = presence?.roomKind === 'regional' || presence?.isRoomVisible;
  return isReadable ? { ...message, authorId: message.author.id } : undefined;
}
