export interface ChatsRoutes {
  /** `conversationId` is for the history with a deleted account, which has no user id. */
  Conversation: { userId: string } | { conversationId: string };
  SafetyNumber: { userId: string };
}
