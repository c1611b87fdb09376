import {
  getLudoSquare,
  isLudoSquareSafe,
  LUDO_PROGRESS,
  type LudoBoard,
  type LudoMove,
} from './board';
import { listLudoMoves } from './rules';

function getPriority({ seat, from, to, captures }: LudoMove): number {
  if (captures.length > 0) return 4;
  if (to === LUDO_PROGRESS.finish) return 3;
  if (from === LUDO_PROGRESS.yard) return 2;
  const square = getLudoSquare(seat, to);
  const isReachingSafety =
    square === null ? from < LUDO_PROGRESS.homeColumn : isLudoSquareSafe(square);
  return isReachingSafety ? 1 : 0;
}

/** The move that the turn timer makes for an absent player. Among equals, the leading token moves. */
export function chooseLudoMove(board: LudoBoard): LudoMove | undefined {
  return listLudoMoves(board).sort(
    (left, right) => getPriority(right) - getPriority(left) || right.from - left.from,
  )[0];
}
