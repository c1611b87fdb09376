import { useMemo, type ReactElement, type ReactNode } from 'react';

import Bell from 'lucide-react-native/icons/bell';

import { activityRoutes, peopleRoutes, type Activity } from '@diwan/contract';

import { usePagedQuery } from '../../api';
import { Button, EmptyState, PagedList, Screen, useNow } from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { useAccount } from '../../store';
import { FollowButton, FollowRequestButtons } from '../people';
import { ActivityRow } from './ActivityRow';
import { FollowRequestsLink } from './FollowRequestsLink';
import { groupActivities } from './groupActivities';
import { openActivity } from './openActivity';
import { useMarkRead } from './useMarkRead';

const AGE_UPDATE_INTERVAL_MS = 60_000;

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>): ReactElement {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const now = useNow(AGE_UPDATE_INTERVAL_MS);
  const query = usePagedQuery(activityRoutes.listActivities, { query: {} });
  // The newest followers come first, so one request serves the follow buttons of the recent rows.
  const followers = usePagedQuery(peopleRoutes.listFollowers, { params: { userId }, query: {} });
  const groups = useMemo(() => query.items && groupActivities(query.items), [query.items]);
  useMarkRead(query.items);

  function renderAction(activity: Activity): ReactNode {
    switch (activity.type) {
      case 'follow': {
        const person = followers.items?.find(follower => follower.id === activity.actor.id);
        return person && <FollowButton userId={person.id} person={person} />;
      }
      case 'followRequest':
        return <FollowRequestButtons key={activity.id} user={activity.actor} />;
      case 'roomInvitation':
      case 'roomOpened':
      case 'ludoInvitation':
        return (
          <Button
            label={t('activity.join')}
            size="small"
            onPress={() => openActivity(navigation, activity)}
          />
        );
      default:
        return null;
    }
  }

  return (
    <Screen title={t('activity.title')}>
      <PagedList
        query={{ ...query, items: groups }}
        keyExtractor={group => group.id}
        getItemType={group => group.type}
        ListHeaderComponent={FollowRequestsLink}
        renderItem={({ item }) => (
          <ActivityRow
            group={item}
            now={now}
            trailing={renderAction(item)}
            onPress={() => openActivity(navigation, item)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('activity.empty')}
            message={t('activity.emptyMessage')}
            action={{
              label: t('people.findPeople'),
              onPress: () => navigation.navigate('FindPeople', { action: 'profile' }),
            }}
          />
        }
      />
    </Screen>
  );
}
