import { expect, getButton, getSheetButton, test } from '../support/browser';
import { addVirtualAuthenticator } from '../support/virtualAuthenticator';

async function openWithPasskey(server, openApp) {
  const member = await server.createMember();
  const page = await openApp({
    member,
    path: 'settings/passkeys',
    preparePage: addVirtualAuthenticator,
  });
  await getButton(page, 'Create a passkey').click();
  await page.getByText('Your passkeys').waitFor();
  return { member, page };
}

async function returnToWelcome(page, previewUrl) {
  await page.evaluate(() => sessionStorage.removeItem('secure.session.v1'));
  await page.goto(previewUrl);
}

test('a member creates a passkey and signs in with it', async ({ server, openApp, previewUrl }) => {
  const { member, page } = await openWithPasskey(server, openApp);
  await returnToWelcome(page, previewUrl);

  await getButton(page, 'Use a passkey').click();

  await expect(page.getByRole('tab', { name: 'Rooms' })).toBeVisible();
  expect(await server.db.selectFrom('sessions').select('userId').execute()).toEqual([
    { userId: member.id },
    { userId: member.id },
  ]);
});

test('a second passkey on the same device is refused with the reason', async ({
  server,
  openApp,
}) => {
  const { page } = await openWithPasskey(server, openApp);

  await getButton(page, 'Create a passkey').click();

  await expect(page.getByText('This phone already has a passkey for your account.')).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ server, openApp, previewUrl }) => {
  const { page } = await openWithPasskey(server, openApp);
  await getButton(page, /^Remove /).click();
  await getSheetButton(page, 'Remove').click();
  await page.getByText('Sign in without a code').waitFor();
  await returnToWelcome(page, previewUrl);

  await getButton(page, 'Use a passkey').click();

  await expect(page.getByText('This passkey was not accepted.')).toBeVisible();
});

test('an email sign-in offers a passkey', async ({ server, openApp }) => {
  await server.createMember();
  const { email } = await server.db
    .selectFrom('privateProfiles')
    .select('email')
    .executeTakeFirstOrThrow();
  const page = await openApp({ preparePage: addVirtualAuthenticator });
  await getButton(page, 'Continue with email').click();
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(server.getLastSignInCode());

  await getSheetButton(page, 'Create a passkey').click();

  await expect(page.getByText('Your passkey is ready.')).toBeVisible();
});
