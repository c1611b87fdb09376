import { expect, test } from 'vitest';

import { parseProductionConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/diwan',
  PUBLIC_URL: 'https://diwan.example',
  SERVER_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'code@diwan.example',
  BLOB_STORE_URL: 'file:///var/lib/diwan',
  JANUS_URL: 'ws://127.0.0.1:8188, ws://127.0.0.1:8189',
  JANUS_API_SECRET: 'j'.repeat(32),
};

test('splits a list of Janus addresses', () => {
  expect(parseProductionConfig(ENVIRONMENT).JANUS_URL).toEqual([
    'ws://127.0.0.1:8188',
    'ws://127.0.0.1:8189',
  ]);
});

test.each(Object.keys(ENVIRONMENT))('names %s when it is empty', name => {
  expect(() => parseProductionConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(
    `${name}: is not set`,
  );
});

test('refuses a development secret', () => {
  expect(() =>
    parseProductionConfig({ ...ENVIRONMENT, SERVER_SECRET: `dev-${'s'.repeat(32)}` }),
  ).toThrow('SERVER_SECRET: is a development default');
});

test('requires a TURN secret with TURN addresses', () => {
  expect(() => parseProductionConfig({ ...ENVIRONMENT, TURN_URLS: 'turn:diwan.example' })).toThrow(
    'TURN_SECRET',
  );
});
