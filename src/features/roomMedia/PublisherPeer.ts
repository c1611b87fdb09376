import { mediaCommands, type MediaKind } from '@diwan/contract';

import { sendCommand } from '../../api';
import type { MediaTrack, Transceiver } from '../../platform/webrtc';
import { Peer, type PeerListener } from './Peer';

/** In the order of the m-lines that the server expects. */
const KINDS = ['audio', 'video'] as const;

/**
 * Connects as soon as the member has a seat, without a track, so that the first word after an
 * unmute is not lost to a handshake. Tracks are swapped in and out without renegotiation.
 */
export class PublisherPeer extends Peer {
  private readonly senders = new Map<MediaKind, Transceiver['sender']>();

  constructor(
    private readonly roomId: string,
    private readonly getTrack: (kind: MediaKind) => MediaTrack | null,
    listener: PeerListener,
  ) {
    super(listener);
    this.enqueueStep(() => this.negotiate());
  }

  /** Sends the current tracks. It reaches the native sender before any later release of a track. */
  attachTracks(): void {
    for (const [kind, sender] of this.senders)
      sender.replaceTrack(this.getTrack(kind)).catch((error: unknown) => this.reportFailure(error));
  }

  private async negotiate(): Promise<void> {
    const { roomId } = this;
    const iceServers = await this.awaitWhileOpen(
      sendCommand(mediaCommands.getIceServers, { roomId }),
    );
    const connection = this.openConnection(iceServers);
    for (const kind of KINDS)
      this.senders.set(kind, connection.addTransceiver(kind, { direction: 'sendonly' }).sender);
    this.attachTracks();

    const sdp = await this.describeLocally(connection);
    const answer = await this.awaitWhileOpen(sendCommand(mediaCommands.publish, { roomId, sdp }));
    await connection.setRemoteDescription({ type: 'answer', sdp: answer.sdp });
  }
}
