import type { SWRResponse } from 'swr';

import {
  chatRoutes,
  deriveConversationId,
  type Conversation,
  type ConversationPeer,
  type UserSummary,
} from '@diwan/contract';

import { useApiQuery, type ApiError } from '../../api';
import { useTranslation } from '../../locale';
import { getPlatform } from '../../platform';
import { useAccount } from '../../store';
import { findListedConversation } from './chatCache';
import type { ChatsRoutes } from './routes';

const BLAKE2B_512_BYTES = 64;

export function getConversationId(ownId: string, peerId: string): string {
  const { sodium } = getPlatform();
  return deriveConversationId([ownId, peerId], text =>
    sodium.to_hex(sodium.crypto_generichash(BLAKE2B_512_BYTES, text, null)),
  );
}

/** The id that a message's envelope must name. The server's word counts only for a deleted account. */
export function getEnvelopeConversationId(ownId: string, { id, peer }: Conversation): string {
  return peer ? getConversationId(ownId, peer.id) : id;
}

/** Starts from the entry of the Chats list, so that a conversation opens at once, also offline. */
export function useConversation(target: ChatsRoutes['Conversation']): {
  conversationId: string;
  query: SWRResponse<Conversation, ApiError>;
} {
  const { id: ownId } = useAccount();
  const peerId = 'userId' in target ? target.userId : undefined;
  const conversationId =
    'userId' in target ? getConversationId(ownId, target.userId) : target.conversationId;
  const query = useApiQuery(
    chatRoutes.getConversation,
    { params: { conversationId }, query: { peerId } },
    { fallbackData: findListedConversation(conversationId) },
  );
  return { conversationId, query };
}

/** The other member's name and badge, with a placeholder where the server gives no name. */
export function usePeerName(
  peer: ConversationPeer | null,
): Pick<UserSummary, 'displayName' | 'verified'> {
  const { t } = useTranslation();
  return (
    peer?.user ?? {
      displayName: t(peer ? 'chats.unnamedUser' : 'chats.deletedUser'),
      verified: false,
    }
  );
}
