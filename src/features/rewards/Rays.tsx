import { useId, type ReactElement } from 'react';

import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { buildSectorPath } from './wheelGeometry';

interface RaysProps {
  size: number;
  count: number;
  color: string;
}

export function Rays({ size, count, color }: RaysProps): ReactElement {
  const gradientId = useId();
  const stepDegrees = 360 / count;
  return (
    <Svg viewBox="0 0 100 100" width={size} height={size}>
      <Defs>
        <RadialGradient id={gradientId} cx={50} cy={50} r={50} gradientUnits="userSpaceOnUse">
          <Stop offset={0.2} stopColor={color} stopOpacity={0.6} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {Array.from({ length: count }, (_, index) => (
        <Path
          key={index}
          d={buildSectorPath(50, stepDegrees / 2)}
          fill={`url(#${gradientId})`}
          transform={`rotate(${index * stepDegrees} 50 50)`}
        />
      ))}
    </Svg>
  );
}
