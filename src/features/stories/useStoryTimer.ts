import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsFocused } from '@react-navigation/native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useIsAppActive } from '../../components';

/** Counts down while `isRunning` and the screen is in view. Returns the elapsed fraction. */
export function useStoryTimer(
  durationMs: number,
  isRunning: boolean,
  onFinish: () => void,
): SharedValue<number> {
  const progress = useSharedValue(0);
  const remainingMs = useRef(durationMs);
  const finish = useEffectEvent(onFinish);
  const isAppActive = useIsAppActive();
  const isCounting = useIsFocused() && isAppActive && isRunning;

  useEffect(() => {
    if (!isCounting) return;
    const startedAt = Date.now();
    const timer = setTimeout(() => finish(), remainingMs.current);
    // The bar shows the remaining time, so it also moves under reduced motion.
    progress.set(
      withTiming(1, {
        duration: remainingMs.current,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
      remainingMs.current = Math.max(0, remainingMs.current - (Date.now() - startedAt));
    };
  }, [isCounting, progress]);
  return progress;
}
