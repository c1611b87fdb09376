import {
  listLudoSeats,
  LUDO_TURN_TIMEOUT_MS,
  type LudoBoard,
  type LudoTransition,
} from '@diwan/contract';

import { awardGamePoints } from '../rewards';
import type { MatchChange } from './changeMatch';
import { updateMatch, updatePlayer, type PlayerRow } from './repository';

const AWAY_TIMEOUT_COUNT = 2;
const AWAY_TURN_TIMEOUT_MS = 4000;
const FINISHED_MATCH_RETENTION_MS = 86_400_000;
const WINNER_POINTS = 50;
const PARTICIPANT_POINTS = 10;
/** Keeps two friends from earning points by resigning at once. */
const MIN_REWARDED_ROLL_COUNT = 30;

export function listAwaySeats(board: LudoBoard, players: PlayerRow[]): number[] {
  return listLudoSeats(board).filter(
    seat =>
      !players.some(player => player.seat === seat && player.timeoutCount < AWAY_TIMEOUT_COUNT),
  );
}

async function awardPoints(change: MatchChange, board: LudoBoard): Promise<void> {
  if (board.rollCount < MIN_REWARDED_ROLL_COUNT) return;
  const awaySeats = listAwaySeats(board, change.players);
  for (const player of change.players) {
    if (player.status !== 'joined' || awaySeats.includes(player.seat)) continue;
    const points = await awardGamePoints(change.context, change.transaction, {
      userId: player.userId,
      game: 'ludo',
      points: player.seat === board.winner ? WINNER_POINTS : PARTICIPANT_POINTS,
      resourceId: change.match.id,
    });
    await updatePlayer(change.transaction, player, { points });
  }
}

/** Stores the board, restarts the turn timer, and finishes the match if it has a winner. */
export async function savePosition(
  change: MatchChange,
  { board, steps }: LudoTransition,
): Promise<void> {
  const { context, transaction, match, players } = change;
  const isFinished = board.winner !== null;
  const awaySeats = listAwaySeats(board, players);
  const turnTimeoutMs = awaySeats.includes(board.turn)
    ? AWAY_TURN_TIMEOUT_MS
    : LUDO_TURN_TIMEOUT_MS;
  const timeoutMs = isFinished ? FINISHED_MATCH_RETENTION_MS : turnTimeoutMs;
  const version = match.version + 1;

  await updateMatch(transaction, match.id, {
    state: isFinished ? 'finished' : 'playing',
    board,
    version,
    deadlineAt: new Date(context.clock.getNow().getTime() + timeoutMs),
  });
  const position = { version, board, awaySeats, turnRemainingMs: isFinished ? 0 : turnTimeoutMs };
  change.update = { matchId: match.id, steps, position };
  if (!isFinished) return;

  await awardPoints(change, board);
  change.requiresRefetch = true;
}
