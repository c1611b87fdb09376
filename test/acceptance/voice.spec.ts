import { roomCommands, seatCommands } from '@diwan/contract';

import { expect, getButton, getSheetButton } from '../support/browser';
import {
  countConnections,
  expectAudible,
  expectNeverPlayed,
  expectSilent,
  listOpenCaptures,
  readReports,
} from '../support/media/mediaProbe';
import { muteAll, openMicrophone, unmuteAll } from '../support/media/roomControls';
import { test } from '../support/media/voiceTest';
import { createVoiceRoom } from '../support/rooms';

test('the owner and a listener who is given a seat hear each other', async ({
  server,
  openRoom,
}) => {
  const room = await createVoiceRoom(server);
  const owner = await openRoom(room.owner);
  const guest = await openRoom(await room.addListener({ displayName: 'Lorîn' }));

  await openMicrophone(owner);
  await expectAudible(guest);

  await getButton(guest, 'Raise hand').click();
  await getButton(owner, 'Raised hands: 1').click();
  await getSheetButton(owner, 'Give Lorîn a seat').click();
  await expectSilent(owner);
  await openMicrophone(guest);
  await expectAudible(owner);
});

test('a listener hears the room and is never asked for the microphone', async ({
  server,
  openRoom,
}) => {
  const room = await createVoiceRoom(server);
  await openMicrophone(await openRoom(room.owner));

  const listener = await openRoom(await room.addListener());

  await expectAudible(listener);
  expect(await listener.evaluate(() => window.capturedTracks.length)).toBe(0);
});

test('mute all silences only the listener who taps it @check-10', async ({ server, openRoom }) => {
  const room = await createVoiceRoom(server, { listenerCount: 2 });
  await openMicrophone(await openRoom(room.owner));
  const mutingListener = await openRoom(room.listeners[0]!);
  const otherListener = await openRoom(room.listeners[1]!);
  await expectAudible(mutingListener);

  await muteAll(mutingListener);
  await expectSilent(mutingListener);
  await expectAudible(otherListener);

  await unmuteAll(mutingListener);
  await expectAudible(mutingListener);
});

test('mute all covers a later speaker', async ({ server, openRoom }) => {
  const room = await createVoiceRoom(server);
  const listener = await openRoom(await room.addListener());
  await muteAll(listener);

  await openMicrophone(await openRoom(room.owner));

  await expectNeverPlayed(listener);
});

test('the speaking ring shows under mute all and ends with a mute', async ({
  server,
  openRoom,
}) => {
  const room = await createVoiceRoom(server);
  const speaker = await openRoom(room.owner);
  const listener = await openRoom(await room.addListener());
  const speakingRing = listener.getByRole('img', { name: 'Speaking', exact: true });
  await muteAll(listener);

  await openMicrophone(speaker);
  await expect(speakingRing).toBeVisible();

  await getButton(speaker, 'Mute').click();
  await expect(speakingRing).toBeHidden();
});

const SILENCING_ACTIONS = {
  'a force-mute': (owner, userId) =>
    owner.send(seatCommands.setForceMuted, { userId, isForceMuted: true }),
  'an unseat': (owner, userId) => owner.send(seatCommands.vacate, { userId }),
  'a removal': (owner, userId) => owner.send(roomCommands.removeParticipant, { userId }),
};

for (const [name, silenceSpeaker] of Object.entries(SILENCING_ACTIONS)) {
  test(`${name} silences a speaker`, async ({ server, openRoom }) => {
    const room = await createVoiceRoom(server);
    const speaker = await room.addSpeaker();
    await openMicrophone(await openRoom(speaker));
    const listener = await openRoom(await room.addListener());
    await expectAudible(listener);

    await silenceSpeaker(room.owner, speaker.id);

    await expectSilent(listener);
  });
}

test('losing the seat releases the microphone', async ({ server, openRoom }) => {
  const room = await createVoiceRoom(server);
  const speaker = await room.addSpeaker();
  const page = await openRoom(speaker);
  await openMicrophone(page);
  await expect.poll(() => listOpenCaptures(page)).toEqual(['audio']);

  await room.owner.send(seatCommands.vacate, { userId: speaker.id });

  await expect.poll(() => listOpenCaptures(page)).toEqual([]);
});

test('a listener hears the next speaker after the only one left', async ({ server, openRoom }) => {
  const room = await createVoiceRoom(server);
  const listener = await openRoom(await room.addListener());
  const firstSpeaker = await room.addSpeaker();
  await openMicrophone(await openRoom(firstSpeaker));
  await expectAudible(listener);
  await room.owner.send(seatCommands.vacate, { userId: firstSpeaker.id });
  await expectSilent(listener);

  await openMicrophone(await openRoom(await room.addSpeaker()));

  await expectAudible(listener);
  expect(await countConnections(listener)).toBe(1);
});

test('music mode reaches a speaker who is already talking', async ({ server, openRoom }) => {
  const room = await createVoiceRoom(server);
  const speaker = await openRoom(await room.addSpeaker());
  await openMicrophone(speaker);
  const listener = await openRoom(await room.addListener());
  await expectAudible(listener);

  await room.owner.send(roomCommands.updateSettings, { changes: { audioMode: 'music' } });

  await expect
    .poll(() => readReports(speaker))
    .toContainEqual(expect.objectContaining({ kind: 'audio', targetBitrate: 64_000 }));
  await expectAudible(listener);
});
