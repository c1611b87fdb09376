import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useTranslation } from '../../locale';
import { useConfirm } from '../blocks/ConfirmSheet';

/** Asks before a back gesture or button discards a form's unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
