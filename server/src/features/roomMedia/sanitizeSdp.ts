import { parse, write, type SessionDescription } from 'sdp-transform';
import { z } from 'zod';

import { SEAT_COUNT, type MediaKind } from '@diwan/contract';

import { PUBLISHER_MIDS } from '../../adapters/sfu/Sfu';
import { AppError } from '../../core';

/** Audio and video for each seat, twice over while speakers replace their connections. */
const MAX_MEDIA_SECTION_COUNT = 4 * SEAT_COUNT;
const CODECS = {
  audio: { codec: 'opus', rate: 48_000, encoding: 2 },
  video: { codec: 'VP8', rate: 90_000 },
};
const OPUS_PARAMETERS = 'useinbandfec=1';
const ALLOWED_VIDEO_FEEDBACK = ['nack', 'nack pli', 'ccm fir', 'goog-remb', 'transport-cc'];
const ALLOWED_EXTENSIONS = [
  'urn:ietf:params:rtp-hdrext:sdes:mid',
  'urn:ietf:params:rtp-hdrext:ssrc-audio-level',
  'urn:3gpp:video-orientation',
  'http://www.webrtc.org/experiments/rtp-hdrext/abs-send-time',
  'http://www.ietf.org/id/draft-holmer-rmcat-transport-wide-cc-extensions-01',
];

// The parser turns a value that consists of digits into a number.
const textSchema = z.union([z.string(), z.number()]).transform(String);

const mediaSectionSchema = z.object({
  type: z.enum(['audio', 'video']),
  mid: textSchema.pipe(z.string().regex(/^\d{1,2}$/)),
  direction: z.enum(['sendonly', 'recvonly', 'inactive']),
  iceUfrag: textSchema.pipe(z.string().regex(/^[\w+/]{4,256}$/)),
  icePwd: textSchema.pipe(z.string().regex(/^[\w+/]{22,256}$/)),
  fingerprint: z.object({
    type: z.literal('sha-256'),
    hash: z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/i),
  }),
  setup: z.enum(['actpass', 'active', 'passive']),
  rtp: z.array(z.object({ payload: z.int().min(0).max(127), codec: textSchema })),
  rtcpFb: z.array(z.object({ type: textSchema, subtype: textSchema.optional() })).default([]),
  ext: z.array(z.object({ value: z.int().min(1).max(255), uri: textSchema })).default([]),
  ssrcs: z.array(z.object({ id: z.int().min(1).max(0xffff_ffff) })).default([]),
});

type MediaSection = z.infer<typeof mediaSectionSchema>;

function parseMediaSections(sdp: string): MediaSection[] {
  const session = parse(sdp);
  // The transport attributes may stand at session level, or in the first bundled section only.
  const { iceUfrag, icePwd, fingerprint, setup } = { ...session, ...session.media[0] };
  const result = z
    .array(mediaSectionSchema)
    .min(1)
    .max(MAX_MEDIA_SECTION_COUNT)
    .safeParse(session.media.map(media => ({ ...media, iceUfrag, icePwd, fingerprint, setup })));
  if (!result.success) throw new AppError('INVALID_INPUT', `sdp: ${z.prettifyError(result.error)}`);
  return result.data;
}

function listFeedback({ type, direction, rtcpFb }: MediaSection): string[] {
  // libwebrtc never lists `nack` for audio, although it sends NACKs when the SFU's offer has it.
  if (type === 'audio') return direction === 'recvonly' ? ['nack'] : [];
  const names = rtcpFb.map(entry =>
    entry.subtype ? `${entry.type} ${entry.subtype}` : entry.type,
  );
  return ALLOWED_VIDEO_FEEDBACK.filter(name => names.includes(name));
}

function buildMediaSection(section: MediaSection): SessionDescription['media'][number] {
  const { type, mid, direction, iceUfrag, icePwd, fingerprint, setup } = section;
  const codec = CODECS[type];
  const payload = section.rtp.find(
    candidate => candidate.codec.toLowerCase() === codec.codec.toLowerCase(),
  )?.payload;
  if (payload === undefined)
    throw new AppError('INVALID_INPUT', `sdp: mid ${mid} lacks the codec ${codec.codec}`);

  return {
    type,
    mid,
    direction,
    iceUfrag,
    icePwd,
    fingerprint,
    setup,
    port: 9,
    protocol: 'UDP/TLS/RTP/SAVPF',
    payloads: String(payload),
    connection: { version: 4, ip: '0.0.0.0' },
    iceOptions: 'trickle',
    rtcpMux: 'rtcp-mux',
    rtp: [{ payload, ...codec }],
    fmtp: type === 'audio' ? [{ payload, config: OPUS_PARAMETERS }] : [],
    rtcpFb: listFeedback(section).map(name => ({ payload, type: name })),
    ext: ALLOWED_EXTENSIONS.flatMap(uri => section.ext.find(entry => entry.uri === uri) ?? []),
    ssrcs: section.ssrcs.slice(0, 1).map(({ id }) => ({ id, attribute: 'cname', value: 'diwan' })),
  };
}

/**
 * The SFU never parses text that a client wrote: this builds a new description from allow-listed
 * values. It has no ICE candidates, so a client cannot make the SFU send packets to another host.
 * The SFU learns the client's address from its connectivity checks.
 */
function buildSdp(sections: MediaSection[]): string {
  return write({
    version: 0,
    origin: {
      username: '-',
      sessionId: 1,
      sessionVersion: 1,
      netType: 'IN',
      ipVer: 4,
      address: '127.0.0.1',
    },
    name: '-',
    timing: { start: 0, stop: 0 },
    groups: [{ type: 'BUNDLE', mids: sections.map(({ mid }) => mid).join(' ') }],
    media: sections.map(buildMediaSection),
  });
}

function describeLayout(sections: { type: string; mid?: string }[]): string {
  return sections.map(({ type, mid }) => `${type}:${mid}`).join(', ');
}

function assertLayout(sections: MediaSection[], expectedLayout: string): void {
  if (describeLayout(sections) !== expectedLayout)
    throw new AppError('INVALID_INPUT', `sdp: the m-lines must be ${expectedLayout}`);
}

/** Throws `INVALID_INPUT` unless `sdp` sends exactly one audio and one video track. */
export function sanitizePublisherOffer(sdp: string): string {
  const sections = parseMediaSections(sdp);
  const kinds: MediaKind[] = ['audio', 'video'];
  assertLayout(sections, describeLayout(kinds.map(type => ({ type, mid: PUBLISHER_MIDS[type] }))));
  if (sections.some(({ direction }) => direction !== 'sendonly'))
    throw new AppError('INVALID_INPUT', 'sdp: each m-line of a publisher must be sendonly');
  return buildSdp(sections);
}

/** Throws `INVALID_INPUT` unless `sdp` answers the m-lines of `offerSdp` and sends nothing. */
export function sanitizeSubscriberAnswer(sdp: string, offerSdp: string): string {
  const sections = parseMediaSections(sdp);
  assertLayout(sections, describeLayout(parse(offerSdp).media));
  if (sections.some(({ direction, setup }) => direction === 'sendonly' || setup === 'actpass'))
    throw new AppError('INVALID_INPUT', 'sdp: an answer must not be sendonly or actpass');
  return buildSdp(sections.map(section => ({ ...section, ssrcs: [] })));
}
