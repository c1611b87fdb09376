import { getButton, getSheetButton } from '../support/browser';
import { createChatPair } from '../support/chats';
import { createPost } from '../support/posts';
import { createVoiceRoom } from '../support/rooms';
import { applyMemberAction, createStaff, reportItem, reportThreeTimes } from '../support/safety';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('report', async ({ server, openApp, t, capture }) => {
  const [sender, recipient] = await createChatPair(server);
  await sender.sendText(recipient, 'Çima bersivê nadî?');
  await sender.sendText(recipient, 'Ez dizanim tu li ku dijî.');
  const page = await openApp({ member: recipient.api, path: `chat/${sender.id}` });
  await page.getByText('Çima bersivê nadî?').waitFor();

  await getButton(page, t('common.more')).click();
  await getSheetButton(page, t('common.report')).click();
  await getSheetButton(page, t('safety.report.attach')).waitFor();
  await capture(page, 'safety-1-report');
  await getSheetButton(page, t('safety.report.attach')).click();
  await page.getByRole('checkbox').last().click();
  await capture(page, 'safety-2-attachments');
  await getSheetButton(page, t('common.continue')).click();
  await getSheetButton(page, t('safety.reasons.abuse')).click();
  await getSheetButton(page, t('common.done')).waitFor();
  await capture(page, 'safety-3-sent');
});

defineScreenshots('report over a voice room', async ({ server, openApp, t, capture }) => {
  const room = await createVoiceRoom(server);
  const page = await openApp({ member: await server.createMember(), path: `room/${room.id}` });

  await getButton(page, t('rooms.menu.title')).click();
  await getSheetButton(page, t('rooms.menu.report')).click();
  await getSheetButton(page, t('safety.reasons.spam')).waitFor();
  await capture(page, 'safety-4-report-room');
});

defineScreenshots('review console', async ({ server, openApp, t, capture }) => {
  const staff = await createStaff(server);
  const page = await openApp({ member: staff, path: 'review' });
  const openConsoleTab = key =>
    page.getByRole('tab', { name: t(`safety.review.tabs.${key}`) }).click();
  await page.getByText(t('safety.review.queueEmpty')).waitFor();
  await capture(page, 'safety-5-queue-empty');

  const author = await server.createMember({ displayName: 'Ciwan', handle: 'ciwan' });
  const post = await createPost(author, 'Vîzeya Ewropayê di 3 rojan de! Tenê 500 € bişîne.', 2);
  const [reporter] = await reportThreeTimes(server, 'post', post.id);
  const attachments = [{ text: 'بۆچی وەڵامم نادەیتەوە؟', sentAt: new Date().toISOString() }];
  await reportItem(reporter, 'user', author.id, { reason: 'abuse', attachments });
  await page.getByText(t('safety.review.reporterSupplied')).waitFor({ state: 'attached' });
  await capture(page, 'safety-6-queue');

  await getButton(page, t('safety.review.actions.suspend')).first().click();
  await capture(page, 'safety-7-suspend');
  await getSheetButton(page, t('safety.review.actions.suspend')).click();
  await page.getByText(t('safety.review.done.suspend')).waitFor();
  await applyMemberAction(staff, reporter, 'verify');
  await openConsoleTab('log');
  await page.getByText(t('safety.review.done.verify')).waitFor();
  await capture(page, 'safety-8-log');

  await openConsoleTab('members');
  await getButton(page, 'Ciwan').click();
  await capture(page, 'safety-9-member');
});

defineScreenshots('suspension notice', async ({ server, openApp, t, capture }) => {
  const page = await openApp({
    member: await server.createMember({ status: 'suspended' }),
    path: 'settings',
  });
  await getSheetButton(page, t('safety.suspension.acknowledge')).waitFor();
  await capture(page, 'safety-suspension');
});
