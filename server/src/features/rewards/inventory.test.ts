import { expect, test } from 'vitest';

import { rewardRoutes, userEvents } from '@diwan/contract';

import { createMemberWithRewards } from '../../../../test/support/rewards';
import { useTestServer } from '../../../../test/support/useTestServer';
import { findVisibleUser } from '../users';

const server = useTestServer();

test('another member sees an equipped frame', async () => {
  const member = await createMemberWithRewards(server, { itemIds: ['simurgh'] });
  const viewer = await server.createMember();

  await member.call(rewardRoutes.updateEquipment, { body: { equippedFrameId: 'simurgh' } });

  expect((await findVisibleUser(server.db, viewer.id, member.id))?.equippedFrameId).toBe('simurgh');
});

test("equipping updates the member's other devices", async () => {
  const member = await createMemberWithRewards(server, { itemIds: ['daf'] });
  const socket = await member.connect();

  await member.call(rewardRoutes.updateEquipment, { body: { equippedEffectId: 'daf' } });

  const { profile } = await socket.waitForEvent(userEvents.accountUpdated);
  expect(profile?.equippedEffectId).toBe('daf');
});

test('unequipping the frame keeps the effect', async () => {
  const member = await server.createMember({ equippedFrameId: 'oak', equippedEffectId: 'daf' });

  const { profile } = await member.call(rewardRoutes.updateEquipment, {
    body: { equippedFrameId: null },
  });

  expect(profile).toMatchObject({ equippedFrameId: null, equippedEffectId: 'daf' });
});

test.each([{ equippedFrameId: 'sun' }, { equippedEffectId: 'eagle' }] as const)(
  'refuses %j without the item',
  async body => {
    const member = await createMemberWithRewards(server, { itemIds: ['oak'] });

    await expect(member.call(rewardRoutes.updateEquipment, { body })).rejects.toMatchObject({
      code: 'ITEM_NOT_OWNED',
    });
  },
);

test('refuses an effect as a frame', async () => {
  const member = await createMemberWithRewards(server, { itemIds: ['daf'] });

  const response = await member.request(rewardRoutes.updateEquipment, {
    body: { equippedFrameId: 'daf' },
  });

  expect(response.status).toBe(400);
});
