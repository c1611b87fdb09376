import { useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, RefreshControl } from 'react-native';

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';

import type { PagedQuery } from '../../api';
import { useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { Button } from '../atoms/Button';
import { Column } from '../atoms/Stack';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'ListEmptyComponent'> {
  query: PagedQuery<Item>;
  keyExtractor: (item: Item) => string;
  emptyState: ReactElement | null;
  skeleton?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

export function LoadMoreIndicator({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { color } = useTheme();
  if (query.loadMoreStatus === 'idle') return null;
  return (
    <Column padding="md" align="center">
      {query.loadMoreStatus === 'loading' ? (
        <ActivityIndicator aria-label={t('common.loading')} color={color.accent} />
      ) : (
        <Button label={t('common.retry')} tone="secondary" size="small" onPress={query.loadMore} />
      )}
    </Column>
  );
}

/** A virtualized list with its loading, error and empty states, pull to refresh and endless scroll. */
export function PagedList<Item>({
  query,
  emptyState,
  skeleton = <ListSkeleton />,
  onRefresh,
  ...props
}: PagedListProps<Item>): ReactElement {
  const { color } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pendingState = query.error ? (
    <ErrorState error={query.error} onRetry={query.refresh} />
  ) : (
    skeleton
  );

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    onRefresh?.();
    await query.refresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={query.items}
      ListEmptyComponent={query.items ? emptyState : pendingState}
      ListFooterComponent={<LoadMoreIndicator query={query} />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={color.accent}
          colors={[color.accent]}
          progressBackgroundColor={color.surface}
        />
      }
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
