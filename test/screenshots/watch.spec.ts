import { watchCommands } from '@diwan/contract';

import { getButton, getSheetButton } from '../support/browser';
import { createVoiceRoom } from '../support/rooms';
import { defineScreenshots } from '../support/screenshots';
import { CLIP_URL, serveClip, serveYouTubeStandIn, YOUTUBE_URL } from '../support/video';

const OWNER_FIELDS = { displayName: 'Rojîn', equippedFrameId: 'sun' } as const;

defineScreenshots('watch as a host', async ({ server, openApp, t, capture }) => {
  const room = await createVoiceRoom(server, { owner: await server.createMember(OWNER_FIELDS) });
  const { member } = await room.addModerator({ displayName: 'Azad' });
  const page = await openApp({ member, path: `room/${room.id}`, preparePage: serveClip });
  await getButton(page, t('watch.title')).click();
  await page.getByLabel(t('watch.link')).waitFor();
  await capture(page, 'watch-1-link');

  await page.getByLabel(t('watch.link')).fill('https://example.org/page');
  await getSheetButton(page, t('watch.start')).click();
  await page.getByText(t('watch.errors.UNSUPPORTED_VIDEO_LINK')).waitFor();
  await capture(page, 'watch-2-unsupported');

  await page.getByLabel(t('watch.link')).fill(CLIP_URL);
  await getSheetButton(page, t('watch.start')).click();
  await page.getByRole('slider').waitFor();
  await room.owner.send(watchCommands.setPlayback, { playing: true, positionSec: 95 });
  await getButton(page, t('watch.pause')).waitFor();
  await capture(page, 'watch-3-host');

  await getButton(page, t('watch.stop')).click();
  await capture(page, 'watch-4-stop');
});

defineScreenshots('watch as a listener', async ({ server, openApp, t, capture }) => {
  const room = await createVoiceRoom(server, { owner: await server.createMember(OWNER_FIELDS) });
  await room.owner.send(watchCommands.start, { link: CLIP_URL });
  await room.owner.send(watchCommands.setPlayback, { playing: true, positionSec: 95 });
  const page = await openApp({
    member: await server.createMember(),
    path: `room/${room.id}`,
    preparePage: newPage => newPage.route(CLIP_URL, route => route.abort()),
  });
  await getButton(page, t('watch.load')).waitFor();
  await capture(page, 'watch-5-tap-to-load');

  await getButton(page, t('watch.load')).click();
  await page.getByText(t('watch.loadFailed.title')).waitFor();
  await capture(page, 'watch-6-failed');

  await serveYouTubeStandIn(page, { errorCode: 150 });
  await getButton(page, t('common.retry')).click();
  await page.getByRole('progressbar', { name: t('watch.position') }).waitFor();
  await capture(page, 'watch-7-listener');

  await room.owner.send(watchCommands.start, { link: YOUTUBE_URL });
  await getButton(page, t('watch.load')).click();
  await page.getByText(t('watch.embeddingDisabled.title')).waitFor();
  await capture(page, 'watch-8-not-embeddable');
});
