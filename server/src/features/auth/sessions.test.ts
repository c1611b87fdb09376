import { expect, test } from 'vitest';

import { authEvents, authRoutes, userRoutes } from '@diwan/contract';

import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

async function createTwoDevices() {
  const phone = await server.createMember();
  const tablet = await server.signIn(phone.id);
  const sessions = await tablet.call(authRoutes.listSessions);
  return { phone, tablet, params: { sessionId: sessions.find(session => session.isCurrent).id } };
}

const getAccountStatus = async device => (await device.request(userRoutes.getAccount)).status;

test('lists the newest device first and marks the current one', async () => {
  const { phone } = await createTwoDevices();

  expect(await phone.call(authRoutes.listSessions)).toMatchObject([
    { isCurrent: false },
    { isCurrent: true },
  ]);
});

test('a remote sign-out reaches the open socket of that device', async () => {
  const { phone, tablet, params } = await createTwoDevices();
  const socket = await tablet.connect();

  await phone.call(authRoutes.revokeSession, { params });

  expect(await socket.waitForEvent(authEvents.sessionRevoked)).toEqual({ reason: 'revoked' });
});

test("a member cannot sign out another member's device", async () => {
  const { tablet, params } = await createTwoDevices();

  await (await server.createMember()).call(authRoutes.revokeSession, { params });

  expect(await getAccountStatus(tablet)).toBe(200);
});

test('signing out all other devices keeps the current one', async () => {
  const { phone, tablet } = await createTwoDevices();

  await phone.call(authRoutes.revokeOtherSessions);

  expect([await getAccountStatus(phone), await getAccountStatus(tablet)]).toEqual([200, 401]);
});
