import { randomUUID } from 'node:crypto';

import { createActivity } from '../../server/src/features/activity';
import { getButton, getSheetButton, openTab } from '../support/browser';
import { blockMember, followMember } from '../support/people';
import { createVoiceRoom } from '../support/rooms';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('profiles', async ({ server, openApp, t, capture, getSeededMember }) => {
  const member = await getSeededMember('rojin');
  const page = await openApp({ member });
  await openTab(page, t('common.tabs.ProfileTab'));
  await getButton(page, t('profile.edit')).waitFor();
  await capture(page, 'profile-1-own');

  await getButton(page, t('profile.edit')).click();
  await capture(page, 'profile-2-edit');
  await getButton(page, t('common.back')).click();

  const host = await getSeededMember('zozan_wan');
  const room = await createVoiceRoom(server, {
    owner: host,
    settings: { title: 'Şevbêrka dengbêjan' },
  });
  await getButton(page, new RegExp(`^${t('people.relations.followers')}:`)).click();
  await getButton(page, t('people.removeFollower.shortAction')).first().waitFor();
  await capture(page, 'people-1-followers');
  await page.getByRole('tab', { name: t('people.relations.following') }).click();
  await getButton(page, t('people.followButton.following')).first().waitFor();
  await capture(page, 'people-2-following');

  const roomPage = await openApp({
    member: await getSeededMember('sipan'),
    path: `room/${room.id}`,
  });
  await getButton(roomPage, /^.?Zozan/)
    .first()
    .click();
  await getSheetButton(roomPage, t('people.followButton.following')).waitFor();
  await capture(roomPage, 'people-7-sheet');

  const hostPage = await openApp({ member, path: `profile/${host.id}` });
  await hostPage.getByText(t('profile.hostingNow')).waitFor();
  await capture(hostPage, 'profile-3-hosting');
  await getButton(hostPage, t('common.more')).first().click();
  await getSheetButton(hostPage, t('common.block')).waitFor();
  await capture(hostPage, 'profile-4-menu');
  await getSheetButton(hostPage, t('common.block')).click();
  await getButton(hostPage, t('people.blocked.unblock')).waitFor();
  await capture(hostPage, 'profile-5-blocked');

  const lockedMember = await getSeededMember('newal');
  const lockedPage = await openApp({ member, path: `profile/${lockedMember.id}` });
  await lockedPage.getByText(t('profile.locked.title')).waitFor();
  await capture(lockedPage, 'profile-6-followers-only');

  await blockMember(member, await getSeededMember('karwan'));
  const blockedPage = await openApp({ member, path: 'settings/blocked' });
  await getButton(blockedPage, t('people.blocked.unblock')).first().waitFor();
  await capture(blockedPage, 'people-3-blocked');
});

defineScreenshots('activity', async ({ server, openApp, t, capture, getSeededMember }) => {
  const member = await getSeededMember('nergiz_staff');
  const resourceId = randomUUID();
  await followMember(await getSeededMember('rebin'), member);
  for (const [handle, type] of [
    ['baran', 'eventUpdated'],
    ['dilan', 'like'],
    ['kawa', 'like'],
    ['berivan', 'like'],
    ['jila', 'comment'],
    ['azad', 'ludoInvitation'],
    ['hevi', 'roomOpened'],
  ] as const) {
    const { id: actorId } = await getSeededMember(handle);
    await createActivity(server.context, { recipientId: member.id, actorId, type, resourceId });
  }
  const page = await openApp({ member, path: 'activity' });
  await getButton(page, t('activity.join')).first().waitFor();
  await capture(page, 'activity-1-list');
  await getButton(page, t('people.requests.title')).click();
  await capture(page, 'activity-2-requests');

  const newcomerPage = await openApp({ member: await server.createMember(), path: 'activity' });
  await newcomerPage.getByText(t('activity.empty')).waitFor();
  await capture(newcomerPage, 'activity-3-empty');
  await getButton(newcomerPage, t('people.findPeople')).click();
  await getButton(newcomerPage, 'Rojîn').waitFor();
  await capture(newcomerPage, 'people-4-suggestions');
  await newcomerPage.getByLabel(t('people.search.label')).fill('an');
  await getButton(newcomerPage, 'Ciwan').waitFor();
  await capture(newcomerPage, 'people-5-results');
  await newcomerPage.getByLabel(t('people.search.label')).fill('qqq');
  await newcomerPage.getByText(t('people.search.noResults')).waitFor();
  await capture(newcomerPage, 'people-6-no-results');
});
