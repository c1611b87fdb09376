import { fileURLToPath } from 'node:url';

import type { BlobStore } from './BlobStore';
import { FileBlobStore } from './FileBlobStore';
import { S3BlobStore } from './S3BlobStore';

export function createBlobStore(blobStoreUrl: string): BlobStore {
  const url = new URL(blobStoreUrl);
  return url.protocol === 'file:' ? new FileBlobStore(fileURLToPath(url)) : new S3BlobStore(url);
}
