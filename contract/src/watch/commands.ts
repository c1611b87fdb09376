import { z } from 'zod';

import { defineCommand, idSchema, type RateLimit } from '../core';
import { MAX_VIDEO_POSITION_SEC, VIDEO_LINK_MAX_LENGTH } from './videoLinks';

const room = z.object({ roomId: idSchema });
const rateLimit: RateLimit = { name: 'watchControl', points: 60, durationSeconds: 30 };

/** For the owner and moderators. Each change reaches the room as `watch.updated`. */
export const watchCommands = {
  /** Replaces any current video. It starts paused, so that members can load it first. */
  start: defineCommand({
    name: 'watch.start',
    access: 'activeMember',
    payload: room.extend({ link: z.string().max(VIDEO_LINK_MAX_LENGTH) }),
    rateLimit,
  }),
  /** An omitted field keeps its current value. */
  setPlayback: defineCommand({
    name: 'watch.setPlayback',
    access: 'activeMember',
    payload: room.extend({
      playing: z.boolean().optional(),
      positionSec: z.number().min(0).max(MAX_VIDEO_POSITION_SEC).optional(),
    }),
    rateLimit,
  }),
  stop: defineCommand({ name: 'watch.stop', access: 'member', payload: room, rateLimit }),
};

export const clockCommands = {
  getServerTime: defineCommand({
    name: 'clock.getServerTime',
    access: 'member',
    payload: z.object({}),
    response: z.object({ serverTimeMs: z.number() }),
  }),
};
