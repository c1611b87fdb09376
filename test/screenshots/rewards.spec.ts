import { rewardRoutes, WHEEL_SEGMENTS } from '@diwan/contract';

import { getButton, getSheetButton } from '../support/browser';
import { createMemberWithRewards, queueRandomValues } from '../support/rewards';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('rewards', async ({ server, getSeededMember, openApp, t, capture }) => {
  const page = await openApp({ member: await getSeededMember('rojin'), path: 'rewards' });
  const pressButton = (key: string) => getButton(page, t(key)).click();
  await getButton(page, t('rewards.wheel.spin')).waitFor();
  await capture(page, 'rewards-1');

  queueRandomValues(server, [WHEEL_SEGMENTS.indexOf(100)]);
  await pressButton('rewards.wheel.spin');
  await getButton(page, t('common.done')).waitFor();
  await capture(page, 'rewards-2-points');
  await pressButton('common.done');
  await capture(page, 'rewards-3-spun');

  for (const [name, randomValues] of Object.entries({
    epic: [99, 2],
    rare: [80, 4],
    duplicate: [0, 0],
  })) {
    queueRandomValues(server, randomValues);
    await getButton(page, new RegExp(t('rewards.box.open', { price: '.+' }))).click();
    await getButton(page, t('common.done')).waitFor();
    await capture(page, `rewards-4-box-${name}`);
    await pressButton('common.done');
  }

  await pressButton('rewards.inventory.seeAll');
  await capture(page, 'rewards-5-frames');
  await page.getByRole('tab', { name: t('rewards.inventory.tabs.effect') }).click();
  await capture(page, 'rewards-6-effects');
  await pressButton('common.back');

  await pressButton('rewards.history.title');
  await page.getByText(t('rewards.history.reasons.duplicate'), { exact: true }).first().waitFor();
  await capture(page, 'rewards-7-history');
});

defineScreenshots('rewards of a new member', async ({ server, openApp, t, capture }) => {
  const member = await server.createMember({ theme: 7 });
  const page = await openApp({ member, path: 'rewards' });
  await getButton(page, t('rewards.wheel.spin')).waitFor();
  await capture(page, 'rewards-8-new');

  await getButton(page, t('rewards.inventory.seeAll')).click();
  await capture(page, 'rewards-8-new-inventory');
  await getButton(page, t('common.back')).click();

  await getButton(page, t('rewards.history.title')).click();
  await page.getByText(t('rewards.history.emptyTitle')).waitFor();
  await capture(page, 'rewards-8-new-history');

  const failingPage = await openApp({
    member,
    path: 'rewards',
    preparePage: newPage =>
      newPage.route(`**${rewardRoutes.getRewards.path}`, route => route.abort()),
  });
  await getButton(failingPage, t('common.retry')).waitFor();
  await capture(failingPage, 'rewards-9-error');
});

defineScreenshots('extras', async ({ server, openApp, t, capture }) => {
  const member = await createMemberWithRewards(server, { itemIds: ['sun'] });
  const page = await openApp({ member, path: 'rewards' });
  const getBuyButton = (key: string) => getButton(page, new RegExp(`(?=.*${t(key)})(?=.*€)`));
  await getButton(page, t('shop.title')).click();
  await getButton(page, t('shop.restore')).waitFor();
  await capture(page, 'shop-1');

  for (const [notice, button] of Object.entries({
    purchased: getBuyButton('shop.removeAds.title'),
    pending: getBuyButton('items.coins'),
    cancelled: getBuyButton('items.eagle'),
    failed: getBuyButton('items.roses'),
    restored: getButton(page, t('shop.restore')),
  })) {
    await button.click();
    await page.getByText(t(`shop.notices.${notice}.title`)).waitFor();
    await capture(page, `shop-2-${notice}`);
    await getSheetButton(page, t('common.done')).click();
  }
});
