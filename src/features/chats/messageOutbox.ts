import {
  chatRoutes,
  decryptMessage,
  encryptAttachment,
  encryptMessage,
  type AttachmentSecret,
  type ConversationPeer,
  type EncryptedMessage,
  type MessageContent,
  type MessageDraft,
  type OwnProfile,
} from '@diwan/contract';

import { ApiError, callApi, createIdempotencyKey, hasErrorCode } from '../../api';
import { getPlatform } from '../../platform';
import { findKeyPair, loadKeyring } from '../keys';
import { defineOutboxKind, discardOutboxItem, type OutboxItem, type SendContext } from '../outbox';
import { deleteAttachment, saveAttachment, type AttachmentLocation } from './attachmentStore';
import { addCachedMessage, refetchConversations } from './chatCache';
import { getConversationId } from './conversations';
import { pinFirstKeys, readPinnedKeyId, replacePin } from './keyPins';

/** Already ciphertext, because the outbox writes it to AsyncStorage. */
export interface QueuedMessage {
  recipientId: string;
  message: EncryptedMessage;
}

type Sender = Pick<OwnProfile, 'id' | 'publicKey'>;

/** Each conversation is one lane. */
export const messageOutbox = defineOutboxKind<QueuedMessage>('directMessage');

function createMissingKeyError(): ApiError {
  return new ApiError({ code: 'SENDER_KEY_CHANGED', message: 'The keyring lacks a required key' });
}

async function encryptDraft(
  sender: Sender,
  draft: MessageDraft,
  recipientKeyId: string,
): Promise<EncryptedMessage> {
  const keyPair = findKeyPair(await loadKeyring(sender.id), sender.publicKey);
  if (!keyPair) throw createMissingKeyError();
  return encryptMessage(getPlatform().sodium, draft, keyPair, recipientKeyId);
}

/** Encrypts for the pinned key, never for one that the member has not accepted. */
export async function queueMessage(
  sender: Sender,
  peer: ConversationPeer,
  content: MessageContent,
  attachmentCiphertext?: Uint8Array,
): Promise<void> {
  const conversationId = getConversationId(sender.id, peer.id);
  const messageId = createIdempotencyKey();
  const draft = { conversationId, messageId, writtenAt: new Date().toISOString(), content };
  const pins = await pinFirstKeys(sender.id, [peer]);
  const message = await encryptDraft(sender, draft, pins[peer.id]?.keyId ?? peer.publicKey);

  if (attachmentCiphertext) {
    await saveAttachment({ userId: sender.id, conversationId, messageId }, attachmentCiphertext);
  }
  await messageOutbox.enqueue({
    id: messageId,
    lane: conversationId,
    payload: { recipientId: peer.id, message },
    files: attachmentCiphertext ? [attachmentCiphertext] : [],
  });
}

export function queueAttachment(
  sender: Sender,
  peer: ConversationPeer,
  plaintext: Uint8Array,
  buildContent: (secret: AttachmentSecret) => MessageContent,
): Promise<void> {
  const { ciphertext, secret } = encryptAttachment(getPlatform().sodium, plaintext);
  return queueMessage(sender, peer, buildContent(secret), ciphertext);
}

export async function discardQueuedMessage(location: AttachmentLocation): Promise<void> {
  await discardOutboxItem(location.messageId);
  await deleteAttachment(location);
}

/** Encrypts a queued message again if either key has changed since it was written. */
async function updateEncryption(
  sender: Sender,
  { lane: conversationId, payload: { recipientId, message } }: OutboxItem<QueuedMessage>,
): Promise<EncryptedMessage> {
  const recipientKeyId = (await readPinnedKeyId(sender.id, recipientId)) ?? message.recipientKeyId;
  if (message.senderKeyId === sender.publicKey && message.recipientKeyId === recipientKeyId) {
    return message;
  }
  const keyring = await loadKeyring(sender.id);
  const ownMessage = { ...message, isOwn: true };
  const envelope = decryptMessage(getPlatform().sodium, ownMessage, conversationId, keyring);
  if (!envelope) throw createMissingKeyError();
  return encryptDraft(sender, envelope, recipientKeyId);
}

/** Resolves to `hold` when the recipient has a new key, until `acceptPeerKey` releases the lane. */
export async function sendQueuedMessage(
  sender: Sender,
  item: OutboxItem<QueuedMessage>,
  context: SendContext,
): Promise<void | 'hold'> {
  const { recipientId } = item.payload;
  const [media] = await context.uploadFiles('chat');
  const message = await updateEncryption(sender, item);
  try {
    const body = { ...message, recipientId, mediaId: media?.id ?? null };
    addCachedMessage(item.lane, await callApi(chatRoutes.sendMessage, { body }));
  } catch (error) {
    if (!hasErrorCode(error, 'RECIPIENT_KEY_CHANGED')) throw error;
    // The member may have accepted the new key while the request was on its way.
    const pinnedKeyId = (await readPinnedKeyId(sender.id, recipientId)) ?? message.recipientKeyId;
    if (pinnedKeyId !== message.recipientKeyId) return sendQueuedMessage(sender, item, context);
    void refetchConversations();
    return 'hold';
  }
}

export async function acceptPeerKey(
  userId: string,
  peer: ConversationPeer,
  { isVerified }: { isVerified: boolean },
): Promise<void> {
  await replacePin(userId, peer, isVerified);
  messageOutbox.releaseLane(getConversationId(userId, peer.id));
}
