import { expect, getButton, getSheetButton, test } from '../support/browser';
import { createImage } from '../support/photos';

async function requestCode(page, email = 'berivan@example.com') {
  await getButton(page, 'Continue with email').click();
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Send code').click();
}

async function signIn(page, server, email?) {
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(server.getLastSignInCode());
}

test('a new member signs up with an avatar and reaches the tabs', async ({ server, openApp }) => {
  const page = await openApp();
  await signIn(page, server);

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'me.png',
    mimeType: 'image/png',
    buffer: await createImage(3000, 2000).png().toBuffer(),
  });
  await getButton(page, 'Remove photo').waitFor();
  await page.getByLabel('Display name').fill('Bêrîvan');
  await getButton(page, 'Use @berivan').click();
  await page.getByRole('radio', { name: 'Bakur' }).click();
  await getButton(page, 'Enter Dîwan').click();

  await expect(page.getByRole('tab', { name: 'Rooms' })).toBeVisible();
  expect(await server.db.selectFrom('users').selectAll().execute()).toMatchObject([
    { handle: 'berivan', region: 'bakur', avatarMediaId: expect.any(String) },
  ]);
});

test('a wrong code shows an inline error', async ({ server, openApp }) => {
  const page = await openApp();
  await requestCode(page);
  await page.getByLabel('Six-digit code').waitFor();

  await page
    .getByLabel('Six-digit code')
    .fill(server.getLastSignInCode() === '000000' ? '000001' : '000000');

  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
});

test('an unreachable server offers a retry that then succeeds', async ({ server, openApp }) => {
  const page = await openApp();
  await server.stopApp();
  await requestCode(page);
  await getButton(page, 'Try again').waitFor();

  await server.startApp();
  await getButton(page, 'Try again').click();

  await expect(page.getByLabel('Six-digit code')).toBeVisible();
});

test('a handle that is taken is reported while typing', async ({ server, openApp }) => {
  await server.createMember({ handle: 'rojin' });
  const page = await openApp();
  await signIn(page, server);

  await page.getByLabel('Handle').fill('@Rojin');

  await expect(page.getByText('Someone already has this handle.')).toBeVisible();
});

test('a deep link opens its screen after sign-in', async ({ server, openApp }) => {
  await server.createMember({ handle: 'rojin' });
  const page = await openApp({ path: 'settings' });

  await signIn(page, server, 'rojin@example.com');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('choosing Sorani mirrors the layout', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('radio', { name: 'سۆرانی' }).click();

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(getButton(page, 'بەردەوامبوون بە ئیمەیڵ')).toBeVisible();
});

test('signing out revokes the session', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember(), path: 'settings' });

  await getButton(page, 'Sign out').click();
  await getSheetButton(page, /Sign out/).click();

  await expect(getButton(page, 'Continue with email')).toBeVisible();
  await expect.poll(() => server.db.selectFrom('sessions').select('id').execute()).toEqual([]);
});
