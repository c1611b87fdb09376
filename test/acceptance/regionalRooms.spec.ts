import type { Page, Route } from '@playwright/test';

import { PAGE_SIZE } from '@diwan/contract';

import { createId } from '../../server/src/core';
import { expect, getButton, getSheetButton, test, type OpenAppOptions } from '../support/browser';
import { connectToRoom, getRegionalRoom } from '../support/rooms';
import type { TestServer } from '../support/TestServer';

async function openBakur(server: TestServer, openApp: (options: OpenAppOptions) => Promise<Page>) {
  const page = await openApp({ member: await server.createMember() });
  await getButton(page, /Bakur/).click();
  return page;
}

async function connectAuthor(server: TestServer) {
  const member = await server.createMember({ displayName: 'Zozan', handle: 'zozan' });
  return connectToRoom(member, (await getRegionalRoom(member, 'bakur')).id);
}

/** Stores "Line 0" to "Line <count - 1>", faster than slow mode would allow. */
async function insertLines(server: TestServer, count: number) {
  const author = await connectAuthor(server);
  const lines = Array.from({ length: count }, (_unused, index) => ({
    id: createId(),
    roomId: author.roomId,
    authorId: author.id,
    text: `Line ${index}`,
    createdAt: new Date(Date.now() - 60_000),
  }));
  await server.db.insertInto('roomMessages').values(lines).execute();
  return author;
}

async function sendLine(page: Page, text: string) {
  await page.getByLabel('Write to everyone').fill(text);
  await getButton(page, 'Send').click();
}

function getLine(page: Page, text: string) {
  return page.getByText(text, { exact: true });
}

async function scrollUpTo(page: Page, text: string) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    await expect(getLine(page, text)).toBeInViewport({ timeout: 300, ratio: 1 });
  }).toPass();
}

async function getLineTop(page: Page, text: string) {
  return Math.round((await getLine(page, text).boundingBox())!.y);
}

test('a line appears for another member, and disappears when its author deletes it', async ({
  server,
  openApp,
}) => {
  const author = await openBakur(server, openApp);
  const reader = await openBakur(server, openApp);

  await sendLine(author, 'Silav ji Amedê');
  await expect(getLine(reader, 'Silav ji Amedê')).toBeVisible();

  await getButton(author, /Silav ji Amedê/).click();
  await getSheetButton(author, 'Delete').click();
  await author.getByRole('dialog', { name: 'Delete this message?' }).waitFor();
  await getSheetButton(author, 'Delete').click();
  await expect(getLine(reader, 'Silav ji Amedê')).toBeHidden();
});

test('loading older lines does not move the lines on screen', async ({ server, openApp }) => {
  await insertLines(server, 2 * PAGE_SIZE);
  const page = await openBakur(server, openApp);
  const olderPageRequest = new Promise<Route>(resolve =>
    page.route(/messages\?cursor=/, resolve, { times: 1 }),
  );
  await expect(getLine(page, `Line ${2 * PAGE_SIZE - 1}`)).toBeInViewport();
  const oldestLoadedText = `Line ${PAGE_SIZE}`;
  await scrollUpTo(page, oldestLoadedText);
  await page.mouse.wheel(0, -300);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeInViewport({ ratio: 1 });
  const top = await getLineTop(page, oldestLoadedText);

  await (await olderPageRequest).continue();

  await expect(getLine(page, `Line ${PAGE_SIZE - 1}`)).toBeInViewport();
  await expect.poll(() => getLineTop(page, oldestLoadedText)).toBe(top);
});

test('a new line waits behind a button while the member reads older ones', async ({
  server,
  openApp,
}) => {
  const author = await insertLines(server, PAGE_SIZE);
  const page = await openBakur(server, openApp);
  await expect(getLine(page, `Line ${PAGE_SIZE - 1}`)).toBeInViewport();
  await scrollUpTo(page, 'Line 5');

  await author.sendMessage('Newest');

  await expect(getButton(page, 'New messages')).toBeVisible();
  await expect(getLine(page, 'Line 5')).toBeInViewport();
  await getButton(page, 'New messages').click();
  await expect(getLine(page, 'Newest')).toBeInViewport();
});

test('the list follows a new line while it is at the bottom', async ({ server, openApp }) => {
  const author = await insertLines(server, PAGE_SIZE);
  const page = await openBakur(server, openApp);
  await expect(getLine(page, `Line ${PAGE_SIZE - 1}`)).toBeInViewport();

  await author.sendMessage('Newest');

  await expect(getLine(page, 'Newest')).toBeInViewport({ ratio: 1 });
});

test('the room pauses sending while the server is down, and is live again afterwards', async ({
  server,
  openApp,
}) => {
  const page = await openBakur(server, openApp);
  await page.getByLabel('Write to everyone').fill('Draft');
  await expect(getButton(page, 'Send')).toBeEnabled();

  await server.stopApp();
  await expect(page.getByText('Reconnecting').last()).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await server.startApp();

  await (await connectAuthor(server)).sendMessage('Em vegeriyan');
  await expect(getLine(page, 'Em vegeriyan')).toBeVisible();
});

test('tapping a line opens the profile of its author', async ({ server, openApp }) => {
  await insertLines(server, 1);
  const page = await openBakur(server, openApp);

  await getLine(page, 'Line 0').click();

  await expect(page.getByRole('dialog').getByText('@zozan')).toBeVisible();
});

test('blocking an author removes their lines', async ({ server, openApp }) => {
  await insertLines(server, 1);
  const page = await openBakur(server, openApp);

  await getButton(page, 'Options for the message from Zozan').click();
  await getSheetButton(page, 'Block').click();

  await expect(getLine(page, 'Line 0')).toBeHidden();
});
