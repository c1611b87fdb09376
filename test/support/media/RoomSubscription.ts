import pLimit from 'p-limit';

import { mediaCommands, mediaEvents, type SubscribedTrack } from '@diwan/contract';

import type { SocketClient } from '../../../dev/server/ApiClient';

/** The signalling of one subscriber connection. Unlike the app, it never closes or replaces it. */
export abstract class RoomSubscription {
  tracks: SubscribedTrack[] = [];
  onRenegotiationError: ((error: unknown) => void) | undefined;
  private readonly runExclusively = pLimit(1);
  private isFollowingChanges = true;

  constructor(
    private readonly socket: SocketClient,
    private readonly roomId: string,
    private readonly isVideoReceived = true,
  ) {}

  async start() {
    this.socket.on(mediaEvents.tracksChanged, () => {
      if (this.isFollowingChanges)
        this.subscribe(false).catch(error => this.onRenegotiationError?.(error));
    });
    await this.subscribe(true);
    return this;
  }

  /** Keeps the current subscriptions, as a modified client could. */
  ignoreTrackChanges() {
    this.isFollowingChanges = false;
  }

  protected abstract answerOffer(offerSdp: string): Promise<string> | string;

  private subscribe(isNewConnection: boolean) {
    const { socket, roomId, isVideoReceived } = this;
    return this.runExclusively(async () => {
      const request = { roomId, isNewConnection, isVideoReceived };
      const { offer } = await socket.send(mediaCommands.subscribe, request);
      if (!offer) return;
      this.tracks = offer.tracks;
      await socket.send(mediaCommands.answer, { roomId, sdp: await this.answerOffer(offer.sdp) });
    });
  }
}
