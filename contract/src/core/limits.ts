import type { RateLimit } from './definitions';

export const MAX_JSON_BODY_BYTES = 64 * 1024;
export const MAX_SOCKET_PAYLOAD_BYTES = 64 * 1024;
export const PAGE_SIZE = 30;

/** Applies to every route and command that declares no limit of its own. */
export const DEFAULT_RATE_LIMIT: RateLimit = { name: 'default', points: 1200, durationSeconds: 60 };

export const SOCKET_CONNECTION_RATE_LIMIT: RateLimit = {
  name: 'socketConnection',
  points: 60,
  durationSeconds: 60,
};
