import { useEffect, useEffectEvent, useState } from 'react';

import { snapToCell } from '@diwan/contract';

import { useAsyncAction } from '../../../components';
import { getPlatform } from '../../../platform';
import { readPosition } from '../../nearby';
import { setOrigin, useOrigin } from '../originStore';

/** Sets the origin to the device's cell: on request, and at first if that needs no prompt. */
export function useDeviceOrigin(): { locate: () => Promise<void>; isLocating: boolean } {
  const hasOrigin = useOrigin() !== undefined;
  const [isCheckingPermission, setIsCheckingPermission] = useState(true);
  const [locate, isReadingPosition] = useAsyncAction(async () =>
    setOrigin({ coordinates: snapToCell(await readPosition()) }),
  );

  const handlePermission = useEffectEvent((isPermitted: boolean) => {
    if (isPermitted && !hasOrigin) void locate();
    setIsCheckingPermission(false);
  });
  useEffect(() => {
    void getPlatform()
      .location.isPermitted()
      .then(isPermitted => handlePermission(isPermitted));
  }, []);

  return { locate, isLocating: isCheckingPermission || isReadingPosition };
}
