import { PeerConnection, type Track } from 'node-datachannel';
import { isRtcp } from 'werift';

/** A subscriber connection that reports RTP packets and decodes nothing. */
export class NodeSubscriber {
  private readonly connection = new PeerConnection('subscriber', {
    iceServers: [],
    disableAutoNegotiation: true,
  });
  /** The library closes a track whose wrapper is garbage-collected. */
  private readonly tracks: Track[] = [];

  constructor(onPacket: (mid: string, packet: Buffer) => void) {
    this.connection.onTrack(track => {
      const mid = track.mid();
      this.tracks.push(track);
      track.onMessage(packet => isRtcp(packet) || onPacket(mid, packet));
    });
  }

  answerOffer(offerSdp: string) {
    this.connection.setRemoteDescription(offerSdp, 'offer');
    this.connection.setLocalDescription('answer');
    return this.connection.localDescription()!.sdp;
  }

  close() {
    this.connection.close();
  }
}
