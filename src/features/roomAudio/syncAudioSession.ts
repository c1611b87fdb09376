import i18next from 'i18next';
import pLimit from 'p-limit';

import { getPlatform } from '../../platform';
import type { RoomNotification } from '../../platform/audioSession';
import { chooseRoute } from './audioRoutes';
import { useRoomAudioStore, type RoomAudioState } from './roomAudioStore';

const runInOrder = pLimit(1);

/** Names no room and no member, because a locked screen shows it. */
function buildNotification({ isMicrophoneOpen, usesMicrophone }: RoomAudioState): RoomNotification {
  return {
    channelName: i18next.t('roomAudio.notification.channel'),
    title: i18next.t('roomAudio.notification.title'),
    text: i18next.t(
      `roomAudio.notification.${isMicrophoneOpen ? 'microphoneOn' : 'microphoneOff'}`,
    ),
    muteLabel: isMicrophoneOpen ? i18next.t('roomAudio.notification.mute') : null,
    leaveLabel: i18next.t('roomAudio.notification.leave'),
    usesMicrophone,
  };
}

async function applyRoute(): Promise<void> {
  const { audioSession } = getPlatform();
  const availableRoutes = await audioSession.activate();
  const state = useRoomAudioStore.getState();
  if (!state.handlers) return;
  const route = chooseRoute(state, availableRoutes);
  useRoomAudioStore.setState({ availableRoutes, route });
  await audioSession.selectRoute(route);
}

async function applyState(): Promise<void> {
  const { audioSession } = getPlatform();
  const state = useRoomAudioStore.getState();
  if (!state.handlers) {
    await audioSession.deactivate();
    await audioSession.setRecordingAllowed(state.isRecording);
    return;
  }

  try {
    await audioSession.showNotification(buildNotification(state));
  } finally {
    // A phone call owns the session and its route until it ends.
    if (!state.isInterrupted) await applyRoute();
  }
}

/** Makes the device's audio session match the store. Calls run one at a time. */
export function syncAudioSession(): Promise<void> {
  return runInOrder(applyState);
}

/** The system refuses some changes in the background and during a call. The next sync repeats them. */
export function scheduleSync(): void {
  syncAudioSession().catch(() => undefined);
}
