import { memo, type ReactElement } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { peopleRoutes, type ConversationPeer } from '@diwan/contract';

import { callApi } from '../../../api';
import { Column, Note, useAsyncAction } from '../../../components';
import { useTranslation } from '../../../locale';
import { useOwnProfile } from '../../../store';
import { MissingKeyPrompt, PromptCard, useHasCurrentKey } from '../../keys';
import { refetchConversations } from '../chatCache';
import { usePeerName } from '../conversations';
import { ChatComposer } from './ChatComposer';

/** The composer, or the reason why the member cannot write. */
export const ConversationFooter = memo(function ConversationFooter({
  peer,
}: {
  peer: ConversationPeer | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useOwnProfile();
  const hasCurrentKey = useHasCurrentKey();
  const { displayName: peerName } = usePeerName(peer);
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
});
