import { useEffect } from 'react';

import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { usePreferencesStore } from '../../store';

/** The moment at which a stilled effect is shown. */
const STILL_PROGRESS = 0.5;

/** True under the data saver and the system's reduced-motion setting. */
export function useAreEffectsStill(): boolean {
  const isDataSaverOn = usePreferencesStore(preferences => preferences.isDataSaverOn);
  return useReducedMotion() || isDataSaverOn;
}

/** Runs from 0 to 1 on the UI thread, starting when the component mounts. */
export function useEffectProgress(durationMs: number, isLooping = false): SharedValue<number> {
  const isStill = useAreEffectsStill();
  const progress = useSharedValue(isStill ? STILL_PROGRESS : 0);

  useEffect(() => {
    progress.set(isStill ? STILL_PROGRESS : 0);
    if (isStill) return;
    const timing = withTiming(1, { duration: durationMs, easing: Easing.linear });
    progress.set(isLooping ? withRepeat(timing, -1) : timing);
    return () => cancelAnimation(progress);
  }, [durationMs, isLooping, isStill, progress]);
  return progress;
}
