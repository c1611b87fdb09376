import {
  assertCiphertextLength,
  decodeBase64,
  encodeBase64,
  KEY_BYTES,
  NONCE_BYTES,
  type Sodium,
} from './sodium';

/** Travels inside the message's envelope. Both values are in standard base64. */
export interface AttachmentSecret {
  key: string;
  nonce: string;
}

export function encryptAttachment(
  sodium: Sodium,
  plaintext: Uint8Array,
): { ciphertext: Uint8Array; secret: AttachmentSecret } {
  const key = sodium.randombytes_buf(KEY_BYTES);
  const nonce = sodium.randombytes_buf(NONCE_BYTES);
  return {
    ciphertext: sodium.crypto_secretbox_easy(plaintext, nonce, key),
    secret: { key: encodeBase64(sodium, key), nonce: encodeBase64(sodium, nonce) },
  };
}

/** Returns null unless `ciphertext` is the file that `secret` encrypted. */
export function decryptAttachment(
  sodium: Sodium,
  ciphertext: Uint8Array,
  secret: AttachmentSecret,
): Uint8Array | null {
  try {
    assertCiphertextLength(ciphertext);
    return sodium.crypto_secretbox_open_easy(
      ciphertext,
      decodeBase64(sodium, secret.nonce, NONCE_BYTES),
      decodeBase64(sodium, secret.key, KEY_BYTES),
    );
  } catch {
    return null;
  }
}
