import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';

import { restoreRoomAudio } from '../roomAudio';
import type { PlayerHandle, PlayerProps } from './player';

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });

function createHandle(player: VideoPlayer): PlayerHandle {
  return {
    getStatus() {
      if (!player.isLive && !(player.duration > 0)) return undefined;
      return {
        positionSec: player.currentTime,
        durationSec: player.isLive ? null : player.duration,
        isPlaying: player.playing,
        isBuffering: player.status === 'loading',
      };
    },
    play: () => player.play(),
    pause: () => player.pause(),
    seek: positionSec => void (player.currentTime = positionSec),
  };
}

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

export function FilePlayer({
  ref,
  url,
  isMuted,
  onFailure,
}: PlayerProps & { url: string }): ReactElement {
  const player = useVideoPlayer(url, newPlayer => {
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  useImperativeHandle(ref, () => createHandle(player), [player]);
  useEffect(() => setMuted(player, isMuted), [player, isMuted]);

  // On iOS, expo-video replaces the room's audio session whenever its playback changes.
  useEventListener(player, 'statusChange', ({ status }) => {
    restoreRoomAudio();
    if (status === 'error') onFailure('loadFailed');
  });
  useEventListener(player, 'playingChange', restoreRoomAudio);
  useEventListener(player, 'mutedChange', restoreRoomAudio);
  useEffect(() => restoreRoomAudio, []);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      // A surface view ignores the card's rounded corners on Android.
      surfaceType="textureView"
      playsInline
      style={styles.video}
    />
  );
}
