import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Gift from 'lucide-react-native/icons/gift';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { WHEEL_SEGMENTS } from '@diwan/contract';

import Logo from '../../../assets/logo.svg';
import { Text } from '../../components';
import { formatNumber } from '../../locale';
import { buildSectorPath, SEGMENT_DEGREES } from './wheelGeometry';

const RIM_COLOR = '#38195c';
const GOLD_COLOR = '#ffc93c';
const SEGMENT_COLORS = [
  { fill: '#fff3dc', content: RIM_COLOR },
  { fill: '#8a45d8', content: '#ffffff' },
  { fill: GOLD_COLOR, content: RIM_COLOR },
  { fill: '#e5485f', content: '#ffffff' },
];
const SEGMENTS = WHEEL_SEGMENTS.map((prize, index) => ({
  prize,
  degrees: index * SEGMENT_DEGREES,
  ...SEGMENT_COLORS[index % SEGMENT_COLORS.length]!,
}));
const SEGMENT_PATH = buildSectorPath(42.5, SEGMENT_DEGREES);
const LIGHT_DEGREES = Array.from({ length: 16 }, (_, index) => index * 22.5);
const POINTER_DEFLECTION_DEGREES = 22;

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center' },
  hub: { justifyContent: 'center' },
  pointer: { transformOrigin: '50% 25%' },
});

const Disc = memo(function Disc({ size }: { size: number }): ReactElement {
  return (
    <>
      <Svg viewBox="0 0 100 100" width={size} height={size}>
        <Circle cx={50} cy={50} r={48} fill={RIM_COLOR} stroke={GOLD_COLOR} strokeWidth={0.7} />
        {SEGMENTS.map(({ degrees, fill }) => (
          <Path key={degrees} d={SEGMENT_PATH} fill={fill} transform={`rotate(${degrees} 50 50)`} />
        ))}
        <Circle cx={50} cy={50} r={41.5} fill="none" stroke="#0000001f" strokeWidth={2} />
        {LIGHT_DEGREES.map(degrees => (
          <G key={degrees} transform={`rotate(${degrees} 50 50)`}>
            <Circle cx={50} cy={4.9} r={2} fill={GOLD_COLOR} opacity={0.25} />
            <Circle cx={50} cy={4.9} r={1.1} fill="#fff1b8" />
          </G>
        ))}
        <Circle cx={50} cy={50} r={10.5} fill={RIM_COLOR} stroke={GOLD_COLOR} strokeWidth={0.9} />
      </Svg>
      {SEGMENTS.map(({ prize, degrees, content }) => (
        <View
          key={degrees}
          style={[
            styles.layer,
            { paddingTop: size * 0.13, transform: [{ rotate: `${degrees}deg` }] },
          ]}
        >
          {prize === 'item' ? (
            <Gift size={size * 0.11} color={content} />
          ) : (
            <Text
              variant="title"
              allowFontScaling={false}
              style={{ color: content, fontSize: size * 0.088, lineHeight: size * 0.13 }}
            >
              {formatNumber(prize)}
            </Text>
          )}
        </View>
      ))}
    </>
  );
});

interface WheelProps {
  size: number;
  /** Clockwise, in degrees. */
  rotation?: SharedValue<number>;
}

/** The wheel turns clockwise in every layout direction. */
export function Wheel({ size, rotation }: WheelProps): ReactElement {
  const discStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation?.get() ?? 0}deg` }],
  }));
  // Each segment border pushes the pointer aside. It is upright over a segment's centre.
  const pointerStyle = useAnimatedStyle(() => {
    const borderProximity = Math.sin(((rotation?.get() ?? 0) / SEGMENT_DEGREES) * Math.PI) ** 8;
    return { transform: [{ rotate: `${-POINTER_DEFLECTION_DEGREES * borderProximity}deg` }] };
  });

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={discStyle}>
        <Disc size={size} />
      </Animated.View>
      <View style={[styles.layer, styles.hub]}>
        <Logo width={size * 0.15} height={size * 0.15} />
      </View>
      <View style={styles.layer}>
        <Animated.View style={[styles.pointer, { marginTop: -size * 0.02 }, pointerStyle]}>
          <Svg viewBox="0 0 20 28" width={size * 0.1} height={size * 0.14}>
            <Path
              d="M10 26.5L2.2 12A8.5 8.5 0 1 1 17.8 12z"
              transform="translate(0 1)"
              fill="#ff7a2f"
              stroke="#ffffff"
              strokeWidth={1.8}
              strokeLinejoin="round"
            />
            <Circle cx={10} cy={9.5} r={2.8} fill="#ffffff" />
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}
