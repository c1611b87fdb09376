import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import { activityRoutes } from '@diwan/contract';

import { useApiQuery } from '../../api';
import { IconButton } from '../../components';
import { useTranslation } from '../../locale';

export function ActivityButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useApiQuery(activityRoutes.getUnreadCount, {}).data?.unreadCount ?? 0;

  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('activity.titleWithUnread', { unreadCount }) : t('activity.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
