import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { mediaRoutes, type MediaPurpose } from '@diwan/contract';

import type { ApiClient } from '../../dev/server/ApiClient';

/** A plain image. Finish it with a format, such as `.jpeg().toBuffer()`. */
export function createImage(width = 800, height = 600, background = '#cb4b00') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function uploadPhoto(client: ApiClient, purpose: MediaPurpose, bytes?: Uint8Array) {
  const body = new Uint8Array(bytes ?? (await createImage().jpeg().toBuffer()));
  return client.call(mediaRoutes.upload, {
    query: { purpose, idempotencyKey: randomUUID() },
    body,
  });
}

export function requestMedia(client: ApiClient, mediaId: string, size = 'full') {
  return client.request(mediaRoutes.read, { params: { mediaId }, query: { size } });
}
