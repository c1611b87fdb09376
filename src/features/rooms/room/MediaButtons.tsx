import type { ReactElement } from 'react';

import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { IconButton, playTapHaptic, showToast, usePermission } from '../../../components';
import { useTranslation } from '../../../locale';
import {
  closeMicrophone,
  openMicrophone,
  stopCamera,
  togglePlaybackMuted,
} from '../session/roomActions';
import { selectOwnSpeaker, useIsInputPaused, useRoomStore } from '../session/roomStore';
import { openRoomSheet } from '../sheets/roomSheetStore';

// Each of these can always turn something off, also while the room is reconnecting.

export function MuteAllButton(): ReactElement {
  const { t } = useTranslation();
  const isMuted = useRoomStore(state => state.isPlaybackMuted);
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      tone={isMuted ? 'inverse' : 'glass'}
      label={t(isMuted ? 'rooms.unmuteAll' : 'rooms.muteAll')}
      onPress={togglePlaybackMuted}
    />
  );
}

export function MicrophoneButton(): ReactElement {
  const { t } = useTranslation();
  const requestPermission = usePermission();
  const isOn = useRoomStore(state => state.isMicrophoneRequested);
  const isForceMuted = useRoomStore(state => selectOwnSpeaker(state)?.isForceMuted);
  const isInputPaused = useIsInputPaused();

  async function toggleMicrophone(): Promise<void> {
    playTapHaptic();
    if (isOn) closeMicrophone();
    else if (isForceMuted) showToast(t('rooms.errors.FORCE_MUTED'));
    else if (await requestPermission('microphone')) await openMicrophone();
  }

  const offTone = isForceMuted ? 'live' : 'glass';
  return (
    <IconButton
      icon={isOn ? Mic : MicOff}
      tone={isOn ? 'primary' : offTone}
      label={t(isOn ? 'rooms.mute' : 'rooms.unmute')}
      disabled={isInputPaused && !isOn}
      onPress={toggleMicrophone}
    />
  );
}

export function CameraButton(): ReactElement {
  const { t } = useTranslation();
  const requestPermission = usePermission();
  const isOn = useRoomStore(state => state.isCameraRequested);
  const isInputPaused = useIsInputPaused();

  async function toggleCamera(): Promise<void> {
    if (isOn) stopCamera();
    else if (await requestPermission('camera')) openRoomSheet('camera');
  }

  return (
    <IconButton
      icon={isOn ? Video : VideoOff}
      tone={isOn ? 'primary' : 'glass'}
      label={t(isOn ? 'rooms.camera.turnOff' : 'rooms.camera.turnOn')}
      disabled={isInputPaused && !isOn}
      onPress={toggleCamera}
    />
  );
}
