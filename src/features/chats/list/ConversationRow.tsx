import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { getPeerKeyId, type Conversation } from '@diwan/contract';

import { Column, CountBadge, Icon, Pressable, Row, Text, UserName } from '../../../components';
import { formatClockTime, formatDay, useTranslation } from '../../../locale';
import { usePeerName } from '../conversations';
import { hasKeyChanged, isKeyUnconfirmed, useKeyPin } from '../keyPins';
import { PeerAvatar } from '../PeerAvatar';
import { useStyles } from './ConversationRow.styles';
import { usePreview } from './usePreview';

function formatActivityTime(time: string): string {
  return dayjs().isSame(time, 'day') ? formatClockTime(time) : formatDay(time);
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, peer, lastMessage, unreadCount } = conversation;
  const user = usePeerName(peer);
  const preview = usePreview(conversation);
  const pin = useKeyPin(peer);

  const hasKeyWarning =
    hasKeyChanged(pin, peer) ||
    (lastMessage !== null && isKeyUnconfirmed(pin, getPeerKeyId(lastMessage)));
  const isUnread = unreadCount > 0;
  const time = lastMessage ? formatActivityTime(lastMessage.sentAt) : '';
  const previewColor = preview.isError ? 'danger' : isUnread ? 'text' : 'textMuted';
  const label = [
    user.displayName,
    isUnread && t('chats.unread', { value: unreadCount }),
    preview.text,
    time,
    t(hasKeyWarning ? 'chats.keyChange.title' : 'chats.encrypted'),
  ];

  return (
    <Pressable
      label={label.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('Conversation', peer ? { userId: peer.id } : { conversationId: id })
      }
      style={styles.row}
    >
      <View>
        <PeerAvatar peer={peer} size={52} />
        <Column
          align="center"
          justify="center"
          style={[styles.lockBadge, hasKeyWarning && styles.warningBadge]}
        >
          <Icon icon={hasKeyWarning ? TriangleAlert : Lock} size={11} color="background" />
        </Column>
      </View>
      <Column isFlexible>
        <Row gap="xs" justify="space-between">
          <UserName user={user} />
          <Text
            variant="caption"
            weight={isUnread ? 'bold' : 'regular'}
            color={isUnread ? 'accent' : 'textMuted'}
          >
            {time}
          </Text>
        </Row>
        <Row gap="xxs">
          {preview.icon && <Icon icon={preview.icon} size={15} color={previewColor} />}
          <Text
            variant="label"
            weight={isUnread ? 'medium' : 'regular'}
            color={previewColor}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview.text}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Pressable>
  );
});
