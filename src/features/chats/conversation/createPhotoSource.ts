import type { ImageSource } from 'expo-image';

import { encodeBase64 } from '@diwan/contract';

import { getPlatform } from '../../../platform';

const JPEG_FIRST_BYTE = 0xff;

/**
 * A data URI, so that the plaintext needs no file. Show it with `cachePolicy="none"`.
 * `bytes` is a JPEG or a WebP, the two formats that the photo picker prepares.
 */
export function createPhotoSource(bytes: Uint8Array): ImageSource {
  const mimeType = bytes[0] === JPEG_FIRST_BYTE ? 'image/jpeg' : 'image/webp';
  return { uri: `data:${mimeType};base64,${encodeBase64(getPlatform().sodium, bytes)}` };
}
