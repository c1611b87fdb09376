import { roomCommands, roomEvents, SEAT_COUNT, seatCommands } from '@diwan/contract';

import { expect, getButton, getSheetButton, openTab, test } from '../support/browser';
import { createVoiceRoom } from '../support/rooms';

async function openRoomAsOwner(server, openApp, options?) {
  const room = await createVoiceRoom(server, options);
  const page = await openApp({ member: room.owner.member, path: `room/${room.id}` });
  await getButton(page, 'Room menu').waitFor();
  return { room, page };
}

async function openRoomAsListener(server, openApp, options?) {
  const room = await createVoiceRoom(server, options);
  const member = await server.createMember({ displayName: 'Lorîn' });
  const page = await openApp({ member, path: `room/${room.id}` });
  await getButton(page, 'Raise hand').waitFor();
  return { room, member, page };
}

async function chooseFromMenu(page, label) {
  await getButton(page, 'Room menu').click();
  await getSheetButton(page, label).click();
}

test('a ninth request for a seat shows "Seats full" @check-9', async ({ server, openApp }) => {
  const { page } = await openRoomAsListener(server, openApp, { speakerCount: SEAT_COUNT });

  await getButton(page, 'Raise hand').click();

  await expect(page.getByRole('alert')).toHaveText('Seats full');
});

test('a new room appears on the Rooms tab of another member', async ({ server, openApp }) => {
  const viewerPage = await openApp({ member: await server.createMember() });
  await viewerPage.getByText("It's quiet right now").waitFor();
  const ownerPage = await openApp({ member: await server.createMember() });

  await getButton(ownerPage, 'Open a room').click();
  await ownerPage.getByLabel('Title', { exact: true }).fill('Fêrbûna kurmancî');
  await getButton(ownerPage, 'Go live').click();

  await expect(getButton(viewerPage, 'Fêrbûna kurmancî')).toBeVisible();
});

test('a search without diacritics finds a room by its title', async ({ server, openApp }) => {
  await createVoiceRoom(server, { settings: { title: 'Şevbêrk' } });
  await createVoiceRoom(server, { settings: { title: 'Futbol' } });
  const page = await openApp({ member: await server.createMember() });
  await getButton(page, 'Futbol').waitFor();

  await getButton(page, 'Search').click();
  await page.getByLabel('Search rooms by title').fill('SEVBERK');

  await expect(getButton(page, 'Futbol')).toBeHidden();
  await expect(getButton(page, 'Şevbêrk')).toBeVisible();
});

test('the owner approves a raised hand, and the new speaker is muted', async ({
  server,
  openApp,
}) => {
  const room = await createVoiceRoom(server);
  const listener = await room.addListener({ displayName: 'Lorîn' });
  await listener.send(seatCommands.request);
  const page = await openApp({ member: room.owner.member, path: `room/${room.id}` });

  await getButton(page, 'Raised hands: 1').click();
  await getSheetButton(page, 'Give Lorîn a seat').click();

  await expect(getButton(page, 'Lorîn, muted')).toBeAttached();
});

test('a listener accepts an invitation to speak', async ({ server, openApp }) => {
  const { room, member, page } = await openRoomAsListener(server, openApp);

  await room.owner.send(seatCommands.invite, { userId: member.id });
  await getSheetButton(page, 'Take the seat').click();

  await expect(getButton(page, 'Unmute')).toBeVisible();
});

test('the owner locks a seat', async ({ server, openApp }) => {
  const { page } = await openRoomAsOwner(server, openApp);

  await getButton(page, 'Seat 8').click();
  await getSheetButton(page, 'Lock seat').click();

  await expect(getButton(page, 'Seat 8, Locked')).toBeVisible();
});

test('tapping a chat line opens the profile of its author', async ({ server, openApp }) => {
  const { room, page } = await openRoomAsListener(server, openApp);
  await room.owner.sendMessage('Bi xêr hatî');

  await getButton(page, /Bi xêr hatî/).click();

  await expect(page.getByRole('dialog')).toContainText(`@${room.owner.member.profile.handle}`);
});

test('a typed line reaches the other participants', async ({ server, openApp }) => {
  const { room, page } = await openRoomAsListener(server, openApp);

  await page.getByLabel('Say hello…').fill('  Silav  ');
  await getButton(page, 'Send').click();

  expect(await room.owner.socket.waitForEvent(roomEvents.messageNew)).toMatchObject({
    message: { text: 'Silav' },
  });
});

