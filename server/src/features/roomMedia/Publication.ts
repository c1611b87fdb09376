import { mediaEvents, type MediaKind } from '@diwan/contract';

import type { SfuPublisher } from '../../adapters/sfu/Sfu';
import type { ServerContext } from '../../core';
import { getRoomChannel } from '../rooms';
import { SpeakingIndicator } from './SpeakingIndicator';

export type ForwardedKinds = Record<MediaKind, boolean>;

interface PublicationOptions {
  roomId: string;
  userId: string;
  offerSdp: string;
  onConnected(): void;
  onLost(publication: Publication): void;
}

/** A speaker's publisher connection, with what the SFU forwards of it. */
export class Publication {
  private readonly forwardedKinds: ForwardedKinds = { audio: false, video: false };
  private isClosed = false;

  private constructor(
    private readonly publisher: SfuPublisher,
    private readonly indicator: SpeakingIndicator,
  ) {}

  static async open(context: ServerContext, options: PublicationOptions): Promise<Publication> {
    const { roomId, userId, offerSdp } = options;
    const indicator = new SpeakingIndicator(isSpeaking =>
      context.realtime.emit(getRoomChannel(roomId), mediaEvents.speaking, {
        roomId,
        userId,
        isSpeaking,
      }),
    );
    let publication: Publication | undefined = undefined;
    const publisher = await context.sfu.createPublisher({
      roomId,
      userId,
      offerSdp,
      listener: {
        onConnected: options.onConnected,
        onTalkingChanged: isTalking => indicator.setTalking(isTalking),
        onLost: () => publication && options.onLost(publication),
      },
    });
    publication = new Publication(publisher, indicator);
    return publication;
  }

  get answerSdp(): string {
    return this.publisher.answerSdp;
  }

  get isSpeaking(): boolean {
    return this.indicator.isSpeaking;
  }

  async setForwardedKinds(kinds: ForwardedKinds): Promise<void> {
    for (const kind of ['audio', 'video'] as const) {
      if (kinds[kind] === this.forwardedKinds[kind]) continue;
      await this.publisher.setForwarded(kind, kinds[kind]);
      this.forwardedKinds[kind] = kinds[kind];
    }
    this.indicator.setAudible(kinds.audio && !this.isClosed);
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.indicator.setAudible(false);
    return this.publisher.close();
  }
}
