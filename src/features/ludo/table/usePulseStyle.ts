import { useEffect } from 'react';

import { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 480;
const PULSE_SCALE = 1.14;

/** Draws attention to what can be tapped now. */
export function usePulseStyle(
  isPulsing: boolean,
): ReturnType<typeof useAnimatedStyle<{ transform: { scale: number }[] }>> {
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      isPulsing
        ? withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true)
        : 1,
    );
  }, [isPulsing, scale]);
  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
