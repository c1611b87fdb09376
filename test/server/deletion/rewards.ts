import { randomUUID } from 'node:crypto';

import { rewardRoutes, shopRoutes } from '@diwan/contract';

import { createFakeReceipt } from '../../fakes/fakeReceiptVerifier';
import type { Fixture } from '../deletionSupport/fixture';

export default async function fillRewardTables({ member }: Fixture) {
  await member.call(rewardRoutes.openBox, { body: { idempotencyKey: randomUUID() } });
  await member.call(shopRoutes.redeemReceipt, {
    body: { receipt: createFakeReceipt('remove_ads', randomUUID()) },
  });
}
