import type { AppFeature } from '../../navigation/AppFeature';
import { ChatsRuntime } from './ChatsRuntime';
import { ConversationScreen } from './conversation/ConversationScreen';
import { SafetyNumberScreen } from './SafetyNumberScreen';

export const chatsFeature: AppFeature = {
  screens: {
    Conversation: { component: ConversationScreen, path: 'chat/:userId' },
    SafetyNumber: { component: SafetyNumberScreen },
  },
  Runtime: ChatsRuntime,
};
