import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { AppError } from '../../core';
import { sanitizePublisherOffer, sanitizeSubscriberAnswer } from './sanitizeSdp';

const CODEC_LINES = {
  audio: ['a=rtpmap:111 opus/48000/2', 'a=rtpmap:0 PCMU/8000'],
  video: ['a=rtpmap:96 VP8/90000', 'a=rtcp-fb:96 nack pli', 'a=rtpmap:102 H264/90000'],
};

function buildSdp(kinds: ('audio' | 'video')[], direction = 'sendonly', setup = 'actpass') {
  const sections = kinds.flatMap((kind, index) => [
    `m=${kind} 9 UDP/TLS/RTP/SAVPF 111 0 96 102`,
    'c=IN IP4 192.168.1.20',
    `a=mid:${index}`,
    `a=${direction}`,
    'a=ice-ufrag:0123',
    'a=ice-pwd:abcdefghijklmnopqrstuvwx',
    `a=fingerprint:sha-256 ${Array(32).fill('AB').join(':')}`,
    `a=setup:${setup}`,
    'a=candidate:1 1 udp 2122260223 192.168.1.20 50000 typ host',
    'a=extmap:1 urn:ietf:params:rtp-hdrext:ssrc-audio-level',
    `a=ssrc:${1000 + index} cname:device-name`,
    ...CODEC_LINES[kind],
  ]);
  return ['v=0', 'o=- 1 2 IN IP4 127.0.0.1', 's=-', 't=0 0', ...sections, ''].join('\r\n');
}

const OFFER = buildSdp(['audio', 'video']);

describe('sanitizePublisherOffer', () => {
  test.each([
    'a=rtpmap:111 opus/48000/2',
    'a=rtcp-fb:96 nack pli',
    'a=ice-ufrag:0123',
    'a=extmap:1 urn:ietf:params:rtp-hdrext:ssrc-audio-level',
    'a=ssrc:1001 ',
  ])('keeps %s', line => {
    expect(sanitizePublisherOffer(OFFER)).toContain(line);
  });

  test.each(['192.168.1.20', 'device-name', 'PCMU', 'H264'])('drops %s', text => {
    expect(sanitizePublisherOffer(OFFER)).not.toContain(text);
  });

  test.each([
    ['an empty text', ''],
    ['a second audio m-line', buildSdp(['audio', 'video', 'audio'])],
    ['audio in place of video', buildSdp(['audio', 'audio'])],
    ['a data channel', `${OFFER}m=application 9 UDP/DTLS/SCTP webrtc-datachannel\r\na=mid:2\r\n`],
    ['a receiving m-line', buildSdp(['audio', 'video'], 'recvonly')],
    ['an offer without Opus', OFFER.replace('opus', 'G722')],
    ['an offer without a fingerprint', OFFER.replaceAll('a=fingerprint', 'a=x')],
  ])('refuses %s', (_name, sdp) => {
    expect(() => sanitizePublisherOffer(sdp)).toThrow(
      expect.objectContaining({ code: 'INVALID_INPUT' }),
    );
  });

  test('refuses a mutated offer or returns one that it accepts unchanged', () => {
    const mutation = fc.tuple(
      fc.nat(OFFER.length),
      fc.nat(30),
      fc.string({ unit: 'binary-ascii' }),
    );
    const property = fc.property(fc.array(mutation, { maxLength: 4 }), mutations => {
      const sdp = mutations.reduce(
        (text, [index, length, insertion]) =>
          text.slice(0, index) + insertion + text.slice(index + length),
        OFFER,
      );
      let sanitizedSdp: string;
      try {
        sanitizedSdp = sanitizePublisherOffer(sdp);
      } catch (error) {
        return error instanceof AppError;
      }
      return sanitizePublisherOffer(sanitizedSdp) === sanitizedSdp;
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('sanitizeSubscriberAnswer', () => {
  test('accepts a receiving answer to the offered m-lines', () => {
    const answer = buildSdp(['audio', 'video'], 'recvonly', 'active');

    expect(sanitizeSubscriberAnswer(answer, OFFER).match(/a=recvonly/g)).toHaveLength(2);
  });

  test.each([
    ['other m-lines than the offer', buildSdp(['audio'], 'recvonly', 'active')],
    ['a sending m-line', buildSdp(['audio', 'video'], 'sendonly', 'active')],
  ])('refuses %s', (_name, answer) => {
    expect(() => sanitizeSubscriberAnswer(answer, OFFER)).toThrow(AppError);
  });
});
