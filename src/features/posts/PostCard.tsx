import { memo, useMemo, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { Media, Post } from '@diwan/contract';

import { getMediaSource } from '../../api';
import { Column, Pressable, Row, Text } from '../../components';
import { useTranslation } from '../../locale';
import { AuthorLink, ContentMenu, HiddenLabel } from '../memberContent';
import { PhotoGrid, type GridPhoto } from './PhotoGrid';
import { PostActionBar } from './PostActionBar';
import { deletePost } from './postActions';
import { useStyles } from './PostCard.styles';

const PREVIEW_LINE_COUNT = 8;
/** More than `PREVIEW_LINE_COUNT` lines hold on a phone. */
const PREVIEW_LENGTH = 420;

function convertToGridPhoto({ id, url, width, height, placeholderColor }: Media): GridPhoto {
  return {
    id,
    thumbnail: getMediaSource(url, 'thumbnail'),
    full: getMediaSource(url, 'full'),
    aspectRatio: width && height ? width / height : 1,
    placeholderColor: placeholderColor ?? undefined,
  };
}

function TextPreview({ text, onPress }: { text: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isTruncated = text.length > PREVIEW_LENGTH || text.split('\n').length > PREVIEW_LINE_COUNT;
  return (
    <Pressable label={text} onPress={onPress}>
      <Text align="content" numberOfLines={isTruncated ? PREVIEW_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isTruncated && (
        <Text weight="bold" color="accent">
          {t('posts.showMore')}
        </Text>
      )}
    </Pressable>
  );
}

interface PostCardProps {
  post: Post;
  /** Shows the whole text, and does not link to the post's screen. */
  isDetail?: boolean;
  onDeleted?: () => void;
}

export const PostCard = memo(function PostCard({
  post,
  isDetail,
  onDeleted,
}: PostCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const photos = useMemo(() => post.photos.map(convertToGridPhoto), [post.photos]);
  const openDetail = (): void => navigation.navigate('PostDetail', { postId: post.id });

  return (
    <Column role="article" style={styles.card}>
      <Row style={styles.header}>
        <AuthorLink author={post.author} createdAt={post.createdAt} />
        <ContentMenu
          key={post.id}
          targetType="post"
          targetId={post.id}
          author={post.author}
          onDelete={() => deletePost(post.id).then(onDeleted)}
        />
      </Row>
      <Column gap="xs">
        {post.hidden && <HiddenLabel />}
        {post.text !== '' &&
          (isDetail ? (
            <Text align="content" selectable>
              {post.text}
            </Text>
          ) : (
            <TextPreview text={post.text} onPress={openDetail} />
          ))}
        <PhotoGrid photos={photos} />
      </Column>
      <PostActionBar post={post} onOpenComments={isDetail ? undefined : openDetail} />
    </Column>
  );
});
