import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Audio, PeerConnection, Video, type Track } from 'node-datachannel';
import { RTP_EXTENSION_URI, RtpHeader, RtpPacket } from 'werift';
import { OggParser } from 'werift/nonstandard';

import { PUBLISHER_MIDS } from '../../../server/src/adapters/sfu/Sfu';

export const SPEECH_CLIP_PATH = path.join(__dirname, 'speech.opus');

const PACKET_DURATION_MS = 60;
const AUDIO_LEVEL_EXTENSION_ID = 1;
const PAYLOAD_TYPES = { audio: 111, video: 96 };
const CLOCK_RATES_PER_MS = { audio: 48, video: 90 };
/** In -dBov. */
const AUDIO_LEVELS = { speech: 30, silence: 127 };
/** An Opus packet of 60 ms with an empty frame, as an encoder sends during DTX. */
const SILENT_PACKET = Buffer.from([0x58]);
/** A VP8 payload descriptor and filler. An SFU forwards it, and no decoder accepts it. */
const VIDEO_PACKET = Buffer.from([0x10, 0x01, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
/** The first two packets of an Ogg Opus file are its headers. */
const SPEECH_PACKETS = new OggParser()
  .read(readFileSync(SPEECH_CLIP_PATH))
  .exportSegments()
  .slice(2);

/** A publisher connection that plays a speech clip in a loop, whether or not the SFU forwards it. */
export class NodePublisher {
  isTalking = true;
  isSendingVideo = false;
  readonly offerSdp: string;
  private readonly connection = new PeerConnection('publisher', { iceServers: [] });
  private readonly ssrcs = { audio: randomInt(1, 2 ** 31), video: randomInt(1, 2 ** 31) };
  private readonly tracks: Record<'audio' | 'video', Track>;
  private readonly startTimeMs = performance.now();
  private readonly timer = setInterval(() => this.sendDuePackets(), PACKET_DURATION_MS / 3);
  private packetIndex = 0;
  private clipIndex = randomInt(SPEECH_PACKETS.length);

  constructor() {
    const audio = new Audio(PUBLISHER_MIDS.audio, 'SendOnly');
    audio.addOpusCodec(PAYLOAD_TYPES.audio);
    audio.addSSRC(this.ssrcs.audio, 'audio');
    audio.parseSdpLine(
      `a=extmap:${AUDIO_LEVEL_EXTENSION_ID} ${RTP_EXTENSION_URI.audioLevelIndication}`,
    );
    const video = new Video(PUBLISHER_MIDS.video, 'SendOnly');
    video.addVP8Codec(PAYLOAD_TYPES.video);
    video.addSSRC(this.ssrcs.video, 'video');

    this.tracks = {
      audio: this.connection.addTrack(audio),
      video: this.connection.addTrack(video),
    };
    this.connection.setLocalDescription('offer');
    this.offerSdp = this.connection.localDescription()?.sdp ?? '';
  }

  acceptAnswer(answerSdp: string): void {
    this.connection.setRemoteDescription(answerSdp, 'answer');
  }

  stopSending(): void {
    clearInterval(this.timer);
  }

  close(): void {
    this.stopSending();
    this.connection.close();
  }

  /** Paced by the clock, because a timer drifts. */
  private sendDuePackets(): void {
    const dueCount = (performance.now() - this.startTimeMs) / PACKET_DURATION_MS;
    for (; this.packetIndex < dueCount; this.packetIndex++) {
      const speechPacket = this.isTalking
        ? SPEECH_PACKETS[this.clipIndex++ % SPEECH_PACKETS.length]
        : undefined;
      const level = speechPacket ? AUDIO_LEVELS.speech : AUDIO_LEVELS.silence;
      this.sendPacket('audio', speechPacket ?? SILENT_PACKET, [
        { id: AUDIO_LEVEL_EXTENSION_ID, payload: Buffer.from([level]) },
      ]);
      if (this.isSendingVideo) this.sendPacket('video', VIDEO_PACKET, []);
    }
  }

  private sendPacket(
    kind: 'audio' | 'video',
    payload: Buffer,
    extensions: RtpHeader['extensions'],
  ): void {
    const track = this.tracks[kind];
    if (!track.isOpen()) return;
    const header = new RtpHeader({
      ssrc: this.ssrcs[kind],
      payloadType: PAYLOAD_TYPES[kind],
      sequenceNumber: this.packetIndex % 2 ** 16,
      timestamp: (this.packetIndex * PACKET_DURATION_MS * CLOCK_RATES_PER_MS[kind]) % 2 ** 32,
      extensions,
    });
    try {
      track.sendMessageBinary(new RtpPacket(header, payload).serialize());
    } catch {
      // The library's own thread closed the track after the check above.
    }
  }
}
