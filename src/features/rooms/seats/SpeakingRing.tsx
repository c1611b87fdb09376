import type { ReactElement } from 'react';
import { View } from 'react-native';

import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTranslation } from '../../../locale';
import { useEffectProgress } from '../../roomEffects';
import { useIsSpeaking } from '../../roomMedia';
import { useStyles } from './Seat.styles';

const RIPPLE_DURATION_MS = 1100;

function Ring({ outset }: { outset: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useEffectProgress(RIPPLE_DURATION_MS, true);
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - progress.get()),
    transform: [{ scale: 1 + progress.get() * 0.28 }],
  }));
  const bounds = { top: -outset, bottom: -outset, start: -outset, end: -outset };

  return (
    <>
      <Animated.View style={[styles.ripple, bounds, rippleStyle]} />
      <View role="img" aria-label={t('rooms.seatStates.speaking')} style={[styles.ring, bounds]} />
    </>
  );
}

/** Drawn `outset` outside its parent. Only this component re-renders when `userId` starts or stops speaking. */
export function SpeakingRing({
  userId,
  outset,
}: {
  userId: string;
  outset: number;
}): ReactElement | null {
  return useIsSpeaking(userId) ? <Ring outset={outset} /> : null;
}
