import type { ReactElement } from 'react';

import { eventRoutes } from '@diwan/contract';

import { usePagedQuery } from '../../../api';
import { PagedList, Screen, UserRow } from '../../../components';
import { useTranslation } from '../../../locale';
import type { ScreenProps } from '../../../navigation/AppFeature';

export function EventAttendeesScreen({
  navigation,
  route,
}: ScreenProps<'EventAttendees'>): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(eventRoutes.listAttendees, { params: route.params, query: {} });

  // The list always holds the creator, so it has no empty state.
  return (
    <Screen title={t('events.attendees')}>
      <PagedList
        query={query}
        keyExtractor={user => user.id}
        renderItem={({ item: user }) => (
          <UserRow
            user={user}
            onPress={() => navigation.navigate('Profile', { userId: user.id })}
          />
        )}
        emptyState={null}
      />
    </Screen>
  );
}
