import {
  applyLudoMove,
  applyLudoRoll,
  chooseLudoMove,
  listLudoMoves,
  LUDO_DICE_SIDES,
  type LudoBoard,
  type LudoTransition,
} from '@diwan/contract';

import { AppError, type ServerContext } from '../../core';
import { changeMatch, changeOwnMatch, type MatchChange, type MatchRequest } from './changeMatch';
import { savePosition } from './position';
import { deleteMatch, listOverdueMatchIds, updatePlayer } from './repository';

interface TurnRequest extends MatchRequest {
  version: number;
}

function rollServerDice(context: ServerContext, board: LudoBoard): LudoTransition {
  return applyLudoRoll(board, context.random.getInt(LUDO_DICE_SIDES) + 1);
}

async function playOwnTurn(
  context: ServerContext,
  request: TurnRequest,
  play: (board: LudoBoard) => LudoTransition,
): Promise<void> {
  await changeOwnMatch(context, request, async (change, player) => {
    const { state, board, version } = change.match;
    if (state !== 'playing' || board?.turn !== player.seat || version !== request.version)
      throw new AppError(
        'LUDO_OUT_OF_TURN',
        `Seat ${player.seat} has no turn at version ${request.version}`,
      );

    const transition = play(board);
    if (player.timeoutCount > 0)
      await updatePlayer(change.transaction, player, { timeoutCount: 0 });
    await savePosition(change, transition);
  });
}

export function rollDice(context: ServerContext, request: TurnRequest): Promise<void> {
  return playOwnTurn(context, request, board => {
    if (board.dice !== null)
      throw new AppError('LUDO_ILLEGAL_MOVE', `The roll of ${board.dice} awaits a move`);
    return rollServerDice(context, board);
  });
}

export function moveToken(
  context: ServerContext,
  request: TurnRequest & { tokenIndex: number },
): Promise<void> {
  return playOwnTurn(context, request, board => {
    const move = listLudoMoves(board).find(({ tokenIndex }) => tokenIndex === request.tokenIndex);
    if (!move)
      throw new AppError(
        'LUDO_ILLEGAL_MOVE',
        `Token ${request.tokenIndex} cannot move with dice ${board.dice}`,
      );
    return applyLudoMove(board, move);
  });
}

async function playForAbsentPlayer(change: MatchChange, board: LudoBoard): Promise<void> {
  const player = change.players.find(({ seat }) => seat === board.turn);
  if (player)
    await updatePlayer(change.transaction, player, { timeoutCount: player.timeoutCount + 1 });

  const rolled = board.dice === null ? rollServerDice(change.context, board) : { board, steps: [] };
  const move = chooseLudoMove(rolled.board);
  const moved = move ? applyLudoMove(rolled.board, move) : { board: rolled.board, steps: [] };
  await savePosition(change, { board: moved.board, steps: [...rolled.steps, ...moved.steps] });
}

/** Plays overdue turns, and deletes expired lobbies and finished matches. Every node runs this. */
export async function enforceDeadlines(context: ServerContext): Promise<void> {
  for (const matchId of await listOverdueMatchIds(context.db, context.clock.getNow())) {
    await changeMatch(context, matchId, async change => {
      const { state, board, deadlineAt } = change.match;
      // A player or another node acted while this transaction waited for the lock.
      if (deadlineAt > context.clock.getNow()) return;
      if (state === 'playing' && board) return playForAbsentPlayer(change, board);

      await deleteMatch(change.transaction, matchId);
      change.requiresRefetch = state === 'waiting';
    });
  }
}
