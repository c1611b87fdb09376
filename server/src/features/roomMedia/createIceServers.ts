import { createHmac } from 'node:crypto';

import type { IceServer } from '@diwan/contract';

import { hashWithServerSecret, type ServerContext } from '../../core';

export const TURN_CREDENTIAL_LIFETIME_SECONDS = 3600;

/** Credentials in the format of coturn's `use-auth-secret`. Empty when no TURN server is set. */
export function createIceServers(context: ServerContext, userId: string): IceServer[] {
  const { TURN_URLS, TURN_SECRET } = context.config;
  if (TURN_URLS.length === 0 || !TURN_SECRET) return [];

  const nowSeconds = Math.floor(context.clock.getNow().getTime() / 1000);
  // coturn counts its per-user quota by this name, and its logs must not identify the member.
  const pseudonym = hashWithServerSecret(context, `turn ${userId}`);
  const username = `${nowSeconds + TURN_CREDENTIAL_LIFETIME_SECONDS}:${pseudonym}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [{ urls: TURN_URLS, username, credential }];
}
