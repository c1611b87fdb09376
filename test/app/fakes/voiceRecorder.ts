export function createVoiceRecorder() {
  return {};
}
