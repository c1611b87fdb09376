import sharp from 'sharp';

import { postRoutes } from '@diwan/contract';

import { expect, getButton, getSheetButton, openTab, test } from '../support/browser';
import { choosePhotos, getVisibleText, openFeed } from '../support/feed';
import { createImage, requestMedia } from '../support/photos';
import { createAuthorWithFollower, createComment, createPost } from '../support/posts';

const listPosts = async member => (await member.call(postRoutes.listFeed, { query: {} })).items;

async function publishPost(page, { text = '', photos = [], format = 'jpeg' }) {
  await getButton(page, 'Write a post').click();
  await page.getByLabel("What's on your mind?").fill(text);
  if (photos.length > 0) await choosePhotos(page, 'Add photos', photos, format);
  await getButton(page, 'Post').click();
}

test('a new member from Bakur sees four regional rooms and an empty feed @check-1', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await getButton(page, 'Continue with email').click();
  await page.getByLabel('Email address').fill('berivan@example.com');
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(server.getLastSignInCode());
  await page.getByLabel('Display name').fill('Bêrîvan');
  await getButton(page, 'Use @berivan').click();
  await page.getByRole('radio', { name: 'Bakur' }).click();
  await getButton(page, 'Enter Dîwan').click();

  for (const name of ['Rojava', 'Bakur', 'Başûr', 'Rojhilat'])
    await expect(getButton(page, name)).toBeVisible();
  await openTab(page, 'Feed');
  await expect(page.getByText('Follow people to fill your feed')).toBeVisible();
});

test('following a suggested member fills the feed', async ({ server, openApp }) => {
  await createPost(await server.createMember(), 'Silav ji Amedê');
  const page = await openFeed(openApp, await server.createMember());

  await page.getByRole('button', { name: /^Follow/ }).click();
  await getButton(page, 'New posts').click();

  await expect(page.getByText('Silav ji Amedê')).toBeVisible();
});

test('a new post waits behind the pill', async ({ server, openApp }) => {
  const { author, follower } = await createAuthorWithFollower(server);
  await createPost(author, 'First');
  const page = await openFeed(openApp, follower);
  await page.getByText('First', { exact: true }).waitFor();

  await createPost(author, 'Second');
  await getButton(page, 'New posts').waitFor();
  await expect(page.getByText('Second')).toBeHidden();
  await getButton(page, 'New posts').click();

  await expect(page.getByText('Second')).toBeVisible();
  await expect(getButton(page, 'New posts')).toBeHidden();
});

test('scrolling loads older posts', async ({ server, openApp }) => {
  const member = await server.createMember();
  for (let number = 1; number <= 35; number++) await createPost(member, `Post ${number}.`);
  const page = await openFeed(openApp, member);
  await page.getByText('Post 35.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Post 1.')).toBeVisible({ timeout: 500 });
  }).toPass();
});

for (const [name, format, createPhoto, expected] of [
  [
    'a JPEG rotated by EXIF',
    'jpeg',
    () => createImage(800, 600).withMetadata({ orientation: 6 }),
    { width: 600, height: 800 },
  ],
  ['a PNG with transparency', 'png', () => createImage(300, 200, '#ff000080'), { hasAlpha: true }],
  ['a WebP', 'webp', () => createImage(640, 480), { width: 640, height: 480 }],
  ['a panorama', 'jpeg', () => createImage(12_000, 1500), { width: 1600, height: 200 }],
  ['48 megapixels', 'jpeg', () => createImage(8000, 6000), { width: 1600, height: 1200 }],
] as const) {
  test(`${name} is posted intact and without its GPS data`, async ({ server, openApp }) => {
    const member = await server.createMember();
    const page = await openFeed(openApp, member);
    const gpsTags = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 11/1 0/1' } };
    const photo = await createPhoto().withExifMerge(gpsTags).toFormat(format).toBuffer();

    await publishPost(page, { photos: [photo], format });

    await expect.poll(() => listPosts(member)).toHaveLength(1);
    const response = await requestMedia(member, (await listPosts(member))[0].photos[0].id);
    const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect(metadata).toMatchObject(expected);
    expect(metadata.exif).toBeUndefined();
  });
}

test('a draft survives a restart with its photo', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openFeed(openApp, member);
  await getButton(page, 'Write a post').click();
  await page.getByLabel("What's on your mind?").fill('Nîvco');
  await choosePhotos(page, 'Add photos', [await createImage().jpeg().toBuffer()]);
  await getButton(page, 'Remove photo 1').waitFor();
  await getButton(page, 'Back').click();

  await page.goto(new URL(page.url()).origin);
  await openTab(page, 'Feed');
  await getButton(page, 'Write a post').click();
  await getButton(page, 'Post').click();

  await expect
    .poll(() => listPosts(member))
    .toMatchObject([{ text: 'Nîvco', photos: [{ width: 800 }] }]);
});

