import {
  useAudioLevelIndication as createAudioLevelExtension,
  useOPUS as createOpusCodec,
  useVideoOrientation as createOrientationExtension,
  useVP8 as createVp8Codec,
  RTCPeerConnection,
} from 'werift';

import type { PeerListener } from '../../../server/src/adapters/sfu/Sfu';

/** What a publisher and a subscriber of `InProcessSfu` have in common. */
export class InProcessPeer {
  protected readonly connection = new RTCPeerConnection({
    // Without `iceLite`, werift contacts a public STUN server even when `iceServers` is empty.
    iceLite: true,
    iceServers: [],
    iceUseIpv6: false,
    iceAdditionalHostAddresses: ['127.0.0.1'],
    bundlePolicy: 'max-bundle',
    codecs: { audio: [createOpusCodec()], video: [createVp8Codec()] },
    headerExtensions: {
      audio: [createAudioLevelExtension()],
      video: [createOrientationExtension()],
    },
  });

  constructor(
    readonly roomId: string,
    private readonly peerListener: PeerListener,
    /** The open peers of the SFU. A peer adds and removes itself. */
    protected readonly peers: Set<InProcessPeer>,
  ) {
    peers.add(this);
    this.connection.connectionStateChange.subscribe(state => {
      if (state === 'failed' || state === 'closed') void this.abort();
    });
  }

  async close(): Promise<void> {
    if (this.peers.delete(this)) await this.connection.close();
  }

  /** Closes the connection and reports it as lost. */
  async abort(): Promise<void> {
    if (!this.peers.has(this)) return;
    const closing = this.close();
    this.peerListener.onLost();
    await closing;
  }

  /** Applies a local description and returns it with the ICE candidates. */
  protected async describeLocally(type: 'offer' | 'answer'): Promise<string> {
    const description = await this.connection.setLocalDescription({ type });
    // werift writes `a=ice-lite` in each m-section, and libwebrtc reads it at session level only.
    const { sdp } = description.toSdp();
    return sdp.replaceAll('a=ice-lite\r\n', '').replace(/^m=/m, 'a=ice-lite\r\nm=');
  }
}
