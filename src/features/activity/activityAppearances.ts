import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Dice5 from 'lucide-react-native/icons/dice-5';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { ActivityType } from '@diwan/contract';

import type { ColorName } from '../../theme';

interface ActivityAppearance {
  icon: LucideIcon;
  fill: ColorName;
  isFilled?: boolean;
}

export const ACTIVITY_APPEARANCES: Record<ActivityType, ActivityAppearance> = {
  follow: { icon: UserPlus, fill: 'verified' },
  followRequest: { icon: UserPlus, fill: 'verified' },
  followAccepted: { icon: UserCheck, fill: 'success' },
  like: { icon: Heart, fill: 'live', isFilled: true },
  comment: { icon: MessageCircle, fill: 'success', isFilled: true },
  roomInvitation: { icon: AudioLines, fill: 'accent' },
  roomOpened: { icon: AudioLines, fill: 'accent' },
  ludoInvitation: { icon: Dice5, fill: 'accent' },
  eventUpdated: { icon: CalendarClock, fill: 'textMuted' },
  eventCancelled: { icon: CalendarX, fill: 'danger' },
};
