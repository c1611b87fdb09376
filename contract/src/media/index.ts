import { z } from 'zod';

import { defineRoute, idempotencyKeySchema, idSchema } from '../core';

export const PHOTO_MAX_EDGE = 1600;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 50_000_000;

export const MEDIA_ERROR_STATUSES = {
  UNSUPPORTED_IMAGE: 415,
  IMAGE_TOO_LARGE: 413,
  MEDIA_UNAVAILABLE: 410,
} as const;

/** `chat` uploads are ciphertext and are stored as they arrive. The others are photos. */
export const mediaPurposeSchema = z.enum(['avatar', 'post', 'story', 'chat']);
export const mediaSizeSchema = z.enum(['full', 'thumbnail']);

export const mediaSchema = z.object({
  id: idSchema,
  /** A path on the API server. Reading it requires the session token. */
  url: z.string(),
  /** The next three are null for ciphertext. */
  width: z.int().nullable(),
  height: z.int().nullable(),
  placeholderColor: z.string().nullable(),
});

export type MediaPurpose = z.infer<typeof mediaPurposeSchema>;
export type MediaSize = z.infer<typeof mediaSizeSchema>;
export type Media = z.infer<typeof mediaSchema>;

export const mediaRoutes = {
  /** The request body is the file, sent as `application/octet-stream`. */
  upload: defineRoute({
    method: 'POST',
    path: '/media',
    access: 'session',
    query: z.object({ purpose: mediaPurposeSchema, idempotencyKey: idempotencyKeySchema }),
    body: z.instanceof(Uint8Array),
    response: mediaSchema,
    maxBodyBytes: MAX_UPLOAD_BYTES,
    rateLimit: { name: 'upload', points: 120, durationSeconds: 600 },
  }),
  /** The response body is the file. */
  read: defineRoute({
    method: 'GET',
    path: '/media/:mediaId',
    access: 'session',
    params: z.object({ mediaId: idSchema }),
    query: z.object({ size: mediaSizeSchema.default('full') }),
    rateLimit: { name: 'mediaRead', points: 3000, durationSeconds: 60 },
  }),
};
