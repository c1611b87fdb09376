import {
  getLudoSquare,
  getLudoTokens,
  isLudoSquareSafe,
  listLudoSeats,
  LUDO_PROGRESS,
  setLudoProgress,
  type LudoBoard,
  type LudoMove,
  type LudoToken,
} from './board';

export const LUDO_DICE_SIDES = 6;
const MAX_SIX_COUNT = 2;

/** What happened, in the order in which a client animates it. */
export type LudoStep =
  | { type: 'roll'; seat: number; value: number; outcome: 'move' | 'noMove' | 'thirdSix' }
  | ({ type: 'move' } & LudoMove);

export interface LudoTransition {
  board: LudoBoard;
  steps: LudoStep[];
}

function listCaptures(board: LudoBoard, moverSeat: number, progress: number): LudoToken[] {
  const square = getLudoSquare(moverSeat, progress);
  if (square === null || isLudoSquareSafe(square)) return [];
  return board.tokens.flatMap((tokens, seat) =>
    tokens.flatMap((otherProgress, tokenIndex) =>
      seat !== moverSeat && getLudoSquare(seat, otherProgress) === square
        ? [{ seat, tokenIndex }]
        : [],
    ),
  );
}

/** The legal moves for the roll that awaits one. */
export function listLudoMoves(board: LudoBoard): LudoMove[] {
  const { turn: seat, dice } = board;
  if (dice === null) return [];
  return getLudoTokens(board, seat).flatMap((from, tokenIndex) => {
    const isInYard = from === LUDO_PROGRESS.yard;
    const to = isInYard ? LUDO_PROGRESS.start : from + dice;
    if ((isInYard && dice !== LUDO_DICE_SIDES) || to > LUDO_PROGRESS.finish) return [];
    return [{ seat, tokenIndex, from, to, captures: listCaptures(board, seat, to) }];
  });
}

function passTurn(board: LudoBoard): LudoBoard {
  const seats = listLudoSeats(board);
  const turn = seats.find(seat => seat > board.turn) ?? Math.min(...seats);
  return { ...board, turn, dice: null, sixCount: 0 };
}

/** `move` must come from `listLudoMoves`. A six, a capture or a finished token earns another roll. */
export function applyLudoMove(board: LudoBoard, move: LudoMove): LudoTransition {
  const tokens = move.captures.reduce(
    (current, capture) => setLudoProgress(current, capture, LUDO_PROGRESS.yard),
    setLudoProgress(board.tokens, move, move.to),
  );
  const hasWon = getLudoTokens({ tokens }, move.seat).every(
    progress => progress === LUDO_PROGRESS.finish,
  );
  const hasExtraRoll =
    board.dice === LUDO_DICE_SIDES || move.captures.length > 0 || move.to === LUDO_PROGRESS.finish;
  const movedBoard = { ...board, tokens, dice: null, winner: hasWon ? move.seat : null };
  return {
    board: hasExtraRoll ? movedBoard : passTurn(movedBoard),
    steps: [{ type: 'move', ...move }],
  };
}

/** Also makes the move when the roll leaves no choice. */
export function applyLudoRoll(board: LudoBoard, value: number): LudoTransition {
  const isSix = value === LUDO_DICE_SIDES;
  const sixCount = isSix ? board.sixCount + 1 : 0;
  const rolledBoard = { ...board, dice: value, sixCount, rollCount: board.rollCount + 1 };
  const roll = { type: 'roll', seat: board.turn, value } as const;
  if (sixCount > MAX_SIX_COUNT)
    return { board: passTurn(rolledBoard), steps: [{ ...roll, outcome: 'thirdSix' }] };

  const [firstMove, ...otherMoves] = listLudoMoves(rolledBoard);
  if (!firstMove) {
    return {
      board: isSix ? { ...rolledBoard, dice: null } : passTurn(rolledBoard),
      steps: [{ ...roll, outcome: 'noMove' }],
    };
  }
  const hasChoice = otherMoves.some(move => move.from !== firstMove.from);
  const result = hasChoice
    ? { board: rolledBoard, steps: [] }
    : applyLudoMove(rolledBoard, firstMove);
  return { board: result.board, steps: [{ ...roll, outcome: 'move' }, ...result.steps] };
}

/** Takes the seat's tokens off the board. The last seat in play wins. */
export function applyLudoResignation(board: LudoBoard, resignedSeat: number): LudoBoard {
  const tokens = board.tokens.map((seatTokens, seat) => (seat === resignedSeat ? [] : seatTokens));
  const remainingBoard = { ...board, tokens };
  if (listLudoSeats(remainingBoard).length > 1)
    return board.turn === resignedSeat ? passTurn(remainingBoard) : remainingBoard;

  const finalBoard = passTurn(remainingBoard);
  return { ...finalBoard, winner: finalBoard.turn };
}

/** The sum of the squares that the seat's tokens have covered, or -1 for a seat that is not in play. */
export function getLudoDistance(board: LudoBoard, seat: number): number {
  const tokens = getLudoTokens(board, seat);
  if (tokens.length === 0) return -1;
  return tokens.reduce((sum, progress) => sum + progress - LUDO_PROGRESS.yard, 0);
}
