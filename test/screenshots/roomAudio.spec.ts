import { getButton, getSheetButton } from '../support/browser';
import { createVoiceRoom } from '../support/rooms';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('sound output', async ({ server, openApp, t, capture }) => {
  const room = await createVoiceRoom(server);
  const page = await openApp({
    member: await server.createMember(),
    path: `room/${room.id}`,
    preparePage: newPage =>
      newPage.addInitScript(() => sessionStorage.setItem('permission.notifications', 'blocked')),
  });
  await getButton(page, t('rooms.menu.title')).click();
  await getSheetButton(page, t('rooms.menu.audioRoute')).click();
  await page.getByRole('radio', { name: t('roomAudio.routes.speaker') }).waitFor();
  await capture(page, 'room-audio-1-routes');

  await getSheetButton(page, t('common.permissions.notifications.title')).click();
  await getButton(page, t('common.openSystemSettings')).waitFor();
  await capture(page, 'room-audio-2-notifications-blocked');
});
