import { applyLudoResignation, LUDO_HOST_SEAT } from '@diwan/contract';

import type { ServerContext } from '../../core';
import { changeMatch, changeOwnMatch, type MatchChange, type MatchRequest } from './changeMatch';
import { savePosition } from './position';
import {
  deleteMatch,
  deletePlayer,
  listOpenMatches,
  updatePlayer,
  type PlayerRow,
} from './repository';

async function removePlayer(change: MatchChange, player: PlayerRow): Promise<void> {
  const { transaction, match } = change;
  if (match.state === 'finished' || player.status === 'resigned') return;

  change.requiresRefetch = true;
  if (match.board) {
    await updatePlayer(transaction, player, { status: 'resigned' });
    await savePosition(change, {
      board: applyLudoResignation(match.board, player.seat),
      steps: [],
    });
  } else if (player.seat === LUDO_HOST_SEAT) {
    await deleteMatch(transaction, match.id);
  } else {
    await deletePlayer(transaction, player);
  }
}

export async function leaveMatch(context: ServerContext, request: MatchRequest): Promise<void> {
  await changeOwnMatch(context, request, removePlayer);
}

export async function leaveAllMatches(context: ServerContext, userId: string): Promise<void> {
  for (const { id } of await listOpenMatches(context.db, userId)) {
    await changeMatch(context, id, async change => {
      const player = change.players.find(candidate => candidate.userId === userId);
      if (player) await removePlayer(change, player);
    });
  }
}

/**
 * A block between a lobby's host and a guest removes the guest. In any other shared match the two
 * become nameless to each other, so that a block cannot decide a running match.
 */
export async function applyBlockChange(
  context: ServerContext,
  { blockerId, blockedId, isBlocked }: { blockerId: string; blockedId: string; isBlocked: boolean },
): Promise<void> {
  for (const { id } of await listOpenMatches(context.db, blockerId)) {
    await changeMatch(context, id, async change => {
      const [first, second] = change.players
        .filter(({ userId }) => userId === blockerId || userId === blockedId)
        .sort((left, right) => left.seat - right.seat);
      if (!first || !second) return;

      change.requiresRefetch = true;
      if (isBlocked && change.match.state === 'waiting' && first.seat === LUDO_HOST_SEAT)
        await removePlayer(change, second);
    });
  }
}
