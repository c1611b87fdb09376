import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { create } from 'zustand';

import { getPlatform } from '../../../platform';
import type { VoiceClip } from '../../../platform/voiceRecorder';

const POSITION_INTERVAL_MS = 100;

export interface VoicePlayback {
  messageId: string;
  status: 'loading' | 'playing' | 'paused';
  positionMs: number;
}

/** One voice message plays at a time. */
const usePlaybackStore = create<{ playback: VoicePlayback | null }>(() => ({ playback: null }));
let activePlayer: { player: AudioPlayer; release(): void } | undefined;

function getPlayback(): VoicePlayback | null {
  return usePlaybackStore.getState().playback;
}

function updatePlayback(changes: Partial<VoicePlayback>): void {
  const playback = getPlayback();
  if (playback) usePlaybackStore.setState({ playback: { ...playback, ...changes } });
}

export function useVoicePlayback(messageId: string): VoicePlayback | null {
  return usePlaybackStore(({ playback }) => (playback?.messageId === messageId ? playback : null));
}

/** Stops `messageId`, or else whatever plays, and removes its unencrypted file. */
export function stopVoicePlayback(messageId?: string): void {
  if (messageId !== undefined && getPlayback()?.messageId !== messageId) return;
  activePlayer?.release();
  activePlayer = undefined;
  usePlaybackStore.setState({ playback: null });
}

function openPlayer(clip: VoiceClip): void {
  const source = getPlatform().voiceRecorder.createPlaybackSource(clip);
  const player = createAudioPlayer(source.uri, {
    // Without this option, iOS would end a voice room's audio session after the message.
    keepAudioSessionActive: true,
    updateInterval: POSITION_INTERVAL_MS,
  });
  const subscription = player.addListener('playbackStatusUpdate', status => {
    if (status.didJustFinish) stopVoicePlayback();
    else updatePlayback({ positionMs: status.currentTime * 1000 });
  });
  activePlayer = {
    player,
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
      source.release();
    },
  };
  player.play();
  updatePlayback({ status: 'playing' });
}

/** Rejects when `loadClip` does. Resolves to false when it finds the file altered. */
export async function startVoicePlayback(
  messageId: string,
  loadClip: () => Promise<VoiceClip | null>,
): Promise<boolean> {
  stopVoicePlayback();
  const playback: VoicePlayback = { messageId, status: 'loading', positionMs: 0 };
  usePlaybackStore.setState({ playback });
  try {
    const clip = await loadClip();
    // Another message may have started, or the screen may have closed, during the download.
    if (clip && getPlayback() === playback) openPlayer(clip);
    return clip !== null;
  } finally {
    if (getPlayback() === playback) stopVoicePlayback();
  }
}

export function setVoicePlaybackPaused(isPaused: boolean): void {
  if (isPaused) activePlayer?.player.pause();
  else activePlayer?.player.play();
  updatePlayback({ status: isPaused ? 'paused' : 'playing' });
}

export async function seekVoicePlayback(positionMs: number): Promise<void> {
  if (!activePlayer) return;
  updatePlayback({ positionMs });
  await activePlayer.player.seekTo(positionMs / 1000);
}
