import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { PHOTO_MAX_EDGE } from '@diwan/contract';

import { getPlatform } from '..';
import type { LocalPhoto, PhotoPicker } from '../photoPicker';

const QUALITY = 0.8;
/** JPEG would turn their transparent pixels black. */
const TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];

async function encodePhoto(uri: string, format: SaveFormat): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // The picker reports the size before the EXIF rotation on some devices, so measure the decoded image.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > PHOTO_MAX_EDGE) {
    context.resize(width >= height ? { width: PHOTO_MAX_EDGE } : { height: PHOTO_MAX_EDGE });
  }
  const image = await context.renderAsync();
  const photo = await image.saveAsync({ format, compress: QUALITY });
  for (const nativeObject of [original, image, context]) nativeObject.release();
  return { uri: photo.uri, width: photo.width, height: photo.height };
}

/** The system picker needs no permission, and the app sees only the chosen photos. */
async function pickPhotos(maxCount: number): Promise<LocalPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  const photos: LocalPhoto[] = [];
  try {
    // One at a time: a decoded 48-megapixel photo takes about 190 MB.
    for (const { uri, mimeType = '' } of assets?.slice(0, maxCount) ?? []) {
      const format = TYPES_WITH_ALPHA.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
      photos.push(await encodePhoto(uri, format).catch(rejectUnreadablePhoto));
    }
  } catch (error) {
    for (const { uri } of photos) await getPlatform().files.deleteFile(uri);
    throw error;
  } finally {
    // These are the picker's copies in the cache directory, which still have their GPS data.
    for (const { uri } of assets ?? []) await getPlatform().files.deleteFile(uri);
  }
  return photos;
}

/** The `code` selects the message that the member sees. */
function rejectUnreadablePhoto(cause: unknown): never {
  throw Object.assign(new Error('The chosen file cannot be decoded', { cause }), {
    code: 'UNSUPPORTED_IMAGE',
  });
}

export function createPhotoPicker(): PhotoPicker {
  return { pickPhotos, preparePhoto: uri => encodePhoto(uri, SaveFormat.JPEG) };
}
