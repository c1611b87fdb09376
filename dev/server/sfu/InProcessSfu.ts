import type {
  Feed,
  PeerListener,
  PublishRequest,
  Sfu,
  SfuPublisher,
  SfuSubscriber,
} from '../../../server/src/adapters/sfu/Sfu';
import type { InProcessPeer } from './InProcessPeer';
import { InProcessPublisher } from './InProcessPublisher';
import { InProcessSubscriber } from './InProcessSubscriber';

/** Forwards real audio and video inside the API process, for computers without Janus. */
export class InProcessSfu implements Sfu {
  private readonly peers = new Set<InProcessPeer>();

  async createPublisher(request: PublishRequest): Promise<SfuPublisher> {
    const publisher = new InProcessPublisher(request, this.peers);
    try {
      await publisher.answerOffer();
      return publisher;
    } catch (error) {
      await publisher.close();
      throw error;
    }
  }

  async createSubscriber(roomId: string, listener: PeerListener): Promise<SfuSubscriber> {
    return new InProcessSubscriber(roomId, listener, this.peers);
  }

  async listFeeds(roomId: string): Promise<Feed[]> {
    return [...this.peers]
      .filter(peer => peer instanceof InProcessPublisher)
      .filter(publisher => publisher.roomId === roomId && publisher.isConnected)
      .map(({ feedId, request }) => ({ feedId, userId: request.userId }));
  }

  async listRoomIds(): Promise<string[]> {
    return [...new Set([...this.peers].map(peer => peer.roomId))];
  }

  async closeRoom(roomId: string): Promise<void> {
    const roomPeers = [...this.peers].filter(peer => peer.roomId === roomId);
    await Promise.all(roomPeers.map(peer => peer.abort()));
  }

  /** Drops every connection, as a crash of the SFU would. New ones can be opened afterwards. */
  async close(): Promise<void> {
    await Promise.all([...this.peers].map(peer => peer.abort()));
  }
}
