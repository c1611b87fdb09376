import AsyncStorage from '@react-native-async-storage/async-storage';

import { mediaRoutes } from '@diwan/contract';

import { createFakePlatform } from '../../../test/app/fakes';
import { handleRequest, mockRoute, resetFakeServer } from '../../../test/app/fakeServer';
import { ApiError } from '../../api';
import { httpClient } from '../../api/httpClient';
import { setPlatform } from '../../platform';
import { Outbox, OUTBOX_LIFETIME_MS } from './Outbox';

let platform;

beforeEach(() => {
  jest.useFakeTimers();
  platform = createFakePlatform();
  setPlatform(platform);
  httpClient.defaults.adapter = handleRequest;
});

afterEach(async () => {
  jest.useRealTimers();
  resetFakeServer();
  await AsyncStorage.clear();
});

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const createError = (code, retryAfterMs?) => new ApiError({ code, message: code, retryAfterMs });
const listPayloads = sender => sender.mock.calls.map(([item]) => item.payload);
const listUploadKeys = upload =>
  upload.mock.calls.map(([{ url }]) => url.match(/idempotencyKey=([^&]+)/)[1]);
const createOfflineSender = () => jest.fn().mockRejectedValue(createError('NETWORK'));

async function startOutbox(sender?, userId = 'rojin') {
  const outbox = new Outbox(userId);
  if (sender) outbox.registerSender('note', sender);
  await outbox.start();
  await advanceTime();
  return outbox;
}

async function enqueueNotes(outbox, payloads, fields = {}) {
  await Promise.all(
    payloads.map(payload => outbox.enqueue('note', { lane: 'a', payload, ...fields })),
  );
  await advanceTime();
}

test('a sent item leaves the device with its files', async () => {
  const outbox = await startOutbox(jest.fn());

  await enqueueNotes(outbox, ['one'], { files: [new Uint8Array([7])] });

  expect(outbox.items).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(platform.files.savedFiles.size).toBe(0);
});

test.each(['NETWORK', 'RATE_LIMITED', 'INTERNAL_ERROR', 'UNAUTHENTICATED'])(
  '%s keeps the item queued, and the retry has the same id',
  async code => {
    const sender = jest.fn().mockRejectedValueOnce(createError(code));
    const outbox = await startOutbox(sender);

    await enqueueNotes(outbox, ['one']);
    const [{ id, status }] = outbox.items;
    await advanceTime(1000);

    expect(status).toBe('queued');
    expect(sender.mock.calls.map(([item]) => item.id)).toEqual([id, id]);
  },
);

test("a 429 is retried after the server's delay", async () => {
  const sender = jest.fn().mockRejectedValueOnce(createError('RATE_LIMITED', 30_000));
  await enqueueNotes(await startOutbox(sender), ['one']);

  await advanceTime(29_000);
  expect(sender).toHaveBeenCalledTimes(1);
  await advanceTime(1000);
  expect(sender).toHaveBeenCalledTimes(2);
});

test('a reconnection retries without waiting', async () => {
  const sender = jest.fn().mockRejectedValueOnce(createError('NETWORK'));
  const outbox = await startOutbox(sender);
  await enqueueNotes(outbox, ['one']);

  outbox.skipRetryDelays();
  await advanceTime();

  expect(outbox.items).toEqual([]);
});

test('a failing item keeps its position in the lane', async () => {
  const sender = jest.fn().mockRejectedValueOnce(createError('NETWORK'));

  await enqueueNotes(await startOutbox(sender), ['one', 'two', 'three']);
  await advanceTime(1000);

  expect(listPayloads(sender)).toEqual(['one', 'one', 'two', 'three']);
});

test('a failing lane does not delay another', async () => {
  const outbox = await startOutbox(jest.fn().mockRejectedValueOnce(createError('NETWORK')));

  await enqueueNotes(outbox, ['one']);
  await enqueueNotes(outbox, ['two'], { lane: 'b' });

  expect(outbox.items).toMatchObject([{ payload: 'one' }]);
});

test('a 403 marks the item with its code, and the lane continues', async () => {
  const outbox = await startOutbox(jest.fn().mockRejectedValueOnce(createError('SUSPENDED')));

  await enqueueNotes(outbox, ['one', 'two']);

  expect(outbox.items).toMatchObject([
    { payload: 'one', status: 'notSent', errorCode: 'SUSPENDED' },
  ]);
});

test('an item is not sent after 24 hours', async () => {
  const outbox = await startOutbox();
  await enqueueNotes(outbox, ['one']);

  await advanceTime(OUTBOX_LIFETIME_MS - 1);
  expect(outbox.items).toMatchObject([{ status: 'queued' }]);
  await advanceTime(1);
  expect(outbox.items).toMatchObject([{ status: 'notSent' }]);
});

