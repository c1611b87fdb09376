import type { ReactElement } from 'react';

import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { reviewRoutes, type ReviewMember } from '@diwan/contract';

import { usePagedQuery } from '../../../api';
import { Column, EmptyState, PagedList, Skeleton } from '../../../components';
import { useTranslation } from '../../../locale';
import { useTheme } from '../../../theme';
import { useStyles } from './review.styles';
import { ReviewCard } from './ReviewCard';

export function QueueList({
  onSelectMember,
}: {
  onSelectMember: (member: ReviewMember) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { radius } = useTheme();
  const query = usePagedQuery(reviewRoutes.listQueue, { query: {} });
  return (
    <PagedList
      query={query}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <ReviewCard item={item} onSelectMember={onSelectMember} />}
      skeleton={
        <Column gap="sm" style={styles.controls}>
          <Skeleton height={260} radius={radius.card} />
          <Skeleton height={260} radius={radius.card} />
        </Column>
      }
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title={t('safety.review.queueEmpty')}
          message={t('safety.review.queueEmptyHint')}
        />
      }
    />
  );
}
