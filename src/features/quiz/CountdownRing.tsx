import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { QUIZ_TIME_LIMIT_MS } from '@diwan/contract';

import { Text, useNow } from '../../components';
import { formatNumber, useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { useStyles } from './Quiz.styles';

const RADIUS = 21;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const WARNING_SECONDS = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function CountdownRing({ deadline }: { deadline: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color } = useTheme();
  const seconds = Math.max(0, Math.ceil((deadline - useNow(250)) / 1000));
  const elapsedFraction = useSharedValue(0);

  useEffect(() => {
    const remainingMs = Math.max(0, deadline - Date.now());
    elapsedFraction.set(1 - remainingMs / QUIZ_TIME_LIMIT_MS);
    // The ring carries information: with reduced motion it must not jump to its end.
    const reduceMotion = ReduceMotion.Never;
    elapsedFraction.set(
      withTiming(1, { duration: remainingMs, easing: Easing.linear, reduceMotion }),
    );
  }, [deadline, elapsedFraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * elapsedFraction.get(),
  }));

  return (
    <View
      accessible
      role="timer"
      aria-label={t('quiz.secondsLeft', { seconds })}
      style={styles.timer}
    >
      <Svg
        viewBox="0 0 48 48"
        style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}
      >
        <Circle
          cx={24}
          cy={24}
          r={RADIUS}
          fill={color.scrim}
          stroke={color.glass}
          strokeWidth={4}
        />
        <AnimatedCircle
          cx={24}
          cy={24}
          r={RADIUS}
          fill="none"
          stroke={seconds > WARNING_SECONDS ? color.gold : color.danger}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={arcProps}
        />
      </Svg>
      <Text variant="subheading" color="onArt" align="center" allowFontScaling={false}>
        {formatNumber(seconds)}
      </Text>
    </View>
  );
}
