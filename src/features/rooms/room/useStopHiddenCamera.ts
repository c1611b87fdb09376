import { useCallback, useEffect } from 'react';

import { useFocusEffect } from '@react-navigation/native';

import { useIsAppActive } from '../../../components';
import { stopCamera } from '../session/roomActions';
import { useRoomStore } from '../session/roomStore';

/** Android also reports a permission request as a moment in the background. */
const BACKGROUND_DELAY_MS = 1000;

function stopRequestedCamera(): void {
  if (useRoomStore.getState().isCameraRequested) stopCamera();
}

/**
 * Only the room's screen shows that the camera is on, so it stops when that screen is out of sight.
 * The system would otherwise resume the capture when the member returns to the app.
 */
export function useStopHiddenCamera(): void {
  const isAppActive = useIsAppActive();

  useFocusEffect(useCallback(() => stopRequestedCamera, []));
  useEffect(() => {
    if (isAppActive) return;
    const timer = setTimeout(stopRequestedCamera, BACKGROUND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAppActive]);
}