test('offline, the feed and a queued post survive a restart, and the post is then sent', async ({
  server,
  openApp,
}) => {
  const { author, follower } = await createAuthorWithFollower(server);
  await createPost(author, 'Cached post');
  const page = await openFeed(openApp, follower);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Cached post'));
  await server.stopApp();
  await publishPost(page, { text: 'Queued post', photos: [await createImage().jpeg().toBuffer()] });
  await page.getByText('Waiting to send').waitFor();

  await page.goto(new URL(page.url()).origin);
  await openTab(page, 'Feed');
  for (const text of ['Offline', 'Cached post', 'Queued post'])
    await expect(getVisibleText(page, text).last()).toBeVisible();
  await server.startApp();

  await expect
    .poll(() => listPosts(follower))
    .toMatchObject([{ text: 'Queued post', photos: [{ width: 800 }] }, { text: 'Cached post' }]);
});

test('a connection cut after the server committed creates no duplicate', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openFeed(openApp, member);
  const committedStatuses = [];
  await page.route(
    `${server.url}/posts`,
    async route => {
      committedStatuses.push((await route.fetch()).status());
      await route.abort('connectionreset');
    },
    { times: 1 },
  );

  await publishPost(page, { text: 'Only once', photos: [await createImage().jpeg().toBuffer()] });
  await getButton(page, 'Post options').waitFor();

  expect(committedStatuses).toEqual([200]);
  expect(await listPosts(member)).toHaveLength(1);
  await expect(page.getByText('Only once')).toHaveCount(1);
});

test('a deleted post leaves an open feed and an open photo viewer', async ({ server, openApp }) => {
  const { author, follower } = await createAuthorWithFollower(server);
  const { id } = await createPost(author, 'Soon gone', 1);
  const followerPage = await openFeed(openApp, follower);
  await getButton(followerPage, 'Photo 1 of 1').click();
  await getButton(followerPage, 'Close').waitFor();
  const authorPage = await openApp({ member: author, path: `post/${id}` });

  await getButton(authorPage, 'Post options').click();
  await getSheetButton(authorPage, 'Delete').click();
  await authorPage.getByText('Delete this post?').waitFor();
  await getSheetButton(authorPage, 'Delete').click();

  await expect(followerPage.getByText('Soon gone')).toBeHidden();
  await expect(getButton(followerPage, 'Close')).toBeHidden();
});

test("a stranger's open post follows its comments and its deletion", async ({
  server,
  openApp,
}) => {
  const author = await server.createMember();
  const { id: postId } = await createPost(author);
  const page = await openApp({ member: await server.createMember(), path: `post/${postId}` });
  await page.getByLabel('Add a comment').fill('Pîroz be');
  await getButton(page, 'Send').click();
  await page.getByText('1 comment').waitFor();

  const { id: commentId } = await createComment(author, postId, 'Gelek spas');
  await expect(page.getByText('Gelek spas')).toBeVisible();
  await author.call(postRoutes.deleteComment, { params: { commentId } });
  await expect(page.getByText('Gelek spas')).toBeHidden();
  await author.call(postRoutes.delete, { params: { postId } });
  await expect(page.getByText('Not available')).toBeVisible();
});

test('blocking from a post removes it, and undo brings it back', async ({ server, openApp }) => {
  const { author, follower } = await createAuthorWithFollower(server);
  await createPost(author, 'Unwelcome');
  const page = await openFeed(openApp, follower);

  await getButton(page, 'Post options').click();
  await getSheetButton(page, /^Block/).click();
  await expect(page.getByText('Unwelcome')).toBeHidden();
  await getButton(page, 'Undo').click();

  await expect(page.getByText('Unwelcome').or(getButton(page, 'New posts'))).toBeVisible();
});

test('the photo viewer pages by swipe and zooms on a double tap', async ({ server, openApp }) => {
  const member = await server.createMember();
  const { id } = await createPost(member, '', 2);
  const page = await openApp({ member, path: `post/${id}` });
  await getButton(page, 'Photo 1 of 2').click();
  await getButton(page, 'Close').waitFor();

  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(40, 420, { steps: 8 });
  await page.mouse.up();
  await page.getByText('Photo 2 of 2').waitFor();
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo 2 of 2' });

  await expect(async () => {
    await page.mouse.dblclick(195, 420, { delay: 30 });
    await expect
      .poll(async () => (await photo.boundingBox()).width, { timeout: 2000 })
      .toBeGreaterThan(900);
  }).toPass();
});
