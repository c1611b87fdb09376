import pLimit from 'p-limit';

import { mediaCommands, mediaEvents, type MediaKind, type SubscribedTrack } from '@diwan/contract';

import type { SocketClient } from '../../../dev/server/ApiClient';
import { NodeSubscriber } from './NodeSubscriber';
import { PacketCounter } from './PacketCounter';

export interface UserTrack {
  userId: string;
  kind: MediaKind;
}

/** Receives a room's tracks through the real signalling. It never closes its connection unasked. */
export class NodeListener {
  readonly packets = new PacketCounter<UserTrack>(({ userId, kind }) => `${userId} ${kind}`);
  tracks: SubscribedTrack[] = [];
  /** The failure of the last renegotiation, if it failed. */
  lastError: unknown;
  onPacket: ((track: SubscribedTrack, packet: Buffer) => void) | undefined;
  private readonly runExclusively = pLimit(1);
  private readonly subscriber = new NodeSubscriber((mid, packet) => {
    const track = this.tracks.find(candidate => candidate.mid === mid);
    if (!track) return;
    this.packets.add(track);
    this.onPacket?.(track, packet);
  });
  private isFollowingChanges = true;

  constructor(
    private readonly socket: SocketClient,
    private readonly roomId: string,
    private readonly isVideoReceived = true,
  ) {}

  async start() {
    this.socket.on(mediaEvents.tracksChanged, () => {
      if (this.isFollowingChanges) this.subscribe(false).catch(error => (this.lastError = error));
    });
    await this.subscribe(true);
    return this;
  }

  /** Keeps the current subscriptions, as a modified client could. */
  ignoreTrackChanges() {
    this.isFollowingChanges = false;
  }

  close() {
    this.ignoreTrackChanges();
    this.subscriber.close();
  }

  private subscribe(isNewConnection: boolean) {
    const { socket, roomId, isVideoReceived } = this;
    return this.runExclusively(async () => {
      const request = { roomId, isNewConnection, isVideoReceived };
      const { offer } = await socket.send(mediaCommands.subscribe, request);
      if (!offer) return;
      this.tracks = offer.tracks;
      const sdp = this.subscriber.answerOffer(offer.sdp);
      await socket.send(mediaCommands.answer, { roomId, sdp });
    });
  }
}
