import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import {
  authEvents,
  authRoutes,
  chatRoutes,
  DELETED_ADDRESS_RETENTION_MS,
  postRoutes,
  userRoutes,
} from '@diwan/contract';

import { purgeDeletedAddresses } from '../../server/src/features/auth/deletedAddresses';
import { createChatPair } from '../support/chats';
import { getProfile } from '../support/people';
import { requestMedia } from '../support/photos';
import { createAuthorWithFollower, createPost } from '../support/posts';
import { deleteAccount, runErasure } from '../support/safety';
import { useIsolatedTestServer } from '../support/useTestServer';
import {
  countRowsContaining,
  createFilledAccount,
  listFilesContaining,
  listMediaIds,
  listTables,
} from './deletionSupport/fixture';

/** Tables that hold nothing of an account until it is deleted, or nothing of any account. */
const UNFILLED_TABLE_PATTERN =
  /^(pending_erasures|deleted_addresses|snake_player_counts|graphile_worker\..+)$/;

const server = useIsolatedTestServer();

async function signIn(member, code?: string) {
  const email = `${member.profile.handle}@example.com`;
  await server.anonymous.call(authRoutes.startEmailSignIn, { body: { email, language: 'en' } });
  return server.anonymous.call(authRoutes.verifyEmailSignIn, {
    body: { email, code: code ?? server.getLastSignInCode() },
  });
}

async function eraseAccount(member, options?) {
  await deleteAccount(member, options);
  await runErasure(server);
}

