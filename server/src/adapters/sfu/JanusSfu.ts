import { createHash } from 'node:crypto';

import type { Logger } from 'pino';

import { SEAT_COUNT } from '@diwan/contract';

import {
  ignoreJanusError,
  JanusHandle,
  VIDEOROOM_ERRORS,
  type HandleListener,
} from './JanusHandle';
import { JanusInstance, type JanusConnection } from './JanusInstance';
import { startJanusPublisher } from './JanusPublisher';
import { JanusSubscriber } from './JanusSubscriber';
import {
  MAX_VIDEO_BITRATE,
  SfuError,
  TALKING_LEVEL_THRESHOLD,
  TALKING_WINDOW_PACKET_COUNT,
  type Feed,
  type PeerListener,
  type PublishRequest,
  type Sfu,
  type SfuPublisher,
  type SfuSubscriber,
} from './Sfu';

const ROOM_SETTINGS = {
  // The room service limits the seats. The margin is for a speaker's replacement connection.
  publishers: 2 * SEAT_COUNT,
  audiocodec: 'opus',
  videocodec: 'vp8',
  bitrate: MAX_VIDEO_BITRATE,
  bitrate_cap: true,
  audiolevel_event: true,
  audio_active_packets: TALKING_WINDOW_PACKET_COUNT,
  audio_level_average: TALKING_LEVEL_THRESHOLD,
};

export interface JanusOptions {
  urls: string[];
  apiSecret: string;
  logger: Logger;
}

/**
 * A room lives on one Janus instance. Every API node ranks the instances in the same order for a
 * room (rendezvous hashing), uses the first that has the room, and otherwise creates it on the first
 * that is reachable. A live room therefore stays where it is when an instance is added or returns.
 */
export class JanusSfu implements Sfu {
  private readonly instances: JanusInstance[];
  private readonly handlesByRoomId = new Map<string, Set<JanusHandle>>();

  constructor({ urls, apiSecret, logger }: JanusOptions) {
    this.instances = urls.map(url => new JanusInstance(url, apiSecret, logger));
  }

  createPublisher(request: PublishRequest): Promise<SfuPublisher> {
    return startJanusPublisher(listener => this.attachHandle(request.roomId, listener), request);
  }

  async createSubscriber(roomId: string, listener: PeerListener): Promise<SfuSubscriber> {
    return new JanusSubscriber(await this.attachHandle(roomId, listener), roomId);
  }

  async listFeeds(roomId: string): Promise<Feed[]> {
    const connection = await this.findRoom(roomId);
    if (!connection) return [];
    const { data } = await connection.controlHandle.sendMessage<{
      participants: { id: string; display: string; publisher: boolean }[];
    }>({ request: 'listparticipants', room: roomId });
    return data.participants
      .filter(participant => participant.publisher)
      .map(({ id, display }) => ({ feedId: id, userId: display }));
  }

  async listRoomIds(): Promise<string[]> {
    const replies = await Promise.all(
      (await this.getConnections(this.instances)).map(({ controlHandle }) =>
        controlHandle.sendMessage<{ list: { room: string }[] }>({ request: 'list' }),
      ),
    );
    return replies.flatMap(({ data }) => data.list.map(({ room }) => room));
  }

  async closeRoom(roomId: string): Promise<void> {
    for (const handle of this.handlesByRoomId.get(roomId) ?? []) handle.abort();
    for (const { controlHandle } of await this.getConnections(this.instances)) {
      await controlHandle
        .sendMessage({ request: 'destroy', room: roomId })
        .catch(ignoreJanusError(VIDEOROOM_ERRORS.noSuchRoom));
    }
  }

  async close(): Promise<void> {
    await Promise.all(this.instances.map(instance => instance.close()));
  }

  private async getConnections(instances: JanusInstance[]): Promise<JanusConnection[]> {
    const connections = await Promise.all(instances.map(instance => instance.connection));
    return connections.filter(connection => connection !== undefined);
  }

  private getRankedConnections(roomId: string): Promise<JanusConnection[]> {
    const getRank = ({ url }: JanusInstance): number =>
      createHash('sha256').update(`${url} ${roomId}`).digest().readUInt32BE();
    return this.getConnections(
      this.instances.toSorted((left, right) => getRank(left) - getRank(right)),
    );
  }

  private async findRoom(roomId: string): Promise<JanusConnection | undefined> {
    for (const connection of await this.getRankedConnections(roomId)) {
      const { data } = await connection.controlHandle.sendMessage<{ exists: boolean }>({
        request: 'exists',
        room: roomId,
      });
      if (!data.exists) continue;
      // Nodes that disagree on which instances are reachable can each create the room. The clients
      // of the lower-ranked copy reconnect to this one.
      for (const handle of this.handlesByRoomId.get(roomId) ?? [])
        if (handle.session !== connection.session) handle.abort();
      return connection;
    }
    return undefined;
  }

  private async createRoom(roomId: string): Promise<JanusConnection> {
    const [connection] = await this.getRankedConnections(roomId);
    if (!connection) throw new SfuError('No Janus instance is reachable');
    await connection.controlHandle
      .sendMessage({ request: 'create', room: roomId, ...ROOM_SETTINGS })
      .catch(ignoreJanusError(VIDEOROOM_ERRORS.roomExists));
    return connection;
  }

  private async attachHandle(roomId: string, listener: HandleListener): Promise<JanusHandle> {
    const { session } = (await this.findRoom(roomId)) ?? (await this.createRoom(roomId));
    const handle = await JanusHandle.attach(session, listener);
    const handles = this.handlesByRoomId.get(roomId) ?? new Set();
    this.handlesByRoomId.set(roomId, handles.add(handle));
    handle.onDetach = () => {
      handles.delete(handle);
      if (handles.size === 0) this.handlesByRoomId.delete(roomId);
    };
    return handle;
  }
}
