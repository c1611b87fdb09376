/** A `path` is relative to the app's document directory, which the system does not purge. */
export interface Files {
  readBytes(uri: string): Promise<Uint8Array>;
  /** Writes `source`, a local URI or bytes, and creates the directories of `path`. */
  saveFile(path: string, source: string | Uint8Array): Promise<void>;
  /** The URI is valid until the app restarts, because iOS moves the directory on an update. */
  getFileUri(path: string): Promise<string>;
  /** Deletes the file at a local URI, if it exists. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes the directory with its content, if it exists. */
  deleteDirectory(path: string): Promise<void>;
}
