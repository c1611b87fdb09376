import type { ReactElement } from 'react';

import { QueryView, Screen } from '../../components';
import { formatHandle, useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { useAccount } from '../../store';
import { useTheme } from '../../theme';
import { ProfileContent } from './ProfileContent';
import { ProfileSkeleton } from './ProfileHeader';
import { ProfileMenu } from './ProfileMenu';
import { UnavailableProfile } from './UnavailableProfile';
import { useProfileQuery } from './useProfileQuery';

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const ownId = useAccount().id;
  const query = useProfileQuery(route.params.userId);
  const person = query.data;

  return (
    <Screen
      title={person ? formatHandle(person.handle, isRtl) : t('common.tabs.ProfileTab')}
      actions={person && person.id !== ownId && <ProfileMenu person={person} />}
    >
      {!person && query.error?.code === 'NOT_FOUND' ? (
        <UnavailableProfile userId={route.params.userId} error={query.error} />
      ) : (
        <QueryView query={query} skeleton={<ProfileSkeleton />}>
          {profile => <ProfileContent profile={profile} />}
        </QueryView>
      )}
    </Screen>
  );
}
