import { createElement } from 'react';
import { View } from 'react-native';

import type {
  CameraFacing,
  MediaTrack,
  PeerConnection,
  SessionDescription,
  VideoViewProps,
} from '../../../src/platform/webrtc';

class FakeTransceiver {
  readonly receiver = { track: { enabled: true } };
  readonly sender = {
    track: null as MediaTrack | null,
    replaceTrack: async (track: MediaTrack | null) => void (this.sender.track = track),
  };

  constructor(readonly mid: string) {}
}

/** Carries no media. A remote offer creates one transceiver for each `a=mid:` line. */
export class FakePeerConnection implements PeerConnection {
  connectionState = 'new';
  localDescription: { sdp: string } | null = null;
  remoteDescription: SessionDescription | null = null;
  private readonly transceivers: FakeTransceiver[] = [];

  constructor(private readonly onStateChange: () => void) {}

  addTransceiver() {
    const transceiver = new FakeTransceiver(String(this.transceivers.length));
    this.transceivers.push(transceiver);
    return transceiver;
  }

  getTransceivers() {
    return this.transceivers;
  }

  async setLocalDescription() {
    this.localDescription = { sdp: 'local description' };
  }

  async setRemoteDescription(description: SessionDescription) {
    this.remoteDescription = description;
    const midCount = description.sdp.match(/a=mid:/g)?.length ?? 0;
    while (this.transceivers.length < midCount) this.addTransceiver();
  }

  close() {
    this.connectionState = 'closed';
  }

  setConnectionState(state: string) {
    this.connectionState = state;
    this.onStateChange();
  }
}

export class FakeCapture {
  readonly track = { enabled: true };
  isReleased = false;

  constructor(readonly setting: 'speech' | 'music' | CameraFacing) {}

  release() {
    this.isReleased = true;
  }
}

export function createWebRtc() {
  const connections: FakePeerConnection[] = [];
  const captures: FakeCapture[] = [];
  const startCapture = async (setting: FakeCapture['setting']) => {
    const capture = new FakeCapture(setting);
    captures.push(capture);
    return capture;
  };

  return {
    connections,
    captures,
    createPeerConnection(_iceServers: unknown, onStateChange: () => void) {
      const connection = new FakePeerConnection(onStateChange);
      connections.push(connection);
      return connection;
    },
    setTrackAudible: (track: MediaTrack, isAudible: boolean) => void (track.enabled = isAudible),
    captureMicrophone: (isSpeech: boolean) => startCapture(isSpeech ? 'speech' : 'music'),
    captureCamera: (facing: CameraFacing) => startCapture(facing),
    VideoView: ({ isMirrored, style }: VideoViewProps) =>
      createElement(View, { testID: isMirrored ? 'mirrored-video' : 'video', style }),
  };
}
