import { memo, type ReactElement } from 'react';

import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';

import type { RoomMessage, UserSummary } from '@diwan/contract';

import { Avatar, IconButton, Pressable, Row, Text, UserName } from '../../components';
import { formatClockTime, useTranslation } from '../../locale';
import { useStyles } from './MessageRow.styles';

export interface MessageActions {
  onOpenProfile: (user: UserSummary) => void;
  onOpenMenu: (message: RoomMessage) => void;
}

interface MessageRowProps extends MessageActions {
  message: RoomMessage;
  isOwn: boolean;
}

/** Its height does not depend on its neighbours, so loading older lines moves nothing. */
export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  onOpenProfile,
  onOpenMenu,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { author, text } = message;
  const name = isOwn ? t('common.you') : author.displayName;
  const time = formatClockTime(message.createdAt);
  const label = t('regionalRooms.messageLabel', { name, text, time });

  if (isOwn) {
    return (
      <Row style={[styles.row, styles.ownRow]}>
        <Pressable
          label={label}
          onPress={() => onOpenMenu(message)}
          onLongPress={() => onOpenMenu(message)}
          style={[styles.bubble, styles.ownBubble]}
        >
          <Text color="onAccent" align="content">
            {text}
          </Text>
          <Text variant="caption" color="onAccent" align="end">
            {time}
          </Text>
        </Pressable>
      </Row>
    );
  }
  return (
    <Row align="flex-start" style={styles.row}>
      <Pressable
        label={author.displayName}
        onPress={() => onOpenProfile(author)}
        style={styles.avatar}
      >
        <Avatar user={author} size={34} />
      </Pressable>
      <Pressable
        label={label}
        onPress={() => onOpenProfile(author)}
        onLongPress={() => onOpenMenu(message)}
        style={[styles.bubble, styles.otherBubble]}
      >
        <Row gap="xs" justify="space-between">
          <UserName user={author} variant="label" color="accent" />
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        </Row>
        <Text align="content">{text}</Text>
      </Pressable>
      <IconButton
        icon={EllipsisVertical}
        tone="plain"
        color="textMuted"
        label={t('regionalRooms.messageOptions', { name })}
        onPress={() => onOpenMenu(message)}
        style={styles.menuButton}
      />
    </Row>
  );
});
