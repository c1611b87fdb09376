import { useEffect, useState } from 'react';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createIdempotencyKey } from '../../api';
import { showErrorToast } from '../../components';
import { getPlatform } from '../../platform';
import type { LocalPhoto } from '../../platform/photoPicker';
import { getAccountStoragePrefix, useAccount } from '../../store';

export interface DraftPhoto extends LocalPhoto {
  id: string;
}

interface Draft {
  text: string;
  photos: DraftPhoto[];
}

export interface PostDraft extends Draft {
  isLoaded: boolean;
  setText(text: string): void;
  addPhotos(photos: LocalPhoto[]): Promise<void>;
  removePhoto(photoId: string): Promise<void>;
  clear(): Promise<void>;
}

const EMPTY_DRAFT: Draft = { text: '', photos: [] };

const getStorageKey = (userId: string): string => `${getAccountStoragePrefix(userId)}postDraft.v1`;
const getPhotoDirectory = (userId: string, photoId: string): string =>
  `postDraft/${userId}/${photoId}`;
const getPhotoPath = (userId: string, photoId: string): string =>
  `${getPhotoDirectory(userId, photoId)}/photo`;

export function deleteDraftPhotos(userId: string): Promise<void> {
  return getPlatform().files.deleteDirectory(`postDraft/${userId}`);
}

async function loadDraft(userId: string): Promise<Draft> {
  const storedDraft = await AsyncStorage.getItem(getStorageKey(userId));
  const draft: Draft = storedDraft ? JSON.parse(storedDraft) : EMPTY_DRAFT;
  for (const photo of draft.photos)
    photo.uri = await getPlatform().files.getFileUri(getPhotoPath(userId, photo.id));
  return draft;
}

/** The composer's input. Every change is written to the device, so it survives a restart. */
export function usePostDraft(): PostDraft {
  const { id: userId } = useAccount();
  const { files } = getPlatform();
  const [draft, setDraft] = useState<Draft>();

  useEffect(() => void loadDraft(userId).then(setDraft, showErrorToast), [userId]);
  useEffect(() => {
    if (draft)
      AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(draft)).catch(showErrorToast);
  }, [draft, userId]);

  function updatePhotos(update: (photos: DraftPhoto[]) => DraftPhoto[]): void {
    setDraft(current => current && { ...current, photos: update(current.photos) });
  }

  return {
    ...(draft ?? EMPTY_DRAFT),
    isLoaded: draft !== undefined,
    setText: text => setDraft(current => current && { ...current, text }),
    async addPhotos(localPhotos) {
      for (const photo of localPhotos) {
        const id = createIdempotencyKey();
        await files.saveFile(getPhotoPath(userId, id), photo.uri);
        await files.deleteFile(photo.uri);
        const uri = await files.getFileUri(getPhotoPath(userId, id));
        updatePhotos(photos => [...photos, { ...photo, id, uri }]);
      }
    },
    async removePhoto(photoId) {
      updatePhotos(photos => photos.filter(photo => photo.id !== photoId));
      await files.deleteDirectory(getPhotoDirectory(userId, photoId));
    },
    async clear() {
      setDraft(EMPTY_DRAFT);
      // The composer may close before the effect above runs.
      await AsyncStorage.removeItem(getStorageKey(userId));
      await deleteDraftPhotos(userId);
    },
  };
}
