import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sodium from 'libsodium-wrappers-sumo';
import sharp from 'sharp';

import {
  chatRoutes,
  createKeyPair,
  decryptMessage,
  encryptAttachment,
  encryptKeyring,
  encryptMessage,
  keyRoutes,
  mediaRoutes,
  WAVEFORM_BAR_COUNT,
  type AttachmentSecret,
  type DirectMessage,
  type KeyPair,
  type MessageContent,
  type NewDirectMessage,
  type RoomBackground,
} from '@diwan/contract';

import { getConversationId } from '../../server/src/features/chats';
import type { ApiClient } from './ApiClient';
import { deriveKeyPair } from './createMember';

const BACKGROUNDS_DIRECTORY = path.join(__dirname, '../../assets/backgrounds');
/** Synthesized with eSpeak NG. */
const VOICE_FILE = path.join(__dirname, 'seed/voiceMessage.m4a');
const VOICE_DURATION_MS = 5900;
const PHOTO_SIZE = { width: 780, height: 780 };

/** One member's device in Node: it encrypts as the app does, and uses only the public API. */
export class ChatClient {
  private constructor(
    readonly api: ApiClient,
    readonly id: string,
    public keyPair: KeyPair,
  ) {}

  /** Holds the key that `createMember` gave `handle`. */
  static async create(
    api: ApiClient,
    { id, handle }: { id: string; handle: string },
  ): Promise<ChatClient> {
    return new ChatClient(api, id, await deriveKeyPair(handle));
  }

  getConversationId(peer: ChatClient): string {
    return getConversationId(this.id, peer.id);
  }

  buildMessage(
    recipient: ChatClient,
    content: MessageContent,
    mediaId: string | null = null,
  ): NewDirectMessage {
    const draft = {
      conversationId: this.getConversationId(recipient),
      messageId: randomUUID(),
      writtenAt: new Date().toISOString(),
      content,
    };
    const message = encryptMessage(sodium, draft, this.keyPair, recipient.keyPair.publicKey);
    return { ...message, recipientId: recipient.id, mediaId };
  }

  sendText(recipient: ChatClient, text: string): Promise<DirectMessage> {
    const body = this.buildMessage(recipient, { kind: 'text', text });
    return this.api.call(chatRoutes.sendMessage, { body });
  }

  /** Sends one of the room backgrounds as a photo. */
  async sendPhoto(
    recipient: ChatClient,
    background: RoomBackground = 'citadel',
  ): Promise<DirectMessage> {
    const file = path.join(BACKGROUNDS_DIRECTORY, `${background}.webp`);
    const bytes = await sharp(file).resize(PHOTO_SIZE).jpeg().toBuffer();
    return this.sendAttachment(recipient, bytes, secret => ({
      kind: 'photo',
      secret,
      ...PHOTO_SIZE,
    }));
  }

  async sendVoice(recipient: ChatClient): Promise<DirectMessage> {
    const waveform = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
      Math.round(15 + 80 * Math.abs(Math.sin(index * 0.9) * Math.cos(index * 0.23))),
    );
    return this.sendAttachment(recipient, await readFile(VOICE_FILE), secret => ({
      kind: 'voice',
      secret,
      mimeType: 'audio/mp4',
      durationMs: VOICE_DURATION_MS,
      waveform,
    }));
  }

  /** The latest page, oldest first. Null stands for a message that does not decrypt. */
  async readContents(peer: ChatClient): Promise<(MessageContent | null)[]> {
    const conversationId = this.getConversationId(peer);
    const { items } = await this.api.call(chatRoutes.listMessages, {
      params: { conversationId },
      query: {},
    });
    return items
      .reverse()
      .map(
        message => decryptMessage(sodium, message, conversationId, [this.keyPair])?.content ?? null,
      );
  }

  deleteMessage(peer: ChatClient, messageId: string): Promise<void> {
    const params = { conversationId: this.getConversationId(peer), messageId };
    return this.api.call(chatRoutes.deleteMessage, { params });
  }

  markRead(peer: ChatClient, sequence: number): Promise<void> {
    const params = { conversationId: this.getConversationId(peer) };
    return this.api.call(chatRoutes.markRead, { params, body: { sequence } });
  }

  async startFresh(): Promise<void> {
    this.keyPair = createKeyPair(sodium);
    await this.api.call(keyRoutes.replacePublicKey, {
      body: { publicKey: this.keyPair.publicKey },
    });
  }

  async saveBackup(password: string): Promise<void> {
    await this.api.call(keyRoutes.saveBackup, {
      body: encryptKeyring(sodium, [this.keyPair], password),
    });
  }

  private async sendAttachment(
    recipient: ChatClient,
    plaintext: Uint8Array,
    buildContent: (secret: AttachmentSecret) => MessageContent,
  ): Promise<DirectMessage> {
    const { ciphertext, secret } = encryptAttachment(sodium, plaintext);
    const media = await this.api.call(mediaRoutes.upload, {
      query: { purpose: 'chat', idempotencyKey: randomUUID() },
      body: new Uint8Array(ciphertext),
    });
    const body = this.buildMessage(recipient, buildContent(secret), media.id);
    return this.api.call(chatRoutes.sendMessage, { body });
  }
}
