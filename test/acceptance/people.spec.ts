import { expect, getButton, getSheetButton, openTab, test } from '../support/browser';
import {
  blockMember,
  createFollowersOnlyMember,
  followMember,
  getProfile,
} from '../support/people';

test('a member finds a name without its diacritics and follows it', async ({ server, openApp }) => {
  const member = await server.createMember();
  const serin = await server.createMember({ displayName: 'Şêrîn Aydın', region: 'rojava' });
  const page = await openApp({ member });

  await openTab(page, 'Profile');
  await getButton(page, 'Find people').click();
  await page.getByLabel('Name or handle').fill('serin');
  await getButton(page, 'Şêrîn Aydın').click();
  await getButton(page, 'Follow').click();

  await expect(getButton(page, 'Followers: 1')).toBeVisible();
  expect((await getProfile(member, serin)).followStatus).toBe('following');
});

test("an approval opens the profile on the requester's screen", async ({ server, openApp }) => {
  const owner = await createFollowersOnlyMember(server);
  const requester = await server.createMember({ displayName: 'Azad' });
  const ownerPage = await openApp({ member: owner, path: 'activity' });
  const requesterPage = await openApp({ member: requester, path: `profile/${owner.id}` });
  await expect(ownerPage.getByText('Nothing new yet')).toBeVisible();
  await expect(requesterPage.getByText('This profile is for followers')).toBeVisible();

  await getButton(requesterPage, 'Follow').click();
  await getButton(ownerPage, 'Approve Azad').click();

  await expect(getButton(requesterPage, 'Followers: 1')).toBeVisible();
  await expect(getButton(ownerPage, 'Follow back')).toBeVisible();
});

test("undoing a block restores the profile and the blocker's follow", async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const other = await server.createMember();
  await followMember(member, other);
  const page = await openApp({ member, path: `profile/${other.id}` });

  await getButton(page, 'More').click();
  await getSheetButton(page, 'Block').click();
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Following')).toBeVisible();
});

test('a block closes the profile that the blocked member has open', async ({ server, openApp }) => {
  const blocker = await server.createMember();
  const member = await server.createMember();
  const page = await openApp({ member, path: `profile/${blocker.id}` });
  await getButton(page, 'Follow').click();
  await expect(getButton(page, 'Followers: 1')).toBeVisible();

  await blockMember(blocker, member);

  await expect(page.getByText('Not available')).toBeVisible();
});

test('a member lifts a block from the list', async ({ server, openApp }) => {
  const member = await server.createMember();
  await blockMember(member, await server.createMember());
  const page = await openApp({ member, path: 'settings/blocked' });

  await getButton(page, 'Unblock').click();
  await getSheetButton(page, 'Unblock').click();

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
});

test('an edited name shows on the profile', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember() });
  await openTab(page, 'Profile');

  await getButton(page, 'Edit profile').click();
  await page.getByLabel('Display name').fill('Zelal');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit profile')).toBeVisible();
  await expect(page.getByText('Zelal', { exact: true })).toBeVisible();
});

test('the bell counts a new follower until Activity is opened', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp({ member });
  await openTab(page, 'Feed');
  await getButton(page, 'Activity').waitFor();

  await followMember(await server.createMember(), member);
  await getButton(page, 'Activity, unread: 1').click();
  await expect(getButton(page, /started following you/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Activity')).toBeVisible();
});
