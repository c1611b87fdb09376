import type { AudioSession } from '../../../src/platform/audioSession';

export function createAudioSession(): AudioSession {
  return {};
}
