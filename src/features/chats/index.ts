export { chatsFeature } from './feature';
export { ChatsScreen } from './list/ChatsScreen';
export { useUnreadChatCount } from './useUnreadChatCount';
