import { chooseLudoMove, ludoCommands, type LudoPosition } from '@diwan/contract';

import type { SocketClient } from '../../ApiClient';

/** Rolls, or makes the move that the turn timer would make. */
export function playLudoTurn(
  client: SocketClient,
  matchId: string,
  { board, version }: LudoPosition,
): Promise<void> {
  const move = chooseLudoMove(board);
  return move
    ? client.send(ludoCommands.move, { matchId, version, tokenIndex: move.tokenIndex })
    : client.send(ludoCommands.roll, { matchId, version });
}
