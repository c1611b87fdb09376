import { expect, test } from 'vitest';

import { userEvents, userRoutes } from '@diwan/contract';

import { ApiClient } from '../../../../dev/server/ApiClient';
import { useIsolatedTestServer } from '../../../../test/support/useTestServer';
import { createSession } from '../auth';
import { findOrCreateAccountId } from './service';

const PROFILE = {
  displayName: 'Rojîn',
  handle: 'rojin',
  region: 'bakur',
  language: 'ku',
  theme: 0,
  publicKey: Buffer.alloc(32, 1).toString('base64'),
};
const server = useIsolatedTestServer();

async function createAccountWithoutProfile() {
  const userId = await findOrCreateAccountId(server.context, 'new@example.com');
  const { token } = await createSession(server.context, userId, '');
  return new ApiClient(server.url, token);
}

test('profile setup stores the normalized name and handle', async () => {
  const client = await createAccountWithoutProfile();

  const { profile } = await client.call(userRoutes.createProfile, {
    body: { ...PROFILE, displayName: ' Roji\u0302n ', handle: '@ROJIN ' },
  });

  expect(profile).toMatchObject({ displayName: 'Rojîn', handle: 'rojin' });
});

test('a retried profile setup returns the first profile', async () => {
  const client = await createAccountWithoutProfile();
  const account = await client.call(userRoutes.createProfile, { body: PROFILE });

  expect(await client.call(userRoutes.createProfile, { body: PROFILE })).toEqual(account);
});

test('refuses a handle that another member has', async () => {
  await server.createMember({ handle: 'rojin' });
  const client = await createAccountWithoutProfile();

  await expect(client.call(userRoutes.createProfile, { body: PROFILE })).rejects.toMatchObject({
    status: 409,
    code: 'HANDLE_TAKEN',
  });
});

test.each([
  ['azad', false],
  ['rojin', true],
  ['unused', true],
])('reports to @rojin the availability of @%s', async (handle, isAvailable) => {
  await server.createMember({ handle: 'azad' });
  const member = await server.createMember({ handle: 'rojin' });

  expect(await member.call(userRoutes.checkHandle, { params: { handle } })).toEqual({
    isAvailable,
  });
});

test('an account without a profile cannot open a socket', async () => {
  const client = await createAccountWithoutProfile();

  await expect(client.connect()).rejects.toMatchObject({ code: 'PROFILE_REQUIRED' });
});

test('a settings change reaches the other devices of the member', async () => {
  const member = await server.createMember();
  const otherDevice = await (await server.signIn(member.id)).connect();

  await member.call(userRoutes.updateSettings, { body: { dmPolicy: 'nobody' } });

  expect(await otherDevice.waitForEvent(userEvents.accountUpdated)).toMatchObject({
    dmPolicy: 'nobody',
  });
});
