import AsyncStorage from '@react-native-async-storage/async-storage';

import { createIdempotencyKey } from '../../api';
import { getPlatform } from '../../platform';
import { getAccountStoragePrefix } from '../../store';
import type { FileSource, OutboxFile, OutboxItem } from './types';

export function getOutboxDirectory(userId: string): string {
  return `outbox/${userId}`;
}

/** One account's items on the device. Each has its own key, since Android caps a value at 2 MB. */
export class OutboxStorage {
  private readonly keyPrefix: string;
  private readonly directory: string;

  constructor(userId: string) {
    this.keyPrefix = `${getAccountStoragePrefix(userId)}outbox.v1.`;
    this.directory = getOutboxDirectory(userId);
  }

  async loadItems(): Promise<OutboxItem[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(this.keyPrefix));
    const items: OutboxItem[] = (await AsyncStorage.multiGet(keys)).flatMap(([, value]) =>
      value ? [JSON.parse(value)] : [],
    );
    for (const item of items) {
      for (const file of item.files) file.uri = await this.getFileUri(item.id, file.id);
    }
    return items.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  }

  async saveItem(item: OutboxItem): Promise<void> {
    const status = item.status === 'sending' ? 'queued' : item.status;
    await AsyncStorage.setItem(this.keyPrefix + item.id, JSON.stringify({ ...item, status }));
  }

  async saveFiles(itemId: string, sources: FileSource[]): Promise<OutboxFile[]> {
    const files: OutboxFile[] = [];
    for (const source of sources) {
      const id = createIdempotencyKey();
      await getPlatform().files.saveFile(`${this.directory}/${itemId}/${id}`, source);
      files.push({ id, uri: await this.getFileUri(itemId, id), uploadKey: createIdempotencyKey() });
    }
    return files;
  }

  async deleteItem(itemId: string): Promise<void> {
    await AsyncStorage.removeItem(this.keyPrefix + itemId);
    await getPlatform().files.deleteDirectory(`${this.directory}/${itemId}`);
  }

  private getFileUri(itemId: string, fileId: string): Promise<string> {
    return getPlatform().files.getFileUri(`${this.directory}/${itemId}/${fileId}`);
  }
}
