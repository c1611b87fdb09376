import { chatRoutes } from '@diwan/contract';

import { useApiQuery } from '../../api';

/** The number of conversations with an unread message. */
export function useUnreadChatCount(): number {
  return useApiQuery(chatRoutes.countUnread, {}).data?.unreadConversationCount ?? 0;
}
