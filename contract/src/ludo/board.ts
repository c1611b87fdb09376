import { z } from 'zod';

export const LUDO_SEAT_COUNT = 4;
export const LUDO_TOKEN_COUNT = 4;
/** The squares of the shared track between two start squares. */
export const LUDO_QUARTER_LENGTH = 13;
export const LUDO_STAR_OFFSET = 8;

/** A token's progress counts squares from its own start square, which is 0. */
export const LUDO_PROGRESS = { yard: -1, start: 0, homeColumn: 51, finish: 56 } as const;

/** Players appear only as seats, so a stored board holds no account id. */
export const ludoBoardSchema = z.object({
  /** The progress of each seat's tokens. A seat that is not in play has none. */
  tokens: z.array(z.array(z.int())),
  turn: z.int(),
  /** The roll that awaits a move. */
  dice: z.int().nullable(),
  sixCount: z.int(),
  rollCount: z.int(),
  winner: z.int().nullable(),
});

export type LudoBoard = z.infer<typeof ludoBoardSchema>;

export interface LudoToken {
  seat: number;
  tokenIndex: number;
}

export interface LudoMove extends LudoToken {
  from: number;
  to: number;
  captures: LudoToken[];
}

export function createLudoBoard(seats: number[], firstSeat: number): LudoBoard {
  const tokens = Array.from({ length: LUDO_SEAT_COUNT }, (_unused, seat) =>
    seats.includes(seat) ? Array<number>(LUDO_TOKEN_COUNT).fill(LUDO_PROGRESS.yard) : [],
  );
  return { tokens, turn: firstSeat, dice: null, sixCount: 0, rollCount: 0, winner: null };
}

export function getLudoTokens(board: Pick<LudoBoard, 'tokens'>, seat: number): number[] {
  return board.tokens[seat] ?? [];
}

export function listLudoSeats(board: LudoBoard): number[] {
  return board.tokens.flatMap((tokens, seat) => (tokens.length > 0 ? [seat] : []));
}

/** Returns null for a token that is not on the shared track. */
export function getLudoSquare(seat: number, progress: number): number | null {
  if (progress < LUDO_PROGRESS.start || progress >= LUDO_PROGRESS.homeColumn) return null;
  return (seat * LUDO_QUARTER_LENGTH + progress) % (LUDO_SEAT_COUNT * LUDO_QUARTER_LENGTH);
}

export function isLudoSquareSafe(square: number): boolean {
  return [0, LUDO_STAR_OFFSET].includes(square % LUDO_QUARTER_LENGTH);
}

export function setLudoProgress(
  tokens: number[][],
  { seat, tokenIndex }: LudoToken,
  progress: number,
): number[][] {
  return tokens.map((seatTokens, index) =>
    index === seat
      ? seatTokens.map((current, currentIndex) =>
          currentIndex === tokenIndex ? progress : current,
        )
      : seatTokens,
  );
}

export function countFinishedLudoTokens(tokens: number[]): number {
  return tokens.filter(progress => progress === LUDO_PROGRESS.finish).length;
}
