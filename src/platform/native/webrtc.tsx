import type { ReactNode } from 'react';

import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

import type { IceServer } from '@diwan/contract';

import {
  getCameraConstraints,
  type Capture,
  type MediaTrack,
  type VideoViewProps,
  type WebRtc,
} from '../webrtc';

/** `RTCView` shows the first video track of a stream, so each video track has its own stream. */
const streamsByTrack = new WeakMap<MediaTrack, MediaStream>();

class NativePeerConnection extends RTCPeerConnection {
  private readonly videoStreams: MediaStream[] = [];

  constructor(iceServers: IceServer[], onStateChange: () => void) {
    super({ iceServers, bundlePolicy: 'max-bundle' });
    this.onconnectionstatechange = onStateChange;
    this.ontrack = () => this.createVideoStreams();
  }

  override close(): void {
    // Android looks a stream's tracks up in their connection, so the streams go first.
    for (const stream of this.videoStreams.splice(0)) stream.release(false);
    super.close();
  }

  private createVideoStreams(): void {
    for (const { track } of this.getReceivers()) {
      if (track?.kind !== 'video' || streamsByTrack.has(track)) continue;
      const stream = new MediaStream([track]);
      streamsByTrack.set(track, stream);
      this.videoStreams.push(stream);
    }
  }
}

async function captureTrack(constraints: object): Promise<Capture> {
  const stream = await mediaDevices.getUserMedia(constraints);
  const [track] = stream.getTracks();
  if (!track) throw new Error('getUserMedia returned no track');
  streamsByTrack.set(track, stream);
  // `track.stop()` only disables the track here, and leaves the device open.
  return { track, release: () => stream.release() };
}

function VideoView({ track, isMirrored, style }: VideoViewProps): ReactNode {
  const streamUrl = streamsByTrack.get(track)?.toURL();
  return <RTCView streamURL={streamUrl} mirror={isMirrored} objectFit="cover" style={style} />;
}

export function createWebRtc(): WebRtc {
  return {
    createPeerConnection: (iceServers, onStateChange) =>
      new NativePeerConnection(iceServers, onStateChange),
    setTrackAudible: (track, isAudible) => void (track.enabled = isAudible),
    // Android passes these names to libwebrtc. On iOS the library ignores audio constraints.
    captureMicrophone: isSpeech =>
      captureTrack({
        audio: {
          googEchoCancellation: true,
          googNoiseSuppression: isSpeech,
          googAutoGainControl: isSpeech,
          googHighpassFilter: isSpeech,
        },
      }),
    captureCamera: facing => captureTrack({ video: getCameraConstraints(facing) }),
    VideoView,
  };
}
