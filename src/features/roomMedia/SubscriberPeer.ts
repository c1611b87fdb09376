import { mediaCommands, type SubscribedTrack } from '@diwan/contract';

import { sendCommand } from '../../api';
import { getPlatform } from '../../platform';
import type { MediaTrack } from '../../platform/webrtc';
import { useMediaStore } from './mediaStore';
import { Peer, type PeerListener } from './Peer';
import type { RoomMediaIntent } from './types';

/** Receives every other speaker on one connection, which opens with the first track. */
export class SubscriberPeer extends Peer {
  private tracks: (SubscribedTrack & { track: MediaTrack })[] = [];
  private isNewConnection = true;
  private isNegotiationQueued = false;

  constructor(
    private readonly roomId: string,
    private readonly getIntent: () => RoomMediaIntent,
    listener: PeerListener,
  ) {
    super(listener);
    this.renegotiate();
  }

  /** Calls share a negotiation that has not started yet. */
  renegotiate(): void {
    if (this.isNegotiationQueued) return;
    this.isNegotiationQueued = true;
    this.enqueueStep(() => {
      this.isNegotiationQueued = false;
      return this.negotiate();
    });
  }

  applyPlaybackMutes(): void {
    const { isPlaybackMuted, silencedUserIds } = this.getIntent();
    for (const { userId, track } of this.tracks.filter(({ kind }) => kind === 'audio')) {
      const isAudible = !isPlaybackMuted && !silencedUserIds.includes(userId);
      getPlatform().webrtc.setTrackAudible(track, isAudible);
    }
  }

  override close(): void {
    this.setTracks([]);
    super.close();
  }

  private async negotiate(): Promise<void> {
    const { roomId, isNewConnection } = this;
    const { isVideoReceived } = this.getIntent();
    this.isNewConnection = false;
    const { offer } = await this.awaitWhileOpen(
      sendCommand(mediaCommands.subscribe, { roomId, isNewConnection, isVideoReceived }),
    );
    if (!offer) {
      if (!this.connection) this.listener.onConnected();
      return;
    }

    const connection = this.connection ?? this.openConnection(offer.iceServers);
    await this.awaitWhileOpen(connection.setRemoteDescription({ type: 'offer', sdp: offer.sdp }));
    // The SFU sends a new track only after the answer, so the mutes apply before its first packet.
    this.setTracks(offer.tracks);
    const sdp = await this.describeLocally(connection);
    await sendCommand(mediaCommands.answer, { roomId, sdp });
  }

  private setTracks(subscribedTracks: SubscribedTrack[]): void {
    const transceivers = this.connection?.getTransceivers() ?? [];
    this.tracks = subscribedTracks.flatMap(subscribedTrack => {
      const track = transceivers.find(({ mid }) => mid === subscribedTrack.mid)?.receiver.track;
      return track ? [{ ...subscribedTrack, track }] : [];
    });
    this.applyPlaybackMutes();
    const videoEntries = this.tracks
      .filter(({ kind }) => kind === 'video')
      .map(({ userId, track }) => [userId, track]);
    useMediaStore.setState({ remoteVideoTracks: Object.fromEntries(videoEntries) });
  }
}
