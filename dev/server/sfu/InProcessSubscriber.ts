import { RTP_EXTENSION_URI, type RTCRtpTransceiver, type RtpPacket } from 'werift';

import type { MediaKind } from '@diwan/contract';

import {
  SfuError,
  subtractTracks,
  type FeedTrack,
  type SfuOffer,
  type SfuSubscriber,
} from '../../../server/src/adapters/sfu/Sfu';
import { InProcessPeer } from './InProcessPeer';
import { InProcessPublisher } from './InProcessPublisher';

const CONNECT_TIMEOUT_MS = 8000;

interface Subscription extends FeedTrack {
  transceiver: RTCRtpTransceiver;
  publisher: InProcessPublisher;
  /** Set once the answer has arrived and packets are forwarded. */
  stop?: () => void;
}

export class InProcessSubscriber extends InProcessPeer implements SfuSubscriber {
  private subscriptions: Subscription[] = [];

  async offerTracks(tracks: FeedTrack[]): Promise<SfuOffer | null> {
    if (this.connection.remoteDescription) await this.waitUntilConnected();
    const removals = subtractTracks(this.subscriptions, tracks);
    const additions = subtractTracks(tracks, this.subscriptions).flatMap(track => {
      const publisher = this.findPublisher(track.feedId);
      return publisher ? [{ ...track, publisher }] : [];
    });
    if (additions.length === 0 && removals.length === 0) return null;

    for (const removal of removals) removal.stop?.();
    this.subscriptions = subtractTracks(this.subscriptions, removals);
    for (const addition of additions)
      this.subscriptions.push({ ...addition, transceiver: this.takeTransceiver(addition.kind) });

    const sdp = await this.describeLocally('offer');
    return {
      sdp,
      tracks: this.subscriptions.map(({ feedId, kind, transceiver }) => ({
        feedId,
        kind,
        mid: String(transceiver.mid),
      })),
    };
  }

  async acceptAnswer(answerSdp: string): Promise<void> {
    await this.connection.setRemoteDescription({ type: 'answer', sdp: answerSdp });
    for (const subscription of this.subscriptions)
      subscription.stop ??= startForwarding(subscription);
  }

  override close(): Promise<void> {
    for (const subscription of this.subscriptions) subscription.stop?.();
    return super.close();
  }

  /** werift starts a second DTLS handshake when it is renegotiated during the first. */
  private async waitUntilConnected(): Promise<void> {
    if (this.connection.connectionState === 'connected') return;
    await this.connection.connectionStateChange
      .watch(state => state === 'connected', CONNECT_TIMEOUT_MS)
      .catch(() => {
        throw new SfuError(`The subscriber did not connect within ${CONNECT_TIMEOUT_MS} ms`);
      });
  }

  private findPublisher(feedId: string): InProcessPublisher | undefined {
    return [...this.peers]
      .filter(peer => peer instanceof InProcessPublisher)
      .find(publisher => publisher.feedId === feedId && publisher.roomId === this.roomId);
  }

  /** Reuses an idle m-line, so that the SDP does not grow with every seat change. */
  private takeTransceiver(kind: MediaKind): RTCRtpTransceiver {
    const idleTransceiver = this.connection
      .getTransceivers()
      .find(
        candidate =>
          candidate.kind === kind &&
          !this.subscriptions.some(({ transceiver }) => transceiver === candidate),
      );
    return idleTransceiver ?? this.connection.addTransceiver(kind, { direction: 'sendonly' });
  }
}

/** Returns a function that stops the forwarding. */
function startForwarding({ kind, publisher, transceiver }: Subscription): () => void {
  const { sender } = transceiver;
  const orientationId = transceiver.headerExtensions.find(
    ({ uri }) => uri === RTP_EXTENSION_URI.videoOrientation,
  )?.id;
  let isFirstPacket = true;

  const forwardPacket = (packet: RtpPacket): void => {
    if (isFirstPacket) {
      isFirstPacket = false;
      // Continues the sequence numbers and timestamps of the m-line's previous source.
      const { sequenceNumber, timestamp } = packet.header;
      sender.replaceRTP({ sequenceNumber: sequenceNumber - 1, timestamp: timestamp - 1 });
      if (kind === 'video') publisher.requestKeyframe();
    }
    const copy = packet.clone();
    const orientation = publisher.findExtension(packet, RTP_EXTENSION_URI.videoOrientation);
    copy.header.extensions =
      orientation && orientationId ? [{ id: orientationId, payload: orientation }] : [];
    // A send fails only on a transport that is closing.
    sender.sendRtp(copy).catch(() => {});
  };

  const packets = publisher.onForwardedPacket.subscribe((packetKind, packet) => {
    if (packetKind === kind) forwardPacket(packet);
  });
  const keyframeRequests = sender.onPictureLossIndication.subscribe(() =>
    publisher.requestKeyframe(),
  );
  return () => {
    packets.unSubscribe();
    keyframeRequests.unSubscribe();
  };
}
