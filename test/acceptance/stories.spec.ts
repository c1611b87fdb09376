import { storyRoutes } from '@diwan/contract';

import { expect, getButton, test } from '../support/browser';
import { choosePhotos, openFeed } from '../support/feed';
import { followMember } from '../support/people';
import { createImage } from '../support/photos';
import { createAuthorWithFollower, createTextStory } from '../support/posts';

const listStories = async member =>
  (await member.call(storyRoutes.list, { query: {} })).items.flatMap(group => group.stories);

/** Opens Azad's stories with the timer stopped, so that only the test moves them. */
async function openPausedViewer(openApp, member) {
  const page = await openFeed(openApp, member);
  await getButton(page, /New story by .?Azad/).click();
  await getButton(page, 'Pause').click();
  return page;
}

for (const [name, composeStory, expected] of [
  [
    'text on a colour',
    async page => {
      await page.getByLabel('Write something').fill('Rojbaş');
      await page.getByRole('radio', { name: 'Colour 4' }).click();
    },
    { text: 'Rojbaş', colorIndex: 3 },
  ],
  [
    'a library photo',
    async page => choosePhotos(page, 'Choose a photo', [await createImage().jpeg().toBuffer()]),
    { photo: { width: 800 } },
  ],
  [
    'a camera photo',
    async page => {
      await getButton(page, 'Take a photo').click();
      await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
      await getButton(page, 'Shutter').click();
    },
    { photo: { width: expect.any(Number) } },
  ],
] as const) {
  test(`a member shares ${name} as a story`, async ({ server, openApp }) => {
    const member = await server.createMember();
    const page = await openFeed(openApp, member);

    await getButton(page, 'Add a story').click();
    await composeStory(page);
    await getButton(page, 'Share story').click();

    await expect(getButton(page, 'Your story')).toBeVisible();
    expect(await listStories(member)).toMatchObject([expected]);
  });
}

test('tapping through every story closes the viewer and marks the ring seen', async ({
  server,
  openApp,
}) => {
  const { author, follower } = await createAuthorWithFollower(server);
  for (const text of ['Yek', 'Didu']) await createTextStory(author, text);
  const page = await openPausedViewer(openApp, follower);

  await getButton(page, 'Next story').click();
  await page.getByText('Didu').waitFor();
  await getButton(page, 'Next story').click();

  await expect(getButton(page, /^Story by .?Azad/)).toBeVisible();
});

test("a swipe skips to the next author's stories", async ({ server, openApp }) => {
  const { author, follower } = await createAuthorWithFollower(server);
  const otherAuthor = await server.createMember();
  await followMember(follower, otherAuthor);
  await createTextStory(otherAuthor, 'Other author');
  for (const text of ['Yek', 'Didu', 'Sisê']) await createTextStory(author, text);
  const page = await openPausedViewer(openApp, follower);

  await page.mouse.move(350, 420);
  await page.mouse.down();
  await page.mouse.move(160, 420, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('Other author')).toBeVisible();
});

test('a deleted story leaves an open viewer', async ({ server, openApp }) => {
  const { author, follower } = await createAuthorWithFollower(server);
  const { id: storyId } = await createTextStory(author, 'Yek');
  await createTextStory(author, 'Didu');
  const page = await openPausedViewer(openApp, follower);

  await author.call(storyRoutes.delete, { params: { storyId } });

  await expect(page.getByText('Didu')).toBeVisible();
});
