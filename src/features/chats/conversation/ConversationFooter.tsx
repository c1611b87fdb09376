import type { ReactElement } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { peopleRoutes, type Conversation } from '@diwan/contract';

import { callApi } from '../../../api';
import { Column, Note, useAsyncAction } from '../../../components';
import { useTranslation } from '../../../locale';
import { useOwnProfile } from '../../../store';
import { MissingKeyPrompt, PromptCard, useHasCurrentKey } from '../../keys';
import { refetchConversations } from '../chatCache';
import { usePeerSummary } from '../conversations';
import { ChatComposer } from './ChatComposer';

/** The composer, or the reason why the member cannot write. */
export function ConversationFooter({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useOwnProfile();
  const hasCurrentKey = useHasCurrentKey();
  const { peer } = conversation;
  const { displayName: peerName } = usePeerSummary(conversation);
  const [unblockPeer, isUnblocking] = useAsyncAction(async (userId: string) => {
    await callApi(peopleRoutes.unblock, { params: { userId } });
    await refetchConversations();
  });

  if (hasCurrentKey === undefined) return null;
  if (!hasCurrentKey) return <MissingKeyPrompt />;
  if (!peer || status === 'suspended') {
    return (
      <Column padding="md">
        <Note
          icon={peer ? Ban : UserRoundX}
          message={t(peer ? 'common.errors.SUSPENDED' : 'chats.deletedUserNote')}
        />
      </Column>
    );
  }
  if (peer.isBlockedByViewer) {
    return (
      <PromptCard
        icon={Ban}
        title={t('chats.blocked.title', { name: peerName })}
        message={t('chats.blocked.message')}
        primaryAction={{
          label: t('chats.blocked.action'),
          isLoading: isUnblocking,
          onPress: () => unblockPeer(peer.id),
        }}
      />
    );
  }
  return <ChatComposer peer={peer} peerName={peerName} />;
}
