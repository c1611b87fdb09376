import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquarePen from 'lucide-react-native/icons/square-pen';

import { chatRoutes } from '@diwan/contract';

import { usePagedQuery } from '../../../api';
import { Column, EmptyState, IconButton, PagedList, Screen } from '../../../components';
import { useTranslation } from '../../../locale';
import { BackupPrompt, MissingKeyPrompt, useHasCurrentKey } from '../../keys';
import { ConversationRow } from './ConversationRow';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(chatRoutes.listConversations, { query: {} });
  const hasCurrentKey = useHasCurrentKey();
  const findPeople = (): void => navigation.navigate('FindPeople', { action: 'conversation' });

  return (
    <Screen
      isTab
      title={t('common.tabs.ChatsTab')}
      actions={
        <>
          <IconButton
            icon={ShieldCheck}
            label={t('keys.title')}
            onPress={() => navigation.navigate('Backup')}
          />
          <IconButton
            icon={SquarePen}
            tone="primary"
            label={t('chats.newChat')}
            onPress={findPeople}
          />
        </>
      }
    >
      <PagedList
        query={query}
        keyExtractor={conversation => conversation.id}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        ListHeaderComponent={
          <Column>
            {hasCurrentKey === false && <MissingKeyPrompt />}
            {hasCurrentKey && Boolean(query.items?.length) && <BackupPrompt />}
          </Column>
        }
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title={t('chats.empty.title')}
            message={t('chats.empty.message')}
            action={{ label: t('chats.empty.action'), onPress: findPeople }}
          />
        }
      />
    </Screen>
  );
}
