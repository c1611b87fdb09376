import type { PropsWithChildren, ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { PostComment, UserSummary } from '@diwan/contract';

import { Avatar, Column, Pressable, Row, Text, UserName } from '../../components';
import { formatAge } from '../../locale';
import { useOwnProfile } from '../../store';
import { ContentMenu, HiddenLabel } from '../memberContent';
import { OutboxStatus } from '../outbox';
import { useStyles } from './CommentRow.styles';
import { commentOutbox, deleteComment } from './postActions';

interface CommentLayoutProps extends PropsWithChildren {
  author: UserSummary;
  text: string;
  createdAt: string | number;
  menu?: ReactElement;
}

function CommentLayout({
  author,
  text,
  createdAt,
  menu,
  children,
}: CommentLayoutProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="xs" align="flex-start" style={styles.row}>
      <Pressable
        label={author.displayName}
        onPress={() => navigation.navigate('Profile', { userId: author.id })}
        style={styles.avatar}
      >
        <Avatar user={author} size={36} />
      </Pressable>
      <Column isFlexible style={styles.content}>
        <Row gap="xs">
          <UserName user={author} variant="label" />
          <Text variant="caption" color="textMuted">
            {formatAge(createdAt)}
          </Text>
        </Row>
        <Text align="content" selectable>
          {text}
        </Text>
        {children}
      </Column>
      {menu}
    </Row>
  );
}

export function CommentRow({ comment }: { comment: PostComment }): ReactElement {
  const { id, author, text, createdAt, hidden } = comment;
  return (
    <CommentLayout
      author={author}
      text={text}
      createdAt={createdAt}
      menu={
        <ContentMenu
          key={id}
          targetType="comment"
          targetId={id}
          author={author}
          onDelete={() => deleteComment(comment)}
        />
      }
    >
      {hidden && <HiddenLabel />}
    </CommentLayout>
  );
}

/** The member's comments on `postId` that are still in the outbox, newest first. */
export function QueuedComments({ postId }: { postId: string }): ReactElement[] {
  const author = useOwnProfile();
  return commentOutbox
    .useItems(postId)
    .map(item => (
      <CommentLayout
        key={item.id}
        author={author}
        text={item.payload.text}
        createdAt={item.createdAt}
      >
        <OutboxStatus item={item} />
      </CommentLayout>
    ))
    .reverse();
}
