import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AwsClient } from 'aws4fetch';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createBlobStore } from '../../server/src/adapters/blobStore/createBlobStore';
import { ServiceProcess } from '../janus/ServiceProcess';
import { defineBlobStoreTests } from '../support/blobStoreContract';

// SeaweedFS's default port, which is free in the network namespace.
const PORT = 8333;
const ACCESS_KEY = 'diwan';
const SECRET_KEY = 'se/cr+et';

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'diwan-s3-'));
const identitiesPath = path.join(dataDirectory, 'identities.json');
const seaweed = new ServiceProcess({
  command: [
    'weed',
    'server',
    '-s3',
    '-ip=127.0.0.1',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    `-dir=${dataDirectory}`,
    `-s3.config=${identitiesPath}`,
  ],
  port: PORT,
});

function createStore(secretKey = SECRET_KEY) {
  return createBlobStore(
    `http://${ACCESS_KEY}:${encodeURIComponent(secretKey)}@127.0.0.1:${PORT}/media`,
  );
}

beforeAll(async () => {
  const identity = {
    name: 'diwan',
    credentials: [{ accessKey: ACCESS_KEY, secretKey: SECRET_KEY }],
    actions: ['Admin'],
  };
  writeFileSync(identitiesPath, JSON.stringify({ identities: [identity] }));
  await seaweed.start();
  const client = new AwsClient({
    service: 's3',
    accessKeyId: ACCESS_KEY,
    secretAccessKey: SECRET_KEY,
  });
  const response = await client.fetch(`http://127.0.0.1:${PORT}/media`, { method: 'PUT' });
  if (!response.ok) throw new Error(`Creating the bucket failed with status ${response.status}`);
});

afterAll(async () => {
  await seaweed.kill();
  rmSync(dataDirectory, { recursive: true, force: true });
});

defineBlobStoreTests(createStore);

test('a wrong secret key is an error, not a missing file', async () => {
  await expect(createStore('wrong').get('key')).rejects.toThrow('status 403');
});
