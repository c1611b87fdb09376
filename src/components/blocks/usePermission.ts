import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';

import { useTranslation } from '../../locale';
import { getPlatform } from '../../platform';
import type { PermissionKind } from '../../platform/permissions';
import { useConfirm } from './ConfirmSheet';

const PERMISSION_ICONS = {
  microphone: Mic,
  camera: Camera,
  location: MapPin,
  bluetooth: Bluetooth,
  notifications: Bell,
};

/**
 * Returns a function that requests a permission and resolves to whether it is granted. After a refusal it
 * explains the need, and offers to ask again or, once the system no longer asks, to open its settings.
 */
export function usePermission(): (kind: PermissionKind) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async kind => {
    const { permissions } = getPlatform();
    const status = await permissions.request(kind);
    if (status === 'granted') return true;

    const isConfirmed = await confirm({
      icon: PERMISSION_ICONS[kind],
      title: t(`common.permissions.${kind}.title`),
      message: t(`common.permissions.${kind}.message`),
      confirmLabel: t(status === 'blocked' ? 'common.openSystemSettings' : 'common.allow'),
      cancelLabel: t('common.notNow'),
    });
    if (!isConfirmed) return false;
    if (status === 'denied') return (await permissions.request(kind)) === 'granted';
    await permissions.openSettings();
    return false;
  };
}
