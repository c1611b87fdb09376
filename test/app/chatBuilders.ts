import { createHash, randomUUID } from 'node:crypto';

import sodium from 'libsodium-wrappers-sumo';

import { chatRoutes, createKeyPair, deriveConversationId, encryptMessage } from '@diwan/contract';

import { buildAccount, buildPage, buildUser } from './builders';
import { createFakePlatform } from './fakes';
import { mockRoute } from './fakeServer';
import { renderApp } from './renderApp';

/** An account with its key on the device, and one contact. */
export async function buildChat() {
  await sodium.ready;
  const [ownKeyPair, peerKeyPair] = [createKeyPair(sodium), createKeyPair(sodium)];
  const account = buildAccount({ publicKey: ownKeyPair.publicKey });
  const platform = createFakePlatform();
  await platform.secureStore.setItem(`keyring.v1.${account.id}`, JSON.stringify([ownKeyPair]));

  const user = buildUser();
  const peer = { id: user.id, user, publicKey: peerKeyPair.publicKey, isBlockedByViewer: false };
  const conversationId = deriveConversationId([account.id, peer.id], text =>
    createHash('blake2b512').update(text).digest('hex'),
  );
  let lastSequence = 0;

  /** A string is a text message. */
  function buildMessage(
    content,
    { isOwn = false, contactKeyPair = peerKeyPair, writtenAt = new Date().toISOString() } = {},
  ) {
    const draft = {
      conversationId,
      messageId: randomUUID(),
      writtenAt,
      content: typeof content === 'string' ? { kind: 'text', text: content } : content,
    };
    const [sender, recipient] = isOwn ? [ownKeyPair, contactKeyPair] : [contactKeyPair, ownKeyPair];
    return {
      ...encryptMessage(sodium, draft, sender, recipient.publicKey),
      sequence: ++lastSequence,
      isOwn,
      mediaUrl: typeof content === 'string' ? null : `/media/${randomUUID()}`,
      deleted: false,
      sentAt: new Date().toISOString(),
    };
  }

  /** `messages` are newest first. Mock `listMessages` afterwards to answer otherwise. */
  function mockConversation(messages = []) {
    mockRoute(chatRoutes.getConversation, {
      id: conversationId,
      peer,
      lastMessage: messages[0] ?? null,
      unreadCount: 0,
    });
    mockRoute(chatRoutes.listMessages, buildPage(messages));
  }

  async function openConversation() {
    const app = await renderApp({ account, platform });
    await app.navigate('Conversation', { userId: peer.id });
  }

  return {
    account,
    platform,
    peer,
    conversationId,
    buildMessage,
    mockConversation,
    openConversation,
  };
}
