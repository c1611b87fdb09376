/** The libsodium functions that react-native-libsodium implements natively. */
export interface Sodium {
  ready: Promise<void>;
  crypto_box_keypair(): { publicKey: Uint8Array; privateKey: Uint8Array };
  to_base64(bytes: Uint8Array, variant: number): string;
}

/** libsodium's identifier of standard base64 with padding. */
export const BASE64_ORIGINAL = 1;
