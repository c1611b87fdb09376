import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';

import { IconButton, Screen } from '../../components';
import { useTranslation } from '../../locale';

export function OwnProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
    />
  );
}
