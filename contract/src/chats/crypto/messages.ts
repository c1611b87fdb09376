import { z } from 'zod';

import { createTextSchema, timestampSchema } from '../../core';
import {
  DIRECT_MESSAGE_MAX_LENGTH,
  VOICE_MESSAGE_MAX_DURATION_MS,
  type DirectMessage,
  type EncryptedMessage,
} from '../schemas';
import {
  assertCiphertextLength,
  decodeBase64,
  encodeBase64,
  KEY_BYTES,
  NONCE_BYTES,
  type KeyPair,
  type Sodium,
} from './sodium';

export const WAVEFORM_BAR_COUNT = 32;
export const WAVEFORM_MAX_LEVEL = 99;
/** The server learns a message's length only to this many bytes. */
const PADDING_BLOCK_BYTES = 160;
const SPACE_BYTE = 0x20;

const secretSchema = z.object({ key: z.string(), nonce: z.string() });

/** The server cannot validate content, so the reader does. */
const contentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('text'),
    text: createTextSchema({
      minLength: 1,
      maxLength: DIRECT_MESSAGE_MAX_LENGTH,
      isMultiline: true,
    }),
  }),
  z.object({
    kind: z.literal('photo'),
    secret: secretSchema,
    width: z.int().positive(),
    height: z.int().positive(),
  }),
  z.object({
    kind: z.literal('voice'),
    secret: secretSchema,
    mimeType: z.enum(['audio/mp4', 'audio/webm']),
    durationMs: z.int().positive().max(VOICE_MESSAGE_MAX_DURATION_MS),
    waveform: z.array(z.int().min(0).max(WAVEFORM_MAX_LEVEL)).length(WAVEFORM_BAR_COUNT),
  }),
]);

const envelopeSchema = z.object({
  version: z.literal(1),
  conversationId: z.string(),
  messageId: z.string(),
  senderKeyId: z.string(),
  /** By the sender's clock. */
  writtenAt: timestampSchema,
  content: contentSchema,
});

export type MessageContent = z.infer<typeof contentSchema>;
export type PhotoContent = Extract<MessageContent, { kind: 'photo' }>;
export type VoiceContent = Extract<MessageContent, { kind: 'voice' }>;
export type MessageEnvelope = z.infer<typeof envelopeSchema>;
export type MessageDraft = Omit<MessageEnvelope, 'version' | 'senderKeyId'>;
export type DecryptableMessage = Pick<DirectMessage, keyof EncryptedMessage | 'isOwn'>;

/** JSON ignores the trailing spaces that pad it. */
function encodeEnvelope(envelope: MessageEnvelope): Uint8Array {
  const json = new TextEncoder().encode(JSON.stringify(envelope));
  const padded = new Uint8Array(Math.ceil(json.length / PADDING_BLOCK_BYTES) * PADDING_BLOCK_BYTES);
  padded.fill(SPACE_BYTE).set(json);
  return padded;
}

export function encryptMessage(
  sodium: Sodium,
  draft: MessageDraft,
  senderKeyPair: KeyPair,
  recipientKeyId: string,
): EncryptedMessage {
  const senderKeyId = senderKeyPair.publicKey;
  const nonce = sodium.randombytes_buf(NONCE_BYTES);
  const ciphertext = sodium.crypto_box_easy(
    encodeEnvelope(envelopeSchema.parse({ ...draft, version: 1, senderKeyId })),
    nonce,
    decodeBase64(sodium, recipientKeyId, KEY_BYTES),
    decodeBase64(sodium, senderKeyPair.secretKey, KEY_BYTES),
  );
  return {
    id: draft.messageId,
    kind: draft.content.kind,
    senderKeyId,
    recipientKeyId,
    nonce: encodeBase64(sodium, nonce),
    ciphertext: encodeBase64(sodium, ciphertext),
  };
}

export function getPeerKeyId(message: DecryptableMessage): string {
  return message.isOwn ? message.recipientKeyId : message.senderKeyId;
}

function openEnvelope(
  sodium: Sodium,
  message: DecryptableMessage,
  secretKey: string,
): MessageEnvelope | null {
  if (message.ciphertext === null || message.nonce === null) return null;
  try {
    const ciphertext = decodeBase64(sodium, message.ciphertext);
    assertCiphertextLength(ciphertext);
    const plaintext = sodium.crypto_box_open_easy(
      ciphertext,
      decodeBase64(sodium, message.nonce, NONCE_BYTES),
      decodeBase64(sodium, getPeerKeyId(message), KEY_BYTES),
      decodeBase64(sodium, secretKey, KEY_BYTES),
    );
    return envelopeSchema.parse(JSON.parse(new TextDecoder().decode(plaintext)));
  } catch {
    return null;
  }
}

/** Returns null when `keyring` lacks the key, or `message` is not exactly what its sender wrote. */
export function decryptMessage(
  sodium: Sodium,
  message: DecryptableMessage,
  conversationId: string,
  keyring: readonly KeyPair[],
): MessageEnvelope | null {
  const ownKeyId = message.isOwn ? message.senderKeyId : message.recipientKeyId;
  const keyPair = keyring.find(({ publicKey }) => publicKey === ownKeyId);
  // With one key on both sides, `senderKeyId` would not tell the directions apart.
  if (!keyPair || message.senderKeyId === message.recipientKeyId) return null;

  // crypto_box uses one shared key for both directions, so only the envelope proves who wrote it.
  const envelope = openEnvelope(sodium, message, keyPair.secretKey);
  const isBound =
    envelope?.senderKeyId === message.senderKeyId &&
    envelope.conversationId === conversationId &&
    envelope.messageId === message.id &&
    envelope.content.kind === message.kind;
  return isBound ? envelope : null;
}
