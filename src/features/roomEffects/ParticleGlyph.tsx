import type { ReactElement } from 'react';

import Svg, { Circle, Path } from 'react-native-svg';

import type { ParticleShape } from './particles';

const FILLED_PATHS = {
  strip: 'M6 1h8v18H6z',
  petal: 'M10 19C3 15 1 8 5 3c2-2 4-1 5 1 1-2 3-3 5-1 4 5 2 12-5 16z',
  leaf: 'M2 18C1 8 8 2 18 2c0 10-6 17-16 16z',
  star: 'M10 0l2 8 8 2-8 2-2 8-2-8-8-2 8-2z',
};
const FLAKE_PATH =
  'M10 1v18M2.2 5.5l15.6 9M2.2 14.5l15.6-9M7.5 2.5L10 5l2.5-2.5M7.5 17.5L10 15l2.5 2.5';

function renderShape(shape: ParticleShape, color: string): ReactElement {
  switch (shape) {
    case 'dot':
      return <Circle cx={10} cy={10} r={10} fill={color} />;
    case 'glow':
      return (
        <>
          <Circle cx={10} cy={10} r={10} fill={color} opacity={0.16} />
          <Circle cx={10} cy={10} r={6.5} fill={color} opacity={0.3} />
          <Circle cx={10} cy={10} r={3.5} fill={color} />
        </>
      );
    case 'ring':
      return <Circle cx={10} cy={10} r={8} fill="none" stroke={color} strokeWidth={2} />;
    case 'flake':
      return (
        <Path d={FLAKE_PATH} fill="none" stroke={color} strokeWidth={1.4} strokeLinecap="round" />
      );
    default:
      return <Path d={FILLED_PATHS[shape]} fill={color} />;
  }
}

export function ParticleGlyph({
  shape,
  color,
  size,
}: {
  shape: ParticleShape;
  color: string;
  size: number;
}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 20 20">
      {renderShape(shape, color)}
    </Svg>
  );
}
