import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Card, playSuccessHaptic } from '../../components';
import { Confetti } from './Confetti';
import { useStyles } from './ResultOverlay.styles';
import { playGameSound } from './sounds';

/** Leaves the final position in view for a moment. */
const APPEAR_DELAY_MS = 450;

export function ResultOverlay({
  isCelebrating,
  children,
}: PropsWithChildren<{ isCelebrating: boolean }>): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withDelay(APPEAR_DELAY_MS, withTiming(1))), [opacity]);
  useEffect(() => {
    if (!isCelebrating) return;
    playGameSound('win');
    playSuccessHaptic();
  }, [isCelebrating]);

  return (
    <Animated.View
      aria-live="polite"
      style={[StyleSheet.absoluteFill, styles.scrim, animatedStyle]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Card gap="md" padding="md" style={styles.card}>
          {children}
        </Card>
      </ScrollView>
      {isCelebrating && <Confetti />}
    </Animated.View>
  );
}
