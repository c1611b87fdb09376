import { randomUUID } from 'node:crypto';

import {
  ROOM_BACKGROUNDS,
  roomCommands,
  seatCommands,
  THEME_COUNT,
  userRoutes,
} from '@diwan/contract';

import { publishScriptedAudio } from '../../dev/server/sfu/publishScriptedAudio';
import { expect, getButton, getSheetButton } from '../support/browser';
import { createVoiceRoom } from '../support/rooms';
import { createSampleRoom, getSampleFields } from '../support/sampleRoom';
import { defineScreenshots } from '../support/screenshots';

async function closeSheet(page) {
  await page.mouse.click(10, 10);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

defineScreenshots('rooms directory', async ({ server, openApp, t, capture }) => {
  const member = await server.createMember(getSampleFields('berivan'));
  const page = await openApp({ member });
  await page.getByText(t('rooms.empty')).waitFor();
  await capture(page, 'rooms-01-empty');

  await createSampleRoom(server);
  const createRoom = async (handle, settings) =>
    createVoiceRoom(server, {
      owner: await server.createMember(getSampleFields(handle)),
      settings,
    });
  await (
    await createRoom('ala', { title: 'شەوی شیعر و گۆرانی', background: 'zagros' })
  ).addSpeaker(getSampleFields('rebin'));
  await createRoom('kawa', {
    title: 'Çay û sohbet · Berlin, Köln, Hamburg û derdora wan',
    background: 'teahouse',
  });
  await getButton(page, /^Çay û sohbet/).waitFor({ state: 'attached' });
  await getButton(page, 'Şevbêrka dengbêjan').click();
  await getButton(page, t('rooms.minimize')).click();
  await capture(page, 'rooms-02-mini-player');

  const privateRoom = await createRoom('serin', {
    title: 'Malbat',
    background: 'kilim',
    access: 'invite',
  });
  await privateRoom.owner.send(roomCommands.invite, { userId: member.id });
  await getButton(page, 'Malbat').waitFor();
  await capture(page, 'rooms-03-invitation');

  await getButton(page, t('rooms.create')).click();
  await page.getByLabel(t('rooms.form.title'), { exact: true }).fill('Fêrbûna kurmancî');
  await capture(page, 'rooms-04-create');
});

defineScreenshots('voice room as its owner', async ({ server, openApp, t, capture }) => {
  const room = await createSampleRoom(server);
  const audio = await publishScriptedAudio(room.speakers[2].socket, room.id);
  audio.setTalking(true);
  const page = await openApp({ member: room.owner.member, path: `room/${room.id}` });
  await getButton(page, t('rooms.unmute')).click();
  await page
    .getByRole('img', { name: t('rooms.seatStates.speaking') })
    .first()
    .waitFor();
  await room.addListener(getSampleFields('kawa'));
  await room.speakers[1].send(roomCommands.react, { reaction: '👏' });
  for (const reaction of ['❤️', '🌹', '🔥'] as const)
    await room.listeners[0].send(roomCommands.react, { reaction });
  await page.getByText(/Kawa/).waitFor();
  await capture(page, 'rooms-10-owner');
  audio.stop();

  const sheets = {
    speaker: /^Zozan/,
    'chat-line': /^Sîpan: /,
    hands: t('rooms.seatRequests.button', { total: 3 }).replace('3', '[3٣]'),
    effects: t('rooms.reactions'),
    camera: t('rooms.camera.turnOn'),
    menu: t('rooms.menu.title'),
  };
  for (const [name, label] of Object.entries(sheets)) {
    await getButton(page, typeof label === 'string' ? new RegExp(`^${label}$`) : label).click();
    if (name === 'camera')
      await page.waitForFunction(() => document.querySelector('video')?.currentTime);
    await capture(page, `rooms-11-${name}`);
    await closeSheet(page);
  }
  for (const name of ['invite', 'notice', 'bans']) {
    await getButton(page, t('rooms.menu.title')).click();
    await getSheetButton(page, t(`rooms.menu.${name}`)).click();
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await capture(page, `rooms-12-${name}`);
    await closeSheet(page);
  }

  await getButton(page, t('rooms.camera.turnOn')).click();
  await getSheetButton(page, t('rooms.camera.publish')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await room.speakers[1].send(roomCommands.setNotice, {
    notice: 'Her kes 5 deqe. Ji kerema xwe li dora xwe bisekinin.',
  });
  await room.speakers[1].send(roomCommands.triggerEffect, { effect: 'petals' });
  await page.getByRole('img', { name: t('rooms.effects.petals') }).waitFor();
  await capture(page, 'rooms-13-camera-and-effect');
  await getButton(page, /^Rojîn, /).click();
  await capture(page, 'rooms-14-video');
});

defineScreenshots('voice room as a listener', async ({ server, openApp, t, capture }) => {
  const room = await createSampleRoom(server, { background: 'lake', title: 'شەوی شیعر و گۆرانی' });
  const member = await server.createMember({ ...getSampleFields('shna'), theme: 4 });
  const page = await openApp({ member, path: `room/${room.id}` });
  await getButton(page, t('rooms.muteAll')).click();
  await room.owner.send(seatCommands.setForceMuted, {
    userId: room.speakers[3].id,
    isForceMuted: true,
  });
  await capture(page, 'rooms-20-mute-all');

  await getButton(
    page,
    new RegExp(t('rooms.listeners.count', { count: 4 }).replace(/\p{N}/u, '.*')),
  ).click();
  await page.getByRole('dialog').getByText('Lorîn').first().waitFor();
  await capture(page, 'rooms-21-listeners');
  await closeSheet(page);

  await room.owner.send(seatCommands.invite, { userId: member.id });
  await getSheetButton(page, t('rooms.seatInvitation.accept')).waitFor();
  await capture(page, 'rooms-22-seat-invitation');
  await getSheetButton(page, t('rooms.seatInvitation.accept')).click();
  await page.evaluate(() => sessionStorage.setItem('permission.microphone', 'blocked'));
  await getButton(page, t('rooms.unmute')).click();
  await getSheetButton(page, t('common.openSystemSettings')).waitFor();
  await capture(page, 'rooms-23-microphone-denied');
  await closeSheet(page);

  await page.context().setOffline(true);
  await page.getByText(t('common.reconnecting')).first().waitFor({ state: 'attached' });
  await capture(page, 'rooms-24-reconnecting');
  await room.owner.send(roomCommands.end);
  await page.context().setOffline(false);
  await getButton(page, t('rooms.exit.back')).waitFor();
  await capture(page, 'rooms-25-ended');

  const outsiderPage = await openApp({ member, path: `room/${randomUUID()}` });
  await outsiderPage.getByText(t('rooms.unavailable.title')).waitFor();
  await capture(outsiderPage, 'rooms-26-unavailable');
});

defineScreenshots('voice room in every theme', async ({ server, openApp, t, capture }) => {
  const room = await createSampleRoom(server);
  const member = await server.createMember(getSampleFields('newal'));
  for (let theme = 0; theme < THEME_COUNT; theme++) {
    await member.call(userRoutes.updateSettings, { body: { theme } });
    await room.owner.send(roomCommands.updateSettings, {
      changes: { background: ROOM_BACKGROUNDS[theme % ROOM_BACKGROUNDS.length] },
    });
    const page = await openApp({ member, path: `room/${room.id}` });
    await getButton(page, t('rooms.muteAll')).waitFor();
    await capture(page, `themes-${String(theme).padStart(2, '0')}`);
    await page.close();
  }
});