/** Ends the job's database connection while it waits inside its last transaction. */
async function interruptErasure(member) {
  vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await server.db.transaction().execute(async transaction => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', member.id)
      .forKeyShare()
      .execute();
    const erasure = runErasure(server);
    const terminateWaitingJob = sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE 'delete from "private_profiles"%'
    `;
    await expect
      .poll(async () => (await terminateWaitingJob.execute(server.db)).rows)
      .not.toEqual([]);
    await erasure;
  });
}

test('the fixture fills every table', async () => {
  const { member } = await createFilledAccount(server);
  const [ownCounts, totalCounts] = [
    await countRowsContaining(server, member.id),
    await countRowsContaining(server, ''),
  ];

  const unfilledNames = (await listTables(server))
    .filter(({ name, referencesAccounts }) => !(referencesAccounts ? ownCounts : totalCounts)[name])
    .map(({ name }) => name);

  expect(unfilledNames.filter(name => !UNFILLED_TABLE_PATTERN.test(name))).toEqual([]);
});

test.each([true, false])(
  'no table keeps the id or the address, with erasesMessages %s',
  async erasesMessages => {
    const { member, email } = await createFilledAccount(server);

    await eraseAccount(member, { erasesMessages });

    expect([
      await countRowsContaining(server, member.id),
      await countRowsContaining(server, email),
    ]).toEqual([{}, {}]);
  },
);

test('no file of the account remains', async () => {
  const { member, email } = await createFilledAccount(server);
  const traces = [member.id, email, ...(await listMediaIds(server, member))];
  expect(await listFilesContaining(server, traces)).not.toEqual([]);

  await eraseAccount(member, { erasesMessages: true });

  await expect.poll(() => listFilesContaining(server, traces)).toEqual([]);
});

test("another member's rows and files are intact", async () => {
  const { member } = await createFilledAccount(server);
  const { member: bystander } = await createFilledAccount(server);
  const readData = async () => [
    await countRowsContaining(server, bystander.id),
    await listFilesContaining(server, await listMediaIds(server, bystander)),
  ];
  const expectedData = await readData();

  await deleteAccount(member, { erasesMessages: true });
  await runErasure(server);

  expect(await readData()).toEqual(expectedData);
});

test("a friend's counts are corrected", async () => {
  const { member, friend } = await createFilledAccount(server);

  await eraseAccount(member);

  const { items } = await friend.call(postRoutes.listFeed, { query: {} });
  expect(items).toMatchObject([{ author: { id: friend.id }, likeCount: 0, commentCount: 0 }]);
  expect((await getProfile(friend, friend)).details).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
});

test('an interrupted erasure completes on the next run', async () => {
  const { member } = await createFilledAccount(server);
  const mediaIds = await listMediaIds(server, member);
  await deleteAccount(member, { erasesMessages: true });
  await interruptErasure(member);
  expect(await countRowsContaining(server, member.id)).toHaveProperty('pending_erasures');

  await runErasure(server);

  expect(await countRowsContaining(server, member.id)).toEqual({});
  await expect.poll(() => listFilesContaining(server, mediaIds)).toEqual([]);
});

test('the address and the passkeys are gone before the erasure', async () => {
  const { member, email } = await createFilledAccount(server);

  await deleteAccount(member);

  expect(await countRowsContaining(server, email)).toEqual({});
  expect(await countRowsContaining(server, member.id)).not.toHaveProperty('passkeys');
});

test('posts are hidden before the erasure', async () => {
  const { author, follower } = await createAuthorWithFollower(server);
  await createPost(author);

  await deleteAccount(author);

  expect((await follower.call(postRoutes.listFeed, { query: {} })).items).toEqual([]);
});

test('every device is signed out before the erasure', async () => {
  const member = await server.createMember();
  const tablet = await server.signIn(member.id);
  const socket = await tablet.connect();

  await deleteAccount(member);

  expect(await socket.waitForEvent(authEvents.sessionRevoked)).toEqual({
    reason: 'accountDeleted',
  });
  expect((await tablet.request(userRoutes.getAccount)).status).toBe(401);
});

test('sent messages and their files stay readable to the recipient', async () => {
  const [sender, recipient] = await createChatPair(server);
  await sender.sendText(recipient, 'Xatirê te');
  const { mediaUrl } = await sender.sendPhoto(recipient);

  await eraseAccount(sender.api);

  expect(await recipient.readContents(sender)).toMatchObject([
    { text: 'Xatirê te' },
    { kind: 'photo' },
  ]);
  expect((await requestMedia(recipient.api, mediaUrl.split('/').at(-1))).status).toBe(200);
});

test('erasesMessages deletes sent messages and keeps the replies', async () => {
  const [sender, recipient] = await createChatPair(server);
  await sender.sendText(recipient, 'Xatirê te');
  await recipient.sendText(sender, 'Oxir be');

  await eraseAccount(sender.api, { erasesMessages: true });

  const params = { conversationId: recipient.getConversationId(sender) };
  const { items } = await recipient.api.call(chatRoutes.listMessages, { params, query: {} });
  expect(items.filter(message => message.ciphertext !== null)).toMatchObject([{ isOwn: true }]);
});

test('a correct code for a deleted address is refused', async () => {
  const member = await server.createMember();
  await eraseAccount(member);

  await expect(signIn(member)).rejects.toMatchObject({ code: 'ACCOUNT_DELETED' });
});

test('a wrong code does not reveal that the address was deleted', async () => {
  const member = await server.createMember();
  await eraseAccount(member);
  server.context.random = { getInt: () => 1 };

  await expect(signIn(member, '999999')).rejects.toMatchObject({ code: 'INVALID_CODE' });
});

test('the address opens a new account after 30 days', async () => {
  const member = await server.createMember();
  await eraseAccount(member);

  server.clock.advance(DELETED_ADDRESS_RETENTION_MS);

  expect((await signIn(member)).account).toMatchObject({
    id: expect.not.stringMatching(member.id),
    profile: null,
  });
});

test('the hash of the address is purged after 30 days', async () => {
  await eraseAccount(await server.createMember());
  server.clock.advance(DELETED_ADDRESS_RETENTION_MS);

  await purgeDeletedAddresses(server.context);

  expect(await server.db.selectFrom('deletedAddresses').selectAll().execute()).toEqual([]);
});
