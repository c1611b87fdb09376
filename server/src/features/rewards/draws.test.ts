import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { getItem, ITEMS, RARITIES, rewardRoutes, WHEEL_SEGMENTS } from '@diwan/contract';

import { createMemberWithRewards, queueRandomValues } from '../../../../test/support/rewards';
import type { TestMember } from '../../../../test/support/TestMember';
import { useTestServer } from '../../../../test/support/useTestServer';
import { drawBoxRarity } from './drawRules';

const ALL_ITEM_IDS = ITEMS.map(item => item.id);
const server = useTestServer();

function spinWheel(member: TestMember, idempotencyKey = randomUUID()) {
  return member.call(rewardRoutes.spinWheel, { body: { idempotencyKey } });
}

function openBox(member: TestMember, idempotencyKey = randomUUID()) {
  return member.call(rewardRoutes.openBox, { body: { idempotencyKey } });
}

async function sendFiftyRequests<Result>(sendRequest: () => Promise<Result>) {
  const outcomes = await Promise.allSettled(Array.from({ length: 50 }, sendRequest));
  return {
    results: outcomes.filter(outcome => outcome.status === 'fulfilled').map(({ value }) => value),
    errorCodes: new Set(
      outcomes.filter(outcome => outcome.status === 'rejected').map(({ reason }) => reason.code),
    ),
  };
}

describe('the wheel', () => {
  test.each([10, 20, 50, 100])('pays the segment of %i points', async prize => {
    const member = await server.createMember();
    queueRandomValues(server, [WHEEL_SEGMENTS.indexOf(prize)]);

    expect(await spinWheel(member)).toMatchObject({
      segmentIndex: WHEEL_SEGMENTS.indexOf(prize),
      drawnItem: null,
      rewards: { points: prize },
    });
  });

  test('gives a common item on an item segment', async () => {
    const member = await server.createMember();
    queueRandomValues(server, [WHEEL_SEGMENTS.indexOf('item')]);

    const { drawnItem, rewards } = await spinWheel(member);

    expect(getItem(drawnItem!.itemId).rarity).toBe('common');
    expect(rewards).toMatchObject({ points: 0, ownedItemIds: [drawnItem!.itemId] });
  });

  test('pays 50 points for a duplicate item', async () => {
    const member = await createMemberWithRewards(server, { itemIds: ALL_ITEM_IDS });
    queueRandomValues(server, [WHEEL_SEGMENTS.indexOf('item')]);

    expect((await spinWheel(member)).rewards.points).toBe(50);
  });

  test('refuses a second spin until UTC midnight', async () => {
    const member = await server.createMember();
    const { rewards } = await spinWheel(member);

    server.clock.advance(Date.parse(rewards.nextSpinAt!) - +server.clock.getNow() - 60_000);

    expect(rewards.nextSpinAt).toMatch(/T00:00:00.000Z$/);
    await expect(spinWheel(member)).rejects.toMatchObject({ code: 'ALREADY_SPUN' });
  });

  test('allows a spin again at nextSpinAt', async () => {
    const member = await server.createMember();
    const { rewards } = await spinWheel(member);

    server.clock.advance(Date.parse(rewards.nextSpinAt!) - +server.clock.getNow());

    expect((await member.call(rewardRoutes.getRewards)).nextSpinAt).toBeNull();
    await expect(spinWheel(member)).resolves.toBeDefined();
  });

  test('grants one of fifty concurrent spins', async () => {
    const member = await server.createMember();
    queueRandomValues(server, [WHEEL_SEGMENTS.indexOf(100)]);

    const { results, errorCodes } = await sendFiftyRequests(() => spinWheel(member));

    expect(results).toHaveLength(1);
    expect(errorCodes).toEqual(new Set(['ALREADY_SPUN']));
    expect((await member.call(rewardRoutes.getRewards)).points).toBe(100);
  });

  test('returns the first result to a retry', async () => {
    const member = await server.createMember();
    const idempotencyKey = randomUUID();
    const firstSpin = await spinWheel(member, idempotencyKey);

    expect(await spinWheel(member, idempotencyKey)).toEqual(firstSpin);
  });
});

describe('a box', () => {
  test('is 70% common, 25% rare and 5% epic', () => {
    const rarities = Array.from({ length: 100 }, (_, value) =>
      drawBoxRarity({ getInt: () => value }),
    );

    const counts = RARITIES.map(rarity => rarities.filter(drawn => drawn === rarity).length);

    expect(counts).toEqual([70, 25, 5]);
  });

  test('costs 100 points and gives one item of the drawn rarity', async () => {
    const member = await createMemberWithRewards(server, { points: 150 });
    queueRandomValues(server, [99]);

    const { drawnItem, rewards } = await openBox(member);

    expect(getItem(drawnItem.itemId).rarity).toBe('epic');
    expect(rewards).toMatchObject({ points: 50, ownedItemIds: [drawnItem.itemId] });
  });

  test('returns 50 points for a duplicate', async () => {
    const member = await createMemberWithRewards(server, { points: 150, itemIds: ALL_ITEM_IDS });

    expect(await openBox(member)).toMatchObject({
      drawnItem: { isDuplicate: true },
      rewards: { points: 100 },
    });
  });

  test('is refused at 99 points, although a duplicate would cost 50', async () => {
    const member = await createMemberWithRewards(server, { points: 99, itemIds: ALL_ITEM_IDS });

    await expect(openBox(member)).rejects.toMatchObject({ code: 'NOT_ENOUGH_POINTS' });
  });

  test('opens as often as the balance allows under fifty concurrent requests', async () => {
    const member = await createMemberWithRewards(server, { points: 350 });
    queueRandomValues(server, [0, 0, 0, 1, 0, 2]);

    const { results, errorCodes } = await sendFiftyRequests(() => openBox(member));

    const { points, ownedItemIds } = await member.call(rewardRoutes.getRewards);
    expect([results.length, ownedItemIds.length, points]).toEqual([3, 3, 50]);
    expect(errorCodes).toEqual(new Set(['NOT_ENOUGH_POINTS']));
  });

  test('is charged once for fifty concurrent retries', async () => {
    const member = await createMemberWithRewards(server, { points: 1000 });
    const idempotencyKey = randomUUID();

    const { results } = await sendFiftyRequests(() => openBox(member, idempotencyKey));

    expect(results).toEqual(Array(50).fill(results[0]));
    expect(results[0].rewards.points).toBe(900);
  });
});

test.each([spinWheel, openBox])('a suspended member cannot draw (%#)', async draw => {
  const member = await createMemberWithRewards(server, { points: 100, status: 'suspended' });

  await expect(draw(member)).rejects.toMatchObject({ code: 'SUSPENDED' });
});
