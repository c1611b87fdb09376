import pLimit from 'p-limit';

import {
  mediaEvents,
  type EventDefinition,
  type PeerRole,
  type SubscriberOffer,
} from '@diwan/contract';

import type { FeedTrack, SfuSubscriber } from '../../adapters/sfu/Sfu';
import { AppError, type Connection, type ServerContext } from '../../core';
import { createIceServers } from './createIceServers';
import { enableAudioRetransmission } from './enableAudioRetransmission';
import { Publication } from './Publication';
import { sanitizeSubscriberAnswer } from './sanitizeSdp';

export interface RoomTrack extends FeedTrack {
  userId: string;
}

/** The peer connections of one socket in one room. */
export class MediaParticipant {
  /** Negotiation steps of one socket run one at a time. Closing does not wait for them. */
  readonly runExclusively = pLimit(1);
  publication: Publication | undefined;
  private subscriber: SfuSubscriber | undefined;
  private unansweredOfferSdp: string | undefined;
  private isClosed = false;

  constructor(
    private readonly context: ServerContext,
    private readonly roomId: string,
    readonly connection: Connection,
    private readonly onFeedChanged: () => void,
  ) {}

  emit<Payload>(event: EventDefinition<Payload>, payload: NoInfer<Payload>): void {
    this.connection.socket.emit(event.name, payload);
  }

  assertOpen(): void {
    if (this.isClosed) throw new AppError('NOT_IN_ROOM', 'The socket is not in the room');
  }

  /** Resolves to the SFU's answer. `offerSdp` must be sanitized. */
  async publish(offerSdp: string): Promise<string> {
    await this.closePublication();
    const publication = await Publication.open(this.context, {
      roomId: this.roomId,
      userId: this.connection.userId,
      offerSdp,
      onConnected: this.onFeedChanged,
      onLost: lostPublication => void this.abortPublication(lostPublication),
    });
    this.publication = publication;
    await this.releaseIfClosed();
    return publication.answerSdp;
  }

  /** Closes `publication` and tells the client, which publishes again if it still has a seat. */
  async abortPublication(publication: Publication): Promise<void> {
    if (publication !== this.publication) return;
    this.reportLoss('publisher');
    await this.closePublication();
  }

  async offerTracks(tracks: RoomTrack[]): Promise<SubscriberOffer | null> {
    if (this.unansweredOfferSdp)
      throw new AppError('INVALID_INPUT', 'The previous offer has no answer yet');
    if (!this.subscriber && tracks.length === 0) return null;

    const subscriber = this.subscriber ?? (await this.openSubscriber());
    const offer = await subscriber.offerTracks(tracks);
    if (!offer) return null;
    this.unansweredOfferSdp = offer.sdp;
    return {
      sdp: enableAudioRetransmission(offer.sdp),
      tracks: offer.tracks.flatMap(({ feedId, kind, mid }) => {
        const userId = tracks.find(track => track.feedId === feedId)?.userId;
        return userId ? [{ userId, kind, mid }] : [];
      }),
      iceServers: createIceServers(this.context, this.connection.userId),
    };
  }

  async acceptAnswer(sdp: string): Promise<void> {
    if (!this.subscriber || !this.unansweredOfferSdp)
      throw new AppError('INVALID_INPUT', 'No offer awaits an answer');
    await this.subscriber.acceptAnswer(sanitizeSubscriberAnswer(sdp, this.unansweredOfferSdp));
    this.unansweredOfferSdp = undefined;
  }

  async closeSubscriber(): Promise<void> {
    const { subscriber } = this;
    this.subscriber = undefined;
    this.unansweredOfferSdp = undefined;
    await subscriber?.close();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([this.closePublication(), this.closeSubscriber()]);
  }

  private async openSubscriber(): Promise<SfuSubscriber> {
    const subscriber = await this.context.sfu.createSubscriber(this.roomId, {
      onLost: () => {
        this.reportLoss('subscriber');
        void this.closeSubscriber();
      },
    });
    this.subscriber = subscriber;
    await this.releaseIfClosed();
    return subscriber;
  }

  private async closePublication(): Promise<void> {
    const { publication } = this;
    if (!publication) return;
    this.publication = undefined;
    await publication.close();
    this.onFeedChanged();
  }

  private reportLoss(role: PeerRole): void {
    this.emit(mediaEvents.connectionLost, { roomId: this.roomId, role });
  }

  /** Releases a connection that the SFU opened while the participant was being removed. */
  private async releaseIfClosed(): Promise<void> {
    if (this.isClosed) await this.close();
    this.assertOpen();
  }
}
