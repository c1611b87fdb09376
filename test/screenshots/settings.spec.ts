import { getButton } from '../support/browser';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('settings', async ({ server, openApp, t, capture }) => {
  const page = await openApp({ member: await server.createMember(), path: 'settings' });
  await getButton(page, t('settings.theme')).waitFor();
  await capture(page, 'settings-1');

  for (const [key, name] of [
    ['settings.theme', 'theme'],
    ['settings.language', 'language'],
    ['settings.rules.title', 'rules'],
  ]) {
    await getButton(page, t(key)).click();
    await capture(page, `settings-2-${name}`);
    await getButton(page, t('common.back')).click();
  }

  await getButton(page, t('settings.signOut')).click();
  await capture(page, 'settings-3-sign-out');
});
