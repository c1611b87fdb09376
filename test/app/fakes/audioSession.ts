export function createAudioSession() {
  const listeners = new Set<(event: string) => void>();
  return {
    activate: jest.fn(async () => ['speaker', 'earpiece']),
    selectRoute: jest.fn(async () => {}),
    showNotification: jest.fn(async () => {}),
    deactivate: jest.fn(async () => {}),
    setRecordingAllowed: jest.fn(async () => {}),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event: string) => listeners.forEach(listener => listener(event)),
  };
}
