import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

const players = new Map<number, AudioPlayer>();

/** Plays a short bundled sound from its start. Returns a function that stops it. */
export function playSound(assetId: number): () => void {
  // Without this option, iOS would end the voice room's audio session after the sound.
  const player =
    players.get(assetId) ?? createAudioPlayer(assetId, { keepAudioSessionActive: true });
  players.set(assetId, player);
  void player.seekTo(0);
  player.play();
  return () => player.pause();
}
