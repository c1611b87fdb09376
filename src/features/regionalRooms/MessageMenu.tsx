import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';

import type { RoomMessage } from '@diwan/contract';

import {
  ActionSheet,
  showToast,
  useAsyncAction,
  useConfirm,
  type SheetProps,
} from '../../components';
import { useTranslation } from '../../locale';
import { useOwnProfile } from '../../store';
import { useBlockUser } from '../people';
import { deleteMessage } from './messageQueries';

export function MessageMenu({
  message,
  ...sheetProps
}: SheetProps & { message: RoomMessage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const blockUser = useBlockUser();
  const profile = useOwnProfile();
  const isOwn = message.author.id === profile.id;

  const [copyText] = useAsyncAction(async () => {
    await setStringAsync(message.text);
    showToast(t('common.copied'));
  });
  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('regionalRooms.deleteTitle'),
      message: t('regionalRooms.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteMessage(message);
  });

  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        { label: t('common.copy'), icon: Copy, onPress: copyText },
        isOwn && {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
        !isOwn &&
          profile.status === 'active' && {
            label: t('common.report'),
            icon: Flag,
            onPress: () =>
              navigation.navigate('Report', { targetType: 'roomMessage', targetId: message.id }),
          },
        !isOwn && {
          label: t('common.block'),
          icon: Ban,
          isDestructive: true,
          onPress: () => blockUser(message.author),
        },
      ]}
    />
  );
}
