import type { Item } from '@diwan/contract';

import { useOwnProfile } from '../../store';

export function useIsEquipped(item: Item): boolean {
  const { equippedFrameId, equippedEffectId } = useOwnProfile();
  return item.id === equippedFrameId || item.id === equippedEffectId;
}
