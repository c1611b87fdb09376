import { getButton, openTab } from '../support/browser';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('sign-in', async ({ server, openApp, t, capture }) => {
  const page = await openApp();
  await getButton(page, t('auth.continueWithEmail')).waitFor();
  await capture(page, 'auth-1-welcome');

  await getButton(page, t('auth.continueWithEmail')).click();
  await page.getByLabel(t('auth.email'), { exact: true }).fill('berivan@example.com');
  await capture(page, 'auth-2-email');

  await getButton(page, t('auth.sendCode')).click();
  await page.getByLabel(t('auth.code')).waitFor();
  await page
    .getByLabel(t('auth.code'))
    .fill(server.getLastSignInCode() === '000000' ? '000001' : '000000');
  await page.getByRole('alert').waitFor();
  await capture(page, 'auth-3-wrong-code');

  await page.getByLabel(t('auth.code')).fill(server.getLastSignInCode());
  await page.getByLabel(t('auth.displayName')).fill('Bêrîvan');
  await page.getByLabel(t('auth.handle'), { exact: true }).fill('berivan');
  await page.getByRole('radio', { name: t('common.regions.bakur') }).click();
  await page.getByText(t('auth.handleAvailable')).waitFor();
  await capture(page, 'auth-4-profile-setup');

  await getButton(page, t('auth.finishSetup')).click();
  await openTab(page, t('common.tabs.RoomsTab'));
});
