import { AppState } from 'react-native';

import { getPlatform } from '../../platform';
import type { AudioRoute, AudioSessionEvent } from '../../platform/audioSession';
import { OUTSIDE_ROOM_STATE, useRoomAudioStore, type RoomAudioHandlers } from './roomAudioStore';
import { scheduleSync, syncAudioSession } from './syncAudioSession';

const { getState, setState } = useRoomAudioStore;

let removeListeners: (() => void) | undefined;

function muteIfOpen(): void {
  const { handlers, isMicrophoneOpen } = getState();
  if (isMicrophoneOpen) handlers?.onMuteRequest();
}

function setInterrupted(isInterrupted: boolean): void {
  setState({ isInterrupted });
  getState().handlers?.onInterruptionChange?.(isInterrupted);
  if (isInterrupted) muteIfOpen();
  else scheduleSync();
}

const EVENT_HANDLERS: Record<AudioSessionEvent, () => void> = {
  sessionChanged: scheduleSync,
  interruptionBegan: () => setInterrupted(true),
  interruptionEnded: () => setInterrupted(false),
  muteRequested: muteIfOpen,
  leaveRequested: () => getState().handlers?.onLeaveRequest(),
};

function addListeners(): () => void {
  const unsubscribe = getPlatform().audioSession.subscribe(event => EVENT_HANDLERS[event]());
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') scheduleSync();
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}

/** Audio continues without the permission; only the notification's controls are hidden. */
async function requestNotificationPermission(): Promise<void> {
  if (getState().isNotificationDenied) return;
  const status = await getPlatform().permissions.request('notifications');
  setNotificationGranted(status === 'granted');
}

export function setNotificationGranted(isGranted: boolean): void {
  setState({ isNotificationDenied: !isGranted });
  if (isGranted) restoreRoomAudio();
}

/** Call on entering a room. Audio then continues in the background until `stopRoomAudio`. */
export function startRoomAudio(handlers: RoomAudioHandlers): void {
  removeListeners ??= addListeners();
  setState({ handlers, isMicrophoneOpen: false, usesMicrophone: false });
  scheduleSync();
  void requestNotificationPermission();
}

export function updateRoomAudio({
  isSeated,
  isMicrophoneOpen,
}: {
  isSeated: boolean;
  isMicrophoneOpen: boolean;
}): void {
  const previous = getState();
  const usesMicrophone = isSeated && (isMicrophoneOpen || previous.usesMicrophone);
  const isUnchanged =
    isMicrophoneOpen === previous.isMicrophoneOpen && usesMicrophone === previous.usesMicrophone;
  if (!previous.handlers || isUnchanged) return;
  setState({ isMicrophoneOpen, usesMicrophone });
  scheduleSync();
}

export function stopRoomAudio(): void {
  removeListeners?.();
  removeListeners = undefined;
  setState(OUTSIDE_ROOM_STATE);
  scheduleSync();
}

/** Call after another player has changed the audio session. Does nothing outside a room. */
export function restoreRoomAudio(): void {
  if (getState().handlers) scheduleSync();
}

export function selectAudioRoute(route: AudioRoute): Promise<void> {
  setState({ route });
  return syncAudioSession();
}

/** Await before and after recording a voice message. A speaker is muted, so the room does not hear it. */
export function setRecordingActive(isActive: boolean): Promise<void> {
  setState({ isRecording: isActive });
  if (isActive) muteIfOpen();
  return syncAudioSession();
}
