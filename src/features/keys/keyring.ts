import { getPlatform } from '../../platform';
import { BASE64_ORIGINAL } from '../../platform/sodium';

/** Both keys are in standard base64. */
export interface KeyPair {
  publicKey: string;
  secretKey: string;
}

function getStorageKey(userId: string): string {
  return `keyring.v1.${userId}`;
}

/** Oldest first. */
export async function loadKeyring(userId: string): Promise<KeyPair[]> {
  return JSON.parse((await getPlatform().secureStore.getItem(getStorageKey(userId))) ?? '[]');
}

export async function addKeyPair(userId: string, keyPair: KeyPair): Promise<void> {
  const keyring = await loadKeyring(userId);
  if (keyring.some(({ publicKey }) => publicKey === keyPair.publicKey)) return;
  await getPlatform().secureStore.setItem(
    getStorageKey(userId),
    JSON.stringify([...keyring, keyPair]),
  );
}

/** For profile setup. A retry uses the key that the first attempt stored. */
export async function getOrCreatePublicKey(userId: string): Promise<string> {
  const storedKeyPair = (await loadKeyring(userId)).at(-1);
  if (storedKeyPair) return storedKeyPair.publicKey;

  const { sodium } = getPlatform();
  const { publicKey, privateKey } = sodium.crypto_box_keypair();
  const keyPair = {
    publicKey: sodium.to_base64(publicKey, BASE64_ORIGINAL),
    secretKey: sodium.to_base64(privateKey, BASE64_ORIGINAL),
  };
  await addKeyPair(userId, keyPair);
  return keyPair.publicKey;
}
