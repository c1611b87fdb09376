import { z } from 'zod';

import { convertDigitsToAscii } from '../../text/normalizeText';
import {
  BACKUP_MEMORY_LIMIT_BYTES,
  BACKUP_OPS_LIMIT,
  encryptedBackupSchema,
  type EncryptedBackup,
} from '../backups';
import { decryptAttachment } from './attachments';
import {
  decodeBase64,
  encodeBase64,
  KEY_BYTES,
  NONCE_BYTES,
  type KeyPair,
  type Sodium,
} from './sodium';

const SALT_BYTES = 16;
/** libsodium's `crypto_pwhash_ALG_ARGON2ID13`. */
const ARGON2ID = 2;

const keyringSchema = z.array(z.object({ publicKey: z.string(), secretKey: z.string() }));

type KeyDerivation = Pick<EncryptedBackup, 'salt' | 'opsLimit' | 'memoryLimitBytes'>;

/**
 * Part of backup format 1: any change locks members out of their backups. It removes the differences
 * between keyboards that a member cannot see: Unicode forms, digit scripts, the Arabic and Kurdish
 * kaf, yeh and ae, direction marks, and spaces at either end.
 */
export function normalizeBackupPassword(password: string): string {
  return convertDigitsToAscii(password)
    .replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/\u0643/g, '\u06a9')
    .replace(/[\u0649\u064a]/g, '\u06cc')
    .replace(/\u0647\u200c/g, '\u06d5')
    .trim();
}

function deriveBackupKey(sodium: Sodium, password: string, derivation: KeyDerivation): Uint8Array {
  return sodium.crypto_pwhash(
    KEY_BYTES,
    new TextEncoder().encode(normalizeBackupPassword(password)),
    decodeBase64(sodium, derivation.salt, SALT_BYTES),
    derivation.opsLimit,
    derivation.memoryLimitBytes,
    ARGON2ID,
  );
}

/** Blocks the thread while Argon2id runs. */
export function encryptKeyring(
  sodium: Sodium,
  keyring: readonly KeyPair[],
  password: string,
): EncryptedBackup {
  const derivation = {
    salt: encodeBase64(sodium, sodium.randombytes_buf(SALT_BYTES)),
    opsLimit: BACKUP_OPS_LIMIT,
    memoryLimitBytes: BACKUP_MEMORY_LIMIT_BYTES,
  };
  const nonce = sodium.randombytes_buf(NONCE_BYTES);
  const blob = sodium.crypto_secretbox_easy(
    new TextEncoder().encode(JSON.stringify(keyring)),
    nonce,
    deriveBackupKey(sodium, password, derivation),
  );
  return {
    version: 1,
    ...derivation,
    nonce: encodeBase64(sodium, nonce),
    blob: encodeBase64(sodium, blob),
    keyIds: keyring.map(({ publicKey }) => publicKey),
  };
}

/**
 * Returns null for a wrong password or an altered backup. Throws when Argon2id cannot allocate its
 * memory, which must not count as a wrong password. Blocks the thread while Argon2id runs.
 */
export function decryptKeyring(
  sodium: Sodium,
  backup: EncryptedBackup,
  password: string,
): KeyPair[] | null {
  if (!encryptedBackupSchema.safeParse(backup).success) return null;
  const key = encodeBase64(sodium, deriveBackupKey(sodium, password, backup));
  const plaintext = decryptAttachment(sodium, decodeBase64(sodium, backup.blob), {
    key,
    nonce: backup.nonce,
  });
  return plaintext && keyringSchema.parse(JSON.parse(new TextDecoder().decode(plaintext)));
}
