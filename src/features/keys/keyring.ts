import { createKeyPair, keyRoutes, type KeyPair } from '@diwan/contract';

import { callApi } from '../../api';
import { getPlatform } from '../../platform';
import { saveAccount, useOwnProfile } from '../../store';
import { defineLocalValue } from './localValue';

function getStorageKey(userId: string): string {
  return `keyring.v1.${userId}`;
}

const storedKeyring = defineLocalValue<KeyPair[]>(
  () => getPlatform().secureStore,
  getStorageKey,
  [],
);

/** The account's key pairs on this device, in the order in which they were added. */
export const loadKeyring = storedKeyring.read;
/** Undefined until the secure store has been read. */
export const useKeyring = storedKeyring.useValue;

export function findKeyPair(keyring: readonly KeyPair[], keyId: string): KeyPair | undefined {
  return keyring.find(({ publicKey }) => publicKey === keyId);
}

/** Whether this device holds the key that others currently encrypt for. */
export function useHasCurrentKey(): boolean | undefined {
  const { publicKey } = useOwnProfile();
  const keyring = useKeyring();
  return keyring && findKeyPair(keyring, publicKey) !== undefined;
}

/** A keyring only grows: no key is ever replaced. */
export async function mergeKeyPairs(userId: string, keyPairs: KeyPair[]): Promise<void> {
  await storedKeyring.update(userId, keyring => [
    ...keyring,
    ...keyPairs.filter(({ publicKey }) => !findKeyPair(keyring, publicKey)),
  ]);
}

export function addKeyPair(userId: string, keyPair: KeyPair): Promise<void> {
  return mergeKeyPairs(userId, [keyPair]);
}

async function createStoredPublicKey(userId: string): Promise<string> {
  const keyPair = createKeyPair(getPlatform().sodium);
  await addKeyPair(userId, keyPair);
  return keyPair.publicKey;
}

/** For profile setup. A retry uses the key that the first attempt stored. */
export async function getOrCreatePublicKey(userId: string): Promise<string> {
  return (await loadKeyring(userId)).at(-1)?.publicKey ?? createStoredPublicKey(userId);
}

/** The key is stored before it is published, so no message is ever sent to a key that nobody holds. */
export async function replaceCurrentKey(userId: string): Promise<void> {
  const publicKey = await createStoredPublicKey(userId);
  await saveAccount(await callApi(keyRoutes.replacePublicKey, { body: { publicKey } }));
}

export function deleteKeyring(userId: string): Promise<void> {
  return getPlatform().secureStore.deleteItem(getStorageKey(userId));
}
