import type { MediaKind } from '@diwan/contract';

/** The m-lines of every publisher offer. */
export const PUBLISHER_MIDS: Record<MediaKind, string> = { audio: '0', video: '1' };

/** In bit/s, for each camera. */
export const MAX_VIDEO_BITRATE = 250_000;

/** A speaker talks while the mean level of this many packets is louder than -50 dBov. */
export const TALKING_WINDOW_PACKET_COUNT = 2;
export const TALKING_LEVEL_THRESHOLD = 50;

/** The SFU is unreachable, timed out or refused a request. */
export class SfuError extends Error {}

/** A publisher whose peer connection is established. */
export interface Feed {
  feedId: string;
  userId: string;
}

export interface FeedTrack {
  feedId: string;
  kind: MediaKind;
}

export interface SfuOffer {
  sdp: string;
  tracks: (FeedTrack & { mid: string })[];
}

export interface PeerListener {
  /** The SFU ended the connection. The caller's own `close` does not report this. */
  onLost(): void;
}

export interface PublisherListener extends PeerListener {
  /** From here on, `listFeeds` includes the publisher. */
  onConnected(): void;
  /** Changes between words. The last value stands while the audio is not forwarded. */
  onTalkingChanged(isTalking: boolean): void;
}

export interface PublishRequest {
  roomId: string;
  userId: string;
  offerSdp: string;
  listener: PublisherListener;
}

export interface SfuPublisher {
  readonly answerSdp: string;
  setForwarded(kind: MediaKind, isForwarded: boolean): Promise<void>;
  close(): Promise<void>;
}

export interface SfuSubscriber {
  /**
   * Replaces the received tracks. Resolves to null when nothing changed, which includes a request
   * for a feed that has just ended. An offer must be answered before the next call.
   */
  offerTracks(tracks: FeedTrack[]): Promise<SfuOffer | null>;
  acceptAnswer(answerSdp: string): Promise<void>;
  close(): Promise<void>;
}

/** Forwards media as told, and holds no room rules. The first connection creates its room. */
export interface Sfu {
  /** Nothing is forwarded until `setForwarded` allows it. */
  createPublisher(request: PublishRequest): Promise<SfuPublisher>;
  createSubscriber(roomId: string, listener: PeerListener): Promise<SfuSubscriber>;
  /** Includes the publishers of other API nodes. */
  listFeeds(roomId: string): Promise<Feed[]>;
  listRoomIds(): Promise<string[]>;
  closeRoom(roomId: string): Promise<void>;
  close(): Promise<void>;
}

export function isSameTrack(left: FeedTrack, right: FeedTrack): boolean {
  return left.feedId === right.feedId && left.kind === right.kind;
}

/** The tracks of `tracks` that `otherTracks` lacks. */
export function subtractTracks<Track extends FeedTrack>(
  tracks: Track[],
  otherTracks: FeedTrack[],
): Track[] {
  return tracks.filter(track => !otherTracks.some(otherTrack => isSameTrack(track, otherTrack)));
}
