import { getButton } from '../support/browser';
import { defineScreenshots } from '../support/screenshots';
import { addVirtualAuthenticator } from '../support/virtualAuthenticator';

defineScreenshots('passkeys', async ({ server, openApp, t, capture }) => {
  const page = await openApp({
    member: await server.createMember(),
    path: 'settings/passkeys',
    preparePage: addVirtualAuthenticator,
  });
  await page.getByText(t('passkeys.offerTitle')).waitFor();
  await capture(page, 'passkeys-1-empty');

  await getButton(page, t('passkeys.create')).click();
  await page.getByText(t('passkeys.listTitle'), { exact: true }).waitFor();
  await page.reload();
  const removeButton = getButton(page, new RegExp(t('passkeys.removeNamed', { name: '.+' })));
  await removeButton.waitFor();
  await capture(page, 'passkeys-2-list');

  await removeButton.click();
  await page.getByText(t('passkeys.removeTitle')).waitFor();
  await capture(page, 'passkeys-3-remove');
});
