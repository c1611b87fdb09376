import { randomUUID } from 'node:crypto';

import { Event, RTP_EXTENSION_URI, type RtpPacket } from 'werift';

import type { MediaKind } from '@diwan/contract';

import {
  TALKING_LEVEL_THRESHOLD,
  TALKING_WINDOW_PACKET_COUNT,
  type PublishRequest,
  type SfuPublisher,
} from '../../../server/src/adapters/sfu/Sfu';
import { InProcessPeer } from './InProcessPeer';

const AUDIO_TIMEOUT_MS = 1000;
const AUDIO_LEVEL_MASK = 0x7f;

export class InProcessPublisher extends InProcessPeer implements SfuPublisher {
  readonly feedId = randomUUID();
  readonly onForwardedPacket = new Event<[MediaKind, RtpPacket]>();
  answerSdp = '';
  isConnected = false;
  /** Sequence numbers skip these packets, so that subscribers do not count them as lost. */
  private readonly droppedPacketCounts = { audio: 0, video: 0 };
  private readonly isForwarded = { audio: false, video: false };
  private audioLevels: number[] = [];
  private isTalking = false;
  private readonly audioTimer = setTimeout(() => this.setTalking(false), AUDIO_TIMEOUT_MS).unref();

  constructor(
    readonly request: PublishRequest,
    peers: Set<InProcessPeer>,
  ) {
    super(request.roomId, request.listener, peers);
    this.connection.onTrack.subscribe(track =>
      track.onReceiveRtp.subscribe(packet => this.receivePacket(track.kind as MediaKind, packet)),
    );
    this.connection.connectionStateChange.subscribe(state => {
      if (state !== 'connected' || this.isConnected) return;
      this.isConnected = true;
      request.listener.onConnected();
    });
  }

  async answerOffer(): Promise<void> {
    await this.connection.setRemoteDescription({ type: 'offer', sdp: this.request.offerSdp });
    this.answerSdp = await this.describeLocally('answer');
  }

  async setForwarded(kind: MediaKind, isForwarded: boolean): Promise<void> {
    this.isForwarded[kind] = isForwarded;
  }

  requestKeyframe(): void {
    const receiver = this.connection.getReceivers().find(({ kind }) => kind === 'video');
    if (receiver?.track.ssrc) void receiver.sendRtcpPLI(receiver.track.ssrc);
  }

  /** The payload of the header extension `uri`, if `packet` has it. */
  findExtension(packet: RtpPacket, uri: string): Buffer | undefined {
    const { extIdUriMap } = this.connection;
    return packet.header.extensions.find(({ id }) => extIdUriMap[id] === uri)?.payload;
  }

  private receivePacket(kind: MediaKind, packet: RtpPacket): void {
    if (!this.isForwarded[kind]) {
      this.droppedPacketCounts[kind]++;
      return;
    }
    if (kind === 'audio') this.detectTalking(packet);
    const { header } = packet;
    header.sequenceNumber = (header.sequenceNumber - this.droppedPacketCounts[kind]) & 0xffff;
    this.onForwardedPacket.execute(kind, packet);
  }

  private detectTalking(packet: RtpPacket): void {
    const levelByte = this.findExtension(packet, RTP_EXTENSION_URI.audioLevelIndication)?.[0];
    if (levelByte === undefined) return;
    this.audioTimer.refresh();
    this.audioLevels.push(levelByte & AUDIO_LEVEL_MASK);
    if (this.audioLevels.length < TALKING_WINDOW_PACKET_COUNT) return;

    const levelSum = this.audioLevels.reduce((sum, level) => sum + level);
    this.audioLevels = [];
    this.setTalking(levelSum / TALKING_WINDOW_PACKET_COUNT < TALKING_LEVEL_THRESHOLD);
  }

  private setTalking(isTalking: boolean): void {
    if (isTalking === this.isTalking || !this.peers.has(this)) return;
    this.isTalking = isTalking;
    this.request.listener.onTalkingChanged(isTalking);
  }
}
