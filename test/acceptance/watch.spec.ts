import type { Page } from '@playwright/test';

import { watchCommands } from '@diwan/contract';

import { expect, getButton, getSheetButton, test, type OpenAppOptions } from '../support/browser';
import { createVoiceRoom, type TestRoom } from '../support/rooms';
import type { TestServer } from '../support/TestServer';
import { CLIP_URL, serveClip, serveYouTubeStandIn, YOUTUBE_URL } from '../support/video';

const SYNC_TOLERANCE_SEC = 0.5;

type OpenApp = (options?: OpenAppOptions) => Promise<Page>;

/** `startedAtSec` is when playback would have been at 0, which compares across readings. */
async function readVideo(page: Page) {
  const video = page.frames().at(-1)!.locator('video');
  if ((await video.count()) === 0) return undefined;
  return video.evaluate((element: HTMLVideoElement) => ({
    isPlaying: !element.paused && !element.seeking,
    isMuted: element.muted,
    positionSec: element.currentTime,
    startedAtSec: Date.now() / 1000 - element.currentTime,
  }));
}

/** How far the page's video is from the room's position, or Infinity while it is not playing. */
async function getDriftSec(page: Page, server: TestServer, room: TestRoom) {
  const { watchState } = await room.getSnapshot();
  const video = await readVideo(page);
  const clockOffsetMs = server.clock.getNow().getTime() - Date.now();
  const startedAtSec =
    (Date.parse(watchState!.updatedAt) - clockOffsetMs) / 1000 - watchState!.positionSec;
  return video?.isPlaying ? Math.abs(video.startedAtSec - startedAtSec) : Infinity;
}

async function openListener(
  server: TestServer,
  openApp: OpenApp,
  room: TestRoom,
  preparePage: (page: Page) => Promise<unknown> = serveClip,
) {
  return openApp({ member: await server.createMember(), path: `room/${room.id}`, preparePage });
}

async function createRoomWithVideo(server: TestServer, link: string) {
  const room = await createVoiceRoom(server);
  await room.owner.send(watchCommands.start, { link });
  await room.owner.send(watchCommands.setPlayback, { playing: true, positionSec: 60 });
  return room;
}

test('a host shares a video, and play, seek, pause and stop reach a listener', async ({
  server,
  openApp,
}) => {
  const room = await createVoiceRoom(server);
  const { member } = await room.addModerator();
  const host = await openApp({ member, path: `room/${room.id}`, preparePage: serveClip });
  const listener = await openListener(server, openApp, room);
  const getDistanceSec = async () => {
    const [left, right] = await Promise.all([readVideo(host), readVideo(listener)]);
    return left?.isPlaying && right?.isPlaying
      ? Math.abs(left.startedAtSec - right.startedAtSec)
      : Infinity;
  };

  await getButton(host, 'Watch Together').click();
  await host.getByLabel('Video link').fill(`Temaşe bikin: ${CLIP_URL}`);
  await getSheetButton(host, 'Share with the room').click();
  await getButton(listener, 'Load video').click();
  await getButton(host, 'Play').click();
  await expect.poll(getDistanceSec).toBeLessThan(SYNC_TOLERANCE_SEC);

  await host.getByRole('slider', { name: 'Position in the video' }).click();
  await expect.poll(async () => (await readVideo(listener))?.positionSec).toBeGreaterThan(120);
  await expect.poll(getDistanceSec).toBeLessThan(SYNC_TOLERANCE_SEC);

  await getButton(host, 'Pause').click();
  await expect.poll(() => readVideo(listener)).toMatchObject({ isPlaying: false });

  await getButton(host, 'Stop video').click();
  await getSheetButton(host, 'Stop video').click();
  await expect(listener.locator('video')).toHaveCount(0);
});

test('a late joiner whose clock is an hour off lands in sync', async ({ server, openApp }) => {
  server.clock.advance(3_600_000);
  const room = await createRoomWithVideo(server, CLIP_URL);
  const listener = await openListener(server, openApp, room);

  await getButton(listener, 'Load video').click();

  await expect.poll(() => getDriftSec(listener, server, room)).toBeLessThan(SYNC_TOLERANCE_SEC);
});

test('a YouTube link follows the room through the embedded player', async ({ server, openApp }) => {
  const room = await createRoomWithVideo(server, YOUTUBE_URL);
  const listener = await openListener(server, openApp, room, serveYouTubeStandIn);

  await getButton(listener, 'Load video').click();

  await expect.poll(() => getDriftSec(listener, server, room)).toBeLessThan(SYNC_TOLERANCE_SEC);
});

test('no request goes to the site before the member taps', async ({ server, openApp }) => {
  const room = await createRoomWithVideo(server, CLIP_URL);
  const requestedUrls: string[] = [];
  const listener = await openListener(server, openApp, room, async page => {
    page.on('request', request => requestedUrls.push(request.url()));
    await serveClip(page);
  });

  await expect(listener.getByText('Loads from videos.example.org')).toBeVisible();

  expect(requestedUrls).not.toContain(CLIP_URL);
});

test('a video that failed to load plays after a retry', async ({ server, openApp }) => {
  const room = await createRoomWithVideo(server, CLIP_URL);
  const listener = await openListener(server, openApp, room, page =>
    page.route(CLIP_URL, route => route.abort()),
  );
  await getButton(listener, 'Load video').click();
  await expect(listener.getByText("The video didn't load")).toBeVisible();
  await serveClip(listener);

  await getButton(listener, 'Try again').click();

  await expect.poll(() => readVideo(listener)).toMatchObject({ isPlaying: true });
});

for (const link of [CLIP_URL, YOUTUBE_URL]) {
  test(`"mute all" silences the video of ${link}`, async ({ server, openApp }) => {
    const room = await createRoomWithVideo(server, link);
    const listener = await openListener(server, openApp, room, serveYouTubeStandIn);
    await getButton(listener, 'Load video').click();
    await expect.poll(() => readVideo(listener)).toMatchObject({ isPlaying: true, isMuted: false });

    await getButton(listener, 'Mute all').click();

    await expect.poll(() => readVideo(listener)).toMatchObject({ isPlaying: true, isMuted: true });
  });
}
