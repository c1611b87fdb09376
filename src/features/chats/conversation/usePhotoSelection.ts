import { useState } from 'react';

import type { ImageSource } from 'expo-image';

import { useAsyncAction } from '../../../components';
import { getPlatform } from '../../../platform';
import type { LocalPhoto } from '../../../platform/photoPicker';
import { createPhotoSource } from './createPhotoSource';

const MAX_PHOTO_COUNT = 4;

export interface SelectedPhoto {
  bytes: Uint8Array;
  source: ImageSource;
  width: number;
  height: number;
}

export interface PhotoSelection {
  /** Empty unless photos wait for confirmation. */
  photos: SelectedPhoto[];
  isSending: boolean;
  pickPhotos(): void;
  sendPhotos(): void;
  clear(): void;
}

/** The prepared file is plaintext, so it leaves the disk at once, whether or not it is sent. */
async function moveToMemory({ uri, width, height }: LocalPhoto): Promise<SelectedPhoto> {
  const { files } = getPlatform();
  const bytes = await files.readBytes(uri);
  await files.deleteFile(uri);
  return { bytes, source: createPhotoSource(bytes), width, height };
}

export function usePhotoSelection(
  sendPhoto: (photo: SelectedPhoto) => Promise<void>,
): PhotoSelection {
  const [photos, setPhotos] = useState<SelectedPhoto[]>([]);

  const [pickPhotos] = useAsyncAction(async () => {
    const pickedPhotos = await getPlatform().photoPicker.pickPhotos(MAX_PHOTO_COUNT);
    setPhotos(await Promise.all(pickedPhotos.map(moveToMemory)));
  });
  const [sendPhotos, isSending] = useAsyncAction(async () => {
    for (const photo of photos) {
      await sendPhoto(photo);
      setPhotos(remaining => remaining.filter(other => other !== photo));
    }
  });

  return { photos, isSending, pickPhotos, sendPhotos, clear: () => setPhotos([]) };
}
