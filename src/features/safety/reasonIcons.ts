import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import type { ReportReason } from '@diwan/contract';

export const REASON_ICONS: Record<ReportReason, LucideIcon> = {
  spam: MegaphoneOff,
  abuse: ShieldAlert,
  hate: Ban,
  other: Flag,
};
