import type { ReactElement } from 'react';

import Heart from 'lucide-react-native/icons/heart';

import { postRoutes } from '@diwan/contract';

import { usePagedQuery } from '../../api';
import { EmptyState, PagedList, Screen, UserRow } from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';

export function PostLikesScreen({ route, navigation }: ScreenProps<'PostLikes'>): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(postRoutes.listLikes, { params: route.params, query: {} });

  return (
    <Screen title={t('posts.likes.title')}>
      <PagedList
        query={query}
        keyExtractor={like => like.id}
        renderItem={({ item: { user } }) => (
          <UserRow
            user={user}
            onPress={() => navigation.navigate('Profile', { userId: user.id })}
          />
        )}
        emptyState={<EmptyState icon={Heart} title={t('posts.likes.empty')} />}
      />
    </Screen>
  );
}
