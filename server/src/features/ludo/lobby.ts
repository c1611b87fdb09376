import { createLudoBoard, LUDO_HOST_SEAT, ludoEvents, type LudoMatch } from '@diwan/contract';

import { AppError, createId, runIdempotently, type Database, type ServerContext } from '../../core';
import { areFriends } from '../people';
import { findVisibleUser } from '../users';
import { changeOwnMatch, type MatchRequest } from './changeMatch';
import { savePosition } from './position';
import { getMatch } from './reading';
import {
  deletePlayer,
  insertMatch,
  listAvailableUserIds,
  updateMatch,
  updatePlayer,
} from './repository';

const LOBBY_TIMEOUT_MS = 30 * 60_000;
const OPPOSITE_SEAT = 2;

interface Lobby {
  matchId: string;
  hostId: string;
  inviteeIds: string[];
}

function insertLobby(
  context: ServerContext,
  transaction: Database,
  { matchId, hostId, inviteeIds }: Lobby,
): Promise<void> {
  const deadlineAt = new Date(context.clock.getNow().getTime() + LOBBY_TIMEOUT_MS);
  const players = [hostId, ...inviteeIds].map((userId, seat) => ({
    matchId,
    userId,
    seat,
    status: userId === hostId ? ('joined' as const) : ('invited' as const),
  }));
  return insertMatch(transaction, { id: matchId, deadlineAt }, players);
}

async function sendInvitations(
  context: ServerContext,
  { matchId, hostId, inviteeIds }: Lobby,
): Promise<void> {
  const inviter = await findVisibleUser(context.db, hostId, hostId);
  if (!inviter) return;
  context.realtime.emitToUsers([hostId, ...inviteeIds], ludoEvents.changed, { matchId });
  context.realtime.emitToUsers(inviteeIds, ludoEvents.invited, { matchId, inviter });
  for (const inviteeId of inviteeIds)
    await context.domainEvents.emit('ludoInvitationSent', {
      matchId,
      inviterId: hostId,
      inviteeId,
    });
}

export async function createMatch(
  context: ServerContext,
  hostId: string,
  { idempotencyKey, inviteeIds }: { idempotencyKey: string; inviteeIds: string[] },
): Promise<LudoMatch> {
  const request = { userId: hostId, operation: 'ludo.create', idempotencyKey };
  const { resourceId, isReplay } = await runIdempotently(
    context,
    request,
    async (transaction, matchId) => {
      const availableIds = await listAvailableUserIds(transaction, hostId, inviteeIds);
      for (const inviteeId of inviteeIds) {
        if (
          !availableIds.includes(inviteeId) ||
          !(await areFriends(transaction, hostId, inviteeId))
        )
          throw new AppError(
            'LUDO_NOT_A_FRIEND',
            `Invitee ${inviteeId} is not an active mutual follower`,
          );
      }
      await insertLobby(context, transaction, { matchId, hostId, inviteeIds });
    },
  );
  if (!isReplay) await sendInvitations(context, { matchId: resourceId, hostId, inviteeIds });
  return getMatch(context, { userId: hostId, matchId: resourceId });
}

export async function acceptInvitation(
  context: ServerContext,
  request: MatchRequest,
): Promise<void> {
  await changeOwnMatch(context, request, async (change, player) => {
    if (player.status !== 'invited') return;
    await updatePlayer(change.transaction, player, { status: 'joined' });
    change.requiresRefetch = true;
  });
}

/** Starts with those who have joined. Open invitations lapse, and two players sit opposite each other. */
export async function startMatch(context: ServerContext, request: MatchRequest): Promise<void> {
  const { players } = await changeOwnMatch(context, request, async (change, host) => {
    if (host.seat !== LUDO_HOST_SEAT)
      throw new AppError('FORBIDDEN', 'Only the host starts a match');
    if (change.match.state !== 'waiting')
      throw new AppError('LUDO_ALREADY_STARTED', `The match is ${change.match.state}`);
    const guests = change.players.filter(player => player !== host && player.status === 'joined');
    const [firstGuest] = guests;
    if (!firstGuest) throw new AppError('LUDO_TOO_FEW_PLAYERS', 'No invitee has joined');

    for (const player of change.players)
      if (player.status === 'invited') await deletePlayer(change.transaction, player);
    if (guests.length === 1)
      await updatePlayer(change.transaction, firstGuest, { seat: OPPOSITE_SEAT });

    const seats = [host, ...guests].map(player => player.seat).sort();
    const firstSeat = seats[context.random.getInt(seats.length)] ?? host.seat;
    await savePosition(change, { board: createLudoBoard(seats, firstSeat), steps: [] });
    change.requiresRefetch = true;
  });
  const playerIds = players.filter(({ status }) => status === 'joined').map(({ userId }) => userId);
  context.realtime.emitToUsers(playerIds, ludoEvents.started, { matchId: request.matchId });
}

/** Invites the match's players whether or not they are the caller's friends, so that the group stays whole. */
export async function requestRematch(
  context: ServerContext,
  request: MatchRequest,
): Promise<LudoMatch> {
  const { userId } = request;
  const lobby: Lobby = { matchId: createId(), hostId: userId, inviteeIds: [] };
  const { match } = await changeOwnMatch(context, request, async change => {
    const { transaction, players } = change;
    if (change.match.state !== 'finished')
      throw new AppError('LUDO_ALREADY_STARTED', `The match is ${change.match.state}`);
    if (change.match.rematchId) return;

    const playerIds = players.map(player => player.userId);
    const availableIds = await listAvailableUserIds(transaction, userId, playerIds);
    lobby.inviteeIds = availableIds.filter(id => id !== userId);
    if (lobby.inviteeIds.length === 0)
      throw new AppError('LUDO_TOO_FEW_PLAYERS', 'No other player is available');
    await insertLobby(context, transaction, lobby);
    await updateMatch(transaction, request.matchId, { rematchId: lobby.matchId });
  });

  const rematch = { userId, matchId: match.rematchId ?? lobby.matchId };
  if (match.rematchId) await acceptInvitation(context, rematch);
  else await sendInvitations(context, lobby);
  return getMatch(context, rematch);
}
