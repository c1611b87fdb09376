import { readFile } from 'node:fs/promises';

import type { Route } from '@playwright/test';

import { peopleRoutes } from '@diwan/contract';

import { expect, getButton, getSheetButton, test } from '../support/browser';
import {
  choosePhoto,
  getDecryptedPhotos,
  getVisibleText,
  listStoredAttachments,
  openConversation,
  readAsyncStorage,
  sendText,
  waitUntilOffline,
} from '../support/chatPages';
import { createChatPair, listMessageRows } from '../support/chats';

const SECRET_TEXT = 'Meet me at the citadel';
const JPEG_SIGNATURE = Buffer.of(0xff, 0xd8, 0xff);

test('a blocked member sees the refusal when sending @check-2', async ({ server, openApp }) => {
  const [blocker, blocked] = await createChatPair(server);
  const blockerPage = await openConversation(openApp, blocker, blocked);
  await getButton(blockerPage, 'More').click();
  await getSheetButton(blockerPage, 'Block').click();
  await expect(getButton(blockerPage, 'Unblock')).toBeVisible();

  const page = await openConversation(openApp, blocked, blocker);
  await sendText(page, 'Silav');

  await expect(getVisibleText(page, "This person doesn't accept messages")).toBeVisible();
  expect(await listMessageRows(server, blocker, blocked)).toEqual([]);
});

test('a refused message goes through on a retry after the block ends', async ({
  server,
  openApp,
}) => {
  const [blocker, blocked] = await createChatPair(server);
  const params = { userId: blocked.id };
  await blocker.api.call(peopleRoutes.block, { params });
  const page = await openConversation(openApp, blocked, blocker);
  await sendText(page, 'Silav');
  await expect(getButton(page, /^Not sent/)).toBeVisible();

  await blocker.api.call(peopleRoutes.unblock, { params });
  await getButton(page, /^Not sent/).click();

  await expect(getButton(page, /^You, Silav, .*, Sent$/)).toBeVisible();
});

test('the database holds only ciphertext, and the recipient reads the text @check-3', async ({
  server,
  openApp,
}) => {
  const [sender, recipient] = await createChatPair(server);
  const senderPage = await openConversation(openApp, sender, recipient);
  const recipientPage = await openConversation(openApp, recipient, sender);

  await sendText(senderPage, SECRET_TEXT);

  await expect(getVisibleText(recipientPage, SECRET_TEXT)).toBeVisible();
  const [row] = await listMessageRows(server, sender, recipient);
  expect(Buffer.from(row.nonce, 'base64')).toHaveLength(24);
  expect(Buffer.from(row.ciphertext, 'base64').includes(SECRET_TEXT)).toBe(false);
  expect(JSON.stringify([row, server.logLines, server.sentPushes])).not.toContain(SECRET_TEXT);
  for (const page of [senderPage, recipientPage]) {
    await expect.poll(() => readAsyncStorage(page)).toContain(row.nonce);
    expect(await readAsyncStorage(page)).not.toContain(SECRET_TEXT);
  }
});

test("a deleted photo leaves the recipient's open chat within 2 seconds @check-4", async ({
  server,
  openApp,
}) => {
  const [sender, recipient] = await createChatPair(server);
  const senderPage = await openConversation(openApp, sender, recipient);
  const recipientPage = await openConversation(openApp, recipient, sender);
  await choosePhoto(senderPage);
  await getSheetButton(senderPage, 'Send').click();
  await expect(getDecryptedPhotos(recipientPage)).toHaveJSProperty('naturalWidth', 1600);
  const [blobFile] = await server.listBlobFiles();
  expect((await readFile(blobFile)).subarray(0, 3)).not.toEqual(JPEG_SIGNATURE);

  await getButton(senderPage, /^You, Photo, .*, Sent$/).hover();
  await senderPage.mouse.down();
  await expect(getSheetButton(senderPage, 'Delete for everyone')).toBeVisible();
  await senderPage.mouse.up();
  await getSheetButton(senderPage, 'Delete for everyone').click();
  await getSheetButton(senderPage, 'Delete').click();

  await expect(getDecryptedPhotos(recipientPage)).toHaveCount(0, { timeout: 2000 });
  for (const page of [senderPage, recipientPage]) {
    await expect(getVisibleText(page, 'Message deleted')).toBeVisible();
    await expect.poll(() => listStoredAttachments(page)).toEqual([]);
  }
  await expect.poll(() => server.listBlobFiles()).toEqual([]);
});

