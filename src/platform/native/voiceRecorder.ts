import type { VoiceRecorder } from '../voiceRecorder';

export function createVoiceRecorder(): VoiceRecorder {
  return {};
}
