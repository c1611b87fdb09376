import { roomCommands } from '@diwan/contract';

import { expect } from '../support/browser';
import {
  expectAudible,
  expectVideoFlowing,
  expectVideoStopped,
  listOpenCaptures,
} from '../support/media/mediaProbe';
import { openMicrophone, publishCamera } from '../support/media/roomControls';
import { test } from '../support/media/voiceTest';
import { createVoiceRoom } from '../support/rooms';

const settings = { cameraAllowed: true };

test("a listener sees a speaker's camera on the seat", async ({ server, openRoom }) => {
  const room = await createVoiceRoom(server, { settings });
  const listener = await openRoom(await room.addListener());

  await publishCamera(await openRoom(room.owner));

  await expectVideoFlowing(listener);
  await expect
    .poll(() => listener.locator('video').evaluate((video: HTMLVideoElement) => video.videoWidth))
    .toBeGreaterThan(0);
});

test('a listener who joins later sees the camera too', async ({ server, openRoom }) => {
  const room = await createVoiceRoom(server, { settings });
  const firstListener = await openRoom(await room.addListener());
  await publishCamera(await openRoom(room.owner));
  await expectVideoFlowing(firstListener);

  const laterListener = await openRoom(await room.addListener());

  await expectVideoFlowing(laterListener);
});

test('turning cameras off stops the video and keeps the audio', async ({ server, openRoom }) => {
  const room = await createVoiceRoom(server, { settings });
  const speaker = await openRoom(await room.addSpeaker());
  const listener = await openRoom(await room.addListener());
  await openMicrophone(speaker);
  await publishCamera(speaker);
  await expectVideoFlowing(listener);

  await room.owner.send(roomCommands.updateSettings, { changes: { cameraAllowed: false } });

  await expectVideoStopped(listener);
  await expectAudible(listener);
  expect(await listOpenCaptures(speaker)).toEqual(['audio']);
});
