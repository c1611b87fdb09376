import {
  chatEvents,
  MAX_LISTED_DELETIONS,
  NEW_CONVERSATION_RATE_LIMIT,
  type chatRoutes,
  type DirectMessage,
  type MessageDeletion,
  type NewDirectMessage,
  type Page,
  type ResponseOf,
} from '@diwan/contract';

import { AppError, buildPage, type Database, type ServerContext } from '../../core';
import { attachMedia, deleteMedia } from '../media';
import { isFollowing } from '../people';
import { getAccount } from '../users';
import { getConversationId, publishConversation } from './conversationService';
import {
  allocateSequence,
  listMemberIds,
  lockConversation,
  lockVisibleRecipient,
} from './repositories/conversations';
import {
  findMessage,
  insertMessage,
  listDeletionsSince,
  listMessages,
  tombstoneMessages,
} from './repositories/messages';

/** Covers a deletion that has its timestamp but commits after the list is read. */
const DELETION_OVERLAP_MS = 5 * 60_000;

/** A block and a `dmPolicy` give the same error, so the sender cannot tell them apart. */
async function assertMessageAccepted(
  transaction: Database,
  senderId: string,
  { recipientId, senderKeyId, recipientKeyId }: NewDirectMessage,
): Promise<void> {
  const recipient = await lockVisibleRecipient(transaction, senderId, recipientId);
  const isAccepted =
    recipient?.dmPolicy === 'everyone' ||
    (recipient?.dmPolicy === 'followed' && (await isFollowing(transaction, recipientId, senderId)));
  if (!isAccepted || recipientId === senderId) {
    throw new AppError('MESSAGES_NOT_ACCEPTED', 'recipientId does not accept this message');
  }
  if (recipient.publicKey !== recipientKeyId) {
    throw new AppError(
      'RECIPIENT_KEY_CHANGED',
      "recipientKeyId is not the recipient's current key",
    );
  }
  const { profile } = await getAccount(transaction, senderId);
  if (profile?.publicKey !== senderKeyId) {
    throw new AppError('SENDER_KEY_CHANGED', "senderKeyId is not the sender's current key");
  }
}

async function publishNewMessage(
  context: ServerContext,
  { senderId, recipientId }: { senderId: string; recipientId: string },
  conversationId: string,
  message: DirectMessage,
): Promise<void> {
  context.realtime.emitToUsers([senderId], chatEvents.messageNew, { conversationId, message });
  context.realtime.emitToUsers([recipientId], chatEvents.messageNew, {
    conversationId,
    message: { ...message, isOwn: false },
  });
  context.pushSender
    .send(recipientId, { type: 'directMessage', resourceId: conversationId })
    .catch(error => context.logger.warn({ err: error }, 'direct message push failed'));
  await publishConversation(context, conversationId, [senderId, recipientId]);
}

/** A retry with the same `id` returns the stored message, or its tombstone. */
export async function sendMessage(
  context: ServerContext,
  senderId: string,
  newMessage: NewDirectMessage,
): Promise<DirectMessage> {
  const { recipientId, ...fields } = newMessage;
  const conversationId = getConversationId(senderId, recipientId);

  const { message, isReplay } = await context.db.transaction().execute(async transaction => {
    await lockConversation(transaction, conversationId);
    const storedMessage = await findMessage(transaction, senderId, conversationId, fields.id);
    if (storedMessage?.isOwn) return { message: storedMessage, isReplay: true };
    if (storedMessage) throw new AppError('INVALID_INPUT', `Message id ${fields.id} is in use`);

    await assertMessageAccepted(transaction, senderId, newMessage);
    const mediaIds = fields.mediaId ? [fields.mediaId] : [];
    await attachMedia(transaction, { ownerId: senderId, purpose: 'chat', mediaIds });

    const sentAt = context.clock.getNow();
    const memberIds = [senderId, recipientId];
    const sequence = await allocateSequence(transaction, conversationId, memberIds, sentAt);
    if (sequence === 1) await context.rateLimiter.consume(NEW_CONVERSATION_RATE_LIMIT, senderId);
    const row = { ...fields, conversationId, sequence, senderId, sentAt };
    return { message: await insertMessage(transaction, senderId, row), isReplay: false };
  });

  if (!isReplay)
    await publishNewMessage(context, { senderId, recipientId }, conversationId, message);
  return message;
}

export async function getMessagePage(
  context: ServerContext,
  viewerId: string,
  conversationId: string,
  cursor: string | undefined,
): Promise<Page<DirectMessage>> {
  const beforeSequence = cursor === undefined ? undefined : Number(cursor);
  const messages = await listMessages(context.db, viewerId, conversationId, beforeSequence);
  return buildPage(messages, message => String(message.sequence));
}

/** Delete for everyone. Only the sender may, and a block does not prevent it. */
export async function deleteMessage(
  context: ServerContext,
  userId: string,
  { conversationId, messageId }: MessageDeletion,
): Promise<void> {
  const message = await findMessage(context.db, userId, conversationId, messageId);
  if (!message) throw new AppError('NOT_FOUND', `Message ${messageId} does not exist`);
  if (!message.isOwn) throw new AppError('FORBIDDEN', 'Only the sender can delete a message');

  const deletion = { conversationId, messageId };
  await context.db.transaction().execute(async transaction => {
    const mediaIds = await tombstoneMessages(transaction, userId, context.clock.getNow(), deletion);
    await deleteMedia(transaction, mediaIds);
  });
  const memberIds = await listMemberIds(context.db, conversationId);
  context.realtime.emitToUsers(memberIds, chatEvents.messageDeleted, deletion);
  await publishConversation(context, conversationId, memberIds);
}

export async function getDeletions(
  context: ServerContext,
  viewerId: string,
  since: string | undefined,
): Promise<ResponseOf<typeof chatRoutes.listDeletions>> {
  const nextSince = new Date(context.clock.getNow().getTime() - DELETION_OVERLAP_MS).toISOString();
  const deletions = await listDeletionsSince(context.db, viewerId, new Date(since ?? 0));
  const isComplete = deletions.length <= MAX_LISTED_DELETIONS;
  return { deletions: isComplete ? deletions : [], isComplete, nextSince };
}
