import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { IceServer } from '@diwan/contract';

import {
  getCameraConstraints,
  type Capture,
  type MediaTrack,
  type PeerConnection,
  type VideoViewProps,
  type WebRtc,
} from '../../../src/platform/webrtc';

/** A browser plays a remote audio track only while it is attached to a media element. */
const playersByTrack = new WeakMap<MediaTrack, HTMLAudioElement>();

function createPeerConnection(iceServers: IceServer[], onStateChange: () => void): PeerConnection {
  const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  connection.onconnectionstatechange = onStateChange;
  connection.ontrack = ({ track }) => {
    if (track.kind !== 'audio' || playersByTrack.has(track)) return;
    const player = new Audio();
    player.autoplay = true;
    player.muted = true;
    player.srcObject = new MediaStream([track]);
    playersByTrack.set(track, player);
    track.onended = () => (player.srcObject = null);
  };
  return connection;
}

/** Chromium plays a disabled remote track if its element starts afterwards, so this mutes the element. */
function setTrackAudible(track: MediaTrack, isAudible: boolean): void {
  const player = playersByTrack.get(track);
  if (player) player.muted = !isAudible;
}

async function captureTrack(constraints: MediaStreamConstraints): Promise<Capture> {
  const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
  if (!track) throw new Error('getUserMedia returned no track');
  return { track, release: () => track.stop() };
}

function VideoView({ track, isMirrored, style }: VideoViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = new MediaStream([track as MediaStreamTrack]);
  }, [track]);

  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        style={{
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          transform: isMirrored ? 'scaleX(-1)' : undefined,
        }}
      />
    </View>
  );
}

export function createWebRtc(): WebRtc {
  return {
    createPeerConnection,
    setTrackAudible,
    captureMicrophone: isSpeech =>
      captureTrack({
        audio: { echoCancellation: true, noiseSuppression: isSpeech, autoGainControl: isSpeech },
      }),
    captureCamera: facing => captureTrack({ video: getCameraConstraints(facing) }),
    VideoView,
  };
}
