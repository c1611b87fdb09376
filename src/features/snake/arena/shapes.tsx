import type { ReactElement } from 'react';

import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';

import type { SnakeFood } from '@diwan/contract';

import { buildStarPoints } from '../../games';
import { ARENA_COLORS } from '../colors';

// Each shape is drawn around the origin, in a square of 20 units.
export const SHAPE_VIEW_BOX = '-10 -10 20 20';

const STAR_POINTS = buildStarPoints(5, 8, 4);

/** Faces right. */
export function HeadShape({ color }: { color: string }): ReactElement {
  return (
    <G>
      <Path d="M5 0H8.4M8.4 0L9.6 -1M8.4 0L9.6 1" stroke={ARENA_COLORS.fruit} strokeWidth={0.9} />
      <Circle r={6.2} fill={color} />
      {[-2.9, 2.9].map(y => (
        <G key={y}>
          <Circle cx={1.2} cy={y} r={2.5} fill={ARENA_COLORS.eye} />
          <Circle cx={2} cy={y} r={1.3} fill={ARENA_COLORS.pupil} />
        </G>
      ))}
    </G>
  );
}

export function FoodShape({ kind }: Pick<SnakeFood, 'kind'>): ReactElement {
  if (kind === 'star') {
    return (
      <G>
        <Circle r={10} fill={ARENA_COLORS.star} opacity={0.18} />
        <Polygon
          points={STAR_POINTS}
          fill={ARENA_COLORS.star}
          stroke={ARENA_COLORS.star}
          strokeLinejoin="round"
        />
      </G>
    );
  }
  return (
    <G>
      <Path
        d="M-2 -4L-3.2 -8.6L-1 -7.2L0 -9.2L1 -7.2L3.2 -8.6L2 -4Z"
        fill={ARENA_COLORS.fruitShade}
      />
      <Circle cy={1} r={6.8} fill={ARENA_COLORS.fruitShade} />
      <Circle cx={-0.5} cy={0.3} r={6} fill={ARENA_COLORS.fruit} />
      <Circle cx={-2.8} cy={-1.8} r={1.4} fill={ARENA_COLORS.eye} opacity={0.6} />
    </G>
  );
}

export function FoodImage({
  kind,
  size,
}: Pick<SnakeFood, 'kind'> & { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={SHAPE_VIEW_BOX}>
      <FoodShape kind={kind} />
    </Svg>
  );
}