test('a member removed from a chat line after leaving can be allowed back', async ({
  server,
  openApp,
}) => {
  const { room, page } = await openRoomAsOwner(server, openApp);
  const listener = await room.addListener();
  await listener.sendMessage('Spam');
  await listener.send(roomCommands.leave);
  await getButton(page, /Spam/).click();
  await getSheetButton(page, 'Remove from room').click();
  await page
    .getByRole('dialog', { name: /^Remove .*\?$/ })
    .getByRole('button', { name: 'Remove from room' })
    .click();
  await page.getByText(/was removed/).waitFor();
  await expect(listener.join()).rejects.toMatchObject({ code: 'ROOM_BANNED' });

  await chooseFromMenu(page, 'Removed people');
  await getSheetButton(page, 'Allow back').click();

  await page.getByText('Nobody was removed').waitFor();
  await expect(listener.join()).resolves.toMatchObject({ details: { id: room.id } });
});

test('a link to an invite-only room grants no access', async ({ server, openApp }) => {
  const room = await createVoiceRoom(server, { settings: { access: 'invite' } });

  const page = await openApp({ member: await server.createMember(), path: `room/${room.id}` });

  await expect(page.getByText("You can't enter this room")).toBeVisible();
});

test('a member invited by name enters an invite-only room from the Rooms tab', async ({
  server,
  openApp,
}) => {
  const { page: ownerPage } = await openRoomAsOwner(server, openApp, {
    settings: { title: 'Malbat', access: 'invite' },
  });
  const guestPage = await openApp({ member: await server.createMember({ displayName: 'Şêrîn' }) });

  await chooseFromMenu(ownerPage, 'Invite people');
  await ownerPage.getByRole('dialog').getByRole('textbox').fill('serin');
  await getSheetButton(ownerPage, 'Invite').click();
  await getButton(guestPage, 'Malbat').click();

  await expect(getButton(guestPage, 'Raise hand')).toBeVisible();
});

test('an edited title reaches a listener', async ({ server, openApp }) => {
  const { room, page } = await openRoomAsOwner(server, openApp, { listenerCount: 1 });

  await chooseFromMenu(page, 'Room settings');
  await page.getByLabel('Title', { exact: true }).fill('Şeva helbestê');
  await getButton(page, 'Save').click();

  await room.listeners[0].socket.waitForEvent(
    roomEvents.updated,
    ({ details }) => details.title === 'Şeva helbestê',
  );
  await expect(page.getByRole('heading', { name: 'Şeva helbestê' })).toBeVisible();
});

test('the last host is warned before leaving ends the room', async ({ server, openApp }) => {
  const { room, page } = await openRoomAsOwner(server, openApp, { listenerCount: 1 });

  await getButton(page, 'Leave the room').click();
  await getSheetButton(page, 'Leave and end').click();

  expect(await room.listeners[0].socket.waitForEvent(roomEvents.exited)).toMatchObject({
    reason: 'ended',
  });
});

test('a listener sees the ended screen', async ({ server, openApp }) => {
  const { room, page } = await openRoomAsListener(server, openApp);

  await room.owner.send(roomCommands.end);

  await expect(page.getByRole('heading', { name: 'The room has ended' })).toBeVisible();
});

test('the mini player keeps the room open on another tab', async ({ server, openApp }) => {
  const { page } = await openRoomAsListener(server, openApp);
  await getButton(page, 'Minimize').click();
  await openTab(page, 'Play');

  await getButton(page, /^Return to/).click();

  await expect(getButton(page, 'Raise hand')).toBeVisible();
});

test('entering a second room leaves the first', async ({ server, openApp }) => {
  const { room, page } = await openRoomAsListener(server, openApp);
  await createVoiceRoom(server, { settings: { title: 'Futbol' } });
  await getButton(page, 'Minimize').click();

  await getButton(page, 'Futbol').click();

  await expect(page.getByRole('heading', { name: 'Futbol' })).toBeVisible();
  await expect.poll(async () => (await room.getSnapshot()).audience.listenerCount).toBe(0);
});

test('the room pauses while offline, and catches up afterwards', async ({ server, openApp }) => {
  const { room, page } = await openRoomAsListener(server, openApp);
  await page.context().setOffline(true);
  await expect(getButton(page, 'Raise hand')).toBeDisabled();
  await room.addSpeaker({ displayName: 'Zozan' });

  await page.context().setOffline(false);

  await expect(getButton(page, 'Zozan, muted')).toBeVisible();
});
