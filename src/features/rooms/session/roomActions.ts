import i18next from 'i18next';

import {
  seatCommands,
  type CommandDefinition,
  type CommandPayload,
  type ResponseOf,
} from '@diwan/contract';

import { sendCommand } from '../../../api';
import { playTapHaptic, showErrorToast, showToast } from '../../../components';
import { useRoomStore } from './roomStore';

type RoomPayload<Command extends CommandDefinition> = Omit<CommandPayload<Command>, 'roomId'>;

const { getState, setState } = useRoomStore;

/** Sends `command` for the current room. Rejects with an `ApiError`. */
export function sendRoomCommand<Command extends CommandDefinition>(
  command: Command,
  payload: RoomPayload<Command>,
): Promise<ResponseOf<Command>> {
  return sendCommand(command, { ...payload, roomId: getState().roomId } as CommandPayload<Command>);
}

/** `sendRoomCommand` for a tap: a refusal becomes a toast. Resolves to whether the command succeeded. */
export async function runRoomCommand<Command extends CommandDefinition>(
  command: Command,
  payload: RoomPayload<Command>,
): Promise<boolean> {
  try {
    await sendRoomCommand(command, payload);
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

/** Stops sending at once, also without a connection. After a reconnect, `RoomRuntime` tells the server. */
export function closeMicrophone(): void {
  setState({ isMicrophoneRequested: false });
  sendRoomCommand(seatCommands.setSelfMuted, { isSelfMuted: true }).catch(() => undefined);
}

export async function openMicrophone(): Promise<void> {
  setState({ isMicrophoneRequested: true, isUnmutePending: true });
  const isAccepted = await runRoomCommand(seatCommands.setSelfMuted, { isSelfMuted: false });
  setState(state => ({
    isMicrophoneRequested: state.isMicrophoneRequested && isAccepted,
    isUnmutePending: false,
  }));
}

/** Like `closeMicrophone`. */
export function stopCamera(): void {
  setState({ isCameraRequested: false });
  sendRoomCommand(seatCommands.setCameraOn, { isCameraOn: false }).catch(() => undefined);
}

export async function startCamera(): Promise<void> {
  setState({ isCameraRequested: true });
  if (!(await runRoomCommand(seatCommands.setCameraOn, { isCameraOn: true })))
    setState({ isCameraRequested: false });
}

export function togglePlaybackMuted(): void {
  playTapHaptic();
  setState(state => ({ isPlaybackMuted: !state.isPlaybackMuted }));
}

export function toggleLocalMute(userId: string): void {
  setState(({ locallyMutedUserIds: ids }) => ({
    locallyMutedUserIds: ids.includes(userId) ? ids.filter(id => id !== userId) : [...ids, userId],
  }));
}

export async function requestSeat(seatIndex?: number): Promise<void> {
  playTapHaptic();
  if (await runRoomCommand(seatCommands.request, { seatIndex }))
    showToast(i18next.t('rooms.handRaised'));
}
