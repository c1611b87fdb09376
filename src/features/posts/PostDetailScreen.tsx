import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { COMMENT_MAX_LENGTH, postRoutes, type Post, type PostComment } from '@diwan/contract';

import { refetchQueries, useApiQuery, usePagedQuery } from '../../api';
import {
  Button,
  EmptyState,
  MessageComposer,
  PagedList,
  QueryView,
  Row,
  Screen,
  Text,
} from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { SuspensionNotice, useIsSuspended } from '../memberContent';
import { CommentRow, QueuedComments } from './CommentRow';
import { useLikeState } from './likes';
import { commentOutbox } from './postActions';
import { PostCard } from './PostCard';
import { useStyles } from './PostDetailScreen.styles';
import { PostSkeleton } from './PostSkeleton';
import { usePostSubscription } from './usePostSubscription';

function PostSummary({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { likeCount } = useLikeState(post);
  return (
    <Row justify="space-between" style={styles.summary}>
      <Text role="heading" variant="subheading">
        {post.commentCount > 0
          ? t('posts.commentCount', { count: post.commentCount })
          : t('posts.comments.title')}
      </Text>
      {likeCount > 0 && (
        <Button
          label={t('posts.likeCount', { count: likeCount })}
          tone="link"
          size="small"
          onPress={() => navigation.navigate('PostLikes', { postId: post.id })}
        />
      )}
    </Row>
  );
}

function PostThread({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isSuspended = useIsSuspended();
  const params = { postId: post.id };
  const query = usePagedQuery(postRoutes.listComments, { params, query: {} });
  const hasQueuedComments = commentOutbox.useItems(post.id).length > 0;
  const listRef = useRef<FlashListRef<PostComment>>(null);
  const postHeight = useRef(0);

  async function sendComment(text: string): Promise<void> {
    await commentOutbox.enqueue({ lane: post.id, payload: { text } });
    listRef.current?.scrollToOffset({ offset: postHeight.current, animated: true });
  }

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        keyExtractor={comment => comment.id}
        renderItem={({ item }) => <CommentRow comment={item} />}
        ListHeaderComponent={
          <>
            <View onLayout={event => (postHeight.current = event.nativeEvent.layout.height)}>
              <PostCard post={post} isDetail onDeleted={navigation.goBack} />
            </View>
            <PostSummary post={post} />
            <QueuedComments postId={post.id} />
          </>
        }
        onRefresh={() => void refetchQueries(postRoutes.get, { params })}
        keyboardDismissMode="on-drag"
        emptyState={
          hasQueuedComments ? null : (
            <EmptyState icon={MessageCircle} title={t('posts.comments.empty')} />
          )
        }
      />
      <View style={styles.composer}>
        {isSuspended ? (
          <SuspensionNotice />
        ) : (
          <MessageComposer
            placeholder={t('posts.comments.placeholder')}
            characterLimit={COMMENT_MAX_LENGTH}
            onSend={sendComment}
          />
        )}
      </View>
    </>
  );
}

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const { postId } = route.params;
  const query = useApiQuery(postRoutes.get, { params: { postId } });
  usePostSubscription('post', postId);

  return (
    <Screen title={t('posts.title')}>
      <QueryView query={query} skeleton={<PostSkeleton />}>
        {post => <PostThread post={post} />}
      </QueryView>
    </Screen>
  );
}
