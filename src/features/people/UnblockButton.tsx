import type { ReactElement } from 'react';

import type { UserSummary } from '@diwan/contract';

import { Button, useAsyncAction, useConfirm } from '../../components';
import { useTranslation } from '../../locale';
import { unblockUser } from './blocking';

export function UnblockButton({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [unblock, isPending] = useAsyncAction(unblockUser);

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('people.blocked.unblockTitle', { name: user.displayName }),
      message: t('people.blocked.unblockMessage'),
      confirmLabel: t('people.blocked.unblock'),
    });
    if (isConfirmed) await unblock(user.id);
  }

  return (
    <Button
      label={t('people.blocked.unblock')}
      accessibilityHint={user.displayName}
      tone="secondary"
      size="small"
      isLoading={isPending}
      onPress={confirmUnblock}
    />
  );
}
