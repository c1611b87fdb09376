import type { ReactElement } from 'react';
import { View } from 'react-native';

import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { useStyles } from './Switch.styles';

const THUMB_TRAVEL = 20;

/** Only the indicator. `SwitchRow` is the control. */
export function Switch({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const travel = useTheme().isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}
