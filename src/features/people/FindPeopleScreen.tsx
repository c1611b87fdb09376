import type { ReactElement } from 'react';

import { Screen } from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { FollowButton } from './FollowButton';
import { FollowSuggestions } from './FollowSuggestions';
import { PeopleSearch } from './PeopleSearch';

export function FindPeopleScreen({ navigation, route }: ScreenProps<'FindPeople'>): ReactElement {
  const { t } = useTranslation();
  const opensProfile = route.params.action === 'profile';

  return (
    <Screen title={t('people.findPeople')}>
      <PeopleSearch
        isInset
        autoFocus
        onPressUser={({ id: userId }) =>
          opensProfile
            ? navigation.push('Profile', { userId })
            : navigation.replace('Conversation', { userId })
        }
        renderTrailing={person =>
          opensProfile && <FollowButton userId={person.id} person={person} />
        }
        header={opensProfile && <FollowSuggestions />}
      />
    </Screen>
  );
}
