import { ITEMS, rewardRoutes, userRoutes, WHEEL_SEGMENTS } from '@diwan/contract';

import { expect, getButton, getSheetButton, openTab, test } from '../support/browser';
import { createMemberWithRewards, queueRandomValues } from '../support/rewards';

const OPEN_BOX = 'Open a box for 100 points';

test('after a spin, the button is disabled and shows the next spin @check-7', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember(), path: 'rewards' });
  queueRandomValues(server, [WHEEL_SEGMENTS.indexOf(50)]);

  await getButton(page, 'Spin').click();
  await expect(page.getByRole('heading', { name: '50 points' })).toBeVisible();
  await getButton(page, 'Done').click();

  const localResetTime = new Date(new Date().setUTCHours(24, 0, 0, 0)).toTimeString().slice(0, 5);
  const nextSpinButton = getButton(page, new RegExp(`^Next spin: \\w+, ${localResetTime}$`));
  await expect(nextSpinButton).toBeDisabled();
  await expect(getButton(page, 'Points: 50')).toBeVisible();
  await page.reload();
  await expect(nextSpinButton).toBeDisabled();
});

test("the wheel stops on the server's segment", async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp({ member, path: 'rewards', reducedMotion: 'no-preference' });
  queueRandomValues(server, [WHEEL_SEGMENTS.indexOf(100)]);

  await getButton(page, 'Spin').click();
  await getButton(page, 'Done').click();

  const wheel = page.getByRole('img', { name: /^A wheel/ });
  await expect(async () => {
    const wheelBox = (await wheel.boundingBox())!;
    const prizeBox = (await wheel.getByText('100').boundingBox())!;
    expect(prizeBox.x + prizeBox.width / 2).toBeCloseTo(wheelBox.x + wheelBox.width / 2, -1);
    expect(prizeBox.y).toBeLessThan(wheelBox.y + wheelBox.height / 4);
  }).toPass();
});

test('a box takes the balance from 150 to 50 and adds one item @check-8', async ({
  server,
  openApp,
}) => {
  const member = await createMemberWithRewards(server, { points: 150 });
  const page = await openApp({ member, path: 'rewards' });
  queueRandomValues(server, [0, 1]);

  await getButton(page, OPEN_BOX).click();
  await expect(page.getByRole('heading', { name: 'Kilim' })).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Points: 50')).toBeVisible();
  await expect(getButton(page, OPEN_BOX)).toBeDisabled();
  await getButton(page, 'See all').click();
  await expect(page.getByText('1 of 14')).toBeVisible();
  await expect(getButton(page, 'Kilim, Common')).toBeVisible();
});

test('a duplicate from a box returns 50 points @check-8', async ({ server, openApp }) => {
  const itemIds = ITEMS.map(item => item.id);
  const member = await createMemberWithRewards(server, { points: 150, itemIds });
  const page = await openApp({ member, path: 'rewards' });

  await getButton(page, OPEN_BOX).click();
  await expect(page.getByText(/you get 50 points instead/)).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Points: 100')).toBeVisible();
});

test('a box whose reply was lost is charged once', async ({ server, openApp }) => {
  const member = await createMemberWithRewards(server, { points: 300 });
  const page = await openApp({ member, path: 'rewards' });
  await page.route(
    `**${rewardRoutes.openBox.path}`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(page, OPEN_BOX).click();
  await expect(page.getByText(/couldn't reach the server/)).toBeVisible();
  await getButton(page, OPEN_BOX).click();
  await getButton(page, 'Done').click();

  expect((await member.call(rewardRoutes.getRewards)).points).toBe(200);
});

test('a member equips and unequips a frame', async ({ server, openApp }) => {
  const member = await createMemberWithRewards(server, { itemIds: ['river'] });
  const page = await openApp({ member, path: 'rewards' });
  const getFrameId = async () =>
    (await member.call(userRoutes.getAccount)).profile?.equippedFrameId;
  await getButton(page, 'River, Common').click();

  await getButton(page, 'Equip').click();
  await expect.poll(getFrameId).toBe('river');

  await getButton(page, 'Unequip').click();
  await expect.poll(getFrameId).toBeNull();
});

test('buying ad removal removes the ad from the Play tab', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember() });
  const ad = page.getByRole('link', { name: /^Ad,/ });
  await openTab(page, 'Play');
  await expect(ad).toBeVisible();

  await getButton(page, 'Lucky Wheel').click();
  await getButton(page, 'Extras').click();
  await getButton(page, 'Buy No ads for €4.99').click();
  await getSheetButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Lucky Wheel')).toBeVisible();
  await expect(ad).toBeHidden();
});
