import type { VoiceRecorder } from '../../../src/platform/voiceRecorder';

export function createVoiceRecorder(): VoiceRecorder {
  return {};
}
