import { getButton, getSheetButton } from '../support/browser';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('settings', async ({ server, openApp, t, capture }) => {
  const member = await server.createMember();
  await server.signIn(member.id);
  const page = await openApp({ member, path: 'settings' });
  await getButton(page, t('settings.theme')).waitFor();
  await capture(page, 'settings-1');

  for (const [key, name] of [
    ['settings.theme', 'theme'],
    ['settings.language', 'language'],
    ['settings.devices.title', 'devices'],
    ['settings.rules.title', 'rules'],
    ['settings.privacyNotice.title', 'privacy-notice'],
  ]) {
    await getButton(page, t(key)).click();
    if (name === 'devices') await page.getByText(t('settings.devices.others')).waitFor();
    await capture(page, `settings-2-${name}`);
    await getButton(page, t('common.back')).click();
  }

  await getButton(page, t('settings.dmPolicy.title')).click();
  await capture(page, 'settings-3-who-can-message');
  await page.getByRole('radio', { name: t('settings.dmPolicy.followed') }).click();

  await getButton(page, t('settings.signOut')).click();
  await capture(page, 'settings-4-sign-out');
  await getSheetButton(page, t('common.cancel')).click();

  await getButton(page, t('settings.deletion.title')).click();
  await capture(page, 'settings-5-delete-account');
  await getButton(page, t('settings.deletion.start')).click();
  await capture(page, 'settings-6-delete-confirmation');
});
