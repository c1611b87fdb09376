import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, VirtualizedList } from 'react-native';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';

import type { Conversation, DirectMessage } from '@diwan/contract';

import type { PagedQuery } from '../../../api';
import {
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  LoadMoreIndicator,
  playTapHaptic,
  Skeleton,
  useSheet,
} from '../../../components';
import { useTranslation } from '../../../locale';
import { useAccount } from '../../../store';
import { getEnvelopeConversationId, usePeerName } from '../conversations';
import { useKeyPin } from '../keyPins';
import { messageOutbox } from '../messageOutbox';
import type { SelectedMessage } from './MessageBubble';
import { useStyles } from './MessageList.styles';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { buildTimeline, type TimelineEntry } from './timeline';

const SKELETON_WIDTHS = ['55%', '40%', '70%', '48%', '62%'] as const;
const JUMP_BUTTON_OFFSET = 400;
/** A new message scrolls into view only while the list is within this distance of its end. */
const VISIBLE_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function MessageListSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column
      role="progressbar"
      aria-label={t('common.loading')}
      gap="xs"
      padding="md"
      justify="flex-end"
      isFlexible
    >
      {SKELETON_WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={44}
          style={index % 2 === 1 ? styles.ownSkeleton : undefined}
        />
      ))}
    </Column>
  );
}

interface MessageListProps {
  conversation: Conversation;
  query: PagedQuery<DirectMessage>;
}

export function MessageList({ conversation, query }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id: ownId } = useAccount();
  const { displayName: peerName } = usePeerName(conversation.peer);
  const conversationId = getEnvelopeConversationId(ownId, conversation);
  const pin = useKeyPin(conversation.peer);
  const outboxItems = messageOutbox.useItems(conversationId);
  const menu = useSheet<SelectedMessage>();
  const listRef = useRef<VirtualizedList<TimelineEntry>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);

  // Offline and without a cached history, the Chats list still knows the latest message.
  const fallbackMessage = query.error ? conversation.lastMessage : null;
  const entries = useMemo(
    () => buildTimeline(query.items ?? (fallbackMessage ? [fallbackMessage] : []), outboxItems),
    [query.items, fallbackMessage, outboxItems],
  );

  const queuedMessageId = outboxItems.at(-1)?.id;
  useEffect(() => {
    if (queuedMessageId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queuedMessageId]);

  const { open: openSheet } = menu;
  const openMenu = useCallback(
    (selection: SelectedMessage) => {
      if (!selection.message.isOwn && selection.content?.kind !== 'text') return;
      playTapHaptic();
      openSheet(selection);
    },
    [openSheet],
  );
  const renderEntry = useCallback(
    ({ item }: { item: TimelineEntry }) => (
      <MessageRow
        {...item}
        conversationId={conversationId}
        peerName={peerName}
        pin={pin}
        onSelect={openMenu}
      />
    ),
    [conversationId, peerName, pin, openMenu],
  );

  if (entries.length === 0 && !query.items && !query.error) return <MessageListSkeleton />;
  if (entries.length === 0) {
    return (
      <ScrollView style={styles.list} contentContainerStyle={styles.emptyContent}>
        {query.items ? (
          <EmptyState
            icon={Lock}
            title={t('chats.start.title')}
            message={t('chats.start.message', { name: peerName })}
          />
        ) : (
          <ErrorState error={query.error} onRetry={query.refresh} />
        )}
      </ScrollView>
    );
  }

  return (
    <View style={styles.list}>
      {/* Inverted, which FlashList cannot be: an older page and the keyboard then move nothing on screen. */}
      <VirtualizedList
        ref={listRef}
        inverted
        data={entries}
        getItem={(_data, index) => entries[index] as TimelineEntry}
        getItemCount={() => entries.length}
        keyExtractor={({ message }) => message.id}
        renderItem={renderEntry}
        ListFooterComponent={<LoadMoreIndicator query={query} />}
        onEndReached={query.loadMore}
        onEndReachedThreshold={0.5}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > JUMP_BUTTON_OFFSET)
        }
        scrollEventThrottle={100}
        initialNumToRender={16}
        windowSize={7}
        maintainVisibleContentPosition={VISIBLE_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <IconButton
          icon={ChevronDown}
          tone="inverse"
          label={t('chats.jumpToLatest')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          style={styles.jumpButton}
        />
      )}
      <MessageMenu conversationId={conversationId} sheet={menu} />
    </View>
  );
}
