import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { peopleRoutes } from '@diwan/contract';

import { usePagedQuery } from '../../api';
import { AvatarStack, Card, Column, LinkRow } from '../../components';
import { useTranslation } from '../../locale';

const MAX_STACKED_AVATARS = 3;

/** A request outlasts its activity, so this link stays for as long as one is pending. */
export function FollowRequestsLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items } = usePagedQuery(peopleRoutes.listFollowRequests, { query: {} });

  if (!items?.length) return null;
  return (
    <Column padding="md">
      <Card>
        <LinkRow
          label={t('people.requests.title')}
          trailing={<AvatarStack users={items.slice(0, MAX_STACKED_AVATARS)} size={28} />}
          onPress={() => navigation.navigate('FollowRequests')}
        />
      </Card>
    </Column>
  );
}
