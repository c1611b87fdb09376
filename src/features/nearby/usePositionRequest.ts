import { useEffect, useState } from 'react';

import type { Coordinates } from '@diwan/contract';

import { useIsAppActive } from '../../components';
import { getPlatform } from '../../platform';

/** Rejects with the code `POSITION_UNAVAILABLE`, which `translateError` knows. */
export async function readPosition(): Promise<Coordinates> {
  const position = await getPlatform().location.getPosition();
  if (position) return position;
  throw Object.assign(new Error('The device reported no position'), {
    code: 'POSITION_UNAVAILABLE',
  });
}

interface PositionRequest {
  /** True from a refusal until the app returns from the system settings with the permission. */
  isDenied: boolean;
  /** Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
}

export function usePositionRequest(): PositionRequest {
  const [isDenied, setIsDenied] = useState(false);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return;
    void getPlatform()
      .location.isPermitted()
      .then(isPermitted => isPermitted && setIsDenied(false));
  }, [isAppActive]);

  async function requestPermission(): Promise<boolean> {
    const isGranted = (await getPlatform().permissions.request('location')) === 'granted';
    setIsDenied(!isGranted);
    return isGranted;
  }
  return { isDenied, requestPermission };
}
