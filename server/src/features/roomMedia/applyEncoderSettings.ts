import { parse, write } from 'sdp-transform';

import type { AudioMode } from '@diwan/contract';

import { MAX_VIDEO_BITRATE } from '../../adapters/sfu/Sfu';

/**
 * Every packet costs a listener about 60 bytes of IP, UDP, RTP and SRTP overhead, which at the usual
 * 20 ms is more than the speech itself. DTX stops the packets between sentences.
 */
const OPUS_SETTINGS: Record<AudioMode, { packetDurationMs: number; parameters: string }> = {
  speech: {
    packetDurationMs: 60,
    parameters: 'useinbandfec=1;usedtx=1;maxaveragebitrate=16000;maxplaybackrate=16000',
  },
  music: { packetDurationMs: 40, parameters: 'useinbandfec=1;maxaveragebitrate=64000' },
};

/** A WebRTC sender configures its encoders from the answer that it receives. */
export function applyEncoderSettings(answerSdp: string, audioMode: AudioMode): string {
  const { packetDurationMs, parameters } = OPUS_SETTINGS[audioMode];
  const answer = parse(answerSdp);
  for (const media of answer.media) {
    if (media.type === 'audio') {
      media.ptime = packetDurationMs;
      media.fmtp = media.rtp.map(({ payload }) => ({ payload, config: parameters }));
    } else {
      media.bandwidth = [{ type: 'AS', limit: MAX_VIDEO_BITRATE / 1000 }];
    }
  }
  return write(answer);
}
