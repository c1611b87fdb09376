import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import EyeOff from 'lucide-react-native/icons/eye-off';

import type { AuditEntry } from '@diwan/contract';

export const ACTION_ICONS: Record<AuditEntry['action'], LucideIcon> = {
  hide: EyeOff,
  dismiss: Check,
  suspend: CirclePause,
  lift: CirclePlay,
  verify: BadgeCheck,
  revoke: BadgeX,
};
