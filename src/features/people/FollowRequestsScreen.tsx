import type { ReactElement } from 'react';

import UserCheck from 'lucide-react-native/icons/user-check';

import { peopleRoutes } from '@diwan/contract';

import { usePagedQuery } from '../../api';
import { EmptyState, PagedList, Screen } from '../../components';
import { useTranslation } from '../../locale';
import { FollowRequestButtons } from './FollowRequestButtons';
import { PersonRow } from './PersonRow';

export function FollowRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(peopleRoutes.listFollowRequests, { query: {} });

  return (
    <Screen title={t('people.requests.title')}>
      <PagedList
        query={query}
        keyExtractor={person => person.id}
        renderItem={({ item }) => (
          <PersonRow person={item} trailing={<FollowRequestButtons key={item.id} user={item} />} />
        )}
        emptyState={
          <EmptyState
            icon={UserCheck}
            title={t('people.requests.empty')}
            message={t('people.requests.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
