import type { MediaKind } from '@diwan/contract';

import { NodeSubscriber } from './NodeSubscriber';
import { PacketCounter } from './PacketCounter';
import { RoomSubscription } from './RoomSubscription';

export interface UserTrack {
  userId: string;
  kind: MediaKind;
}

/** Receives a room's tracks through the real signalling, and counts their packets. */
export class NodeListener extends RoomSubscription {
  readonly packets = new PacketCounter<UserTrack>(({ userId, kind }) => `${userId} ${kind}`);
  onPacket: ((track: UserTrack, packet: Buffer) => void) | undefined;
  private readonly subscriber = new NodeSubscriber((mid, packet) => {
    const track = this.tracks.find(candidate => candidate.mid === mid);
    if (!track) return;
    this.packets.add(track);
    this.onPacket?.(track, packet);
  });

  close() {
    this.ignoreTrackChanges();
    this.subscriber.close();
  }

  protected answerOffer(offerSdp: string) {
    return this.subscriber.answerOffer(offerSdp);
  }
}
