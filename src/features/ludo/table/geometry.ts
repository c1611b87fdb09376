import {
  getLudoSquare,
  LUDO_PROGRESS,
  LUDO_QUARTER_LENGTH,
  LUDO_SEAT_COUNT,
  type LudoToken,
} from '@diwan/contract';

// Coordinates are in squares, from the top left. Corner 0 is the bottom left; the rest follow clockwise.

export const GRID_SIZE = 15;
export const SEATS = [...Array(LUDO_SEAT_COUNT).keys()];

export interface Point {
  x: number;
  y: number;
}

export interface TokenPlacement extends LudoToken, Point {
  progress: number;
  scale: number;
}

const YARD_SCALE = 1.25;
const STACK_SCALE = 0.72;
const STACK_RADIUS = 0.26;

/** The centre of the square `offset` steps after corner 0's start square. */
export function getTrackPoint(offset: number): Point {
  if (offset <= 4) return { x: 6.5, y: 13.5 - offset };
  if (offset <= 10) return { x: 10.5 - offset, y: 8.5 };
  return { x: 0.5, y: 18.5 - offset };
}

export function getHomePoint(progress: number): Point {
  return { x: 7.5, y: 13.5 - (progress - LUDO_PROGRESS.homeColumn) };
}

export function getYardPoint(tokenIndex: number): Point {
  return { x: tokenIndex % 2 === 0 ? 2.05 : 3.95, y: tokenIndex < 2 ? 11.05 : 12.95 };
}

function rotatePoint(point: Point, quarterTurnCount: number): Point {
  if (quarterTurnCount === 0) return point;
  return rotatePoint({ x: GRID_SIZE - point.y, y: point.x }, quarterTurnCount - 1);
}

/** The board is turned so that the viewer's yard is at the bottom left. */
export function getCorner(seat: number, ownSeat: number): number {
  return (seat - ownSeat + LUDO_SEAT_COUNT) % LUDO_SEAT_COUNT;
}

export function getTokenPoint(
  { seat, tokenIndex }: LudoToken,
  progress: number,
  ownSeat: number,
): Point {
  const corner = getCorner(seat, ownSeat);
  if (progress === LUDO_PROGRESS.yard) return rotatePoint(getYardPoint(tokenIndex), corner);
  const square = getLudoSquare(corner, progress);
  if (square === null) return rotatePoint(getHomePoint(progress), corner);
  return rotatePoint(
    getTrackPoint(square % LUDO_QUARTER_LENGTH),
    Math.floor(square / LUDO_QUARTER_LENGTH),
  );
}

/** Tokens that share a square shrink and spread around its centre. */
export function placeTokens(tokens: number[][], ownSeat: number): TokenPlacement[] {
  const centred = tokens.flatMap((seatTokens, seat) =>
    seatTokens.map((progress, tokenIndex) => ({
      seat,
      tokenIndex,
      progress,
      ...getTokenPoint({ seat, tokenIndex }, progress, ownSeat),
    })),
  );
  return centred.map(token => {
    const stack = centred.filter(({ x, y }) => x === token.x && y === token.y);
    if (stack.length === 1)
      return { ...token, scale: token.progress === LUDO_PROGRESS.yard ? YARD_SCALE : 1 };

    const angle = (2 * Math.PI * stack.indexOf(token)) / stack.length + Math.PI / 4;
    return {
      ...token,
      x: token.x + STACK_RADIUS * Math.cos(angle),
      y: token.y + STACK_RADIUS * Math.sin(angle),
      scale: STACK_SCALE,
    };
  });
}
