import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';

import { decryptMessage, type ConversationPeer, type DirectMessage } from '@diwan/contract';

import { ActionSheet, IconButton, useSheet } from '../../../components';
import { useTranslation } from '../../../locale';
import { getPlatform } from '../../../platform';
import { useAccount } from '../../../store';
import { useKeyring } from '../../keys';
import { useBlockUser } from '../../people';
import { getConversationId } from '../conversations';

const MAX_REPORT_CANDIDATES = 10;

interface ConversationMenuProps {
  peer: ConversationPeer;
  /** Newest first. */
  messages: DirectMessage[];
}

export function ConversationMenu({ peer, messages }: ConversationMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: ownId } = useAccount();
  const keyring = useKeyring() ?? [];
  const blockUser = useBlockUser();
  const sheet = useSheet();
  const { id: userId, user } = peer;

  function openReport(): void {
    const conversationId = getConversationId(ownId, userId);
    const attachments = messages
      .filter(({ isOwn, kind, deleted }) => !isOwn && !deleted && kind === 'text')
      .slice(0, MAX_REPORT_CANDIDATES)
      .flatMap(message => {
        const content = decryptMessage(
          getPlatform().sodium,
          message,
          conversationId,
          keyring,
        )?.content;
        return content?.kind === 'text'
          ? { id: message.id, text: content.text, sentAt: message.sentAt }
          : [];
      })
      .reverse();
    navigation.navigate('Report', { targetType: 'user', targetId: userId, attachments });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        tone="plain"
        label={t('common.more')}
        onPress={() => sheet.open()}
      />
      <ActionSheet
        {...sheet.props}
        actions={[
          {
            icon: UserRound,
            label: t('chats.viewProfile'),
            onPress: () => navigation.navigate('Profile', { userId }),
          },
          {
            icon: ShieldCheck,
            label: t('chats.safetyNumber.title'),
            onPress: () => navigation.navigate('SafetyNumber', { userId }),
          },
          { icon: Flag, label: t('common.report'), onPress: openReport },
          user !== null &&
            !peer.isBlockedByViewer && {
              icon: Ban,
              label: t('common.block'),
              isDestructive: true,
              onPress: () => blockUser(user),
            },
        ]}
      />
    </>
  );
}
