import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** A radial light behind the upper part of a screen. */
export function Glow({ color }: { color: string }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="50%" r="50%">
          <Stop offset={0} stopColor={color} stopOpacity={0.55} />
          <Stop offset={0.6} stopColor={color} stopOpacity={0.16} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect x="-50%" y="-12%" width="200%" height="90%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
