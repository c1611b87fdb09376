import { randomBytes, randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { MAX_UPLOAD_BYTES } from '@diwan/contract';

import type { BlobStore } from '../../server/src/adapters/blobStore/BlobStore';

/** The tests that every `BlobStore` passes. */
export function defineBlobStoreTests(getStore: () => BlobStore) {
  test.each([1, MAX_UPLOAD_BYTES])('returns the %i bytes that it stored', async byteCount => {
    const key = randomUUID();
    const bytes = randomBytes(byteCount);

    await getStore().put(key, bytes);

    expect(bytes.equals((await getStore().get(key))!)).toBe(true);
  });

  test('returns null for an unknown key', async () => {
    expect(await getStore().get(randomUUID())).toBeNull();
  });

  test('returns null for a deleted key', async () => {
    const key = randomUUID();
    await getStore().put(key, randomBytes(8));

    await getStore().delete(key);

    expect(await getStore().get(key)).toBeNull();
  });

  test('deleting an unknown key succeeds', async () => {
    await expect(getStore().delete(randomUUID())).resolves.toBeUndefined();
  });
}
