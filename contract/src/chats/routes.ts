import { z } from 'zod';

import {
  createPageSchema,
  defineEvent,
  defineRoute,
  idSchema,
  pageQuerySchema,
  timestampSchema,
  type RateLimit,
} from '../core';
import {
  conversationSchema,
  directMessageSchema,
  newDirectMessageSchema,
  type Conversation,
  type DirectMessage,
} from './schemas';

export const MAX_LISTED_DELETIONS = 500;

export const NEW_CONVERSATION_RATE_LIMIT: RateLimit = {
  name: 'newConversation',
  points: 100,
  durationSeconds: 86_400,
};

const conversationParamsSchema = z.object({ conversationId: idSchema });

export const chatRoutes = {
  /** Latest activity first. */
  listConversations: defineRoute({
    method: 'GET',
    path: '/conversations',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(conversationSchema),
  }),
  /** With `peerId`, this also describes a conversation that has no message yet. */
  getConversation: defineRoute({
    method: 'GET',
    path: '/conversations/:conversationId',
    access: 'member',
    params: conversationParamsSchema,
    query: z.object({ peerId: idSchema.optional() }),
    response: conversationSchema,
  }),
  countUnread: defineRoute({
    method: 'GET',
    path: '/me/unread-conversations',
    access: 'member',
    response: z.object({ unreadConversationCount: z.int() }),
  }),
  markRead: defineRoute({
    method: 'PUT',
    path: '/conversations/:conversationId/read',
    access: 'member',
    params: conversationParamsSchema,
    body: z.object({ sequence: z.int32().positive() }),
  }),
  /** Newest first. Empty for a conversation that does not exist or is not the caller's. */
  listMessages: defineRoute({
    method: 'GET',
    path: '/conversations/:conversationId/messages',
    access: 'member',
    params: conversationParamsSchema,
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,9}$/)
        .optional(),
    }),
    response: createPageSchema(directMessageSchema),
  }),
  sendMessage: defineRoute({
    method: 'POST',
    path: '/direct-messages',
    access: 'activeMember',
    body: newDirectMessageSchema,
    response: directMessageSchema,
    rateLimit: { name: 'directMessage', points: 240, durationSeconds: 60 },
  }),
  deleteMessage: defineRoute({
    method: 'DELETE',
    path: '/conversations/:conversationId/messages/:messageId',
    access: 'member',
    params: conversationParamsSchema.extend({ messageId: idSchema }),
  }),
  /** For a device that was offline. Pass the previous response's `nextSince` as `since`. */
  listDeletions: defineRoute({
    method: 'GET',
    path: '/direct-messages/deletions',
    access: 'member',
    query: z.object({ since: timestampSchema.optional() }),
    response: z.object({
      deletions: z.array(z.object({ conversationId: idSchema, messageId: idSchema })),
      /** False past `MAX_LISTED_DELETIONS`: the device must then drop every cached message. */
      isComplete: z.boolean(),
      nextSince: timestampSchema,
    }),
  }),
};

export interface MessageDeletion {
  conversationId: string;
  messageId: string;
}

export const chatEvents = {
  messageNew: defineEvent<{ conversationId: string; message: DirectMessage }>('directMessage.new'),
  messageDeleted: defineEvent<MessageDeletion>('directMessage.deleted'),
  conversationUpdated: defineEvent<{ conversation: Conversation; unreadConversationCount: number }>(
    'conversation.updated',
  ),
  /** A contact replaced their key, deleted their account or erased their messages. */
  conversationsInvalidated: defineEvent<Record<string, never>>('conversations.invalidated'),
};
