import { mediaEvents, SPEAKING_REPEAT_INTERVAL_MS } from '@diwan/contract';

import { subscribeToEvent } from '../../api';
import { useMediaStore } from './mediaStore';

/** The server repeats the event while a speaker talks, so a longer gap means a lost stop event. */
export const SPEAKING_TIMEOUT_MS = 1.5 * SPEAKING_REPEAT_INTERVAL_MS;

/** Keeps `speakingUserIds` current. Returns the function that stops and clears it. */
export function trackSpeakers(roomId: string): () => void {
  const timersByUserId = new Map<string, ReturnType<typeof setTimeout>>();

  function setSpeaking(userId: string, isSpeaking: boolean): void {
    clearTimeout(timersByUserId.get(userId));
    if (isSpeaking) {
      const timer = setTimeout(() => setSpeaking(userId, false), SPEAKING_TIMEOUT_MS);
      timersByUserId.set(userId, timer);
    } else {
      timersByUserId.delete(userId);
    }
    useMediaStore.setState({ speakingUserIds: [...timersByUserId.keys()] });
  }

  const unsubscribe = subscribeToEvent(mediaEvents.speaking, event => {
    if (event.roomId === roomId) setSpeaking(event.userId, event.isSpeaking);
  });
  return () => {
    unsubscribe();
    for (const userId of [...timersByUserId.keys()]) setSpeaking(userId, false);
  };
}
