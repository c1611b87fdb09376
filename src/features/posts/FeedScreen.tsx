import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';

import { postRoutes, storyRoutes, type Post } from '@diwan/contract';

import { refetchQueries, usePagedQuery } from '../../api';
import {
  Button,
  Column,
  IconButton,
  LoadMoreIndicator,
  PagedList,
  Row,
  Screen,
  useAsyncAction,
} from '../../components';
import { useTranslation } from '../../locale';
import { ActivityButton } from '../activity';
import { AdCard } from '../shop';
import { StoryStrip } from '../stories';
import { FeedPrompt } from './FeedPrompt';
import { COMPOSE_BUTTON_SIZE, useStyles } from './FeedScreen.styles';
import { postOutbox } from './postActions';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { QueuedPosts } from './QueuedPosts';
import { useHasNewPosts } from './useHasNewPosts';

const POSTS_PER_AD = 10;

function renderPost({ item, index }: { item: Post; index: number }): ReactElement {
  return (
    <>
      <PostCard post={item} />
      {(index + 1) % POSTS_PER_AD === 0 && <AdCard placement="feed" />}
    </>
  );
}

function FeedActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xxs">
      <IconButton
        icon={Search}
        label={t('posts.feed.findPeople')}
        onPress={() => navigation.navigate('FindPeople', { action: 'profile' })}
      />
      <IconButton
        icon={MapPin}
        label={t('posts.feed.nearby')}
        onPress={() => navigation.navigate('Nearby')}
      />
      <IconButton
        icon={CalendarDays}
        label={t('posts.feed.events')}
        onPress={() => navigation.navigate('Events')}
      />
      <ActivityButton />
    </Row>
  );
}

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Post>>(null);
  const query = usePagedQuery(postRoutes.listFeed, { query: {} });
  const hasNewPosts = useHasNewPosts(query.items);
  const lastQueuedPostId = postOutbox.useItems().at(-1)?.id;
  const [showNewPosts, isLoadingNewPosts] = useAsyncAction(async () => {
    listRef.current?.scrollToTop({ animated: true });
    await query.refresh();
  });
  useScrollToTop(listRef);
  useEffect(() => {
    if (lastQueuedPostId) listRef.current?.scrollToTop();
  }, [lastQueuedPostId]);

  return (
    <Screen isTab title={t('common.appName')} actions={<FeedActions />}>
      <Column isFlexible>
        <PagedList
          ref={listRef}
          query={query}
          keyExtractor={post => post.id}
          getItemType={post => post.photos.length}
          renderItem={renderPost}
          ListHeaderComponent={
            <>
              <StoryStrip />
              <QueuedPosts />
            </>
          }
          ListFooterComponent={
            query.items?.length && !query.hasMore ? (
              <FeedPrompt state="end" />
            ) : (
              <LoadMoreIndicator query={query} />
            )
          }
          onRefresh={() => void refetchQueries(storyRoutes.list)}
          skeleton={<PostSkeleton />}
          emptyState={<FeedPrompt state="empty" />}
          contentContainerStyle={styles.content}
        />
        {hasNewPosts && (
          <View aria-live="polite" style={styles.pillRow}>
            <Button
              label={t('posts.feed.newPosts')}
              icon={ArrowUp}
              size="small"
              isLoading={isLoadingNewPosts}
              onPress={showNewPosts}
              style={styles.pill}
            />
          </View>
        )}
        <IconButton
          icon={PenLine}
          tone="primary"
          size={COMPOSE_BUTTON_SIZE}
          label={t('posts.composer.open')}
          onPress={() => navigation.navigate('PostComposer')}
          style={styles.composeButton}
        />
      </Column>
    </Screen>
  );
}
