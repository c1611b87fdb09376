export function createVoiceRecorder() {
  /** The URIs of the unencrypted copies that exist. */
  const playbackUris = new Set<string>();
  const stopRecording = jest.fn(async () => ({
    bytes: Uint8Array.of(1, 2, 3),
    mimeType: 'audio/mp4',
  }));
  return {
    playbackUris,
    stopRecording,
    startRecording: jest.fn(async () => ({ getLevelDb: () => -20, stop: stopRecording })),
    createPlaybackSource() {
      const uri = `file:///cache/voice-${playbackUris.size}.m4a`;
      playbackUris.add(uri);
      return { uri, release: () => void playbackUris.delete(uri) };
    },
    deleteTemporaryFiles: () => playbackUris.clear(),
  };
}
