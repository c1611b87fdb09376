import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  directoryCommands,
  PAGE_SIZE,
  REGIONS,
  roomCommands,
  roomEvents,
  roomRoutes,
} from '@diwan/contract';

import { createVoiceRoom, DEFAULT_ROOM_SETTINGS } from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';
import { findHostedRoom } from './directory';

const server = useTestServer();

async function searchRooms(search: string, cursor?: string) {
  const viewer = await server.createMember();
  return viewer.call(roomRoutes.listLive, { query: { search, cursor } });
}

async function searchRoomIds(search: string) {
  return (await searchRooms(search)).items.map(card => card.id);
}

test('lists the four regional rooms in order', async () => {
  const { regionalRooms } = await (await server.createMember()).call(roomRoutes.getDirectory);

  expect(regionalRooms.map(room => room.region)).toEqual(REGIONS);
});

test('sorts live rooms by listener count', async () => {
  const settings = { title: 'Sorted' };
  const busy = await createVoiceRoom(server, { settings, speakerCount: 2, listenerCount: 2 });
  const quiet = await createVoiceRoom(server, { settings, listenerCount: 1 });

  await expect
    .poll(async () => (await searchRooms('Sorted')).items)
    .toMatchObject([
      { id: busy.id, listenerCount: 2, speakers: busy.speakers.map(({ id }) => ({ id })) },
      { id: quiet.id, listenerCount: 1 },
    ]);
});

test.each([
  ['Şevbêrka dengbêjan', 'SEVBERKA'],
  ['شەوی شیعر', 'شيعر'],
])('finds "%s" by "%s"', async (title, search) => {
  const room = await createVoiceRoom(server, { settings: { title } });

  expect(await searchRoomIds(search)).toEqual([room.id]);
});

test('finds a room by its new title', async () => {
  const room = await createVoiceRoom(server);

  await room.owner.send(roomCommands.updateSettings, { changes: { title: 'Renamed' } });

  expect(await searchRoomIds('renamed')).toEqual([room.id]);
});

test('does not treat a search as a pattern', async () => {
  await createVoiceRoom(server);

  expect(await searchRoomIds('%')).toEqual([]);
});

test('pages through rooms with equal listener counts', async () => {
  const settings = { title: 'Paged' };
  const rooms = [];
  while (rooms.length <= PAGE_SIZE) rooms.unshift(await createVoiceRoom(server, { settings }));

  const firstPage = await searchRooms('Paged');
  const secondPage = await searchRooms('Paged', firstPage.nextCursor!);

  expect([...firstPage.items, ...secondPage.items].map(card => card.id)).toEqual(
    rooms.map(room => room.id),
  );
});

test('rejects a malformed cursor', async () => {
  await expect(searchRooms('', `1e99_${randomUUID()}`)).rejects.toMatchObject({
    code: 'INVALID_INPUT',
  });
});

test('creates one room for a replayed request', async () => {
  const owner = await server.createMember();
  const body = { ...DEFAULT_ROOM_SETTINGS, title: 'Replayed', idempotencyKey: randomUUID() };

  await Promise.all([1, 2].map(() => owner.call(roomRoutes.create, { body })));

  expect(await searchRoomIds('Replayed')).toHaveLength(1);
});

test('tells a subscriber when a room ends', async () => {
  const room = await createVoiceRoom(server, { settings: { title: 'Ending' } });
  const socket = await (await server.createMember()).connect();
  await socket.send(directoryCommands.subscribe, {});

  await room.owner.send(roomCommands.end);

  await socket.waitForEvent(roomEvents.directoryChanged);
  expect(await searchRoomIds('Ending')).toEqual([]);
});

test('shows a hosted room on a profile until the owner leaves it', async () => {
  const room = await createVoiceRoom(server);
  const moderator = await room.addModerator();
  const findRoom = () => findHostedRoom(server.context, moderator.id, room.owner.id);
  expect(await findRoom()).toMatchObject({ id: room.id });

  await room.owner.send(roomCommands.leave);

  expect(await findRoom()).toBeUndefined();
});
