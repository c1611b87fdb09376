import type { ReactElement } from 'react';

import LogOut from 'lucide-react-native/icons/log-out';

import { signOut } from '../../api';
import { ListRow, useAsyncAction, useConfirm } from '../../components';
import { useTranslation } from '../../locale';
import { useHasCurrentBackup } from '../keys';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const hasCurrentBackup = useHasCurrentBackup();

  const [confirmSignOut] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      icon: LogOut,
      title: t('settings.signOutTitle'),
      message: t(hasCurrentBackup ? 'settings.signOutMessage' : 'settings.signOutWithoutBackup'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  });

  return (
    <ListRow icon={LogOut} label={t('settings.signOut')} isDestructive onPress={confirmSignOut} />
  );
}
