import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { MAX_UPLOAD_BYTES, mediaRoutes, userRoutes } from '@diwan/contract';

import { createImage, requestMedia, uploadPhoto } from '../../../../test/support/photos';
import { useIsolatedTestServer } from '../../../../test/support/useTestServer';
import { purgeUnattachedMedia } from './service';

const server = useIsolatedTestServer();

async function readMetadata(member, mediaId, size?) {
  const response = await requestMedia(member, mediaId, size);
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

async function setAvatar(member) {
  const { id } = await uploadPhoto(member, 'avatar');
  await member.call(userRoutes.updateProfile, { body: { avatarMediaId: id } });
  return id;
}

test.each([
  [
    'a JPEG rotated by EXIF',
    () => createImage(800, 600).withMetadata({ orientation: 6 }).jpeg(),
    600,
    800,
  ],
  ['a PNG with transparency', () => createImage(300, 200, '#ff000080').png(), 300, 200],
  ['a 16-bit greyscale PNG', () => createImage(300, 200).toColourspace('grey16').png(), 300, 200],
  ['a CMYK JPEG', () => createImage(300, 200).toColourspace('cmyk').jpeg(), 300, 200],
  ['a WebP', () => createImage(640, 480).webp(), 640, 480],
  ['a panorama', () => createImage(12_000, 1500).jpeg(), 1600, 200],
  ['48 megapixels', () => createImage(8000, 6000).jpeg(), 1600, 1200],
])('stores %s upright within 1,600 px', async (_name, createPhoto, width, height) => {
  const member = await server.createMember();

  const media = await uploadPhoto(member, 'post', await createPhoto().toBuffer());

  expect(await readMetadata(member, media.id)).toMatchObject({ format: 'webp', width, height });
});

test.each(['full', 'thumbnail'])('strips GPS data from the %s file', async size => {
  const member = await server.createMember();
  const photo = createImage().withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 11/1 0/1' },
  });

  const media = await uploadPhoto(member, 'post', await photo.jpeg().toBuffer());

  expect((await readMetadata(member, media.id, size)).exif).toBeUndefined();
});

test.each([
  ['text', async () => Buffer.from('silav'), 'UNSUPPORTED_IMAGE'],
  ['an empty body', async () => Buffer.alloc(0), 'UNSUPPORTED_IMAGE'],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'UNSUPPORTED_IMAGE',
  ],
  [
    'a truncated JPEG',
    async () => (await createImage().jpeg().toBuffer()).subarray(0, 900),
    'UNSUPPORTED_IMAGE',
  ],
  ['too many pixels', () => createImage(8000, 7000).jpeg().toBuffer(), 'IMAGE_TOO_LARGE'],
  ['too many bytes', async () => Buffer.alloc(MAX_UPLOAD_BYTES + 1), 'PAYLOAD_TOO_LARGE'],
])('refuses %s and leaves no file', async (_name, createBytes, code) => {
  const member = await server.createMember();

  await expect(uploadPhoto(member, 'post', await createBytes())).rejects.toMatchObject({ code });
  expect(await server.listBlobFiles()).toEqual([]);
});

test('a replayed upload returns the first result', async () => {
  const member = await server.createMember();
  const input = {
    query: { purpose: 'chat', idempotencyKey: randomUUID() },
    body: new Uint8Array([1, 2]),
  };

  const [first, second] = await Promise.all([
    member.call(mediaRoutes.upload, input),
    member.call(mediaRoutes.upload, input),
  ]);

  expect(second).toEqual(first);
});

test('another member cannot read an unattached upload', async () => {
  const media = await uploadPhoto(await server.createMember(), 'post');

  expect((await requestMedia(await server.createMember(), media.id)).status).toBe(404);
});

test('another member cannot attach an upload', async () => {
  const media = await uploadPhoto(await server.createMember(), 'avatar');
  const stranger = await server.createMember();

  await expect(
    stranger.call(userRoutes.updateProfile, { body: { avatarMediaId: media.id } }),
  ).rejects.toMatchObject({ code: 'MEDIA_UNAVAILABLE' });
});

test('a member can read the avatar of another', async () => {
  const mediaId = await setAvatar(await server.createMember());

  expect((await requestMedia(await server.createMember(), mediaId)).status).toBe(200);
});

test('removing an avatar deletes its files', async () => {
  const member = await server.createMember();
  await setAvatar(member);

  await member.call(userRoutes.updateProfile, { body: { avatarMediaId: null } });

  await expect.poll(() => server.listBlobFiles()).toEqual([]);
});

test('purges an upload that was not attached within 48 hours', async () => {
  await uploadPhoto(await server.createMember(), 'post');
  server.clock.advance(49 * 3_600_000);

  await purgeUnattachedMedia(server.context);

  await expect.poll(() => server.listBlobFiles()).toEqual([]);
});
