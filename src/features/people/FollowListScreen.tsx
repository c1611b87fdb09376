import type { ReactElement } from 'react';

import UsersRound from 'lucide-react-native/icons/users-round';

import { peopleRoutes } from '@diwan/contract';

import { useApiQuery, usePagedQuery } from '../../api';
import { Button, Column, EmptyState, PagedList, Screen, SegmentedControl } from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { useAccount } from '../../store';
import { PersonRow } from './PersonRow';
import { useRemoveFollower } from './useRemoveFollower';

const RELATIONS = ['followers', 'following'] as const;
const LIST_ROUTES = {
  followers: peopleRoutes.listFollowers,
  following: peopleRoutes.listFollowing,
};

export function FollowListScreen({ navigation, route }: ScreenProps<'FollowList'>): ReactElement {
  const { t } = useTranslation();
  const { userId, relation } = route.params;
  const isOwn = useAccount().id === userId;
  const removeFollower = useRemoveFollower();
  const profile = useApiQuery(
    peopleRoutes.getProfile,
    { params: { userId } },
    { revalidateIfStale: false },
  );
  const query = usePagedQuery(LIST_ROUTES[relation], { params: { userId }, query: {} });
  const findPeopleAction = {
    label: t('people.findPeople'),
    onPress: () => navigation.navigate('FindPeople', { action: 'profile' }),
  };

  return (
    <Screen title={profile.data?.displayName ?? t(`people.relations.${relation}`)}>
      <Column padding="md">
        <SegmentedControl
          options={RELATIONS.map(value => ({ value, label: t(`people.relations.${value}`) }))}
          value={relation}
          onChange={value => navigation.setParams({ relation: value })}
        />
      </Column>
      <PagedList
        key={relation}
        query={query}
        keyExtractor={person => person.id}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            trailing={
              isOwn && relation === 'followers' ? (
                <Button
                  label={t('people.removeFollower.shortAction')}
                  accessibilityHint={item.displayName}
                  tone="secondary"
                  size="small"
                  onPress={() => removeFollower(item)}
                />
              ) : undefined
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t(isOwn ? `people.emptyList.${relation}` : 'people.emptyList.other')}
            action={isOwn ? findPeopleAction : undefined}
          />
        }
      />
    </Screen>
  );
}
