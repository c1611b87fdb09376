import sharp from 'sharp';

import { peopleRoutes, userRoutes } from '@diwan/contract';

import { expect, getButton, getSheetButton } from '../support/browser';
import {
  choosePhoto,
  getVisibleText,
  openConversation,
  reinstallApp,
  waitUntilOffline,
} from '../support/chatPages';
import { createChatPair } from '../support/chats';
import { defineScreenshots } from '../support/screenshots';

const PHOTO_SELECTOR = 'img[src^="data:image/jpeg"]';

function openChatsTab(page, t) {
  return page.getByRole('tab', { name: t('common.tabs.ChatsTab') }).click();
}

async function sendText(page, t, text: string) {
  await page.getByRole('textbox', { name: t('chats.placeholder') }).fill(text);
  await getButton(page, t('common.send')).click();
  await expect(getVisibleText(page, text)).toBeVisible();
}

defineScreenshots('chats list', async ({ server, openApp, t, capture, getSeededMember }) => {
  const page = await openApp({ member: await getSeededMember('rojin') });
  await openChatsTab(page, t);
  await expect(getVisibleText(page, t('keys.prompt.title'))).toBeVisible();
  await capture(page, 'chats-list');

  await reinstallApp(page);
  await openChatsTab(page, t);
  await expect(getVisibleText(page, t('chats.cannotDecrypt')).first()).toBeVisible();
  await capture(page, 'chats-list-locked');

  const emptyPage = await openApp({ member: await server.createMember() });
  await openChatsTab(emptyPage, t);
  await expect(getButton(emptyPage, t('chats.empty.action'))).toBeVisible();
  await capture(emptyPage, 'chats-list-empty');
});

defineScreenshots('conversation', async ({ server, openApp, t, capture }) => {
  const [member, peer] = await createChatPair(server);
  const page = await openConversation(openApp, member, peer);
  await expect(getVisibleText(page, t('chats.start.title'))).toBeVisible();
  await capture(page, 'chats-conversation-empty');

  await peer.sendText(member, 'Tu îşev têyî dîwanê?');
  await member.sendText(peer, 'Erê, saet di nehan de');
  await peer.sendPhoto(member);
  await peer.sendText(
    member,
    'سڵاو لە هەولێرەوە! ئەمشەو قەڵاکە زۆر جوانە، هیوادارم زوو بێیتەوە 😍',
  );
  await member.sendVoice(peer);
  await peer.deleteMessage(member, (await peer.sendText(member, 'Na')).id);
  await expect(getVisibleText(page, t('chats.deletedMessage'))).toBeVisible();
  await expect(page.locator(PHOTO_SELECTOR)).toBeAttached();
  await capture(page, 'chats-conversation');

  await getButton(page, t('chats.voice.record')).click();
  await expect(page.getByRole('timer')).toHaveText(/[2-9٢-٩]$/);
  await capture(page, 'chats-recording');
  await getButton(page, t('chats.voice.discard')).click();

  const photo = await sharp('assets/backgrounds/zagros.webp').resize(1200, 900).jpeg().toBuffer();
  await choosePhoto(page, t('chats.addPhoto'), photo);
  await expect(getSheetButton(page, t('common.send'))).toBeVisible();
  await capture(page, 'chats-photo-confirmation');
  await getSheetButton(page, t('common.send')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect.poll(async () => (await peer.readContents(member)).length).toBe(7);

  await peer.api.call(userRoutes.updateSettings, { body: { dmPolicy: 'nobody' } });
  await sendText(page, t, 'Ez ê paşê telefon bikim');
  await expect(getVisibleText(page, t('chats.errors.MESSAGES_NOT_ACCEPTED'))).toBeVisible();
  await server.stopApp();
  await waitUntilOffline(page, t('common.offline'));
  await sendText(page, t, 'Çi xweş e!');
  await capture(page, 'chats-conversation-offline');

  await getVisibleText(page, 'Ez ê paşê telefon bikim').click();
  await expect(getSheetButton(page, t('common.copy'))).toBeVisible();
  await capture(page, 'chats-message-menu');
});

defineScreenshots('contact states', async ({ server, openApp, t, capture }) => {
  const [member, peer] = await createChatPair(server);
  await peer.sendText(member, 'Tu îşev têyî dîwanê?');
  await member.sendText(peer, 'Erê, saet di nehan de');
  const page = await openConversation(openApp, member, peer);
  await expect(getVisibleText(page, 'Erê, saet di nehan de')).toBeVisible();

  await peer.startFresh();
  await peer.sendText(member, 'Telefona min nû ye');
  await expect(getVisibleText(page, t('chats.unconfirmedKey'))).toBeVisible();
  await expect(getButton(page, t('chats.keyChange.compare'))).toBeVisible();
  await capture(page, 'chats-key-changed');

  await getButton(page, t('chats.keyChange.compare')).click();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await capture(page, 'chats-safety-number');

  await getButton(page, t('common.back')).click();
  await member.api.call(peopleRoutes.block, { params: { userId: peer.id } });
  await expect(getButton(page, t('chats.blocked.action'))).toBeVisible();
  await capture(page, 'chats-blocked');

  await server.db.deleteFrom('privateProfiles').where('userId', '=', peer.id).execute();
  await page.reload();
  await expect(getVisibleText(page, t('chats.deletedUserNote'))).toBeVisible();
  await capture(page, 'chats-deleted-user');
});

defineScreenshots('backup', async ({ server, openApp, t, capture }) => {
  const [member, peer] = await createChatPair(server);
  await peer.sendText(member, 'Tu îşev têyî dîwanê?');
  await member.sendText(peer, 'Erê, saet di nehan de');
  const page = await openApp({ member: member.api, path: 'settings/backup' });
  const passwordField = page.getByLabel(t('keys.password'), { exact: true });
  await expect(passwordField).toBeVisible();
  await capture(page, 'keys-create');

  await member.saveBackup('a long password');
  await page.reload();
  await expect(getVisibleText(page, t('keys.current.title'))).toBeVisible();
  await capture(page, 'keys-current');

  await reinstallApp(page);
  await passwordField.fill('not the password');
  await getButton(page, t('keys.restore.action')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'keys-restore');

  await page.goto(new URL(`/chat/${peer.id}`, page.url()).href);
  await expect(getVisibleText(page, t('chats.cannotDecrypt'))).toHaveCount(2);
  await capture(page, 'chats-conversation-locked');

  await getButton(page, t('keys.startFresh.action')).click();
  await expect(getSheetButton(page, t('keys.startFresh.action'))).toBeVisible();
  await capture(page, 'keys-start-fresh');
});
