import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Route } from '@playwright/test';

import { postRoutes } from '@diwan/contract';

import { setPostHidden } from '../../server/src/features/posts';
import { getButton, getSheetButton, openTab } from '../support/browser';
import { choosePhotos, getVisibleText, openFeed } from '../support/feed';
import { createPost } from '../support/posts';
import { defineScreenshots } from '../support/screenshots';

const readScene = name => readFile(path.join(__dirname, `../../assets/backgrounds/${name}.webp`));

defineScreenshots('feed', async ({ server, openApp, t, capture, getSeededMember }) => {
  const tabName = t('common.tabs.FeedTab');
  const page = await openFeed(openApp, await getSeededMember('rojin'), tabName);
  const firstPhoto = page.getByRole('article').first().locator('[role=button]:has(img)').nth(1);
  await page.getByRole('article').first().locator('img[src^="blob:"]').nth(2).waitFor();
  await capture(page, 'feed-1');

  await firstPhoto.click();
  await page.getByRole('dialog').locator('img').first().waitFor();
  await capture(page, 'feed-2-photo-viewer');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('posts.comments.title')).first().click();
  await page.getByText('Bi xêr hatî').waitFor();
  await capture(page, 'feed-3-post');
  await getButton(page, t('posts.menu.comment.label')).first().click();
  await getSheetButton(page, t('common.report')).waitFor();
  await capture(page, 'feed-4-menu');
  await page.reload();
  await page.locator('[role=heading] + [role=button], h1 + button').click();
  await getButton(page, 'Newal').waitFor();
  await capture(page, 'feed-5-likes');

  const scrolledPage = await openFeed(openApp, await getSeededMember('azad'), tabName);
  await scrolledPage.getByRole('article').first().hover();
  await scrolledPage.mouse.wheel(0, 1250);
  await createPost(await getSeededMember('hevi'));
  await getButton(scrolledPage, t('posts.feed.newPosts')).waitFor();
  await capture(scrolledPage, 'feed-6-new-posts');

  const emptyPage = await openFeed(
    openApp,
    await server.createMember({ displayName: 'Yar' }),
    tabName,
  );
  await emptyPage.getByText('@zozan_wan').waitFor();
  await capture(emptyPage, 'feed-7-empty');
});

defineScreenshots('post composer and outbox', async ({ server, openApp, t, capture }) => {
  const member = await server.createMember({ handle: 'rojin', displayName: 'Rojîn' });
  await setPostHidden(
    server.context,
    (await createPost(member, 'Ev şandî hat ragihandin.')).id,
    true,
  );
  const page = await openFeed(openApp, member, t('common.tabs.FeedTab'));
  await getButton(page, t('posts.composer.open')).click();
  await page
    .getByLabel(t('posts.composer.placeholder'))
    .fill('Ji Hewlêrê heta Wanê, di sê rojan de.');
  await choosePhotos(
    page,
    t('posts.composer.addPhotos'),
    [await readScene('citadel'), await readScene('lake')],
    'webp',
  );
  await page.locator('img[src^="blob:"]').nth(1).waitFor();
  await capture(page, 'post-1-composer');

  const upload = new Promise<Route>(resolve =>
    page.route(`${server.url}/posts`, resolve, { times: 1 }),
  );
  await getButton(page, t('posts.composer.publish')).click();
  const route = await upload;
  await capture(page, 'post-2-sending');

  await server.db.updateTable('users').set({ status: 'suspended' }).execute();
  await route.fulfill({ response: await route.fetch() });
  await page.getByText(t('outbox.status.notSent')).waitFor();
  await capture(page, 'post-3-not-sent');

  await server.stopApp();
  await getButton(page, t('common.retry')).first().click();
  await getVisibleText(page, t('common.offline')).last().waitFor();
  await capture(page, 'post-4-offline');
});

defineScreenshots('post states', async ({ server, openApp, t, capture }) => {
  const author = await server.createMember({ displayName: 'Azad' });
  const { id: postId } = await createPost(author, 'Rojbaş, hevalno!');
  const member = await server.createMember({ status: 'suspended' });
  const page = await openApp({ member, path: `post/${postId}` });
  await getSheetButton(page, t('safety.suspension.acknowledge')).click();
  await page.getByText(t('posts.comments.empty')).waitFor();
  await capture(page, 'post-5-suspended');

  await author.call(postRoutes.delete, { params: { postId } });
  await page.getByText(t('common.unavailable')).waitFor();
  await capture(page, 'post-6-deleted');

  const loadingPage = await openApp({
    member: author,
    preparePage: newPage => newPage.route(/\/(feed|stories)$/, () => {}),
  });
  await openTab(loadingPage, t('common.tabs.FeedTab'));
  await capture(loadingPage, 'feed-8-loading');
});

defineScreenshots('stories', async ({ openApp, t, capture, getSeededMember }) => {
  const page = await openFeed(openApp, await getSeededMember('rojin'), t('common.tabs.FeedTab'));
  await page.getByText('Hêvî').first().click();
  await getButton(page, t('stories.viewer.pause')).click();
  await page.getByRole('img', { name: t('stories.photo') }).waitFor();
  await capture(page, 'story-1-photo');
  await getButton(page, t('stories.viewer.next')).click();
  await capture(page, 'story-2-text');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('stories.add')).click();
  await page.getByLabel(t('stories.composer.placeholder')).fill('Newroz pîroz be!');
  await capture(page, 'story-3-composer');
  await getButton(page, t('stories.composer.camera')).click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await capture(page, 'story-4-camera');
  await getButton(page, t('common.cancel')).click();

  await page.evaluate(() => sessionStorage.setItem('permission.camera', 'blocked'));
  await getButton(page, t('stories.composer.camera')).click();
  await getSheetButton(page, t('common.notNow')).waitFor();
  await capture(page, 'story-5-camera-denied');
  await getSheetButton(page, t('common.notNow')).click();

  await choosePhotos(page, t('stories.composer.library'), [await readScene('hawraman')], 'webp');
  await getButton(page, t('stories.composer.removePhoto')).waitFor();
  await capture(page, 'story-6-preview');
  await getButton(page, t('stories.composer.publish')).click();
  await getButton(page, t('stories.own')).waitFor();
  await capture(page, 'story-7-own');
});
