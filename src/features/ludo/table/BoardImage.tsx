import { memo, type ReactElement } from 'react';

import Svg, { Circle, Defs, G, LinearGradient, Path, Polygon, Rect, Stop } from 'react-native-svg';

import {
  LUDO_PROGRESS,
  LUDO_QUARTER_LENGTH,
  LUDO_STAR_OFFSET,
  LUDO_TOKEN_COUNT,
} from '@diwan/contract';

import { buildStarPoints } from '../../games';
import { BOARD_COLORS, getSeatColors } from '../colors';
import {
  getCorner,
  getHomePoint,
  getTrackPoint,
  getYardPoint,
  GRID_SIZE,
  SEATS,
  type Point,
} from './geometry';

const CENTER = GRID_SIZE / 2;
const STAR_POINTS = buildStarPoints(5, 0.36, 0.17);
const SUN_POINTS = buildStarPoints(21, 0.56, 0.34);
const TRACK_POINTS = [...Array(LUDO_QUARTER_LENGTH).keys()].map(getTrackPoint);
const YARD_POINTS = [...Array(LUDO_TOKEN_COUNT).keys()].map(getYardPoint);
const HOME_POINTS = Array.from(
  { length: LUDO_PROGRESS.finish - LUDO_PROGRESS.homeColumn },
  (_unused, index) => getHomePoint(LUDO_PROGRESS.homeColumn + index),
);
/** A row of kilim diamonds along one side of the yard. */
const DIAMONDS_PATH = [1, 1.8, 2.6, 3.4, 4.2, 5]
  .map(x => `M${x} 9.2l.22 .22l-.22 .22l-.22 -.22z`)
  .join('');

function Square({ point, fill }: { point: Point; fill: string }): ReactElement {
  return (
    <Rect x={point.x - 0.47} y={point.y - 0.47} width={0.94} height={0.94} rx={0.13} fill={fill} />
  );
}

/** A seat's yard, its part of the track and its home column, as they look in corner 0. */
function Quarter({ seat }: { seat: number }): ReactElement {
  const { main, shade, tint } = getSeatColors(seat);
  const star = getTrackPoint(LUDO_STAR_OFFSET);
  const start = getTrackPoint(0);
  return (
    <G>
      <Defs>
        <LinearGradient id={`yard${seat}`} x1="1" y1="0" x2="0" y2="1">
          <Stop offset="0.35" stopColor={main} />
          <Stop offset="1" stopColor={shade} />
        </LinearGradient>
      </Defs>
      <Rect x={0} y={9.03} width={5.97} height={5.97} rx={0.2} fill={`url(#yard${seat})`} />
      {SEATS.map(side => (
        <Path
          key={side}
          d={DIAMONDS_PATH}
          fill={tint}
          opacity={0.7}
          transform={`rotate(${90 * side} 3 12)`}
        />
      ))}
      <Rect
        x={0.85}
        y={9.85}
        width={4.3}
        height={4.3}
        rx={0.8}
        fill={BOARD_COLORS.cream}
        stroke={shade}
        strokeWidth={0.06}
      />
      {YARD_POINTS.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={0.74}
          fill={main}
          fillOpacity={0.22}
          stroke={main}
          strokeOpacity={0.5}
          strokeWidth={0.06}
        />
      ))}
      {TRACK_POINTS.map((point, offset) => (
        <Square key={offset} point={point} fill={offset === 0 ? main : BOARD_COLORS.square} />
      ))}
      {HOME_POINTS.map(point => (
        <Square key={point.y} point={point} fill={main} />
      ))}
      <Polygon
        points={STAR_POINTS}
        fill={BOARD_COLORS.star}
        transform={`translate(${star.x} ${star.y})`}
      />
      <Polygon
        points={STAR_POINTS}
        fill={BOARD_COLORS.white}
        transform={`translate(${start.x} ${start.y})`}
      />
      <Path
        d="M6.03 8.97H8.97L7.5 7.5Z"
        fill={main}
        stroke={BOARD_COLORS.cream}
        strokeWidth={0.05}
      />
    </G>
  );
}

export const BoardImage = memo(function BoardImage({
  size,
  ownSeat,
}: {
  size: number;
  ownSeat: number;
}): ReactElement {
  const getRotation = (seat: number): string =>
    `rotate(${90 * getCorner(seat, ownSeat)} ${CENTER} ${CENTER})`;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
      <Rect width={GRID_SIZE} height={GRID_SIZE} fill={BOARD_COLORS.line} />
      {SEATS.map(seat => (
        <G key={seat} transform={getRotation(seat)}>
          <Quarter seat={seat} />
        </G>
      ))}
      {/* The arrow into a home column lies on a square of another quarter, so it is drawn last. */}
      {SEATS.map(seat => (
        <Path
          key={seat}
          d="M7.25 14.64L7.5 14.34L7.75 14.64"
          fill="none"
          stroke={getSeatColors(seat).main}
          strokeWidth={0.14}
          strokeLinecap="round"
          strokeLinejoin="round"
          transform={getRotation(seat)}
        />
      ))}
      <G transform={`translate(${CENTER} ${CENTER})`}>
        <Circle r={0.64} fill={BOARD_COLORS.frame} />
        <Polygon points={SUN_POINTS} fill={BOARD_COLORS.sun} />
      </G>
    </Svg>
  );
});
