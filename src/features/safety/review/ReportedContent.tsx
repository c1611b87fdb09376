import type { ReactElement } from 'react';

import { Image } from 'expo-image';
import Paperclip from 'lucide-react-native/icons/paperclip';

import type { ReviewItem } from '@diwan/contract';

import { getMediaSource } from '../../../api';
import { Column, Icon, Pressable, Row, Text, useSheet } from '../../../components';
import { formatDayAndTime, useTranslation } from '../../../locale';
import { PhotoViewer } from '../../photos';
import { useStyles } from './review.styles';

/** Reported photos are cached in memory only, so that none stays on a reviewer's phone. */
function ReportedPhotos({ urls }: { urls: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewer = useSheet<number>();
  return (
    <Row gap="xs">
      {urls.map((url, index) => (
        <Pressable
          key={url}
          label={t('posts.photos.position', { position: index + 1, total: urls.length })}
          onPress={() => viewer.open(index)}
          style={styles.photoButton}
        >
          <Image
            accessibilityLabel=""
            source={getMediaSource(url, 'thumbnail')}
            recyclingKey={url}
            cachePolicy="memory"
            style={styles.photo}
          />
        </Pressable>
      ))}
      <PhotoViewer
        {...viewer.props}
        sources={urls.map(url => getMediaSource(url, 'full'))}
        initialIndex={viewer.subject ?? 0}
        cachePolicy="memory"
      />
    </Row>
  );
}

function AttachmentGroup({
  messages,
}: {
  messages: ReviewItem['attachmentGroups'][number];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" padding="sm" style={styles.attachments}>
      <Row gap="xs">
        <Icon icon={Paperclip} size={16} color="accent" />
        <Column isFlexible>
          <Text variant="caption" weight="bold" color="accent">
            {t('safety.review.reporterSupplied')}
          </Text>
        </Column>
      </Row>
      {messages.map(({ text, sentAt }, index) => (
        <Column key={index}>
          <Text align="content">{text}</Text>
          <Text variant="caption" color="textMuted">
            {formatDayAndTime(sentAt)}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

export function ReportedContent({ item }: { item: ReviewItem }): ReactElement {
  const styles = useStyles();
  return (
    <>
      {item.text !== '' && (
        <Column padding="sm" style={styles.quote}>
          <Text align="content">{item.text}</Text>
        </Column>
      )}
      {item.photoUrls.length > 0 && <ReportedPhotos urls={item.photoUrls} />}
      {item.attachmentGroups.map((messages, index) => (
        <AttachmentGroup key={index} messages={messages} />
      ))}
    </>
  );
}
