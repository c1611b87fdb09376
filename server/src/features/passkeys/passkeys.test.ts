import { expect, test } from 'vitest';

import {
  appAssociationRoutes,
  MAX_PASSKEYS_PER_ACCOUNT,
  PASSKEY_CHALLENGE_TTL_MS,
  passkeyRoutes,
} from '@diwan/contract';

import { SoftwareAuthenticator } from '../../../../test/support/SoftwareAuthenticator';
import { useTestServer } from '../../../../test/support/useTestServer';

const ORIGIN = 'https://diwan.example';
const FINGERPRINT = Array(32).fill('FB').join(':');
const REJECTION = { status: 400, code: 'PASSKEY_REJECTED' };

const server = useTestServer({
  config: {
    APPLE_APP_ID: 'ABCDE12345.app.diwan',
    ANDROID_PACKAGE_NAME: 'app.diwan',
    ANDROID_CERTIFICATE_FINGERPRINTS: [FINGERPRINT],
  },
});

const finishRegistration = (member, credential) =>
  member.call(passkeyRoutes.finishRegistration, { body: { credential, deviceName: 'Pixel 4a' } });
const startSignIn = () => server.anonymous.call(passkeyRoutes.startSignIn);
const finishSignIn = credential =>
  server.anonymous.call(passkeyRoutes.finishSignIn, { body: { credential, deviceName: '' } });

async function registerPasskey(existingMember?) {
  const member = existingMember ?? (await server.createMember());
  const authenticator = new SoftwareAuthenticator(ORIGIN);
  const options = await member.call(passkeyRoutes.startRegistration);
  return {
    member,
    authenticator,
    passkey: await finishRegistration(member, authenticator.create(options)),
  };
}

test('a registered passkey signs its member in', async () => {
  const { member, authenticator } = await registerPasskey();

  const { account } = await finishSignIn(authenticator.get(await startSignIn()));

  expect(account.id).toBe(member.id);
});

test('accepts the origin of the signed Android app', async () => {
  const { member, authenticator } = await registerPasskey();
  const origin = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;

  const { account } = await finishSignIn(authenticator.get(await startSignIn(), { origin }));

  expect(account.id).toBe(member.id);
});

test('rejects a replayed challenge', async () => {
  const { authenticator } = await registerPasskey();
  const credential = authenticator.get(await startSignIn());
  await finishSignIn(credential);

  await expect(finishSignIn(credential)).rejects.toMatchObject(REJECTION);
});

test('rejects an expired challenge', async () => {
  const { authenticator } = await registerPasskey();
  const credential = authenticator.get(await startSignIn());
  server.clock.advance(PASSKEY_CHALLENGE_TTL_MS);

  await expect(finishSignIn(credential)).rejects.toMatchObject(REJECTION);
});

test.each([
  ['a wrong origin', { origin: 'https://other.example' }],
  ['no user verification', { isUserVerified: false }],
])('rejects a sign-in with %s', async (_name, overrides) => {
  const { authenticator } = await registerPasskey();

  await expect(
    finishSignIn(authenticator.get(await startSignIn(), overrides)),
  ).rejects.toMatchObject(REJECTION);
});

test('rejects a signature by another key', async () => {
  const { authenticator } = await registerPasskey();
  const options = await startSignIn();
  const credential = {
    ...new SoftwareAuthenticator(ORIGIN).get(options),
    id: authenticator.get(options).id,
  };

  await expect(finishSignIn(credential)).rejects.toMatchObject(REJECTION);
});

test('rejects a registration from a wrong origin', async () => {
  const member = await server.createMember();
  const options = await member.call(passkeyRoutes.startRegistration);
  const credential = new SoftwareAuthenticator('https://other.example').create(options);

  await expect(finishRegistration(member, credential)).rejects.toMatchObject(REJECTION);
});

test('rejects a registration with the challenge of another member', async () => {
  const options = await (await server.createMember()).call(passkeyRoutes.startRegistration);
  const credential = new SoftwareAuthenticator(ORIGIN).create(options);

  await expect(finishRegistration(await server.createMember(), credential)).rejects.toMatchObject(
    REJECTION,
  );
});

test('rejects a credential that another account has registered', async () => {
  const { authenticator } = await registerPasskey();
  const member = await server.createMember();
  const credential = authenticator.create(await member.call(passkeyRoutes.startRegistration));

  await expect(finishRegistration(member, credential)).rejects.toMatchObject(REJECTION);
});

test('names the passkey by handle, not by email address', async () => {
  const member = await server.createMember({ handle: 'zozan' });

  const { user } = await member.call(passkeyRoutes.startRegistration);

  expect(user).toMatchObject({ name: 'zozan', displayName: 'zozan' });
});

test('limits the passkeys of an account', async () => {
  const member = await server.createMember();
  for (let index = 0; index < MAX_PASSKEYS_PER_ACCOUNT; index++) await registerPasskey(member);

  await expect(registerPasskey(member)).rejects.toMatchObject({ code: 'PASSKEY_LIMIT_REACHED' });
});

test('a removed passkey no longer signs in', async () => {
  const { member, authenticator, passkey } = await registerPasskey();

  await member.call(passkeyRoutes.remove, { params: { passkeyId: passkey.id } });

  await expect(finishSignIn(authenticator.get(await startSignIn()))).rejects.toMatchObject(
    REJECTION,
  );
});

test('a member cannot remove the passkey of another', async () => {
  const { member, passkey } = await registerPasskey();
  const otherMember = await server.createMember();

  await otherMember.call(passkeyRoutes.remove, { params: { passkeyId: passkey.id } });

  expect(await member.call(passkeyRoutes.list)).toEqual([passkey]);
});

test('account deletion ends its passkeys at once', async () => {
  const { member, authenticator } = await registerPasskey();

  await server.context.domainEvents.emit('accountDeleted', { userId: member.id });

  await expect(finishSignIn(authenticator.get(await startSignIn()))).rejects.toMatchObject(
    REJECTION,
  );
});

test('serves the association file for iOS', async () => {
  expect(await server.anonymous.call(appAssociationRoutes.getAppleAssociation)).toEqual({
    webcredentials: { apps: ['ABCDE12345.app.diwan'] },
  });
});

test('serves the association file for Android', async () => {
  expect(await server.anonymous.call(appAssociationRoutes.getAndroidAssociation)).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'app.diwan',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
