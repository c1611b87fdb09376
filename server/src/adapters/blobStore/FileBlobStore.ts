import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BlobStore } from './BlobStore';

export class FileBlobStore implements BlobStore {
  constructor(private readonly rootDirectory: string) {}

  async put(key: string, bytes: Uint8Array): Promise<void> {
    const filePath = this.getFilePath(key);
    await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
    await writeFile(filePath, bytes, { mode: 0o600, flush: true });
  }

  async get(key: string): Promise<Uint8Array | null> {
    try {
      return await readFile(this.getFilePath(key));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  async delete(key: string): Promise<void> {
    await rm(this.getFilePath(key), { force: true });
  }

  /** Keys end in random characters, which spread the files over 256 directories. */
  private getFilePath(key: string): string {
    return path.join(this.rootDirectory, key.slice(-2), key);
  }
}
