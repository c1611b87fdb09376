import { useEffect, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';

import type { UserSummary } from '@diwan/contract';

import { ActionSheet, IconButton, useAsyncAction, useConfirm, useSheet } from '../../components';
import { useTranslation } from '../../locale';
import { useAccount } from '../../store';
import type { ColorName } from '../../theme';
import { useBlockUser } from '../people';

interface ContentMenuProps {
  targetType: 'post' | 'comment' | 'story';
  targetId: string;
  author: UserSummary;
  color?: ColorName;
  /** Called after the member confirms. */
  onDelete: () => Promise<unknown>;
  /** True while the menu or its confirmation is open. */
  onBusyChange?: (isBusy: boolean) => void;
}

/** Delete for an own item, Report and Block for another's. In a recycled list, key it by `targetId`. */
export function ContentMenu({
  targetType,
  targetId,
  author,
  color = 'textMuted',
  onDelete,
  onBusyChange,
}: ContentMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const confirm = useConfirm();
  const blockUser = useBlockUser();
  const isOwn = useAccount().id === author.id;
  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t(`posts.menu.${targetType}.deleteTitle`),
      message: t(`posts.menu.${targetType}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await onDelete();
  });
  const isBusy = sheet.props.isOpen || isDeleting;
  useEffect(() => onBusyChange?.(isBusy), [isBusy, onBusyChange]);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        tone="plain"
        color={color}
        label={t(`posts.menu.${targetType}.label`)}
        onPress={() => sheet.open()}
      />
      <ActionSheet
        {...sheet.props}
        actions={[
          isOwn && {
            label: t('common.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmDeletion,
          },
          !isOwn && {
            label: t('common.report'),
            icon: Flag,
            onPress: () => navigation.navigate('Report', { targetType, targetId }),
          },
          !isOwn && {
            label: t('posts.menu.block', { name: author.displayName }),
            icon: Ban,
            isDestructive: true,
            onPress: () => blockUser(author),
          },
        ]}
      />
    </>
  );
}
