import type { ReactElement } from 'react';

import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Headphones from 'lucide-react-native/icons/headphones';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';

import {
  BottomSheet,
  Column,
  LinkRow,
  Note,
  RadioRow,
  useAsyncAction,
  usePermission,
  type SheetProps,
} from '../../components';
import { useTranslation } from '../../locale';
import type { AudioRoute } from '../../platform/audioSession';
import { AUDIO_ROUTES } from './audioRoutes';
import { selectAudioRoute, setNotificationGranted } from './roomAudio';
import { useRoomAudioStore } from './roomAudioStore';

const ROUTE_ICONS = {
  bluetooth: Bluetooth,
  wired: Headphones,
  speaker: Volume2,
  earpiece: Smartphone,
};

export function AudioRouteSheet({ isOpen, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const requestPermission = usePermission();
  const {
    availableRoutes,
    route: selectedRoute,
    isInterrupted,
    isNotificationDenied,
  } = useRoomAudioStore();

  const [selectRoute] = useAsyncAction(async (route: AudioRoute) => {
    onClose();
    if (route !== 'bluetooth' || (await requestPermission('bluetooth')))
      await selectAudioRoute(route);
  });
  const [allowNotifications] = useAsyncAction(async () => {
    onClose();
    setNotificationGranted(await requestPermission('notifications'));
  });

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('roomAudio.title')}>
      {isInterrupted && <Note icon={PhoneCall} message={t('roomAudio.interrupted')} />}
      <Column role="radiogroup" aria-label={t('roomAudio.title')}>
        {AUDIO_ROUTES.filter(route => availableRoutes.includes(route)).map(route => (
          <RadioRow
            key={route}
            isFlush
            icon={ROUTE_ICONS[route]}
            label={t(`roomAudio.routes.${route}`)}
            isSelected={route === selectedRoute}
            onPress={() => selectRoute(route)}
          />
        ))}
      </Column>
      {isNotificationDenied && (
        <LinkRow
          isFlush
          icon={Bell}
          label={t('common.permissions.notifications.title')}
          description={t('roomAudio.notificationsDenied')}
          onPress={allowNotifications}
        />
      )}
    </BottomSheet>
  );
}
