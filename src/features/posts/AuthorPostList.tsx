import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';

import { postRoutes } from '@diwan/contract';

import { usePagedQuery } from '../../api';
import { EmptyState, PagedList } from '../../components';
import { useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { QueuedPosts } from './QueuedPosts';
import { usePostSubscription } from './usePostSubscription';

interface AuthorPostListProps {
  authorId: string;
  /** Scrolls with the posts, and shows in every state of the list. */
  header: ReactElement;
  /** Called on pull to refresh, for the header's own data. */
  onRefresh?: () => void;
}

export function AuthorPostList({ authorId, header, onRefresh }: AuthorPostListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useAccount().id === authorId;
  const query = usePagedQuery(postRoutes.listByAuthor, { params: { userId: authorId }, query: {} });
  usePostSubscription('author', authorId);

  return (
    <PagedList
      query={query}
      keyExtractor={post => post.id}
      getItemType={post => post.photos.length}
      renderItem={({ item }) => <PostCard post={item} />}
      ListHeaderComponent={
        <>
          {header}
          {isOwn && <QueuedPosts />}
        </>
      }
      onRefresh={onRefresh}
      skeleton={<PostSkeleton />}
      emptyState={
        <EmptyState
          icon={PenLine}
          title={t('posts.noPosts')}
          action={
            isOwn
              ? {
                  label: t('posts.composer.open'),
                  onPress: () => navigation.navigate('PostComposer'),
                }
              : undefined
          }
        />
      }
    />
  );
}
