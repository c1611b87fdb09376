import { isDeepStrictEqual } from 'node:util';

import pLimit from 'p-limit';

import { isMicrophoneOpen, mediaEvents } from '@diwan/contract';

import type { Feed } from '../../adapters/sfu/Sfu';
import type { Connection, ServerContext } from '../../core';
import { getRoomMediaState, type RoomMediaSpeaker, type RoomMediaState } from '../rooms';
import type { MediaParticipant, RoomTrack } from './MediaParticipant';

export function findSpeaker(
  state: RoomMediaState | undefined,
  { userId, socket }: Connection,
): RoomMediaSpeaker | undefined {
  return state?.speakers.find(
    speaker => speaker.userId === userId && speaker.socketId === socket.id,
  );
}

function isVideoForwarded(state: RoomMediaState | undefined, speaker: RoomMediaSpeaker): boolean {
  return state?.cameraAllowed === true && speaker.isCameraOn;
}

/** A muted speaker keeps the audio track, so that unmuting needs no renegotiation. */
function listTracks(state: RoomMediaState | undefined, feeds: Feed[]): RoomTrack[] {
  const sortedFeeds = feeds.toSorted((left, right) => left.feedId.localeCompare(right.feedId));
  return sortedFeeds.flatMap((feed): RoomTrack[] => {
    const speaker = state?.speakers.find(({ userId }) => userId === feed.userId);
    if (!speaker) return [];
    const audioTrack: RoomTrack = { ...feed, kind: 'audio' };
    return isVideoForwarded(state, speaker)
      ? [audioTrack, { ...feed, kind: 'video' }]
      : [audioTrack];
  });
}

/**
 * The participants of one room whose sockets are on this API node. Only this node changes their
 * connections, and always from a fresh read of the room's state, so the order in which changes are
 * announced does not matter.
 */
export class MediaRoom {
  readonly participantsBySocketId = new Map<string, MediaParticipant>();
  private tracks: RoomTrack[] | undefined;
  private readonly runExclusively = pLimit(1);
  private queuedSynchronization: Promise<void> | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly roomId: string,
  ) {}

  /** Every track that a participant may receive, on whichever node it is published. */
  async getTracks(): Promise<RoomTrack[]> {
    if (!this.tracks) await this.synchronize();
    return this.tracks ?? [];
  }

  /** Makes the SFU match the room's state. Calls share a run that has not started yet. */
  synchronize(): Promise<void> {
    this.queuedSynchronization ??= this.runExclusively(async () => {
      this.queuedSynchronization = undefined;
      const state = await getRoomMediaState(this.context, this.roomId);
      const participants = [...this.participantsBySocketId.values()];
      await Promise.all(participants.map(participant => this.enforceSeat(participant, state)));
      this.setTracks(listTracks(state, await this.context.sfu.listFeeds(this.roomId)));
    });
    return this.queuedSynchronization;
  }

  private async enforceSeat(
    participant: MediaParticipant,
    state: RoomMediaState | undefined,
  ): Promise<void> {
    const { publication } = participant;
    if (!publication) return;
    const speaker = findSpeaker(state, participant.connection);
    if (!speaker) return participant.abortPublication(publication);

    const kinds = { audio: isMicrophoneOpen(speaker), video: isVideoForwarded(state, speaker) };
    // A mute that the SFU did not confirm must not leave the speaker audible.
    await publication
      .setForwardedKinds(kinds)
      .catch(() => participant.abortPublication(publication));
  }

  private setTracks(tracks: RoomTrack[]): void {
    const hasChanged = this.tracks !== undefined && !isDeepStrictEqual(tracks, this.tracks);
    this.tracks = tracks;
    if (!hasChanged) return;
    for (const participant of this.participantsBySocketId.values())
      participant.emit(mediaEvents.tracksChanged, { roomId: this.roomId });
  }
}
