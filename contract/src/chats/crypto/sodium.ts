/** The libsodium functions in use. react-native-libsodium implements each of them natively. */
export interface Sodium {
  ready: Promise<void>;
  randombytes_buf(length: number): Uint8Array;
  to_base64(bytes: Uint8Array, variant: number): string;
  from_base64(text: string, variant: number): Uint8Array;
  to_hex(bytes: Uint8Array): string;
  crypto_generichash(length: number, message: string, key: null): Uint8Array;
  crypto_box_keypair(): { publicKey: Uint8Array; privateKey: Uint8Array };
  crypto_box_easy(
    plaintext: Uint8Array,
    nonce: Uint8Array,
    publicKey: Uint8Array,
    secretKey: Uint8Array,
  ): Uint8Array;
  crypto_box_open_easy(
    ciphertext: Uint8Array,
    nonce: Uint8Array,
    publicKey: Uint8Array,
    secretKey: Uint8Array,
  ): Uint8Array;
  crypto_secretbox_easy(plaintext: Uint8Array, nonce: Uint8Array, key: Uint8Array): Uint8Array;
  crypto_secretbox_open_easy(
    ciphertext: Uint8Array,
    nonce: Uint8Array,
    key: Uint8Array,
  ): Uint8Array;
  crypto_pwhash(
    keyLength: number,
    password: Uint8Array,
    salt: Uint8Array,
    opsLimit: number,
    memoryLimitBytes: number,
    algorithm: number,
  ): Uint8Array;
}

/** Both keys are in standard base64. */
export interface KeyPair {
  publicKey: string;
  secretKey: string;
}

export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;
const MAC_BYTES = 16;
/** libsodium's identifier of standard base64 with padding. */
const BASE64_ORIGINAL = 1;

export function encodeBase64(sodium: Sodium, bytes: Uint8Array): string {
  return sodium.to_base64(bytes, BASE64_ORIGINAL);
}

/** Throws on invalid base64, and when the result does not have `expectedLength` bytes. */
export function decodeBase64(sodium: Sodium, text: string, expectedLength?: number): Uint8Array {
  const bytes = sodium.from_base64(text, BASE64_ORIGINAL);
  if (expectedLength !== undefined && bytes.length !== expectedLength) {
    throw new RangeError(`Expected ${expectedLength} bytes, received ${bytes.length}`);
  }
  return bytes;
}

/** The native open functions subtract the MAC length without a check. */
export function assertCiphertextLength(ciphertext: Uint8Array): void {
  if (ciphertext.length < MAC_BYTES) {
    throw new RangeError(`ciphertext has ${ciphertext.length} bytes, fewer than its MAC`);
  }
}

export function createKeyPair(sodium: Sodium): KeyPair {
  const { publicKey, privateKey } = sodium.crypto_box_keypair();
  return {
    publicKey: encodeBase64(sodium, publicKey),
    secretKey: encodeBase64(sodium, privateKey),
  };
}
