import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { MessageContent, MessageEnvelope } from '@diwan/contract';

import { Icon, Pressable, Row, Text } from '../../../components';
import { formatClockTime, formatDayAndTime, useTranslation } from '../../../locale';
import { useAccount } from '../../../store';
import { useTheme } from '../../../theme';
import { useEnvelope } from '../useEnvelope';
import { useStyles } from './Bubble.styles';
import { getBubbleTone } from './bubbleTones';
import { MessageStamp, type Stamp } from './MessageStamp';
import { PhotoContentView } from './PhotoContentView';
import type { TimelineEntry } from './timeline';
import { VoiceContentView } from './VoiceContentView';

const MAX_TIME_DIFFERENCE_MS = 24 * 3_600_000;
const ATTACHMENT_LABEL_KEYS = { photo: 'chats.photo', voice: 'chats.voice.message' } as const;

/** A message whose menu is open. `content` is missing when it cannot be decrypted. */
export interface SelectedMessage extends Pick<TimelineEntry, 'message' | 'outboxItem'> {
  content?: MessageContent;
}

interface MessageBubbleProps extends Pick<TimelineEntry, 'message' | 'outboxItem'> {
  conversationId: string;
  peerName: string;
  onSelect: (selection: SelectedMessage) => void;
}

/** The server sets `sentAt`. The sender's own time shows when an old message is presented as new. */
function formatMessageTime(sentAt: string, envelope: MessageEnvelope | null): string {
  const writtenAt = envelope?.writtenAt ?? sentAt;
  return Date.parse(sentAt) - Date.parse(writtenAt) > MAX_TIME_DIFFERENCE_MS
    ? formatDayAndTime(writtenAt)
    : formatClockTime(sentAt);
}

function getDelivery({ message, outboxItem }: SelectedMessage): Stamp['delivery'] {
  if (outboxItem) return outboxItem.status === 'notSent' ? 'notSent' : 'sending';
  return message.isOwn && !message.deleted ? 'sent' : null;
}

export function MessageBubble({
  message,
  outboxItem,
  conversationId,
  peerName,
  onSelect,
}: MessageBubbleProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color, isDark } = useTheme();
  const { id: userId } = useAccount();
  const envelope = useEnvelope(message, conversationId);
  if (envelope === undefined) return null;

  const content = envelope?.content;
  const side = message.isOwn ? 'outgoing' : 'incoming';
  const stamp = {
    time: formatMessageTime(message.sentAt, envelope),
    delivery: getDelivery({ message, outboxItem }),
  };
  const selectMessage = (): void => onSelect({ message, outboxItem, content });
  const buildLabel = (description: string): string =>
    [
      message.isOwn ? t('common.you') : peerName,
      description,
      stamp.time,
      stamp.delivery && t(`chats.${stamp.delivery}`),
    ]
      .filter(Boolean)
      .join(', ');

  if (!content) {
    const description = t(message.deleted ? 'chats.deletedMessage' : 'chats.cannotDecrypt');
    const body = (
      <>
        <Row gap="xs" style={styles.text}>
          <Icon icon={message.deleted ? Ban : KeyRound} size={16} color="textMuted" />
          <Text variant="label" color="textMuted" style={styles.placeholderText}>
            {description}
          </Text>
        </Row>
        <MessageStamp stamp={stamp} color="textMuted" />
      </>
    );
    const style = [styles.bubble, styles[side], styles.placeholder, styles.textContent];
    // An own message can be deleted for everyone even when this device cannot read it.
    return message.isOwn && !message.deleted ? (
      <Pressable
        label={buildLabel(description)}
        onPress={selectMessage}
        onLongPress={selectMessage}
        style={style}
      >
        {body}
      </Pressable>
    ) : (
      <View accessible style={style}>
        {body}
      </View>
    );
  }

  const tone = getBubbleTone(stamp.delivery, isDark);
  const bubbleStyle = [styles.bubble, styles[side], { backgroundColor: color[tone.fill] }];
  if (content.kind === 'text') {
    return (
      <Pressable
        label={buildLabel(content.text)}
        onPress={selectMessage}
        onLongPress={selectMessage}
        style={[bubbleStyle, styles.textContent]}
      >
        <Text align="content" color={tone.text} style={styles.text}>
          {content.text}
        </Text>
        <MessageStamp stamp={stamp} color={tone.detail} />
      </Pressable>
    );
  }

  const viewProps = {
    attachment: {
      userId,
      conversationId,
      messageId: message.id,
      secret: content.secret,
      mediaUrl: message.mediaUrl,
    },
    label: buildLabel(t(ATTACHMENT_LABEL_KEYS[content.kind])),
    stamp,
    tone,
    onLongPress: selectMessage,
  };
  return (
    <View style={bubbleStyle}>
      {content.kind === 'photo' ? (
        <PhotoContentView content={content} {...viewProps} />
      ) : (
        <VoiceContentView content={content} {...viewProps} />
      )}
    </View>
  );
}
