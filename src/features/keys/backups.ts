import {
  decryptKeyring,
  encryptKeyring,
  keyRoutes,
  type Backup,
  type KeyPair,
} from '@diwan/contract';

import { callApi, updateCachedQueries, useApiQuery } from '../../api';
import { getPlatform } from '../../platform';
import { findKeyPair, loadKeyring, mergeKeyPairs, useKeyring } from './keyring';
import { addFailure, NO_ATTEMPTS, restoreAttempts } from './restoreAttempts';

/** Argon2id blocks the JavaScript thread, so the progress state must be on screen first. */
function waitForNextFrame(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
}

/** The backups that hold a key missing from `keyring`. */
export function listRestorableBackups(backups: Backup[], keyring: KeyPair[]): Backup[] {
  return backups.filter(({ keyIds }) => keyIds.some(keyId => !findKeyPair(keyring, keyId)));
}

export function isKeyringBackedUp(backups: Backup[], keyring: KeyPair[]): boolean {
  return keyring.every(({ publicKey }) => backups.some(({ keyIds }) => keyIds.includes(publicKey)));
}

/**
 * Whether every key on this device is in a backup, so that signing out loses no history.
 * Undefined until the keyring and the list of backups have loaded.
 */
export function useHasCurrentBackup(): boolean | undefined {
  const { data } = useApiQuery(keyRoutes.listBackups, {});
  const keyring = useKeyring();
  return data && keyring && isKeyringBackedUp(data.backups, keyring);
}

export async function createBackup(userId: string, password: string): Promise<void> {
  const keyring = await loadKeyring(userId);
  await waitForNextFrame();
  const body = encryptKeyring(getPlatform().sodium, keyring, password);
  const backupList = await callApi(keyRoutes.saveBackup, { body });
  updateCachedQueries(keyRoutes.listBackups, () => backupList);
}

export async function deleteBackup(backupId: string): Promise<void> {
  const backupList = await callApi(keyRoutes.deleteBackup, { params: { backupId } });
  updateCachedQueries(keyRoutes.listBackups, () => backupList);
}

/** Adds the keys of every backup that `password` opens. Resolves to false when it opens none. */
export async function restoreBackups(
  userId: string,
  backups: Backup[],
  password: string,
): Promise<boolean> {
  let isRestored = false;
  for (const backup of backups) {
    await waitForNextFrame();
    const keyPairs = decryptKeyring(getPlatform().sodium, backup, password);
    if (!keyPairs) continue;
    await mergeKeyPairs(userId, keyPairs);
    isRestored = true;
  }
  await restoreAttempts.update(userId, attempts =>
    isRestored ? NO_ATTEMPTS : addFailure(attempts, Date.now()),
  );
  return isRestored;
}
