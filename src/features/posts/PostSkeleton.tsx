import type { ReactElement } from 'react';

import { Column, Row, Skeleton } from '../../components';
import { useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { useStyles } from './PostCard.styles';

export function PostSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { radius } = useTheme();
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {[true, false].map(hasPhoto => (
        <Column key={String(hasPhoto)} style={styles.card}>
          <Column gap="sm" style={styles.skeletonBody}>
            <Row gap="sm">
              <Skeleton width={44} height={44} />
              <Column gap="xs" isFlexible>
                <Skeleton width="35%" height={14} />
                <Skeleton width="50%" height={12} />
              </Column>
            </Row>
            <Skeleton width="85%" height={14} />
            {hasPhoto ? (
              <Skeleton height={200} radius={radius.input} />
            ) : (
              <Skeleton width="60%" height={14} />
            )}
          </Column>
        </Column>
      ))}
    </Column>
  );
}
