import { useImperativeHandle, useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';

import type { RoomMessage } from '@diwan/contract';

import type { PagedQuery } from '../../api';
import { Button, Column, LoadMoreIndicator, Pill, Text } from '../../components';
import { formatDay, useTranslation } from '../../locale';
import { useOwnProfile } from '../../store';
import { useStyles } from './MessageList.styles';
import { MessageRow, type MessageActions } from './MessageRow';
import { buildTimeline, type TimelineItem } from './timeline';

/** As a share of the list's height. Within it, the list follows new lines. */
const BOTTOM_THRESHOLD = 0.2;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: BOTTOM_THRESHOLD,
  animateAutoScrollToBottom: false,
};

export interface MessageListHandle {
  scrollToNewest(): void;
}

interface MessageListProps extends MessageActions {
  ref: Ref<MessageListHandle>;
  query: PagedQuery<RoomMessage>;
  messages: RoomMessage[];
}

export function MessageList({ ref, query, messages, ...actions }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const ownId = useOwnProfile().id;
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const timeline = useMemo(() => buildTimeline(messages, query.hasMore), [messages, query.hasMore]);
  const newestId = messages[0]?.id ?? '';
  /** The newest line at the time the member scrolled up. Undefined at the bottom. */
  const [lastSeenId, setLastSeenId] = useState<string>();

  const scrollToNewest = (): void => listRef.current?.scrollToEnd({ animated: false });
  useImperativeHandle(ref, () => ({ scrollToNewest }));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const isAtBottom = distance <= layoutMeasurement.height * BOTTOM_THRESHOLD;
    setLastSeenId(current => (isAtBottom ? undefined : (current ?? newestId)));
  }

  function renderItem({ item }: { item: TimelineItem }): ReactElement {
    if (item.type === 'day') return <Pill label={formatDay(item.time)} style={styles.day} />;
    return (
      <MessageRow message={item.message} isOwn={item.message.author.id === ownId} {...actions} />
    );
  }

  const hasUnseenMessages = lastSeenId !== undefined && newestId > lastSeenId;
  return (
    <Column isFlexible>
      <FlashList
        ref={listRef}
        data={timeline}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={query.loadMore}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            {query.hasMore ? (
              <LoadMoreIndicator query={query} />
            ) : (
              <Text variant="caption" color="textMuted" align="center">
                {t('regionalRooms.publicNotice')}
              </Text>
            )}
          </View>
        }
      />
      {lastSeenId !== undefined && (
        <Button
          label={t(hasUnseenMessages ? 'regionalRooms.newMessages' : 'regionalRooms.jumpToNewest')}
          icon={ArrowDown}
          size="small"
          tone={hasUnseenMessages ? 'primary' : 'inverse'}
          onPress={scrollToNewest}
          style={styles.jumpButton}
        />
      )}
    </Column>
  );
}
