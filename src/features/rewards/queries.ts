import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { useFocusEffect } from '@react-navigation/native';
import type { SWRResponse } from 'swr';

import { rewardRoutes, type EquipmentChanges, type Item, type Rewards } from '@diwan/contract';

import { callApi, refetchQueries, updateCachedQueries, useApiQuery } from '../../api';
import { saveAccount } from '../../store';

const SPIN_POLL_INTERVAL_MS = 30_000;

export function useRewards(): SWRResponse<Rewards> {
  return useApiQuery(rewardRoutes.getRewards, {});
}

export function refetchRewards(): void {
  void refetchQueries(rewardRoutes.getRewards);
}

/** Games change the balance without an event, so a screen that shows it refetches on focus. */
export function useRefetchRewardsOnFocus(): void {
  useFocusEffect(useCallback(() => refetchRewards(), []));
}

/**
 * Refetches when the next spin is due. Only the server enables the wheel, so a device whose
 * clock is ahead polls until the server agrees.
 */
export function useRefetchRewardsAt(nextSpinAt: string | null | undefined): void {
  useEffect(() => {
    if (!nextSpinAt) return;
    const refetchIfDue = (): void => {
      if (Date.now() >= Date.parse(nextSpinAt)) refetchRewards();
    };
    const timer = setInterval(refetchIfDue, SPIN_POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refetchIfDue);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [nextSpinAt]);
}

export function storeRewards(rewards: Rewards): void {
  updateCachedQueries(rewardRoutes.getRewards, () => rewards);
}

export async function setItemEquipped(item: Item, isEquipped: boolean): Promise<void> {
  const body: EquipmentChanges =
    item.type === 'frame'
      ? { equippedFrameId: isEquipped ? item.id : null }
      : { equippedEffectId: isEquipped ? item.id : null };
  await saveAccount(await callApi(rewardRoutes.updateEquipment, { body }));
}
