import { ludoEvents, type LudoUpdate } from '@diwan/contract';

import { AppError, type Database, type ServerContext } from '../../core';
import { listPlayers, lockMatch, type MatchRow, type PlayerRow } from './repository';

/** A match under its row lock, and what to tell its players after the commit. */
export interface MatchChange {
  context: ServerContext;
  transaction: Database;
  match: MatchRow;
  players: PlayerRow[];
  update?: LudoUpdate;
  /** Set when the state or the players changed. */
  requiresRefetch?: boolean;
}

export function createMatchNotFoundError(matchId: string): AppError {
  return new AppError('NOT_FOUND', `The caller is in no match with the id ${matchId}`);
}

/** Runs `apply` in one transaction, on whichever node. Resolves to undefined if the match does not exist. */
export async function changeMatch(
  context: ServerContext,
  matchId: string,
  apply: (change: MatchChange) => Promise<void>,
): Promise<MatchChange | undefined> {
  const change = await context.db.transaction().execute(async transaction => {
    const match = await lockMatch(transaction, matchId);
    if (!match) return undefined;
    const players = await listPlayers(transaction, matchId);
    const pendingChange: MatchChange = { context, transaction, match, players };
    await apply(pendingChange);
    return pendingChange;
  });
  if (!change) return undefined;

  const userIds = change.players.map(player => player.userId);
  if (change.update) {
    const activePlayers = change.players.filter(player => player.status === 'joined');
    const activeIds = activePlayers.map(player => player.userId);
    context.realtime.emitToUsers(activeIds, ludoEvents.played, change.update);
  }
  if (change.requiresRefetch)
    context.realtime.emitToUsers(userIds, ludoEvents.changed, { matchId });
  return change;
}

export interface MatchRequest {
  userId: string;
  matchId: string;
}

/** Like `changeMatch`, and throws `NOT_FOUND` unless `userId` is one of the players. */
export async function changeOwnMatch(
  context: ServerContext,
  { userId, matchId }: MatchRequest,
  apply: (change: MatchChange, player: PlayerRow) => Promise<void>,
): Promise<MatchChange> {
  const change = await changeMatch(context, matchId, async pendingChange => {
    const player = pendingChange.players.find(candidate => candidate.userId === userId);
    if (!player) throw createMatchNotFoundError(matchId);
    await apply(pendingChange, player);
  });
  if (!change) throw createMatchNotFoundError(matchId);
  return change;
}
