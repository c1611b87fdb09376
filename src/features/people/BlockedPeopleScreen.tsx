import type { ReactElement } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { peopleRoutes } from '@diwan/contract';

import { usePagedQuery } from '../../api';
import { Column, EmptyState, Note, PagedList, Screen, UserRow } from '../../components';
import { useTranslation } from '../../locale';
import { UnblockButton } from './UnblockButton';

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(peopleRoutes.listBlocked, { query: {} });

  return (
    <Screen title={t('people.blocked.title')}>
      <PagedList
        query={query}
        keyExtractor={user => user.id}
        ListHeaderComponent={
          query.items?.length ? (
            <Column padding="md">
              <Note icon={Ban} message={t('people.blocked.explanation')} />
            </Column>
          ) : null
        }
        renderItem={({ item }) => (
          <UserRow user={item} trailing={<UnblockButton key={item.id} user={item} />} />
        )}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('people.blocked.empty')}
            message={t('people.blocked.explanation')}
          />
        }
      />
    </Screen>
  );
}
