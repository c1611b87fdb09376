import type { ReactElement } from 'react';
import { Share } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Flag from 'lucide-react-native/icons/flag';
import Headphones from 'lucide-react-native/icons/headphones';
import Pin from 'lucide-react-native/icons/pin';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Share2 from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';

import { canModerateRoom, roomCommands } from '@diwan/contract';

import { ActionSheet, showErrorToast, useConfirm } from '../../../components';
import { useTranslation } from '../../../locale';
import { runRoomCommand } from '../session/roomActions';
import { selectOwnRole, useRoomStore } from '../session/roomStore';
import { useSnapshot } from '../session/useSnapshot';
import { openRoomSheet, useRoomSheet } from './roomSheetStore';

export function RoomMenuSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { id, title, access } = useSnapshot(snapshot => snapshot.details);
  const role = useRoomStore(selectOwnRole);
  const isOwner = role === 'owner';
  const canModerate = canModerateRoom(role);

  async function endRoom(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('rooms.ending.title'),
      message: t('rooms.ending.message'),
      confirmLabel: t('rooms.menu.end'),
      isDestructive: true,
    });
    if (isConfirmed) await runRoomCommand(roomCommands.end, {});
  }

  return (
    <ActionSheet
      {...useRoomSheet('menu')}
      title={title}
      actions={[
        (canModerate || access === 'open') && {
          label: t('rooms.menu.invite'),
          icon: UserPlus,
          onPress: () => openRoomSheet('invite'),
        },
        {
          label: t('rooms.menu.share'),
          description: access === 'invite' ? t('rooms.menu.shareHint') : undefined,
          icon: Share2,
          onPress: () => Share.share({ message: `diwan://room/${id}` }).catch(showErrorToast),
        },
        {
          label: t('rooms.menu.audioRoute'),
          icon: Headphones,
          onPress: () => openRoomSheet('audioRoute'),
        },
        canModerate && {
          label: t('rooms.menu.notice'),
          icon: Pin,
          onPress: () => openRoomSheet('notice'),
        },
        canModerate && {
          label: t('rooms.menu.bans'),
          icon: UserX,
          onPress: () => openRoomSheet('bans'),
        },
        isOwner && {
          label: t('rooms.menu.edit'),
          icon: Settings2,
          onPress: () => navigation.navigate('EditRoom'),
        },
        !isOwner && {
          label: t('rooms.menu.report'),
          icon: Flag,
          onPress: () => navigation.navigate('Report', { targetType: 'room', targetId: id }),
        },
        isOwner && {
          label: t('rooms.menu.end'),
          icon: CircleStop,
          isDestructive: true,
          onPress: endRoom,
        },
      ]}
    />
  );
}
