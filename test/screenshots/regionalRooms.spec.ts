import type { Page, Route } from '@playwright/test';

import { getButton } from '../support/browser';
import { defineScreenshots } from '../support/screenshots';

function openRegion(page: Page, name: string) {
  return getButton(page, new RegExp(name)).click();
}

defineScreenshots('regional room', async ({ server, openApp, t, capture, getSeededMember }) => {
  const page = await openApp({ member: await getSeededMember('rojin') });
  await openRegion(page, t('common.regions.bakur'));
  await page.getByText('Îşev saet di nehan de').waitFor();
  await capture(page, 'regional-1-chat');

  await page.getByLabel(t('regionalRooms.placeholder')).fill('Ez ê bêm 🌹');
  await getButton(page, t('common.send')).click();
  await page.getByText('Ez ê bêm 🌹').waitFor();
  await capture(page, 'regional-2-slow-mode');

  await server.stopApp();
  await page.getByText(t('common.reconnecting')).last().waitFor();
  await capture(page, 'regional-3-reconnecting');

  await getButton(page, new RegExp(t('regionalRooms.messageOptions', { name: '.?Zozan.?' })))
    .last()
    .click();
  await getButton(page, t('common.copy')).waitFor();
  await capture(page, 'regional-4-menu');
});

defineScreenshots('regional room without lines', async ({ server, openApp, t, capture }) => {
  const heldRoutes: Route[] = [];
  const page = await openApp({
    member: await server.createMember({ status: 'suspended' }),
    preparePage: newPage => newPage.route('**/messages', route => void heldRoutes.push(route)),
  });
  await getButton(page, t('safety.suspension.acknowledge')).click();
  await openRegion(page, t('common.regions.basur'));
  await page.getByText(t('common.errors.SUSPENDED')).last().waitFor();
  await capture(page, 'regional-5-loading-suspended');

  await page.route('**/messages', route => route.abort());
  await Promise.all(heldRoutes.map(route => route.abort()));
  await getButton(page, t('common.retry')).waitFor();
  await capture(page, 'regional-6-error');

  const emptyPage = await openApp({ member: await server.createMember() });
  await openRegion(emptyPage, t('common.regions.rojava'));
  await emptyPage.getByText(t('regionalRooms.emptyTitle')).waitFor();
  await capture(emptyPage, 'regional-7-empty');
});
