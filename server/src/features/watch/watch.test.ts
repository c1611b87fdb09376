import { expect, test } from 'vitest';

import { clockCommands, roomEvents, watchCommands } from '@diwan/contract';

import { createVoiceRoom } from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();
const link = 'https://youtu.be/Ab3_dE-6gH9?si=sharer&t=42';

async function createRoomWithVideo() {
  const room = await createVoiceRoom(server);
  await room.owner.send(watchCommands.start, { link });
  return room;
}

test('sends a new video to the room, paused at the time in its link', async () => {
  const room = await createVoiceRoom(server);
  const listener = await room.addListener();

  await room.owner.send(watchCommands.start, { link });

  const { watchState } = await listener.socket.waitForEvent(roomEvents.watchUpdated);
  expect(watchState).toMatchObject({
    url: 'https://www.youtube.com/watch?v=Ab3_dE-6gH9',
    playing: false,
    positionSec: 42,
  });
});

test('pauses at the position that server time gives', async () => {
  const room = await createRoomWithVideo();
  await room.owner.send(watchCommands.setPlayback, { playing: true });
  const playing = (await room.getSnapshot()).watchState!;
  server.clock.advance(20_000);

  await room.owner.send(watchCommands.setPlayback, { playing: false });

  const paused = (await room.getSnapshot()).watchState!;
  const playedSec = (Date.parse(paused.updatedAt) - Date.parse(playing.updatedAt)) / 1000;
  expect(playedSec).toBeGreaterThanOrEqual(20);
  expect(paused.positionSec).toBeCloseTo(42 + playedSec);
});

test('keeps playing across a seek', async () => {
  const room = await createRoomWithVideo();
  await room.owner.send(watchCommands.setPlayback, { playing: true });

  await room.owner.send(watchCommands.setPlayback, { positionSec: 7 });

  expect((await room.getSnapshot()).watchState).toMatchObject({ playing: true, positionSec: 7 });
});

test('clears the video on stop', async () => {
  const room = await createRoomWithVideo();

  await room.owner.send(watchCommands.stop);

  expect((await room.getSnapshot()).watchState).toBeNull();
});

test('keeps the current video when a link is unsupported', async () => {
  const room = await createRoomWithVideo();

  await expect(
    room.owner.send(watchCommands.start, { link: 'https://example.org/page' }),
  ).rejects.toMatchObject({ code: 'UNSUPPORTED_VIDEO_LINK' });
  expect((await room.getSnapshot()).watchState).not.toBeNull();
});

test('rejects playback control without a video', async () => {
  const { owner } = await createVoiceRoom(server);

  await expect(owner.send(watchCommands.setPlayback, { playing: true })).rejects.toMatchObject({
    code: 'NO_VIDEO',
  });
});

test('reports the time of the clock that stamps the watch state', async () => {
  const socket = await (await server.createMember()).connect();
  server.clock.advance(3_600_000);
  const earliestMs = server.clock.getNow().getTime();

  const { serverTimeMs } = await socket.send(clockCommands.getServerTime, {});

  expect(serverTimeMs).toBeGreaterThanOrEqual(earliestMs);
});
