import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';

import { IconButton, QueryView, Screen } from '../../components';
import { useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { ProfileContent } from './ProfileContent';
import { ProfileSkeleton } from './ProfileHeader';
import { useProfileQuery } from './useProfileQuery';

export function OwnProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProfileQuery(useAccount().id);

  return (
    <Screen
      isTab
      title={t('common.tabs.ProfileTab')}
      actions={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {profile => <ProfileContent profile={profile} />}
      </QueryView>
    </Screen>
  );
}
