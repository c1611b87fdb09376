import type { ReactElement } from 'react';

import { Column, Row, Text } from '../../components';
import { useOwnProfile } from '../../store';
import { AuthorLink } from '../memberContent';
import { OutboxStatus, type OutboxItem } from '../outbox';
import { PhotoGrid } from './PhotoGrid';
import { postOutbox, type QueuedPost } from './postActions';
import { useStyles } from './PostCard.styles';

function QueuedPostCard({ item }: { item: OutboxItem<QueuedPost> }): ReactElement {
  const styles = useStyles();
  const { text, photoSizes } = item.payload;
  const photos = item.files.map(({ id, uri }, index) => {
    const size = photoSizes[index];
    return {
      id,
      thumbnail: { uri },
      full: { uri },
      aspectRatio: size ? size.width / size.height : 1,
    };
  });

  return (
    <Column role="article" style={styles.card}>
      <Row>
        <AuthorLink author={useOwnProfile()} createdAt={item.createdAt} />
      </Row>
      <Column gap="xs" style={styles.queuedContent}>
        <OutboxStatus item={item} />
        {text !== '' && (
          <Text align="content" selectable>
            {text}
          </Text>
        )}
        <PhotoGrid photos={photos} />
      </Column>
    </Column>
  );
}

/** The member's posts that are still in the outbox, newest first. */
export function QueuedPosts(): ReactElement[] {
  return postOutbox
    .useItems()
    .map(item => <QueuedPostCard key={item.id} item={item} />)
    .reverse();
}
