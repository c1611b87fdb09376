import { randomUUID } from 'node:crypto';

import sodium from 'libsodium-wrappers-sumo';

import { chatRoutes, encryptKeyring, keyRoutes, mediaRoutes } from '@diwan/contract';

import { ChatClient } from '../../../dev/server/ChatClient';
import { createChatMember } from '../../support/chats';
import {
  answerActiveMembers,
  defineExpectation,
  MEMBERS,
  OWN_DATA,
  OWNER_ONLY,
} from '../authorizationSupport/expectations';

async function addressConversation({ server, owner }) {
  const [sender, recipient] = [
    await ChatClient.create(owner, owner.profile),
    await createChatMember(server),
  ];
  const message = await sender.sendPhoto(recipient);
  return {
    params: {
      conversationId: sender.getConversationId(recipient),
      messageId: message.id,
      mediaId: message.mediaUrl.split('/').at(-1),
    },
  };
}

async function buildBackup({ caller }) {
  const { keyPair } = await ChatClient.create(caller, caller.profile);
  return { body: encryptKeyring(sodium, [keyPair], 'a long password') };
}

export default [
  defineExpectation(chatRoutes.listConversations, MEMBERS),
  defineExpectation(chatRoutes.getConversation, OWNER_ONLY, addressConversation),
  defineExpectation(chatRoutes.countUnread, MEMBERS),
  defineExpectation(chatRoutes.markRead, MEMBERS, async fixture => ({
    ...(await addressConversation(fixture)),
    body: { sequence: 1 },
  })),
  // Empty for a caller who is not in the conversation.
  defineExpectation(chatRoutes.listMessages, MEMBERS, addressConversation),
  defineExpectation(
    chatRoutes.sendMessage,
    answerActiveMembers('ok', { blocked: 'MESSAGES_NOT_ACCEPTED', owner: 'MESSAGES_NOT_ACCEPTED' }),
    async ({ owner, caller }) => {
      const sender = await ChatClient.create(caller, caller.profile);
      return {
        body: sender.buildMessage(await ChatClient.create(owner, owner.profile), {
          kind: 'text',
          text: 'Silav',
        }),
      };
    },
  ),
  defineExpectation(chatRoutes.deleteMessage, OWNER_ONLY, addressConversation),
  defineExpectation(chatRoutes.listDeletions, MEMBERS),
  defineExpectation(mediaRoutes.read, OWNER_ONLY, addressConversation),
  defineExpectation(
    keyRoutes.replacePublicKey,
    MEMBERS,
    () => ({ body: { publicKey: Buffer.alloc(32, 9).toString('base64') } }),
    OWN_DATA,
  ),
  defineExpectation(keyRoutes.listBackups, MEMBERS),
  defineExpectation(keyRoutes.saveBackup, MEMBERS, buildBackup),
  defineExpectation(keyRoutes.deleteBackup, MEMBERS, () => ({
    params: { backupId: randomUUID() },
  })),
];
