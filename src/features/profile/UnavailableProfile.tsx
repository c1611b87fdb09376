import type { ReactElement } from 'react';

import Ban from 'lucide-react-native/icons/ban';

import { peopleRoutes } from '@diwan/contract';

import { usePagedQuery, type ApiError } from '../../api';
import { Column, EmptyState, ErrorState } from '../../components';
import { useTranslation } from '../../locale';
import { UnblockButton } from '../people';
import { refetchProfile } from './useProfileQuery';

/** Names the viewer's own block as the cause. Any other cause stays undisclosed. */
export function UnavailableProfile({
  userId,
  error,
}: {
  userId: string;
  error: ApiError;
}): ReactElement {
  const { t } = useTranslation();
  const { items } = usePagedQuery(peopleRoutes.listBlocked, { query: {} });
  const user = items?.find(item => item.id === userId);

  if (!user) return <ErrorState error={error} onRetry={() => refetchProfile(userId)} />;
  return (
    <Column isFlexible>
      <EmptyState
        icon={Ban}
        title={t('people.blocked.done', { name: user.displayName })}
        message={t('people.blocked.explanation')}
      />
      <Column padding="md">
        <UnblockButton user={user} />
      </Column>
    </Column>
  );
}
