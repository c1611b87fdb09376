import type { Page } from '@playwright/test';

import { expect, getButton, getSheetButton, test } from '../support/browser';
import { getVisibleText, openConversation, reinstallApp, sendText } from '../support/chatPages';
import { createChatPair, listMessageRows } from '../support/chats';

const PASSWORD = 'çiya û deşt 1946';
const UNDECRYPTABLE_TEXT = "Can't decrypt on this device";

async function submitPassword(page: Page, password: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Restore backup').click();
}

async function failRestore(page: Page) {
  await submitPassword(page, 'not the password');
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(getButton(page, 'Restore backup')).not.toHaveAttribute('aria-busy', 'true');
}

test('after a reinstall, only the right password unlocks the history @check-5', async ({
  server,
  openApp,
}) => {
  const [member, peer] = await createChatPair(server);
  await member.sendText(peer, 'Before the backup');
  const page = await openApp({ member: member.api });
  await page.getByRole('tab', { name: /^Chats/ }).click();
  await getButton(page, 'Create backup').click();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Repeat the password').fill(PASSWORD);
  await getButton(page, 'Create backup').click();
  await expect(getVisibleText(page, 'Your chats are backed up')).toBeVisible();
  await peer.sendText(member, 'After the backup');
  await getButton(page, 'Back').click();
  await getButton(page, /^Hêvî/).click();
  await expect(page).toHaveURL(/chat\//);

  await reinstallApp(page);
  await getButton(page, 'Restore backup').click();
  await submitPassword(page, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('Wrong password. Nothing was changed.');
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, UNDECRYPTABLE_TEXT)).toHaveCount(2);

  await getButton(page, 'Restore backup').click();
  await submitPassword(page, PASSWORD);
  await expect(getVisibleText(page, 'Your chats are backed up')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Before the backup')).toBeVisible();
  await expect(getVisibleText(page, 'After the backup')).toBeVisible();
});

test('five wrong passwords start a wait that survives a restart', async ({ server, openApp }) => {
  const [member, peer] = await createChatPair(server);
  await member.saveBackup(PASSWORD);
  const page = await openConversation(openApp, member, peer);
  await reinstallApp(page);
  await getButton(page, 'Restore backup').click();
  for (let attempt = 0; attempt < 5; attempt++) await failRestore(page);
  await expect(page.getByRole('alert')).toContainText('Too many wrong tries');

  await page.reload();

  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await expect(page.getByRole('alert')).toContainText('Too many wrong tries');
  await expect(getButton(page, 'Restore backup')).toBeDisabled();
});

test('a restore after starting fresh makes both old and new messages readable', async ({
  server,
  openApp,
}) => {
  const [member, peer] = await createChatPair(server);
  await peer.sendText(member, 'Under the old key');
  await member.saveBackup(PASSWORD);
  const page = await openConversation(openApp, member, peer);
  await reinstallApp(page);
  await getButton(page, 'Start fresh').click();
  await getSheetButton(page, 'Start fresh').click();
  await sendText(page, 'Under the new key');
  await expect(getButton(page, /Under the new key, .*, Sent$/)).toBeVisible();
  await expect(getVisibleText(page, UNDECRYPTABLE_TEXT)).toBeVisible();

  await page.goto(new URL('/settings/backup', page.url()).href);
  await getButton(page, 'Restore an earlier backup').click();
  await submitPassword(page, PASSWORD);
  await expect(getVisibleText(page, 'Backup restored')).toBeVisible();

  await page.goto(new URL(`/chat/${peer.id}`, page.url()).href);
  await expect(getVisibleText(page, 'Under the old key')).toBeVisible();
  await expect(getVisibleText(page, 'Under the new key')).toBeVisible();
});

test("a queued message waits until the sender accepts the contact's new key", async ({
  server,
  openApp,
}) => {
  const [sender, recipient] = await createChatPair(server);
  const page = await openConversation(openApp, sender, recipient);
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await page.context().setOffline(true);
  server.context.realtime.dropLocalConnections();
  await sendText(page, 'Silav');
  await recipient.startFresh();
  const refusal = page.waitForResponse(response => response.status() === 409);
  await page.context().setOffline(false);
  await refusal;
  await expect(getButton(page, 'Accept')).toBeVisible();
  expect(await listMessageRows(server, sender, recipient)).toEqual([]);

  await getButton(page, 'Accept').click();

  await expect
    .poll(() => recipient.readContents(sender))
    .toEqual([{ kind: 'text', text: 'Silav' }]);
});

test('both members see the same safety number, in either writing direction', async ({
  server,
  openApp,
}) => {
  const [first, second] = await createChatPair(server);

  async function readSafetyNumber(viewer, peer, language, labels: string[]) {
    const page = await openApp({ member: viewer.api, path: `chat/${peer.id}`, language });
    for (const label of labels) await getButton(page, label).click();
    const groups = page.getByTestId('safetyNumber').getByText(/^\d{5}$/);
    await expect(groups).toHaveCount(12);
    return groups.evaluateAll(elements =>
      elements
        .map(element => ({ text: element.textContent, box: element.getBoundingClientRect() }))
        .sort((left, right) => left.box.y - right.box.y || left.box.x - right.box.x)
        .map(({ text }) => text),
    );
  }

  expect(await readSafetyNumber(first, second, 'en', ['More', 'Safety number'])).toEqual(
    await readSafetyNumber(second, first, 'ar', ['المزيد', 'رقم الأمان']),
  );
});
