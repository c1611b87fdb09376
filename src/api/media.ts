import type { ImageSource } from 'expo-image';

import { mediaRoutes, type Media, type MediaPurpose, type MediaSize } from '@diwan/contract';

import { callApi, getAuthorizationHeaders, httpClient, sendRequest } from './httpClient';

const TRANSFER_TIMEOUT_MS = 150_000;

interface Upload {
  bytes: Uint8Array;
  purpose: MediaPurpose;
  idempotencyKey: string;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export function uploadMedia({
  bytes,
  purpose,
  idempotencyKey,
  onProgress,
}: Upload): Promise<Media> {
  // axios sends a view's whole underlying buffer, so the bytes are copied into one of their own.
  const body = new Uint8Array(bytes);
  return callApi(
    mediaRoutes.upload,
    { query: { purpose, idempotencyKey }, body },
    {
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
    },
  );
}

export async function downloadMedia(url: string): Promise<Uint8Array> {
  return new Uint8Array(
    await sendRequest<ArrayBuffer>({
      url,
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    }),
  );
}

/** `url` is a path on the API server, so the token goes to no other host. */
export function getMediaSource(url: string, size: MediaSize): ImageSource {
  return {
    uri: `${httpClient.defaults.baseURL}${url}?size=${size}`,
    headers: getAuthorizationHeaders(),
  };
}
