import KeyRound from 'lucide-react-native/icons/key-round';

import { showToast, useAsyncAction, useConfirm, type ButtonProps } from '../../components';
import { useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { replaceCurrentKey } from './keyring';

/** The "Start fresh" button. It is the only way in which an existing account gets a new key. */
export function useStartFreshAction(): ButtonProps {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const confirm = useConfirm();

  const [replaceKey, isLoading] = useAsyncAction(async () => {
    await replaceCurrentKey(userId);
    showToast(t('keys.startFresh.done'));
  });

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await confirm({
      icon: KeyRound,
      title: t('keys.startFresh.title'),
      message: t('keys.startFresh.message'),
      confirmLabel: t('keys.startFresh.action'),
      isDestructive: true,
    });
    if (isConfirmed) await replaceKey();
  }
  return { label: t('keys.startFresh.action'), isLoading, onPress: confirmReplacement };
}
