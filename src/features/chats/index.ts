export { chatsFeature } from './feature';
export { ChatsScreen } from './ChatsScreen';
export { useUnreadChatCount } from './useUnreadChatCount';
