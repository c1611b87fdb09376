export interface BlobStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  get(key: string): Promise<Uint8Array | null>;
  /** Succeeds when `key` does not exist. */
  delete(key: string): Promise<void>;
}
