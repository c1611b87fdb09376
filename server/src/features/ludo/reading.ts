import { PAGE_SIZE, type LudoMatch } from '@diwan/contract';

import type { ServerContext } from '../../core';
import { createMatchNotFoundError, type MatchRequest } from './changeMatch';
import { listAwaySeats } from './position';
import { findMatch, listOpenMatches, listVisiblePlayers, type MatchRow } from './repository';

/** Leaves out the matches that `viewerId` is not a player of. */
async function describeMatches(
  context: ServerContext,
  viewerId: string,
  matches: MatchRow[],
): Promise<LudoMatch[]> {
  if (matches.length === 0) return [];
  const matchIds = matches.map(match => match.id);
  const allPlayers = await listVisiblePlayers(context.db, viewerId, matchIds);
  const nowMs = context.clock.getNow().getTime();

  return matches.flatMap(({ id, state, board, version, deadlineAt }) => {
    const players = allPlayers.filter(player => player.matchId === id);
    const viewer = players.find(player => player.userId === viewerId);
    if (!viewer) return [];
    return {
      id,
      state,
      players: players.map(({ seat, user, status }) => ({ seat, user, status })),
      ownSeat: viewer.seat,
      ownPoints: viewer.points,
      position: board && {
        version,
        board,
        awaySeats: listAwaySeats(board, players),
        turnRemainingMs: state === 'playing' ? Math.max(0, deadlineAt.getTime() - nowMs) : 0,
      },
    };
  });
}

export async function getMatch(
  context: ServerContext,
  { userId, matchId }: MatchRequest,
): Promise<LudoMatch> {
  const row = await findMatch(context.db, matchId);
  const [match] = await describeMatches(context, userId, row ? [row] : []);
  if (!match) throw createMatchNotFoundError(matchId);
  return match;
}

export async function listMatches(context: ServerContext, userId: string): Promise<LudoMatch[]> {
  const rows = await listOpenMatches(context.db, userId);
  return describeMatches(context, userId, rows.slice(0, PAGE_SIZE));
}
