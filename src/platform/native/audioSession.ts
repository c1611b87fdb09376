import type { AudioSession } from '../audioSession';

export function createAudioSession(): AudioSession {
  return {};
}
