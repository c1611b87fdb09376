import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { DAILY_GAME_POINTS_CAP, PAGE_SIZE, rewardRoutes } from '@diwan/contract';

import { createMemberWithRewards } from '../../../../test/support/rewards';
import { useTestServer } from '../../../../test/support/useTestServer';
import { addPointEntry, awardGamePoints } from './points';

const DAY_MS = 86_400_000;
const server = useTestServer();

function awardPoints(userId: string, points: number, resourceId: string = randomUUID()) {
  return server.db
    .transaction()
    .execute(transaction =>
      awardGamePoints(server.context, transaction, { userId, game: 'snake', points, resourceId }),
    );
}

test('a game adds its points to the balance', async () => {
  const member = await server.createMember();

  await awardPoints(member.id, 30);

  expect(await member.call(rewardRoutes.getRewards)).toMatchObject({
    points: 30,
    gamePointsToday: 30,
  });
});

test('a game that crosses the daily cap grants the remainder', async () => {
  const member = await server.createMember();
  await awardPoints(member.id, DAILY_GAME_POINTS_CAP - 10);

  expect(await awardPoints(member.id, 30)).toBe(10);
});

test('wheel points do not count towards the daily cap', async () => {
  const member = await createMemberWithRewards(server, { points: DAILY_GAME_POINTS_CAP });

  expect(await awardPoints(member.id, 30)).toBe(30);
});

test('the cap resets on the next UTC day', async () => {
  const member = await server.createMember();
  await awardPoints(member.id, DAILY_GAME_POINTS_CAP);

  server.clock.advance(DAY_MS);

  expect(await awardPoints(member.id, 30)).toBe(30);
});

test('fifty concurrent awards stop at the daily cap', async () => {
  const member = await server.createMember();

  await Promise.all(Array.from({ length: 50 }, () => awardPoints(member.id, 15)));

  expect((await member.call(rewardRoutes.getRewards)).points).toBe(DAILY_GAME_POINTS_CAP);
});

test('a repeated award of one match is granted once', async () => {
  const member = await server.createMember();

  const amounts = await Promise.all([1, 2].map(() => awardPoints(member.id, 30, 'match')));

  expect(amounts).toEqual([30, 30]);
  expect((await member.call(rewardRoutes.getRewards)).points).toBe(30);
});

test('a match that ended above the cap grants nothing on a later day', async () => {
  const member = await server.createMember();
  await awardPoints(member.id, DAILY_GAME_POINTS_CAP);
  await awardPoints(member.id, 30, 'match');

  server.clock.advance(DAY_MS);

  expect(await awardPoints(member.id, 30, 'match')).toBe(0);
});

test('a suspended member is awarded nothing', async () => {
  const member = await server.createMember({ status: 'suspended' });

  expect(await awardPoints(member.id, 30)).toBe(0);
});

test('an erased account is awarded nothing', async () => {
  expect(await awardPoints(randomUUID(), 30)).toBe(0);
});

test('the database rejects an entry that overdraws the balance', async () => {
  const { id: userId } = await createMemberWithRewards(server, { points: 99 });
  const entry = { userId, amount: -100, reason: 'box', resourceId: 'box' } as const;

  await expect(addPointEntry(server.context, server.db, entry)).rejects.toThrow('points_check');
});

test.each([
  ['an update', () => server.db.updateTable('pointEntries').set({ amount: 1 }).execute()],
  ['a delete', () => server.db.deleteFrom('pointEntries').execute()],
])('the ledger rejects %s', async (_name, changeLedger) => {
  await createMemberWithRewards(server, { points: 10 });

  await expect(changeLedger()).rejects.toThrow('append-only');
});

test('erasing an account removes its ledger, inventory and draws', async () => {
  const member = await createMemberWithRewards(server, { points: 100 });
  await member.call(rewardRoutes.openBox, { body: { idempotencyKey: randomUUID() } });

  await server.db.deleteFrom('privateProfiles').where('userId', '=', member.id).execute();

  for (const table of ['pointEntries', 'inventoryEntries', 'rewardDraws'] as const) {
    const query = server.db.selectFrom(table).selectAll().where('userId', '=', member.id);
    expect(await query.execute()).toEqual([]);
  }
});

test("the history pages through the member's own entries, newest first", async () => {
  const [member, otherMember] = [await server.createMember(), await server.createMember()];
  await awardPoints(otherMember.id, 7);
  await awardPoints(member.id, 2);
  for (let count = 0; count < PAGE_SIZE; count++) await awardPoints(member.id, 1);

  const firstPage = await member.call(rewardRoutes.listPointEntries, { query: {} });
  const lastPage = await member.call(rewardRoutes.listPointEntries, {
    query: { cursor: firstPage.nextCursor! },
  });

  expect(firstPage.items.map(entry => entry.amount)).toEqual(Array(PAGE_SIZE).fill(1));
  expect(lastPage).toMatchObject({ items: [{ amount: 2, reason: 'snake' }], nextCursor: null });
});
