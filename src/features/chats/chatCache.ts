import {
  chatRoutes,
  type Conversation,
  type DirectMessage,
  type MessageDeletion,
  type ResponseOf,
  type RouteDefinition,
  type RouteInput,
} from '@diwan/contract';

import { refetchQueries, updateCachedQueries } from '../../api';

export function getMessagesInput(
  conversationId: string,
): RouteInput<typeof chatRoutes.listMessages> {
  return { params: { conversationId }, query: {} };
}

function readCachedResponse<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
): ResponseOf<Route> | undefined {
  let response: ResponseOf<Route> | undefined;
  // Returning the same object leaves the cache as it is.
  updateCachedQueries(route, data => (response = data), input);
  return response;
}

export function findListedConversation(conversationId: string): Conversation | undefined {
  const page = readCachedResponse(chatRoutes.listConversations, { query: {} });
  return page?.items.find(({ id }) => id === conversationId);
}

export function addCachedMessage(conversationId: string, message: DirectMessage): void {
  const input = getMessagesInput(conversationId);
  const messages = readCachedResponse(chatRoutes.listMessages, input)?.items;
  if (messages?.some(({ id }) => id === message.id)) return;

  updateCachedQueries(
    chatRoutes.listMessages,
    page => ({
      ...page,
      items: [message, ...page.items].sort((first, second) => second.sequence - first.sequence),
    }),
    input,
  );
  // A first request that is still on its way, or a gap in the sequence, may have missed a message.
  const hasGap = !messages || message.sequence > (messages[0]?.sequence ?? 0) + 1;
  if (hasGap) void refetchQueries(chatRoutes.listMessages, input);
}

function getActivityTime({ lastMessage }: Conversation): number {
  return Date.parse(lastMessage?.sentAt ?? '');
}

export function putCachedConversation(conversation: Conversation): void {
  updateCachedQueries(chatRoutes.getConversation, cached => {
    if (cached.id !== conversation.id) return cached;
    // An unchanged peer keeps its identity, so the header and the composer skip the render.
    const isPeerUnchanged = JSON.stringify(cached.peer) === JSON.stringify(conversation.peer);
    return isPeerUnchanged ? { ...conversation, peer: cached.peer } : conversation;
  });
  if (!readCachedResponse(chatRoutes.listConversations, { query: {} })) {
    void refetchQueries(chatRoutes.listConversations);
  }
  updateCachedQueries(chatRoutes.listConversations, page => {
    const others = page.items.filter(({ id }) => id !== conversation.id);
    const items = [conversation, ...others].sort(
      (first, second) => getActivityTime(second) - getActivityTime(first),
    );
    const isOnLaterPage =
      page.nextCursor !== null &&
      others.length === page.items.length &&
      items.at(-1) === conversation;
    return isOnLaterPage ? page : { ...page, items };
  });
}

/** Replaces every cached copy of the deleted messages with a tombstone. */
export function tombstoneCachedMessages(deletions: MessageDeletion[]): void {
  for (const { conversationId, messageId } of deletions) {
    const isTarget = (message: DirectMessage | null): message is DirectMessage =>
      message?.id === messageId && !message.deleted;
    const createTombstone = (message: DirectMessage): DirectMessage => ({
      ...message,
      deleted: true,
      nonce: null,
      ciphertext: null,
      mediaUrl: null,
    });
    const updateConversation = (conversation: Conversation): Conversation =>
      conversation.id === conversationId && isTarget(conversation.lastMessage)
        ? { ...conversation, lastMessage: createTombstone(conversation.lastMessage) }
        : conversation;

    updateCachedQueries(
      chatRoutes.listMessages,
      page => ({
        ...page,
        items: page.items.map(message => (isTarget(message) ? createTombstone(message) : message)),
      }),
      getMessagesInput(conversationId),
    );
    updateCachedQueries(chatRoutes.getConversation, updateConversation);
    updateCachedQueries(chatRoutes.listConversations, page => ({
      ...page,
      items: page.items.map(updateConversation),
    }));
  }
}

export async function dropCachedMessages(): Promise<void> {
  const routes = [
    chatRoutes.listMessages,
    chatRoutes.getConversation,
    chatRoutes.listConversations,
  ];
  for (const route of routes) updateCachedQueries(route, () => undefined);
  await Promise.all(routes.map(route => refetchQueries(route)));
}

export async function refetchConversations(): Promise<void> {
  await Promise.all([
    refetchQueries(chatRoutes.getConversation),
    refetchQueries(chatRoutes.listConversations),
    refetchQueries(chatRoutes.countUnread),
  ]);
}
