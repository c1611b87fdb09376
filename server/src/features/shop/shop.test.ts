import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { rewardRoutes, shopRoutes } from '@diwan/contract';

import { createFakeReceipt } from '../../../../test/fakes/fakeReceiptVerifier';
import type { TestMember } from '../../../../test/support/TestMember';
import { useTestServer } from '../../../../test/support/useTestServer';
import { rejectingReceiptVerifier } from '../../adapters/purchases/rejectingReceiptVerifier';
import { redeemReceipt } from './service';

const server = useTestServer();

function sendReceipt(member: TestMember, receipt: string) {
  return member.call(shopRoutes.redeemReceipt, { body: { receipt } });
}

test('a receipt for ad removal is listed for its buyer only', async () => {
  const [buyer, otherMember] = [await server.createMember(), await server.createMember()];

  await sendReceipt(buyer, createFakeReceipt('remove_ads', randomUUID()));

  expect(await buyer.call(shopRoutes.listPurchases)).toEqual({ productIds: ['remove_ads'] });
  expect(await otherMember.call(shopRoutes.listPurchases)).toEqual({ productIds: [] });
});

test('a receipt sent ten times at once grants its item once, and no points', async () => {
  const member = await server.createMember();
  const receipt = createFakeReceipt('frame_sun', randomUUID());

  await Promise.all(Array.from({ length: 10 }, () => sendReceipt(member, receipt)));

  expect(await member.call(rewardRoutes.getRewards)).toMatchObject({
    points: 0,
    ownedItemIds: ['sun'],
  });
});

test('a second account cannot redeem the same receipt', async () => {
  const [buyer, otherMember] = [await server.createMember(), await server.createMember()];
  const receipt = createFakeReceipt('frame_sun', randomUUID());
  await sendReceipt(buyer, receipt);

  await expect(sendReceipt(otherMember, receipt)).rejects.toMatchObject({
    code: 'RECEIPT_ALREADY_USED',
  });
  expect((await otherMember.call(rewardRoutes.getRewards)).ownedItemIds).toEqual([]);
});

test('a receipt can be restored after its first account is erased', async () => {
  const [buyer, newAccount] = [await server.createMember(), await server.createMember()];
  const receipt = createFakeReceipt('remove_ads', randomUUID());
  await sendReceipt(buyer, receipt);

  await server.db.deleteFrom('privateProfiles').where('userId', '=', buyer.id).execute();

  expect(await sendReceipt(newAccount, receipt)).toEqual({ productIds: ['remove_ads'] });
});

test.each([
  ['that the vendor does not confirm', 'unconfirmed'],
  ['for an unknown product', createFakeReceipt('points_1000', randomUUID())],
])('refuses a receipt %s', async (_name, receipt) => {
  const member = await server.createMember();

  await expect(sendReceipt(member, receipt)).rejects.toMatchObject({ code: 'RECEIPT_INVALID' });
});

test("the production verifier refuses the fake store's receipts", async () => {
  const member = await server.createMember();
  const context = { ...server.context, receiptVerifier: rejectingReceiptVerifier };

  await expect(
    redeemReceipt(context, member.id, createFakeReceipt('remove_ads', randomUUID())),
  ).rejects.toMatchObject({ code: 'RECEIPT_INVALID' });
});
