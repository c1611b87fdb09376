import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Icon } from '../atoms/Icon';

const SEAT_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

/** An icon inside the logo's ring of eight seats, with kilim diamonds between them. */
export function Illustration({
  icon,
  size = 144,
}: {
  icon: LucideIcon;
  size?: number;
}): ReactElement {
  const theme = useTheme();
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  const coreSize = size * 0.48;

  return (
    <View aria-hidden style={[centered, { width: size, height: size, alignSelf: 'center' }]}>
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle cx={50} cy={50} r={34} fill={theme.color.accentSoft} />
        {SEAT_ANGLES.map(angle => (
          <Circle
            key={angle}
            cx={50}
            cy={6}
            r={3.5}
            fill={theme.gradient[angle % 90 === 0 ? 1 : 0]}
            transform={`rotate(${angle} 50 50)`}
          />
        ))}
        {SEAT_ANGLES.map(angle => (
          <Path
            key={angle}
            d="M50 4.5l2 2.5-2 2.5-2-2.5z"
            fill={theme.color.accent}
            opacity={0.35}
            transform={`rotate(${angle + 22.5} 50 50)`}
          />
        ))}
      </Svg>
      <LinearGradient
        colors={theme.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={[centered, { width: coreSize, height: coreSize, borderRadius: coreSize }]}
      >
        <Icon icon={icon} size={coreSize * 0.46} color="onArt" />
      </LinearGradient>
    </View>
  );
}
