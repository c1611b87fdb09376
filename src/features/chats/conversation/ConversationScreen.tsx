import { Fragment, useEffect, type ReactElement } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { chatRoutes } from '@diwan/contract';

import { callApi, useIsConnected, usePagedQuery } from '../../../api';
import { QueryView, Screen, Skeleton, useIsAppActive } from '../../../components';
import { useTranslation } from '../../../locale';
import type { ScreenProps } from '../../../navigation/AppFeature';
import { getMessagesInput } from '../chatCache';
import { useConversation } from '../conversations';
import { stopVoicePlayback } from '../voice/voicePlayback';
import { ConversationFooter } from './ConversationFooter';
import { ConversationMenu } from './ConversationMenu';
import { ConversationTitle } from './ConversationTitle';
import { MessageList, MessageListSkeleton } from './MessageList';

/** Marks the conversation read up to `sequence`. Pass undefined while there is nothing to mark. */
function useMarkRead(conversationId: string, sequence: number | undefined): void {
  const isConnected = useIsConnected();
  useEffect(() => {
    if (sequence === undefined || !isConnected) return;
    // The next message or connection repeats a request that fails.
    callApi(chatRoutes.markRead, { params: { conversationId }, body: { sequence } }).catch(
      () => undefined,
    );
  }, [conversationId, sequence, isConnected]);
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId, query } = useConversation(route.params);
  const messages = usePagedQuery(chatRoutes.listMessages, getMessagesInput(conversationId));
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const conversation = query.data;

  useMarkRead(
    conversationId,
    isVisible && conversation?.unreadCount ? messages.items?.[0]?.sequence : undefined,
  );
  // Playback holds an unencrypted file, so it ends when the conversation leaves the screen.
  useEffect(() => (isVisible ? () => stopVoicePlayback() : undefined), [isVisible]);

  const pendingTitle = query.error ? (
    t('common.tabs.ChatsTab')
  ) : (
    <Skeleton width={140} height={20} />
  );
  return (
    <Screen
      title={conversation ? <ConversationTitle peer={conversation.peer} /> : pendingTitle}
      actions={
        conversation?.peer && (
          <ConversationMenu peer={conversation.peer} messages={messages.items ?? []} />
        )
      }
    >
      <QueryView query={query} skeleton={<MessageListSkeleton />}>
        {data => (
          // The key keeps a draft or a recording from reaching another person when the route changes.
          <Fragment key={conversationId}>
            <MessageList conversation={data} query={messages} />
            <ConversationFooter peer={data.peer} />
          </Fragment>
        )}
      </QueryView>
    </Screen>
  );
}
