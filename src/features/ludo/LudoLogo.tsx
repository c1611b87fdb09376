import type { ReactElement } from 'react';

import Svg, { Circle, G, Rect } from 'react-native-svg';

import { BOARD_COLORS, getSeatColors } from './colors';
import { SEATS } from './table/geometry';

export function LudoLogo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={18} fill={BOARD_COLORS.cream} />
      {SEATS.map(seat => (
        <G key={seat} transform={`rotate(${90 * seat} 50 50)`}>
          <Rect x={8} y={53} width={39} height={39} rx={11} fill={getSeatColors(seat).main} />
          <Rect x={17} y={62} width={21} height={21} rx={6} fill={BOARD_COLORS.white} />
          <Circle cx={27.5} cy={72.5} r={5} fill={getSeatColors(seat).main} />
        </G>
      ))}
    </Svg>
  );
}
