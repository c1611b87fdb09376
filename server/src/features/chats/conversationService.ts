import { createHash } from 'node:crypto';

import { chatEvents, deriveConversationId, type Conversation, type Page } from '@diwan/contract';

import { AppError, buildPage, type ServerContext } from '../../core';
import {
  advanceReadSequence,
  countUnreadConversations,
  findConversation,
  findPeerWithoutHistory,
  listConversations,
  listPeerIds,
} from './repositories/conversations';

export function getConversationId(firstUserId: string, secondUserId: string): string {
  return deriveConversationId([firstUserId, secondUserId], text =>
    createHash('blake2b512').update(text).digest('hex'),
  );
}

export async function getConversationPage(
  context: ServerContext,
  viewerId: string,
  cursor: string | undefined,
): Promise<Page<Conversation>> {
  const page = buildPage(
    await listConversations(context.db, viewerId, cursor),
    row => row.activityId,
  );
  return { ...page, items: page.items.map(row => row.conversation) };
}

/** Stores nothing, so opening a chat without writing leaves no trace. */
export async function getConversation(
  context: ServerContext,
  viewerId: string,
  conversationId: string,
  peerId: string | undefined,
): Promise<Conversation> {
  const conversation = await findConversation(context.db, viewerId, conversationId);
  if (conversation) return conversation;

  const isOwnConversation =
    peerId !== undefined &&
    peerId !== viewerId &&
    getConversationId(viewerId, peerId) === conversationId;
  const peer = isOwnConversation && (await findPeerWithoutHistory(context.db, viewerId, peerId));
  if (!peer) throw new AppError('NOT_FOUND', `Conversation ${conversationId} does not exist`);
  return { id: conversationId, peer, lastMessage: null, unreadCount: 0 };
}

/** Sends each of `userIds` their own view of the conversation. Call after the commit. */
export async function publishConversation(
  context: ServerContext,
  conversationId: string,
  userIds: string[],
): Promise<void> {
  await Promise.all(
    userIds.map(async userId => {
      const conversation = await findConversation(context.db, userId, conversationId);
      if (!conversation) return;
      context.realtime.emitToUsers([userId], chatEvents.conversationUpdated, {
        conversation,
        unreadConversationCount: await countUnreadConversations(context.db, userId),
      });
    }),
  );
}

/** Makes everyone who has a conversation with `userId` fetch their conversations again. */
export async function invalidatePeerConversations(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const peerIds = await listPeerIds(context.db, userId);
  context.realtime.emitToUsers(peerIds, chatEvents.conversationsInvalidated, {});
}

/** Only the reader's own devices learn of it: there are no read receipts. */
export async function markConversationRead(
  context: ServerContext,
  userId: string,
  conversationId: string,
  sequence: number,
): Promise<void> {
  await advanceReadSequence(context.db, userId, conversationId, sequence);
  await publishConversation(context, conversationId, [userId]);
}
