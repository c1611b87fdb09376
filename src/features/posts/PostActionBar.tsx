import type { ReactElement } from 'react';

import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { Post } from '@diwan/contract';

import { Icon, IconButton, playTapHaptic, Pressable, Row, Text } from '../../components';
import { formatNumber, useTranslation } from '../../locale';
import { toggleLike, useLikeState } from './likes';
import { sharePost } from './postActions';
import { useStyles } from './PostCard.styles';

const formatCount = (count: number): string => (count > 0 ? formatNumber(count) : '');

function LikeButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLiked, likeCount } = useLikeState(post);
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isLiked ? 'accent' : 'textMuted';

  function handlePress(): void {
    if (!isLiked) {
      playTapHaptic();
      scale.set(withSequence(withTiming(1.35, { duration: 110 }), withSpring(1)));
    }
    void toggleLike(post);
  }

  return (
    <Pressable
      label={t(isLiked ? 'posts.unlike' : 'posts.like')}
      accessibilityHint={t('posts.likeCount', { count: likeCount })}
      onPress={handlePress}
      style={styles.action}
    >
      <Animated.View style={heartStyle}>
        <Icon icon={Heart} color={color} isFilled={isLiked} />
      </Animated.View>
      <Text variant="label" weight="medium" color={color}>
        {formatCount(likeCount)}
      </Text>
    </Pressable>
  );
}

/** Without `onOpenComments` it has no comment button, for the screen that lists them. */
export function PostActionBar({
  post,
  onOpenComments,
}: {
  post: Post;
  onOpenComments?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.actions}>
      <LikeButton post={post} />
      {onOpenComments && (
        <Pressable
          label={t('posts.comments.title')}
          accessibilityHint={t('posts.commentCount', { count: post.commentCount })}
          onPress={onOpenComments}
          style={styles.action}
        >
          <Icon icon={MessageCircle} color="textMuted" />
          <Text variant="label" weight="medium" color="textMuted">
            {formatCount(post.commentCount)}
          </Text>
        </Pressable>
      )}
      <IconButton
        icon={Share}
        tone="plain"
        color="textMuted"
        label={t('common.share')}
        onPress={() => sharePost(post.id)}
        style={styles.share}
      />
    </Row>
  );
}
