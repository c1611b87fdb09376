import { z } from 'zod';

import { defineCommand, defineEvent, idSchema, type RateLimit } from '../core';

export const MAX_SDP_LENGTH = 32 * 1024;
/** `media.speaking` repeats at this interval while the speaker talks. */
export const SPEAKING_REPEAT_INTERVAL_MS = 4000;

const NEGOTIATION_RATE_LIMIT: RateLimit = {
  name: 'mediaNegotiation',
  points: 600,
  durationSeconds: 60,
};

const room = z.object({ roomId: idSchema });
const roomSdp = room.extend({ sdp: z.string().max(MAX_SDP_LENGTH) });

const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});

const subscribedTrackSchema = z.object({
  mid: z.string(),
  userId: idSchema,
  kind: z.enum(['audio', 'video']),
});

const subscriberOfferSchema = z.object({
  sdp: z.string(),
  /** Every track that the connection carries. Other m-lines are idle. */
  tracks: z.array(subscribedTrackSchema),
  iceServers: z.array(iceServerSchema),
});

export type IceServer = z.infer<typeof iceServerSchema>;
export type SubscribedTrack = z.infer<typeof subscribedTrackSchema>;
export type SubscriberOffer = z.infer<typeof subscriberOfferSchema>;
export type MediaKind = SubscribedTrack['kind'];
export type PeerRole = 'publisher' | 'subscriber';

export const mediaCommands = {
  /**
   * Returns an offer for the tracks that the caller should receive now, or null when the connection
   * needs no change. The caller answers an offer before it subscribes again.
   */
  subscribe: defineCommand({
    name: 'media.subscribe',
    access: 'member',
    payload: room.extend({ isNewConnection: z.boolean(), isVideoReceived: z.boolean() }),
    response: z.object({ offer: subscriberOfferSchema.nullable() }),
    rateLimit: NEGOTIATION_RATE_LIMIT,
  }),
  answer: defineCommand({
    name: 'media.answer',
    access: 'member',
    payload: roomSdp,
    rateLimit: NEGOTIATION_RATE_LIMIT,
  }),
  getIceServers: defineCommand({
    name: 'media.getIceServers',
    access: 'member',
    payload: room,
    response: z.array(iceServerSchema),
    rateLimit: NEGOTIATION_RATE_LIMIT,
  }),
  /**
   * Opens the caller's publisher connection and closes any earlier one. The offer has one audio
   * m-line (mid 0) and one video m-line (mid 1), so the connection is never renegotiated.
   */
  publish: defineCommand({
    name: 'media.publish',
    access: 'activeMember',
    payload: roomSdp,
    response: z.object({ sdp: z.string() }),
    // Each new publisher makes every listener renegotiate.
    rateLimit: { name: 'mediaPublish', points: 30, durationSeconds: 60 },
  }),
};

export const mediaEvents = {
  /** The recipient sends `media.subscribe` again. */
  tracksChanged: defineEvent<{ roomId: string }>('media.tracksChanged'),
  /** The SFU lost this connection of the recipient, who opens a new one. */
  connectionLost: defineEvent<{ roomId: string; role: PeerRole }>('media.connectionLost'),
  speaking: defineEvent<{ roomId: string; userId: string; isSpeaking: boolean }>('media.speaking'),
};
