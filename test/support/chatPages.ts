import type { Page } from '@playwright/test';

import { expect, getButton, type OpenAppOptions } from './browser';
import type { ChatMember } from './chats';
import { createImage } from './photos';

type OpenApp = (options?: OpenAppOptions) => Promise<Page>;

/** Resolves once the socket is connected, so the page receives every later event. */
export async function openConversation(openApp: OpenApp, viewer: ChatMember, peer: { id: string }) {
  let deletionSync: Promise<unknown> | undefined;
  const page = await openApp({
    member: viewer.api,
    path: `chat/${peer.id}`,
    preparePage: async newPage => {
      deletionSync = newPage.waitForResponse(/direct-messages\/deletions/, { timeout: 90_000 });
    },
  });
  await deletionSync;
  return page;
}

/** Removes everything but the session, as if the member had reinstalled the app and signed in. */
export async function reinstallApp(page: Page) {
  await page.addInitScript(() => {
    if (sessionStorage.getItem('test.isReinstalled')) return;
    sessionStorage.setItem('test.isReinstalled', 'true');
    for (const storage of [sessionStorage, localStorage]) {
      for (const key of Object.keys(storage)) {
        if (/^(secure\.keyring|account)\./.test(key)) storage.removeItem(key);
      }
    }
  });
  await page.evaluate(() => caches.delete('documents'));
  await page.reload();
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

export async function choosePhoto(page: Page, buttonName = 'Add a photo', buffer?: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await createImage(2400, 1800).jpeg().toBuffer()),
  });
}

export function getDecryptedPhotos(page: Page) {
  return page.getByRole('button', { name: /, Photo, / }).locator('img[src^="data:image/jpeg"]');
}

/** The stand-in for AsyncStorage, as one string. */
export function readAsyncStorage(page: Page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

export function listStoredAttachments(page: Page) {
  return page.evaluate(async () => {
    const requests = await (await caches.open('documents')).keys();
    return requests.map(({ url }) => url).filter(url => url.includes('/chats/'));
  });
}

export async function waitUntilOffline(page: Page, label = 'Offline') {
  await expect(getVisibleText(page, label)).toBeVisible();
}
