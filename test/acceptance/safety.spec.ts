import { userRoutes } from '@diwan/contract';

import { expect, getButton, getSheetButton, openTab, test } from '../support/browser';
import { createChatPair } from '../support/chats';
import { createMembers, followMember } from '../support/people';
import { createAuthorWithFollower, createPost } from '../support/posts';
import {
  applyMemberAction,
  createStaff,
  findQueueItem,
  reportItem,
  reportThreeTimes,
  runErasure,
} from '../support/safety';

const POST_TEXT = 'Vîze di 3 rojan de';

test('three reports hide a post and put it in the Review console @check-11', async ({
  server,
  openApp,
}) => {
  const { author, follower } = await createAuthorWithFollower(server);
  const post = await createPost(author, POST_TEXT);
  for (const reporter of await createMembers(server, 2))
    await reportItem(reporter, 'post', post.id);
  const page = await openApp({ member: follower });
  await openTab(page, 'Feed');
  const staffPage = await openApp({ member: await createStaff(server) });
  await openTab(staffPage, 'Profile');
  await getButton(staffPage, 'Review console').click();

  await getButton(page, 'Post options').click();
  await getSheetButton(page, 'Report').click();
  await getSheetButton(page, 'Spam').click();
  await getSheetButton(page, 'Done').click();

  await expect(page.getByText(POST_TEXT)).toBeHidden();
  await expect(staffPage.getByText(POST_TEXT)).toBeVisible();
  await expect(staffPage.getByText('3 reports')).toBeVisible();
  await expect(staffPage.getByText('Hidden', { exact: true })).toBeVisible();
});

test('a dismissal in the console restores a hidden post for its author', async ({
  server,
  openApp,
}) => {
  const author = await server.createMember();
  const post = await createPost(author, POST_TEXT);
  await reportThreeTimes(server, 'post', post.id);
  const page = await openApp({ member: author, path: `post/${post.id}` });
  await page.getByText('Hidden after reports').waitFor();
  const staffPage = await openApp({ member: await createStaff(server), path: 'review' });

  await getButton(staffPage, 'Dismiss').click();

  await expect(staffPage.getByText('Nothing to review')).toBeVisible();
  await expect(page.getByText('Hidden after reports')).toBeHidden();
});

test('a report from a chat discloses only the chosen message', async ({ server, openApp }) => {
  const [sender, recipient] = await createChatPair(server);
  await sender.sendText(recipient, 'A private matter');
  await sender.sendText(recipient, 'A threat');
  const page = await openApp({ member: recipient.api, path: `chat/${sender.id}` });
  await page.getByText('A threat').waitFor();

  await getButton(page, 'More').click();
  await getSheetButton(page, 'Report').click();
  await getSheetButton(page, 'Attach messages').click();
  await page.getByRole('checkbox', { name: 'A threat' }).click();
  await getSheetButton(page, 'Continue').click();
  await getSheetButton(page, 'Abuse').click();
  await getSheetButton(page, 'Done').waitFor();

  const item = await findQueueItem(await createStaff(server), sender);
  expect(item.attachmentGroups).toMatchObject([[{ text: 'A threat' }]]);
});

test('the suspension notice opens once and stays in Settings', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp({ member, path: 'settings' });
  await getButton(page, 'Theme').waitFor();

  await applyMemberAction(await createStaff(server), member, 'suspend');
  await getSheetButton(page, 'I understand').click();
  await page.reload();

  await getButton(page, 'Your account is suspended').click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
});

test('a member has no Review console', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember(), path: 'review' });

  await expect(page.getByText("You don't have access to this.")).toBeVisible();
});

test('a privacy choice is saved', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp({ member, path: 'settings' });

  await getButton(page, 'Who can message me').click();
  await page.getByRole('radio', { name: 'Nobody' }).click();

  await expect.poll(async () => (await member.call(userRoutes.getAccount)).dmPolicy).toBe('nobody');
});

test('signing out warns when the chat key has no backup', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember(), path: 'settings' });

  await getButton(page, 'Sign out').click();

  await expect(page.getByText('we found no backup')).toBeVisible();
});

test('the privacy notice can be read before sign-in', async ({ openApp }) => {
  const page = await openApp();

  await page.getByText('community rules').click();
  await page.getByRole('tab', { name: 'Privacy' }).click();

  await expect(page.getByText('What we never keep')).toBeVisible();
});

test('a remote sign-out returns the other device to Welcome', async ({ server, openApp }) => {
  const member = await server.createMember();
  const otherPage = await openApp({ member: await server.signIn(member.id) });
  await openTab(otherPage, 'Feed');
  const page = await openApp({ member, path: 'settings' });

  await getButton(page, 'Signed-in devices').click();
  await getButton(page, /^Sign out .*Test device/).click();
  await getSheetButton(page, 'Sign out').click();

  await expect(getButton(otherPage, 'Continue with email')).toBeVisible();
  await expect(page.getByText("You aren't signed in anywhere else.")).toBeVisible();
});

test('a deleted account cannot sign in, and its posts are gone @check-12', async ({
  server,
  openApp,
}) => {
  const [author, follower] = await createMembers(server, 2);
  await followMember(follower, author);
  await createPost(author, POST_TEXT, 1);
  const followerPage = await openApp({ member: follower });
  await openTab(followerPage, 'Feed');
  await followerPage.getByText(POST_TEXT).waitFor();
  const page = await openApp({ member: author, path: 'settings' });

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getSheetButton(page, 'Delete for good').click();
  await getButton(page, 'Continue with email').click();
  await page.getByLabel('Email address').fill(`${author.profile.handle}@example.com`);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(server.getLastSignInCode());

  await expect(page.getByText('This account was deleted.')).toBeVisible();
  await expect(followerPage.getByText(POST_TEXT)).toBeHidden();
  await runErasure(server);
  expect(await server.db.selectFrom('posts').selectAll().execute()).toEqual([]);
  await expect.poll(() => server.listBlobFiles()).toEqual([]);
});
