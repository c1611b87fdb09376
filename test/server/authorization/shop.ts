import { randomUUID } from 'node:crypto';

import { shopRoutes } from '@diwan/contract';

import { createFakeReceipt } from '../../fakes/fakeReceiptVerifier';
import { answerMembers, defineExpectation, MEMBERS } from '../authorizationSupport/expectations';

export default [
  defineExpectation(shopRoutes.listPurchases, MEMBERS),
  defineExpectation(
    shopRoutes.redeemReceipt,
    answerMembers('RECEIPT_ALREADY_USED', { owner: 'ok' }),
    async ({ owner }) => {
      const input = { body: { receipt: createFakeReceipt('remove_ads', randomUUID()) } };
      await owner.call(shopRoutes.redeemReceipt, input);
      return input;
    },
  ),
];
