export interface ChatsRoutes {
  Conversation: { userId: string };
}
