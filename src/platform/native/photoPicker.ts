import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { PHOTO_MAX_EDGE } from '@diwan/contract';

import type { LocalPhoto, PhotoPicker } from '../photoPicker';

const JPEG_QUALITY = 0.8;

async function preparePhoto(uri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // The picker reports the size before the EXIF rotation on some devices, so measure the decoded image.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > PHOTO_MAX_EDGE) {
    context.resize(width >= height ? { width: PHOTO_MAX_EDGE } : { height: PHOTO_MAX_EDGE });
  }
  const image = await context.renderAsync();
  const photo = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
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
  // One at a time: a decoded 48-megapixel photo takes about 190 MB.
  for (const asset of assets?.slice(0, maxCount) ?? []) photos.push(await preparePhoto(asset.uri));
  return photos;
}

export function createPhotoPicker(): PhotoPicker {
  return { pickPhotos, preparePhoto };
}
