import type { ReactElement } from 'react';

import Armchair from 'lucide-react-native/icons/armchair';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { seatCommands } from '@diwan/contract';

import { ActionSheet } from '../../../components';
import { useTranslation } from '../../../locale';
import { runRoomCommand } from '../session/roomActions';
import { useSnapshot } from '../session/useSnapshot';
import { openRoomSheet, useRoomSheet, useRoomSheetStore } from './roomSheetStore';

/** For the owner and moderators. */
export function EmptySeatSheet(): ReactElement {
  const { t } = useTranslation();
  const seatIndex = useRoomSheetStore(state => state.seatIndex ?? 0);
  const isLocked = useSnapshot(({ seats }) => seats[seatIndex]?.isLocked);

  return (
    <ActionSheet
      {...useRoomSheet('emptySeat')}
      title={t('rooms.seatNumber', { number: seatIndex + 1 })}
      actions={[
        !isLocked && {
          label: t('rooms.actions.takeSeat'),
          icon: Armchair,
          onPress: () => runRoomCommand(seatCommands.take, { seatIndex }),
        },
        !isLocked && {
          label: t('rooms.actions.inviteListener'),
          icon: UserPlus,
          onPress: () => openRoomSheet('listeners'),
        },
        {
          label: t(isLocked ? 'rooms.actions.unlockSeat' : 'rooms.actions.lockSeat'),
          icon: isLocked ? LockOpen : Lock,
          onPress: () => runRoomCommand(seatCommands.setLocked, { seatIndex, isLocked: !isLocked }),
        },
      ]}
    />
  );
}
