import type { AudioSession } from '../../../src/platform/audioSession';

/** A browser routes audio by itself, so this lists a phone's routes and changes nothing. */
export function createAudioSession(): AudioSession {
  return {
    activate: async () => ['speaker', 'earpiece'],
    selectRoute: async () => {},
    showNotification: async () => {},
    deactivate: async () => {},
    setRecordingAllowed: async () => {},
    subscribe: () => () => {},
  };
}
