import type { MediaKind } from '@diwan/contract';

import { ignoreJanusError, VIDEOROOM_ERRORS, type JanusHandle } from './JanusHandle';
import {
  PUBLISHER_MIDS,
  subtractTracks,
  type FeedTrack,
  type SfuOffer,
  type SfuSubscriber,
} from './Sfu';

interface SubscriptionReply {
  streams?: { type: MediaKind; mid: string; feed_id?: string }[];
}

export class JanusSubscriber implements SfuSubscriber {
  /** Undefined until the handle has joined the room, which takes at least one track. */
  private tracks: SfuOffer['tracks'] | undefined;

  constructor(
    private readonly handle: JanusHandle,
    private readonly roomId: string,
  ) {}

  async offerTracks(tracks: FeedTrack[]): Promise<SfuOffer | null> {
    // Janus mutes per m-line, so subscribe by { feed, mid }: a feed-wide subscription would also
    // deliver any other m-line of that publisher.
    const additions = subtractTracks(tracks, this.tracks ?? []).map(({ feedId, kind }) => ({
      feed: feedId,
      mid: PUBLISHER_MIDS[kind],
    }));
    const removals = subtractTracks(this.tracks ?? [], tracks).map(({ mid }) => ({ sub_mid: mid }));
    if (additions.length === 0 && removals.length === 0) return null;

    const reply = await this.handle
      .sendMessage<SubscriptionReply>(this.buildRequest(additions, removals))
      .catch(ignoreJanusError(VIDEOROOM_ERRORS.noSuchFeed));
    if (!reply?.sdp) return null;

    this.tracks = (reply.data.streams ?? []).flatMap(({ type, mid, feed_id }) =>
      feed_id ? [{ feedId: feed_id, kind: type, mid }] : [],
    );
    return { sdp: reply.sdp, tracks: this.tracks };
  }

  async acceptAnswer(answerSdp: string): Promise<void> {
    await this.handle.sendMessage({ request: 'start' }, { type: 'answer', sdp: answerSdp });
  }

  close(): Promise<void> {
    return this.handle.detach();
  }

  private buildRequest(
    additions: object[],
    removals: object[],
  ): Parameters<JanusHandle['sendMessage']>[0] {
    if (!this.tracks) {
      const room = this.roomId;
      return { request: 'join', ptype: 'subscriber', room, streams: additions, autoupdate: false };
    }
    // Janus refuses an empty list.
    if (removals.length === 0) return { request: 'subscribe', streams: additions };
    if (additions.length === 0) return { request: 'unsubscribe', streams: removals };
    return { request: 'update', subscribe: additions, unsubscribe: removals };
  }
}
