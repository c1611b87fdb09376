import { canModerateRoom, roomCommands, roomEvents, type RoomExitReason } from '@diwan/contract';

import {
  ApiError,
  hasErrorCode,
  isSocketConnected,
  sendCommand,
  subscribeToConnect,
  subscribeToDisconnect,
  subscribeToEvent,
} from '../../../api';
import { getSession } from '../../../store';
import { subscribeToBlock } from '../../people';
import { startRoomMedia } from '../../roomMedia';
import { INITIAL_ROOM_STATE, selectIsInRoom, selectOwnRole, useRoomStore } from './roomStore';
import { applyUpdate, omitAuthors, UPDATE_RULES, type SnapshotUpdate } from './snapshotUpdates';

const RETRY_BASE_DELAY_MS = 500;
const RETRY_MAX_DELAY_MS = 8000;

const { getState, setState } = useRoomStore;

/** The join in flight, with the events that arrived before its snapshot. A newer join replaces it. */
let pendingJoin: { updates: SnapshotUpdate[] } | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
/** A room that the member left without a connection. The server holds their seat until it hears of that. */
let unreportedRoomId: string | undefined;

function cancelJoin(): void {
  pendingJoin = undefined;
  clearTimeout(retryTimer);
}

function exitRoom(exitReason: RoomExitReason): void {
  cancelJoin();
  setState({ status: 'exited', exitReason });
}

function handleJoinError(error: unknown, attemptIndex: number): void {
  const isRejoin = selectIsInRoom(getState());
  if (hasErrorCode(error, 'ROOM_ENDED')) return exitRoom('ended');
  if (hasErrorCode(error, 'ROOM_BANNED')) return exitRoom('removed');
  if (!isRejoin) return setState({ status: 'failed', joinError: error });
  if (!(error instanceof ApiError && error.isTransient)) return exitRoom('removed');

  setState({ status: 'rejoining' });
  const backoffMs =
    Math.min(RETRY_MAX_DELAY_MS, RETRY_BASE_DELAY_MS * 2 ** attemptIndex) * (0.5 + Math.random());
  retryTimer = setTimeout(
    () => void fetchSnapshot(attemptIndex + 1),
    error.retryAfterMs ?? backoffMs,
  );
}

async function fetchSnapshot(attemptIndex = 0): Promise<void> {
  const { roomId } = getState();
  cancelJoin();
  // The next connection starts the join.
  if (!roomId || !isSocketConnected()) return;

  const join = (pendingJoin = { updates: [] as SnapshotUpdate[] });
  try {
    const snapshot = await sendCommand(roomCommands.join, {
      roomId,
      isRejoin: selectIsInRoom(getState()),
    });
    if (pendingJoin !== join) return;
    pendingJoin = undefined;
    setState({ status: 'joined', snapshot });
    startRoomMedia(roomId);
    join.updates.forEach(receiveUpdate);
  } catch (error) {
    if (pendingJoin !== join) return;
    pendingJoin = undefined;
    handleJoinError(error, attemptIndex);
  }
}

function receiveUpdate(update: SnapshotUpdate): void {
  const { roomId, snapshot, status } = getState();
  if (update.roomId !== roomId) return;
  if (pendingJoin) return void pendingJoin.updates.push(update);
  if (status !== 'joined' || !snapshot) return;

  const nextSnapshot = applyUpdate(snapshot, update);
  if (nextSnapshot) setState({ snapshot: nextSnapshot });
  else void fetchSnapshot();
}

function reportLeave(roomId: string): void {
  sendCommand(roomCommands.leave, { roomId }).catch(error => {
    if (hasErrorCode(error, 'NETWORK') && getState().roomId !== roomId) unreportedRoomId = roomId;
  });
}

/** Takes effect on the device at once, with or without a connection. */
export function leaveRoom(): void {
  const { roomId, status } = getState();
  cancelJoin();
  setState({ status: 'idle', roomId: null });
  if (roomId && status !== 'exited') reportLeave(roomId);
}

/** Does nothing when the member is already in that room. */
export function enterRoom(roomId: string): void {
  const state = getState();
  if (state.roomId === roomId && (selectIsInRoom(state) || state.status === 'joining')) return;
  if (state.roomId !== roomId) leaveRoom();
  if (unreportedRoomId === roomId) unreportedRoomId = undefined;
  setState({ ...INITIAL_ROOM_STATE, status: 'joining', roomId });
  void fetchSnapshot();
}

function handleConnect(): void {
  if (unreportedRoomId) reportLeave(unreportedRoomId);
  unreportedRoomId = undefined;
  const { status, joinError } = getState();
  if (status === 'failed' && hasErrorCode(joinError, 'NETWORK')) setState({ status: 'joining' });
  if (getState().status === 'joining' || selectIsInRoom(getState())) void fetchSnapshot();
}

/** `blockedUserIds` names neither a hidden listener nor an author who has left. */
function removeMessagesOfUser(userId: string): void {
  const { snapshot } = getState();
  if (snapshot)
    setState({ snapshot: { ...snapshot, messages: omitAuthors(snapshot.messages, [userId]) } });
}

/** Keeps the room store in step with the server. Returns the function that stops that and forgets the room. */
export function startRoomConnection(): () => void {
  const unsubscribeFunctions = [
    ...UPDATE_RULES.map(rule =>
      subscribeToEvent(rule.event, payload => receiveUpdate(rule.createUpdate(payload))),
    ),
    subscribeToEvent(roomEvents.exited, ({ roomId, reason }) => {
      if (roomId === getState().roomId) exitRoom(reason);
    }),
    subscribeToBlock(removeMessagesOfUser),
    subscribeToConnect(handleConnect),
    subscribeToDisconnect(() => {
      if (getState().status === 'joined') setState({ status: 'rejoining' });
    }),
  ];
  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    // A render error or a destroyed Android activity also gets here, and must not end a host's room.
    const isHeldForHost = getSession() !== null && canModerateRoom(selectOwnRole(getState()));
    if (isHeldForHost) cancelJoin();
    else leaveRoom();
    unreportedRoomId = undefined;
    setState(INITIAL_ROOM_STATE);
  };
}
