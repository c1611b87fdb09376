import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { getPeerKeyId } from '@diwan/contract';

import { Icon, Pressable, Row, Text } from '../../../components';
import { formatDay, translateError, useTranslation } from '../../../locale';
import { retryOutboxItem, type OutboxItem } from '../../outbox';
import { isKeyUnconfirmed, type KeyPin } from '../keyPins';
import { MessageBubble, type SelectedMessage } from './MessageBubble';
import { useStyles } from './MessageRow.styles';
import type { TimelineEntry } from './timeline';

function NotSentNotice({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reason = item.errorCode && translateError({ code: item.errorCode });
  return (
    <Pressable
      label={[t('chats.notSent'), reason, t('chats.retry')].filter(Boolean).join(', ')}
      onPress={() => retryOutboxItem(item.id)}
      style={styles.retry}
    >
      <Row gap="xxs" justify="flex-end" style={styles.notice}>
        <Icon icon={CircleAlert} size={14} color="danger" />
        <Text variant="label" color="danger" style={styles.noticeText}>
          {`${t('chats.notSent')} · `}
          <Text variant="label" weight="bold" color="danger">
            {t('chats.retry')}
          </Text>
        </Text>
      </Row>
      {reason && (
        <Text role="alert" variant="label" color="textMuted" align="end">
          {reason}
        </Text>
      )}
    </Pressable>
  );
}

interface MessageRowProps extends TimelineEntry {
  conversationId: string;
  peerName: string;
  pin: KeyPin | undefined;
  onSelect: (selection: SelectedMessage) => void;
}

export const MessageRow = memo(function MessageRow({
  isFirstOfDay,
  isFirstOfGroup,
  isAfterKeyChange,
  pin,
  ...bubbleProps
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { message, outboxItem } = bubbleProps;

  return (
    <View style={[styles.row, isFirstOfGroup && styles.firstOfGroup]}>
      {isFirstOfDay && (
        <View style={[styles.separator, styles.day]}>
          <Text role="heading" variant="caption" weight="bold" color="textMuted">
            {formatDay(message.sentAt)}
          </Text>
        </View>
      )}
      {isAfterKeyChange && (
        <Row gap="xxs" style={styles.separator}>
          <Icon icon={ShieldAlert} size={14} color="textMuted" />
          <Text variant="caption" color="textMuted" style={styles.noticeText}>
            {t('chats.keyChange.title')}
          </Text>
        </Row>
      )}
      <MessageBubble {...bubbleProps} />
      {!message.deleted && isKeyUnconfirmed(pin, getPeerKeyId(message)) && (
        <Text
          variant="caption"
          color="danger"
          align={message.isOwn ? 'end' : 'start'}
          style={styles.notice}
        >
          {t('chats.unconfirmedKey')}
        </Text>
      )}
      {outboxItem?.status === 'notSent' && <NotSentNotice item={outboxItem} />}
    </View>
  );
});