test('a device that was offline drops a deleted photo of a closed chat', async ({
  server,
  openApp,
}) => {
  const [sender, recipient] = await createChatPair(server);
  const { id, nonce } = await sender.sendPhoto(recipient);
  const page = await openConversation(openApp, recipient, sender);
  await expect.poll(() => listStoredAttachments(page)).toHaveLength(1);
  await expect.poll(() => readAsyncStorage(page)).toContain(nonce);
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  server.context.realtime.dropLocalConnections();
  await waitUntilOffline(page);

  await sender.deleteMessage(recipient, id);
  await page.context().setOffline(false);

  await expect.poll(() => listStoredAttachments(page)).toEqual([]);
  await expect.poll(() => readAsyncStorage(page)).not.toContain(nonce);
});

test('offline, a chat reads from the cache and sends later, across a restart', async ({
  server,
  openApp,
}) => {
  const [member, peer] = await createChatPair(server);
  const { nonce } = await peer.sendText(member, 'Silav');
  const page = await openConversation(openApp, member, peer);
  await expect.poll(() => readAsyncStorage(page)).toContain('/messages');
  await expect.poll(() => readAsyncStorage(page)).toContain(nonce);
  await server.stopApp();
  await sendText(page, SECRET_TEXT);
  await expect(getButton(page, /Sending$/)).toBeVisible();

  await page.reload();

  await expect(getVisibleText(page, 'Silav')).toBeVisible();
  await expect(getVisibleText(page, SECRET_TEXT)).toBeVisible();
  expect(await readAsyncStorage(page)).not.toContain(SECRET_TEXT);
  await server.startApp();
  await expect(getButton(page, /, Sent$/)).toBeVisible();
  expect(await peer.readContents(member)).toMatchObject([{ text: 'Silav' }, { text: SECRET_TEXT }]);
});

test('holding the microphone sends a voice message that the recipient plays', async ({
  server,
  openApp,
}) => {
  const [sender, recipient] = await createChatPair(server);
  const senderPage = await openConversation(openApp, sender, recipient);
  const recipientPage = await openConversation(openApp, recipient, sender);

  await getButton(senderPage, 'Record a voice message').hover();
  await senderPage.mouse.down();
  await expect(senderPage.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await senderPage.mouse.up();

  await getButton(recipientPage, 'Play').click();
  await expect(getVisibleText(recipientPage, /^0:0[12]$/)).toBeVisible();
  await expect(getButton(recipientPage, 'Play')).toBeVisible();
  await expect(senderPage.getByRole('timer')).toHaveCount(0);
});

test('sliding away from the microphone sends nothing', async ({ server, openApp }) => {
  const [sender, recipient] = await createChatPair(server);
  const page = await openConversation(openApp, sender, recipient);
  await getButton(page, 'Record a voice message').hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);

  await page.mouse.move(120, 810, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('timer')).toHaveCount(0);
  await sendText(page, 'Silav');
  await expect
    .poll(() => recipient.readContents(sender))
    .toEqual([{ kind: 'text', text: 'Silav' }]);
});

test('the tab badge counts an unread chat until it is opened', async ({ server, openApp }) => {
  const [sender, recipient] = await createChatPair(server);
  await sender.sendText(recipient, 'Silav');
  const page = await openApp({ member: recipient.api });
  const chatsTab = page.getByRole('tab', { name: /^Chats/ });
  await expect(chatsTab).toContainText('1');

  await chatsTab.click();
  await getButton(page, /^Rojîn, Unread: 1, Silav/).click();
  await expect(getButton(page, /^Rojîn, Silav, \d\d:\d\d$/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(chatsTab).not.toContainText('1');
});

test('an older page loads without moving the messages on screen', async ({ server, openApp }) => {
  const [sender, recipient] = await createChatPair(server);
  for (let index = 1; index <= 45; index++) await sender.sendText(recipient, `Line ${index}`);
  const page = await openConversation(openApp, recipient, sender);
  const olderPageRoute = new Promise<Route>(resolve => void page.route(/cursor=/, resolve));
  await getVisibleText(page, 'Line 16').scrollIntoViewIfNeeded();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeAttached();
  const { y: previousY } = await getVisibleText(page, 'Line 17').boundingBox();

  await (await olderPageRoute).continue();

  await expect(page.getByText('Line 15', { exact: true })).toBeAttached();
  expect((await getVisibleText(page, 'Line 17').boundingBox()).y).toBeCloseTo(previousY, 0);
});

test('the history with a deleted account stays readable', async ({ server, openApp }) => {
  const [leaver, reader] = await createChatPair(server);
  await leaver.sendText(reader, 'Bi xatirê te');
  await server.db.deleteFrom('privateProfiles').where('userId', '=', leaver.id).execute();
  const page = await openApp({ member: reader.api });

  await page.getByRole('tab', { name: /^Chats/ }).click();
  await getButton(page, /^Deleted user/).click();

  await expect(getButton(page, /^Deleted user, Bi xatirê te, \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveCount(0);
});
