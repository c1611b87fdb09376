import { Platform } from 'react-native';

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ExpoSecureStore from 'expo-secure-store';
import pLimit from 'p-limit';

import type { SecureStore } from '../secureStore';

/** Items never move to another device through a system backup. */
const OPTIONS = { keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
/** expo-secure-store cannot list its items, so this item holds their keys. */
const INDEX_KEY = 'keyIndex';
/** In AsyncStorage, which an uninstall removes. */
const INSTALL_MARKER_KEY = 'isInstalled';

const systemStore: SecureStore = {
  getItem: key => ExpoSecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: key => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};

async function listKeys(): Promise<string[]> {
  return JSON.parse((await systemStore.getItem(INDEX_KEY)) ?? '[]');
}

async function setIndexed(key: string, isIndexed: boolean): Promise<void> {
  const otherKeys = (await listKeys()).filter(indexedKey => indexedKey !== key);
  await systemStore.setItem(INDEX_KEY, JSON.stringify(isIndexed ? [...otherKeys, key] : otherKeys));
}

async function deleteItemsOfPreviousInstall(): Promise<void> {
  if (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) return;
  for (const key of [...(await listKeys()), INDEX_KEY]) await systemStore.deleteItem(key);
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

/** The Keychain outlives an uninstall, so the first use after an install empties it. */
function createKeychainStore(): SecureStore {
  const runInOrder = pLimit(1);
  const runAfterCleanup = <Result>(operation: () => Promise<Result>): Promise<Result> =>
    runInOrder(() => deleteItemsOfPreviousInstall().then(operation));

  return {
    getItem: key => runAfterCleanup(() => systemStore.getItem(key)),
    setItem: (key, value) =>
      runAfterCleanup(async () => {
        await setIndexed(key, true);
        await systemStore.setItem(key, value);
      }),
    deleteItem: key =>
      runAfterCleanup(async () => {
        await systemStore.deleteItem(key);
        await setIndexed(key, false);
      }),
  };
}

export function createSecureStore(): SecureStore {
  return Platform.OS === 'ios' ? createKeychainStore() : systemStore;
}
