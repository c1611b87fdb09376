import type { ImageSource } from 'expo-image';

import { encodeBase64 } from '@diwan/contract';

import { getPlatform } from '../../../platform';

/** A data URI, so that the plaintext needs no file. Show it with `cachePolicy="none"`. */
export function createPhotoSource(jpegBytes: Uint8Array): ImageSource {
  return { uri: `data:image/jpeg;base64,${encodeBase64(getPlatform().sodium, jpegBytes)}` };
}
