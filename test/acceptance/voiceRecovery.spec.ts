import { seatCommands } from '@diwan/contract';

import { publishClip } from '../../dev/server/sfu/publishScriptedAudio';
import { expect } from '../support/browser';
import {
  countConnections,
  expectAudible,
  expectNeverPlayed,
  expectSilent,
} from '../support/media/mediaProbe';
import { muteAll, openMicrophone } from '../support/media/roomControls';
import { test as voiceTest } from '../support/media/voiceTest';
import { createVoiceRoom } from '../support/rooms';

const test = voiceTest.extend({
  /** The page of a listener who hears the owner. */
  async listener({ server, openRoom }, use) {
    const room = await createVoiceRoom(server);
    await openMicrophone(await openRoom(room.owner));
    const page = await openRoom(await room.addListener());
    await expectAudible(page);
    await use(page);
  },
});

function waitForNewConnection(page) {
  return expect.poll(() => countConnections(page), { timeout: 60_000 }).toBeGreaterThan(1);
}

test('audio returns without a tap after an API restart', async ({ server, listener }) => {
  await server.stopApp();
  await server.startApp();

  await waitForNewConnection(listener);
  await expectAudible(listener);
});

test('audio returns without a tap after an SFU restart', async ({ restartSfu, listener }) => {
  await restartSfu();

  await waitForNewConnection(listener);
  await expectAudible(listener);
});

test('audio returns on a new connection after a network change', async ({ listener }) => {
  await listener.context().setOffline(true);
  await listener.context().setOffline(false);

  await waitForNewConnection(listener);
  await expectAudible(listener);
});

test('mute all survives a reconnect', async ({ server, listener }) => {
  await muteAll(listener);

  await server.stopApp();
  await server.startApp();

  await waitForNewConnection(listener);
  await expectNeverPlayed(listener);
});

test("a speaker's failed connection leaves the listeners connected", async ({
  server,
  openRoom,
}) => {
  const room = await createVoiceRoom(server);
  const speaker = await room.addSpeaker();
  const publisher = await publishClip(speaker.socket, room.id);
  await speaker.send(seatCommands.setSelfMuted, { isSelfMuted: false });
  const page = await openRoom(await room.addListener());
  await expectAudible(page);

  publisher.close();
  await expectSilent(page);
  await openMicrophone(await openRoom(room.owner));

  await expectAudible(page);
  expect(await countConnections(page)).toBe(1);
  await expect(page.getByText('Reconnecting')).toBeHidden();
});
