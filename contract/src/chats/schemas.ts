import { z } from 'zod';

import { idSchema, timestampSchema } from '../core';
import { publicKeySchema, userSummarySchema } from '../users';

export const DIRECT_MESSAGE_MAX_LENGTH = 4000;
export const VOICE_MESSAGE_MAX_DURATION_MS = 5 * 60_000;
/** Holds the envelope of the longest text at four bytes per code point, in base64. */
const MAX_CIPHERTEXT_LENGTH = 24_000;

/** A key's id is its public key, so a message stays readable after the other account is erased. */
export const keyIdSchema = publicKeySchema;
/** 24 bytes in standard base64. */
export const nonceSchema = z.base64().length(32);
export const directMessageKindSchema = z.enum(['text', 'photo', 'voice']);

const encryptedMessageSchema = z.object({
  /** Chosen by the sender. It is also the idempotency key. */
  id: idSchema,
  kind: directMessageKindSchema,
  senderKeyId: keyIdSchema,
  recipientKeyId: keyIdSchema,
  nonce: nonceSchema,
  ciphertext: z.base64().min(1).max(MAX_CIPHERTEXT_LENGTH),
});

export const newDirectMessageSchema = encryptedMessageSchema
  .extend({ recipientId: idSchema, mediaId: idSchema.nullable() })
  .refine(
    ({ kind, mediaId }) => (kind === 'text') === (mediaId === null),
    'mediaId must be null exactly when kind is text',
  );

/** A tombstone has `deleted` set, and null for `nonce`, `ciphertext` and `mediaUrl`. */
export const directMessageSchema = z.object({
  id: idSchema,
  /** Counts from 1 within a conversation. */
  sequence: z.int(),
  isOwn: z.boolean(),
  kind: directMessageKindSchema,
  senderKeyId: z.string(),
  recipientKeyId: z.string(),
  nonce: z.string().nullable(),
  ciphertext: z.string().nullable(),
  mediaUrl: z.string().nullable(),
  deleted: z.boolean(),
  sentAt: timestampSchema,
});

export const conversationPeerSchema = z.object({
  id: idSchema,
  publicKey: z.string(),
  /** Null for a member who blocks the viewer and has no history with them. */
  user: userSummarySchema.nullable(),
  isBlockedByViewer: z.boolean(),
});

export const conversationSchema = z.object({
  id: idSchema,
  /** Null once the other account is deleted. */
  peer: conversationPeerSchema.nullable(),
  /** Null until the first message, which is also when the server first stores the conversation. */
  lastMessage: directMessageSchema.nullable(),
  unreadCount: z.int(),
});

export type DirectMessageKind = z.infer<typeof directMessageKindSchema>;
export type EncryptedMessage = z.infer<typeof encryptedMessageSchema>;
export type NewDirectMessage = z.infer<typeof newDirectMessageSchema>;
export type DirectMessage = z.infer<typeof directMessageSchema>;
export type ConversationPeer = z.infer<typeof conversationPeerSchema>;
export type Conversation = z.infer<typeof conversationSchema>;
