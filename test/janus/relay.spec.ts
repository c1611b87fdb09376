import { expect } from '../support/browser';
import { expectAudible, readReports } from '../support/media/mediaProbe';
import { openMicrophone } from '../support/media/roomControls';
import { test as voiceTest } from '../support/media/voiceTest';
import { createVoiceRoom } from '../support/rooms';
import { startCoturn, TURN_SECRET } from './services';

const RELAY_ONLY: RTCConfiguration = { iceTransportPolicy: 'relay' };

const test = voiceTest.extend({
  async serverOptions({ serverOptions }, use) {
    const coturn = await startCoturn();
    await use({ ...serverOptions, config: { TURN_URLS: [coturn.tcpUrl], TURN_SECRET } });
    await coturn.stop();
  },
});

test('relay-only clients talk and listen through coturn over TCP', async ({ server, openRoom }) => {
  const room = await createVoiceRoom(server);
  await openMicrophone(await openRoom(room.owner, RELAY_ONLY));

  const listener = await openRoom(await room.addListener(), RELAY_ONLY);

  await expectAudible(listener);
  const candidates = (await readReports(listener)).filter(({ type }) => type === 'local-candidate');
  expect(new Set(candidates.map(({ relayProtocol }) => relayProtocol))).toEqual(new Set(['tcp']));
});
