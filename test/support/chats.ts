import { ChatClient } from '../../dev/server/ChatClient';
import type { TestMember } from './TestMember';
import type { TestServer } from './TestServer';

export type ChatMember = ChatClient & { api: TestMember };

export async function createChatMember(server: TestServer, displayName?: string) {
  const member = await server.createMember(displayName ? { displayName } : {});
  return (await ChatClient.create(member, member.profile)) as ChatMember;
}

export async function createChatPair(server: TestServer) {
  return [await createChatMember(server, 'Rojîn'), await createChatMember(server, 'Hêvî')] as const;
}

export function listMessageRows(server: TestServer, first: ChatClient, second: ChatClient) {
  return server.db
    .selectFrom('directMessages')
    .selectAll()
    .where('conversationId', '=', first.getConversationId(second))
    .orderBy('sequence')
    .execute();
}
