import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { afterAll } from 'vitest';

import { defineBlobStoreTests } from '../../../../test/support/blobStoreContract';
import { createBlobStore } from './createBlobStore';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'diwan-blobs-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

defineBlobStoreTests(() => createBlobStore(pathToFileURL(rootDirectory).href));
