import { expect, test } from 'vitest';

import { isMicrophoneOpen, roomEvents, roomRoutes, seatCommands } from '@diwan/contract';

import { ROOM_SCRIPTS, VISITOR_HANDLES } from '../../dev/server/scripted/rooms/roomScripts';
import { startScriptedRooms } from '../../dev/server/scripted/startScriptedRooms';
import { TEST_LOGIN_HANDLES } from '../../dev/server/seed/members';
import { createSeedContext, type SeedContext } from '../../dev/server/seed/SeedContext';
import { connectToRoom, createVoiceRoom } from '../support/rooms';
import { useIsolatedTestServer } from '../support/useTestServer';

const server = useIsolatedTestServer();

async function listRooms() {
  const viewer = await server.createMember();
  return (await viewer.call(roomRoutes.listLive, { query: {} })).items;
}

async function withScripts(run: () => Promise<void>, seed?: SeedContext) {
  const stopScripts = await startScriptedRooms(
    seed ?? (await createSeedContext(server.context, server.url)),
  );
  try {
    await expect.poll(listRooms, { interval: 200 }).toHaveLength(ROOM_SCRIPTS.length);
    await run();
  } finally {
    await stopScripts();
  }
}

async function joinScriptedRoom() {
  const [card] = await listRooms();
  const developer = await connectToRoom(await server.createMember(), card!.id);
  await developer.join();
  return developer;
}

test('gives each member one part, and none to a test login', () => {
  const handles = [
    ...ROOM_SCRIPTS.flatMap(script => [script.owner, ...script.speakers, ...script.listeners]),
    ...VISITOR_HANDLES,
    ...TEST_LOGIN_HANDLES,
  ];

  expect(new Set(handles).size).toBe(handles.length);
});

test('opens a microphone in a scripted room', () =>
  withScripts(async () => {
    const developer = await joinScriptedRoom();

    const hasOpenMicrophone = async () =>
      (await developer.join()).seats.some(({ speaker }) => speaker && isMicrophoneOpen(speaker));
    await expect.poll(hasOpenMicrophone, { interval: 500 }).toBe(true);
  }));

test('approves the raised hand of a developer', () =>
  withScripts(async () => {
    const developer = await joinScriptedRoom();

    await developer.send(seatCommands.request);

    const event = await developer.socket.waitForEvent(roomEvents.seatUpdated, ({ seats }) =>
      seats.some(seat => seat.speaker?.user.id === developer.id),
    );
    expect(event.roomId).toBe(developer.roomId);
  }));

test('sends visitors to a room that a developer opens', () =>
  withScripts(async () => {
    const { owner } = await createVoiceRoom(server);

    const { message } = await owner.socket.waitForEvent(roomEvents.messageNew);

    expect(VISITOR_HANDLES).toContain(message.author.handle);
  }));

test('ends the rooms that an earlier run left behind', async () => {
  const seed = await createSeedContext(server.context, server.url);
  const owner = await server.signIn(seed.members[ROOM_SCRIPTS[0]!.owner].id);
  const leftover = await createVoiceRoom(server, { owner });

  await withScripts(async () => {
    expect((await listRooms()).map(card => card.id)).not.toContain(leftover.id);
  }, seed);
});
