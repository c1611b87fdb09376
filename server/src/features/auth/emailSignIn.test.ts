import { expect, test } from 'vitest';

import {
  authEvents,
  authRoutes,
  SIGN_IN_CODE_MAX_ATTEMPTS,
  SIGN_IN_CODE_TTL_MS,
  userRoutes,
} from '@diwan/contract';

import { useIsolatedTestServer } from '../../../../test/support/useTestServer';

const EMAIL = 'rojin@example.com';
const INVALID_CODE = { status: 401, code: 'INVALID_CODE' };
const server = useIsolatedTestServer();

async function requestCode(email = EMAIL, language = 'en') {
  await server.anonymous.call(authRoutes.startEmailSignIn, { body: { email, language } });
  return server.getLastSignInCode();
}

function verifyCode(code, email = EMAIL) {
  return server.anonymous.call(authRoutes.verifyEmailSignIn, { body: { email, code } });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('the mailed code opens a new account without a profile', async () => {
  const { account } = await verifyCode(await requestCode());

  expect(account).toMatchObject({
    email: EMAIL,
    profile: null,
    dmPolicy: 'everyone',
    profileVisibility: 'everyone',
  });
});

test('an address in another case opens the same account', async () => {
  const member = await server.createMember({ handle: 'rojin' });

  const { account } = await verifyCode(await requestCode(' ROJİN@Example.com'));

  expect(account.id).toBe(member.id);
});

test('rejects a wrong code', async () => {
  await expect(verifyCode(getWrongCode(await requestCode()))).rejects.toMatchObject(INVALID_CODE);
});

test('rejects a code after 10 minutes', async () => {
  const code = await requestCode();
  server.clock.advance(SIGN_IN_CODE_TTL_MS);

  await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE);
});

test('concurrent requests use a code once', async () => {
  const code = await requestCode();

  const results = await Promise.allSettled([verifyCode(code), verifyCode(code), verifyCode(code)]);

  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
});

test('rejects the correct code after five wrong attempts', async () => {
  const code = await requestCode();
  await Promise.allSettled(
    Array.from({ length: SIGN_IN_CODE_MAX_ATTEMPTS }, () => verifyCode(getWrongCode(code))),
  );

  await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE);
});

test('limits the codes sent to one address', async () => {
  await Promise.all(Array.from({ length: 6 }, () => requestCode()));

  await expect(requestCode()).rejects.toMatchObject({ status: 429 });
});

test('replies the same whether or not the account exists', async () => {
  await server.createMember({ handle: 'rojin' });
  const getReply = async email => {
    const response = await server.anonymous.request(authRoutes.startEmailSignIn, {
      body: { email, language: 'en' },
    });
    return [response.status, await response.text()];
  };

  expect(await getReply(EMAIL)).toEqual(await getReply('unknown@example.com'));
});

test('writes the mail in the requested language', async () => {
  await requestCode(EMAIL, 'ku');

  expect(server.sentMails[0].subject).toBe('Koda te');
});

test('stores neither the address nor the code of a pending sign-in', async () => {
  const code = await requestCode();

  const rows = await server.db.selectFrom('signInCodes').selectAll().execute();

  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|rojin`));
});

test('logs no address or token', async () => {
  const { token } = await verifyCode(await requestCode());

  expect(server.logLines.join()).not.toMatch(new RegExp(`${token}|rojin`));
});

test('signing out revokes the token', async () => {
  const member = await server.createMember();

  await member.call(authRoutes.signOut);

  await expect(member.call(userRoutes.getAccount)).rejects.toMatchObject({ status: 401 });
});

test('signing out closes the socket of that session', async () => {
  const member = await server.createMember();
  const connection = await member.connect();

  await member.call(authRoutes.signOut);

  await connection.waitForEvent(authEvents.sessionRevoked);
  await expect.poll(() => connection.socket.connected).toBe(false);
});
