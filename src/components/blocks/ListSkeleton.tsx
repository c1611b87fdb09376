import type { ReactElement } from 'react';

import { useTranslation } from '../../locale';
import { Skeleton } from '../atoms/Skeleton';
import { Column, Row } from '../atoms/Stack';

const TITLE_WIDTHS = ['55%', '40%', '65%', '48%', '58%', '36%'] as const;

/** The loading state of a list of rows with an avatar. */
export function ListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} gap="lg" padding="md">
      {TITLE_WIDTHS.map(width => (
        <Row key={width} gap="sm">
          <Skeleton width={44} height={44} />
          <Column gap="xs" isFlexible>
            <Skeleton width={width} height={14} />
            <Skeleton width="30%" height={12} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
