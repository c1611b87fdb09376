import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

const DIAMOND_PATH = 'l7 9l-7 9l-7-9z';

export function BoxBody(): ReactElement {
  return (
    <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Ellipse cx={50} cy={92} rx={38} ry={4} fill="#00000040" />
      <Rect x={16} y={42} width={68} height={50} rx={6} fill="#c92f4c" />
      <Path d={`M29.5 61${DIAMOND_PATH}M70.5 61${DIAMOND_PATH}`} fill="#fff3dc" />
      <Path d="M29.5 66l3 4l-3 4l-3-4zM70.5 66l3 4l-3 4l-3-4z" fill="#1f9e93" />
      <Rect x={43} y={42} width={14} height={50} fill="#f5b82e" />
      <Rect x={16} y={42} width={68} height={10} fill="#00000030" />
    </Svg>
  );
}

export function BoxLid(): ReactElement {
  return (
    <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Path
        d="M50 29C40 6 20 10 27 23q5 7 23 6C60 6 80 10 73 23q-5 7-23 6z"
        fill="none"
        stroke="#ffd45e"
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Rect x={10} y={29} width={80} height={18} rx={5} fill="#f0566e" />
      <Rect x={42} y={29} width={16} height={18} fill="#ffd45e" />
    </Svg>
  );
}

export function GiftBox({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <BoxBody />
      <BoxLid />
    </View>
  );
}
