export function createAudioSession() {
  return {};
}
