import { mediaEvents, type SubscriberOffer } from '@diwan/contract';

import { SfuError } from '../../adapters/sfu/Sfu';
import { AppError, type Connection, type ServerContext } from '../../core';
import { assertRoomParticipant, getRoomMediaState } from '../rooms';
import { applyEncoderSettings } from './applyEncoderSettings';
import { MediaParticipant } from './MediaParticipant';
import { findSpeaker, MediaRoom } from './MediaRoom';
import { listJoinedSocketIds } from './repository';
import { sanitizePublisherOffer } from './sanitizeSdp';

const ROOM_CHANGE_MESSAGE = 'roomMedia.changed';

interface RoomChange {
  roomId: string;
  detachedSocketId?: string;
  hasEnded?: boolean;
}

interface SubscribeRequest {
  roomId: string;
  isNewConnection: boolean;
  isVideoReceived: boolean;
}

/** Signalling for the sockets of this API node. */
export class MediaService {
  private readonly rooms = new Map<string, MediaRoom>();

  constructor(
    private readonly context: ServerContext,
    private readonly runInBackground: (task: () => Promise<void>) => void,
  ) {
    context.realtime.io.on(ROOM_CHANGE_MESSAGE, (change: RoomChange) =>
      runInBackground(() => this.applyChange(change)),
    );
  }

  subscribe(connection: Connection, request: SubscribeRequest): Promise<SubscriberOffer | null> {
    return this.negotiate(connection, request.roomId, async (participant, room) => {
      if (request.isNewConnection) {
        await participant.closeSubscriber();
        this.sendCurrentSpeakers(request.roomId, room, participant);
      }
      const tracks = (await room.getTracks()).filter(
        ({ userId, kind }) =>
          userId !== connection.userId && (kind === 'audio' || request.isVideoReceived),
      );
      return participant.offerTracks(tracks);
    });
  }

  acceptAnswer(connection: Connection, roomId: string, sdp: string): Promise<void> {
    return this.negotiate(connection, roomId, participant => participant.acceptAnswer(sdp));
  }

  publish(connection: Connection, roomId: string, sdp: string): Promise<string> {
    return this.negotiate(connection, roomId, async (participant, room) => {
      const state = await getRoomMediaState(this.context, roomId);
      if (!state || !findSpeaker(state, connection))
        throw new AppError('NOT_SEATED', 'Only a speaker can publish');
      const answerSdp = await participant.publish(sanitizePublisherOffer(sdp));
      await room.synchronize();
      return applyEncoderSettings(answerSdp, state.audioMode);
    });
  }

  /** Resolves when this node has applied `change`. The other nodes apply it when it arrives. */
  announceChange(change: RoomChange): Promise<void> {
    if (this.context.redis) this.context.realtime.io.serverSideEmit(ROOM_CHANGE_MESSAGE, change);
    return this.applyChange(change);
  }

  async closeSocket(socketId: string): Promise<void> {
    await Promise.all(
      [...this.rooms.keys()].map(roomId => this.closeParticipant(roomId, socketId)),
    );
  }

  /** Repairs what a lost message between nodes, or the crash of another node, left behind. */
  async synchronizeRooms(): Promise<void> {
    for (const [roomId, { participantsBySocketId }] of [...this.rooms]) {
      const socketIds = [...participantsBySocketId.keys()];
      const joinedSocketIds = await listJoinedSocketIds(this.context.db, roomId);
      for (const socketId of socketIds)
        if (!joinedSocketIds.has(socketId)) await this.closeParticipant(roomId, socketId);
      await this.applyChange({ roomId });
    }
  }

  /** Never rejects: the room command has committed, and the next synchronization tries again. */
  private async applyChange({ roomId, detachedSocketId, hasEnded }: RoomChange): Promise<void> {
    const room = this.rooms.get(roomId);
    if (!room) return;
    try {
      if (hasEnded) {
        const socketIds = [...room.participantsBySocketId.keys()];
        await Promise.all(socketIds.map(socketId => this.closeParticipant(roomId, socketId)));
      } else if (detachedSocketId) {
        await this.closeParticipant(roomId, detachedSocketId);
      } else {
        await room.synchronize();
      }
    } catch (error) {
      this.context.logger.warn({ err: error, roomId }, 'cannot synchronize room media');
    }
  }

  private async closeParticipant(roomId: string, socketId: string): Promise<void> {
    const participants = this.rooms.get(roomId)?.participantsBySocketId;
    const participant = participants?.get(socketId);
    if (!participants || !participant) return;
    participants.delete(socketId);
    if (participants.size === 0) this.rooms.delete(roomId);
    await participant.close();
  }

  /** Runs `step` for a socket that is in the room, after its earlier steps. */
  private async negotiate<Result>(
    connection: Connection,
    roomId: string,
    step: (participant: MediaParticipant, room: MediaRoom) => Promise<Result>,
  ): Promise<Result> {
    const room = this.rooms.get(roomId) ?? new MediaRoom(this.context, roomId);
    this.rooms.set(roomId, room);
    const knownParticipant = room.participantsBySocketId.get(connection.socket.id);
    // Registered before the check, so that a removal during the check closes the participant.
    const participant = knownParticipant ?? this.addParticipant(roomId, room, connection);

    try {
      return await participant.runExclusively(async () => {
        if (!knownParticipant) await this.admitParticipant(roomId, connection);
        participant.assertOpen();
        return step(participant, room);
      });
    } catch (error) {
      if (!(error instanceof SfuError)) throw error;
      this.context.logger.warn({ err: error, roomId }, 'SFU request failed');
      throw new AppError('SFU_UNAVAILABLE', 'The media server did not accept the request');
    }
  }

  private addParticipant(
    roomId: string,
    room: MediaRoom,
    connection: Connection,
  ): MediaParticipant {
    const participant = new MediaParticipant(this.context, roomId, connection, () =>
      this.runInBackground(() => this.announceChange({ roomId })),
    );
    room.participantsBySocketId.set(connection.socket.id, participant);
    return participant;
  }

  private async admitParticipant(roomId: string, connection: Connection): Promise<void> {
    try {
      await assertRoomParticipant(this.context, roomId, connection);
      if (!connection.socket.connected) throw new AppError('NOT_IN_ROOM', 'The socket is closed');
    } catch (error) {
      await this.closeParticipant(roomId, connection.socket.id);
      throw error;
    }
  }

  /** Speakers on other nodes show with their next repeated event. */
  private sendCurrentSpeakers(roomId: string, room: MediaRoom, recipient: MediaParticipant): void {
    for (const { publication, connection } of room.participantsBySocketId.values()) {
      if (!publication?.isSpeaking) continue;
      recipient.emit(mediaEvents.speaking, { roomId, userId: connection.userId, isSpeaking: true });
    }
  }
}
