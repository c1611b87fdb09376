import type { ReactElement } from 'react';

import type { Item } from '@diwan/contract';

import { Button, playTapHaptic, useAsyncAction } from '../../components';
import { useTranslation } from '../../locale';
import { setItemEquipped } from './queries';
import { useIsEquipped } from './useIsEquipped';

export function EquipButton({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const isEquipped = useIsEquipped(item);
  const [toggleItem, isPending] = useAsyncAction(async () => {
    await setItemEquipped(item, !isEquipped);
    playTapHaptic();
  });

  return (
    <Button
      label={t(isEquipped ? 'rewards.inventory.unequip' : 'rewards.inventory.equip')}
      tone={isEquipped ? 'soft' : 'primary'}
      isLoading={isPending}
      onPress={toggleItem}
    />
  );
}
