import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';

import { Column, EmptyState } from '../../components';
import { useTranslation } from '../../locale';
import { FollowSuggestions } from '../people';

/** Offers people to follow, in place of an empty feed and after the last post. */
export function FeedPrompt({ state }: { state: 'empty' | 'end' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column>
      <Column>
        <EmptyState
          icon={state === 'empty' ? Users : CheckCheck}
          title={t(`posts.feed.${state}`)}
          action={{
            label: t('posts.feed.findPeople'),
            icon: Search,
            tone: state === 'empty' ? 'primary' : 'soft',
            onPress: () => navigation.navigate('FindPeople', { action: 'profile' }),
          }}
        />
      </Column>
      <FollowSuggestions />
    </Column>
  );
}