test('an item that expired while the app was closed waits for a retry', async () => {
  const firstRun = await startOutbox(createOfflineSender());
  await enqueueNotes(firstRun, ['one']);
  firstRun.stop();
  await advanceTime(OUTBOX_LIFETIME_MS);
  const sender = jest.fn();

  const outbox = await startOutbox(sender);
  expect(sender).not.toHaveBeenCalled();
  await outbox.retryItem(outbox.items[0].id);

  expect(listPayloads(sender)).toEqual(['one']);
});

test('a restart keeps the order', async () => {
  const payloads = Array.from({ length: 12 }, (_unused, index) => index);
  const firstRun = await startOutbox(() => new Promise(() => {}));
  await enqueueNotes(firstRun, payloads);
  firstRun.stop();
  const sender = jest.fn();

  await startOutbox(sender);

  expect(listPayloads(sender)).toEqual(payloads);
});

test("an account's items are not sent for another", async () => {
  const firstRun = await startOutbox(createOfflineSender());
  await enqueueNotes(firstRun, ['one']);
  firstRun.stop();
  const sender = jest.fn();

  await startOutbox(sender, 'azad');

  expect(sender).not.toHaveBeenCalled();
});

test('a file is copied out of the cache directory', async () => {
  const outbox = await startOutbox();

  await enqueueNotes(outbox, ['one'], { files: ['file:///cache/photo.jpg'] });

  expect(outbox.items[0].files[0].uri).toMatch('file:///documents/');
});

test('a file that was uploaded before a failure is not uploaded again', async () => {
  const upload = mockRoute(mediaRoutes.upload, { id: 'second' });
  upload.mockReturnValueOnce({ id: 'first' }).mockRejectedValueOnce({ code: 'INTERNAL_ERROR' });
  let uploadedMedia;
  const outbox = await startOutbox(async (_item, { uploadFiles }) => {
    uploadedMedia = await uploadFiles('post');
  });

  await enqueueNotes(outbox, ['one'], { files: ['file:///cache/1', 'file:///cache/2'] });
  await advanceTime(1000);

  expect(uploadedMedia).toEqual([{ id: 'first' }, { id: 'second' }]);
  expect(upload).toHaveBeenCalledTimes(3);
});

test('an upload without a reply is repeated under the same key', async () => {
  const upload = mockRoute(mediaRoutes.upload, { id: 'media' });
  upload.mockRejectedValueOnce({ code: 'NETWORK' });
  const outbox = await startOutbox((_item, { uploadFiles }) => uploadFiles('post'));

  await enqueueNotes(outbox, ['one'], { files: ['file:///cache/1'] });
  await advanceTime(1000);

  const [firstKey] = listUploadKeys(upload);
  expect(listUploadKeys(upload)).toEqual([firstKey, firstKey]);
});

test('a retry uploads a file again under a new key, since the server may have purged it', async () => {
  const upload = mockRoute(mediaRoutes.upload, { id: 'media' });
  const outbox = await startOutbox(async (_item, { uploadFiles }) => {
    await uploadFiles('post');
    throw createError('SUSPENDED');
  });
  await enqueueNotes(outbox, ['one'], { files: ['file:///cache/1'] });

  await outbox.retryItem(outbox.items[0].id);
  await advanceTime();

  const [firstKey, secondKey] = listUploadKeys(upload);
  expect(upload).toHaveBeenCalledTimes(2);
  expect(secondKey).not.toBe(firstKey);
});

test.each([
  ['discarding the item', outbox => outbox.removeItem(outbox.items[0].id)],
  ['signing out', outbox => outbox.stop()],
])('%s during an upload ends the send', async (_name, interrupt) => {
  const createResource = jest.fn();
  const outbox = await startOutbox((_item, { uploadFiles }) =>
    uploadFiles('post').then(createResource),
  );
  const upload = mockRoute(
    mediaRoutes.upload,
    async () => (await interrupt(outbox)) ?? { id: 'media' },
  );

  await enqueueNotes(outbox, ['one'], { files: ['file:///cache/1'] });

  expect(upload).toHaveBeenCalledTimes(1);
  expect(createResource).not.toHaveBeenCalled();
});

test('a held lane sends a replaced payload once it is released', async () => {
  const sender = jest.fn().mockResolvedValueOnce('hold');
  const outbox = await startOutbox(sender);
  await enqueueNotes(outbox, ['one', 'two']);
  await advanceTime(120_000);

  await outbox.replacePayload(outbox.items[0].id, 'replaced');
  outbox.releaseLane('note', 'a');
  await advanceTime();

  expect(listPayloads(sender)).toEqual(['one', 'replaced', 'two']);
});
