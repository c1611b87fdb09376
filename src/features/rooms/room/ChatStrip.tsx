import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import type { RoomMessage } from '@diwan/contract';

import { Avatar, Pressable, Text } from '../../../components';
import { useSnapshot } from '../session/useSnapshot';
import { openParticipantSheet } from '../sheets/roomSheetStore';
import { useStyles } from './ChatStrip.styles';

/** The profile sheet shows the whole text of a longer line. */
const MAX_LINE_COUNT = 3;
/** The strip follows new lines while the member is within this distance of the newest. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 40 };

const ChatLine = memo(function ChatLine({ message }: { message: RoomMessage }): ReactElement {
  const styles = useStyles();
  const { author, text } = message;
  return (
    <Pressable
      label={`${author.displayName}: ${text}`}
      onPress={() => openParticipantSheet(author, message)}
      style={styles.line}
    >
      <Avatar user={author} size={28} />
      <View style={styles.bubble}>
        <Text variant="label" weight="bold" color="accent" numberOfLines={1} style={styles.text}>
          {author.displayName}
        </Text>
        <Text
          variant="label"
          color="onArt"
          align="content"
          numberOfLines={MAX_LINE_COUNT}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
    </Pressable>
  );
});

export function ChatStrip(): ReactElement {
  const styles = useStyles();
  const messages = useSnapshot(snapshot => snapshot.messages);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);

  return (
    <FlatList
      inverted
      data={newestFirst}
      keyExtractor={message => message.id}
      renderItem={({ item }) => <ChatLine message={item} />}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      initialNumToRender={6}
      windowSize={3}
      fadingEdgeLength={32}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}
