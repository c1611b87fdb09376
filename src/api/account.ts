import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { authRoutes, userRoutes, type SettingsChanges, type SignInResult } from '@diwan/contract';

import {
  getAccountStoragePrefix,
  getSession,
  saveAccount,
  saveSession,
  updatePreferences,
} from '../store';
import { callApi } from './httpClient';
import { switchQueryCache } from './queryCache';

const SIGN_OUT_TIMEOUT_MS = 4000;

const cleanupHandlers = new Set<(userId: string) => Promise<void>>();

export async function startSession({ token, account }: SignInResult): Promise<void> {
  await switchQueryCache(account.id);
  if (account.profile) await updatePreferences({ themeIndex: account.profile.theme });
  await saveSession({ token, account });
}

export async function refreshAccount(): Promise<void> {
  await saveAccount(await callApi(userRoutes.getAccount));
}

export async function updateAccountSettings(changes: SettingsChanges): Promise<void> {
  await saveAccount(await callApi(userRoutes.updateSettings, { body: changes }));
}

/**
 * Registers the removal of account data that lives outside AsyncStorage, such as keys and files.
 * It stays registered, because a 401 can end the session before an account deletion is confirmed.
 */
export function registerAccountCleanup(handler: (userId: string) => Promise<void>): void {
  cleanupHandlers.add(handler);
}

async function removeStoredItems(userId: string): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    storageKeys.filter(key => key.startsWith(getAccountStoragePrefix(userId))),
  );
}

/**
 * For a confirmed sign-out and for account deletion. A revoked session keeps the device's data.
 * A step that fails, as the Keychain does on a locked iPhone, does not stop the others.
 */
export async function clearAccountFromDevice(userId: string): Promise<void> {
  const handlers = [...cleanupHandlers];
  const results = [
    ...(await Promise.allSettled([saveSession(null), switchQueryCache(null)])),
    ...(await Promise.allSettled(handlers.map(handler => handler(userId)))),
    ...(await Promise.allSettled([
      removeStoredItems(userId),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ])),
  ];
  const failure = results.find(result => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Works offline too: the member may need to clear the device at once. */
export async function signOut(): Promise<void> {
  const session = getSession();
  if (!session) return;
  const revocation = callApi(authRoutes.signOut, {}, { timeout: SIGN_OUT_TIMEOUT_MS }).catch(
    () => undefined,
  );
  await clearAccountFromDevice(session.account.id);
  await revocation;
}
