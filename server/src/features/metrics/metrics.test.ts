import { expect, test } from 'vitest';

import { createVoiceRoom } from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer({ config: { METRICS_TOKEN: 'token' } });

function fetchMetrics(token) {
  return fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${token}` } });
}

test('counts the live rooms', async () => {
  await createVoiceRoom(server);

  expect(await (await fetchMetrics('token')).text()).toContain('diwan_live_rooms 1\n');
});

test('refuses a wrong token', async () => {
  expect((await fetchMetrics('other')).status).toBe(401);
});
