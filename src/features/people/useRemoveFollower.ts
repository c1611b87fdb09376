import UserMinus from 'lucide-react-native/icons/user-minus';

import type { UserSummary } from '@diwan/contract';

import { showErrorToast, useConfirm } from '../../components';
import { useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { removeFollower } from './followers';

/** Returns a function that asks first, and shows a failure as a toast. */
export function useRemoveFollower(): (follower: UserSummary) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const account = useAccount();

  return async follower => {
    const isConfirmed = await confirm({
      icon: UserMinus,
      title: t('people.removeFollower.title', { name: follower.displayName }),
      message: t(`people.removeFollower.message.${account.profileVisibility}`),
      confirmLabel: t('people.removeFollower.action'),
      isDestructive: true,
    });
    if (isConfirmed) await removeFollower(account.id, follower.id).catch(showErrorToast);
  };
}
