import { expect, test, vi } from 'vitest';

import { pushRoutes } from '@diwan/contract';

import { useTestServer } from '../../../../test/support/useTestServer';

const pushSender = { register: vi.fn(async () => {}), send: vi.fn(async () => {}) };
const server = useTestServer({ pushSender });

test('hands a token to the sender with its member and session', async () => {
  const member = await server.createMember();

  await member.call(pushRoutes.registerToken, { body: { token: 'device-token' } });

  expect(pushSender.register).toHaveBeenCalledWith({
    userId: member.id,
    sessionId: expect.any(String),
    value: 'device-token',
  });
});
