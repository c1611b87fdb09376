import { createHmac } from 'node:crypto';

import { v7 as createUuidV7 } from 'uuid';

import type { ServerContext } from './context';

/** Ids sort by creation time, so a list pages on the id alone. */
export function createId(): string {
  return createUuidV7();
}

/** A keyed hash, for values that are short enough to guess from a plain one. */
export function hashWithServerSecret(context: ServerContext, value: string): string {
  return createHmac('sha256', context.config.SERVER_SECRET).update(value).digest('base64url');
}
