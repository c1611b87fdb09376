import { AppRegistry, Platform } from 'react-native';

import { setAudioModeAsync } from 'expo-audio';

import RoomAudio, { HEADLESS_TASK_NAME } from '../../../modules/room-audio';
import type { AudioSession } from '../audioSession';

/** With `mixWithOthers`, a sound effect does not take the audio focus from the room. */
function configurePlayers(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
}

export function createAudioSession(): AudioSession {
  const isAndroid = Platform.OS === 'android';
  let isActive = false;

  // Android pauses JS timers in the background unless a headless task is running.
  // The foreground service starts this task, and finishes it when the service stops.
  if (isAndroid)
    AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => () => new Promise(() => {}));

  return {
    async activate() {
      // expo-audio overwrites the session's mode and route, so it has to run first.
      if (!isActive) await configurePlayers(true);
      isActive = true;
      return RoomAudio.activate();
    },
    selectRoute: route => RoomAudio.selectRoute(route),
    async showNotification(notification) {
      if (isAndroid) await RoomAudio.showNotification(notification);
    },
    async deactivate() {
      isActive = false;
      await RoomAudio.deactivate();
    },
    async setRecordingAllowed(isAllowed) {
      // Android records in any mode, and there expo-audio would move a phone call to the loudspeaker.
      if (!isAndroid) await configurePlayers(isAllowed);
    },
    subscribe(listener) {
      const subscription = RoomAudio.addListener('onSessionEvent', ({ type }) => listener(type));
      return () => subscription.remove();
    },
  };
}
