import i18next from 'i18next';

import { isMicrophoneOpen } from '@diwan/contract';

import { showToast } from '../../../components';
import { usePreferencesStore } from '../../../store';
import { startRoomAudio, stopRoomAudio, updateRoomAudio } from '../../roomAudio';
import {
  onCaptureError,
  stopRoomMedia,
  updateRoomMedia,
  type RoomMediaIntent,
} from '../../roomMedia';
import { closeMicrophone, stopCamera } from './roomActions';
import { leaveRoom } from './roomConnection';
import {
  selectIsCameraOn,
  selectIsInRoom,
  selectIsMicrophoneOpen,
  selectIsPlaybackSilenced,
  selectOwnSpeaker,
  useRoomStore,
  type RoomState,
} from './roomStore';

function buildMediaIntent(state: RoomState): RoomMediaIntent | null {
  if (!selectIsInRoom(state) || !state.snapshot) return null;
  // The SFU already drops their packets. Silencing them here also cuts what the jitter buffer holds.
  const forceMutedUserIds = state.snapshot.seats.flatMap(({ speaker }) =>
    speaker?.isForceMuted ? [speaker.user.id] : [],
  );
  return {
    isSeated: selectOwnSpeaker(state) !== null,
    isMicrophoneOpen: selectIsMicrophoneOpen(state),
    isCameraOn: selectIsCameraOn(state),
    audioMode: state.snapshot.details.audioMode,
    isPlaybackMuted: selectIsPlaybackSilenced(state),
    silencedUserIds: [
      ...state.locallyMutedUserIds,
      ...state.snapshot.blockedUserIds,
      ...forceMutedUserIds,
    ],
    isVideoReceived: !usePreferencesStore.getState().isDataSaverOn,
  };
}

/** What the server closed stays closed until the member opens it again, and the other way round. */
function reconcileRequests(state: RoomState, previous: RoomState): void {
  if (state.status !== 'joined') return;
  const speaker = selectOwnSpeaker(state);
  // While an unmute is pending, a closed microphone is the result of the member's previous tap.
  const isClosedByServer =
    selectIsMicrophoneOpen(previous) && !selectIsMicrophoneOpen(state) && !state.isUnmutePending;
  if (state.isMicrophoneRequested && (isClosedByServer || !speaker || speaker.isForceMuted))
    useRoomStore.setState({ isMicrophoneRequested: false });
  if (selectIsCameraOn(previous) && state.isCameraRequested && !selectIsCameraOn(state))
    useRoomStore.setState({ isCameraRequested: false });

  if (!speaker || previous.status === 'joined') return;
  if (isMicrophoneOpen(speaker) && !state.isMicrophoneRequested) closeMicrophone();
  if (speaker.isCameraOn && !state.isCameraRequested) stopCamera();
}

/** Drives the media engine and the phone's audio session from the room store. Returns the function that stops both. */
export function syncDeviceMedia(): () => void {
  let appliedIntent: RoomMediaIntent | null = null;

  function applyIntent(intent: RoomMediaIntent | null): void {
    if (JSON.stringify(intent) === JSON.stringify(appliedIntent)) return;
    const isStarting = appliedIntent === null;
    appliedIntent = intent;
    if (!intent) {
      stopRoomMedia();
      stopRoomAudio();
      return;
    }
    if (isStarting)
      startRoomAudio({
        onMuteRequest: closeMicrophone,
        onLeaveRequest: leaveRoom,
        onInterruptionChange: isInterrupted => useRoomStore.setState({ isInterrupted }),
      });
    updateRoomAudio({ isSeated: intent.isSeated, isMicrophoneOpen: intent.isMicrophoneOpen });
    updateRoomMedia(intent);
  }

  const applyCurrentIntent = (): void => applyIntent(buildMediaIntent(useRoomStore.getState()));
  const unsubscribeFunctions = [
    useRoomStore.subscribe(applyCurrentIntent),
    useRoomStore.subscribe(reconcileRequests),
    usePreferencesStore.subscribe(applyCurrentIntent),
    onCaptureError(kind => {
      if (kind === 'microphone') closeMicrophone();
      else stopCamera();
      showToast(i18next.t(`rooms.captureFailed.${kind}`), { isError: true });
    }),
  ];
  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    applyIntent(null);
  };
}
