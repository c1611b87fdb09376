import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import {
  ROOM_GRACE_PERIOD_MS,
  roomCommands,
  roomEvents,
  SEAT_GRACE_PERIOD_MS,
  seatCommands,
} from '@diwan/contract';

import { connectToRoom, createVoiceRoom, type RoomClient } from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';
import { expireGracePeriods, NODE_TIMEOUT_MS, releaseLostSockets, sendHeartbeat } from './cleanup';
import { listLiveRoomIds } from './directory';
import { deleteNode } from './repositories/nodes';
import { findParticipant, updateParticipant } from './repositories/participants';

const server = useTestServer();

async function disconnect(client: RoomClient) {
  client.socket.close();
  await expect.poll(() => findParticipant(server.db, client.id)).toMatchObject({ socketId: null });
}

async function reconnect(client: RoomClient) {
  const reconnected = await connectToRoom(client.member, client.roomId);
  return { reconnected, snapshot: await reconnected.join({ isRejoin: true }) };
}

async function advanceAndExpire(durationMs: number) {
  server.clock.advance(durationMs);
  await expireGracePeriods(server.context);
}

async function isLive(room: { id: string }) {
  return (await listLiveRoomIds(server.context)).includes(room.id);
}

describe('grace periods', () => {
  test('shows a held seat as disconnected', async () => {
    const room = await createVoiceRoom(server);

    await disconnect(await room.addSpeaker());

    expect((await room.getSnapshot()).seats[1]).toMatchObject({ speaker: { isConnected: false } });
  });

  test('returns the seat and the open microphone to a speaker who reconnects in time', async () => {
    const speaker = await (await createVoiceRoom(server)).addSpeaker();
    await speaker.send(seatCommands.setSelfMuted, { isSelfMuted: false });
    await disconnect(speaker);
    await advanceAndExpire(SEAT_GRACE_PERIOD_MS / 2);

    const { snapshot } = await reconnect(speaker);

    expect(snapshot.seats[1]).toMatchObject({ speaker: { isConnected: true, isSelfMuted: false } });
  });

  test('frees the seat when the grace period ends', async () => {
    const room = await createVoiceRoom(server);
    await disconnect(await room.addSpeaker());

    server.clock.advance(SEAT_GRACE_PERIOD_MS);

    const { seats } = await room.owner.socket.waitForEvent(
      roomEvents.seatUpdated,
      event => event.seats[0]?.speaker === null,
    );
    expect(seats).toEqual([{ index: 1, isLocked: false, speaker: null }]);
  });

  test('keeps the queue position of a listener who reconnects', async () => {
    const room = await createVoiceRoom(server, { listenerCount: 2 });
    for (const listener of room.listeners) await listener.send(seatCommands.request);
    await disconnect(room.listeners[0]!);

    await reconnect(room.listeners[0]!);

    const { seatRequests } = await room.getSnapshot();
    expect(seatRequests.map(user => user.id)).toEqual(room.listeners.map(({ id }) => id));
  });

  test('holds the room for an owner whose seat has expired', async () => {
    const room = await createVoiceRoom(server);
    await disconnect(room.owner);
    await advanceAndExpire(2 * SEAT_GRACE_PERIOD_MS);
    await reconnect(room.owner);

    await advanceAndExpire(ROOM_GRACE_PERIOD_MS);

    expect(await isLive(room)).toBe(true);
  });

  test('ends a room that has had no connected host for the grace period', async () => {
    const room = await createVoiceRoom(server);
    const listener = await room.addListener();
    await disconnect(room.owner);

    server.clock.advance(ROOM_GRACE_PERIOD_MS);

    expect(await listener.socket.waitForEvent(roomEvents.exited)).toMatchObject({
      reason: 'ended',
    });
  });

  test('keeps a room open while a moderator is connected', async () => {
    const room = await createVoiceRoom(server);
    await room.addModerator();
    await disconnect(room.owner);

    await advanceAndExpire(ROOM_GRACE_PERIOD_MS);

    expect(await isLive(room)).toBe(true);
  });
});

describe('leaving', () => {
  test('ends the room when the owner leaves and no moderator remains', async () => {
    const room = await createVoiceRoom(server);
    const speaker = await room.addSpeaker();

    await room.owner.send(roomCommands.leave);

    expect(await speaker.socket.waitForEvent(roomEvents.exited)).toMatchObject({ reason: 'ended' });
    await expect(speaker.join()).rejects.toMatchObject({ code: 'ROOM_ENDED' });
  });

  test('ends the room only when the last moderator follows the owner', async () => {
    const room = await createVoiceRoom(server);
    const hosts = [room.owner, await room.addModerator(), await room.addModerator()];

    const steps = [];
    for (const host of hosts) {
      const { willEndRoom } = await host.send(roomCommands.previewLeave);
      await host.send(roomCommands.leave);
      steps.push({ willEndRoom, isLive: await isLive(room) });
    }

    expect(steps).toEqual([
      { willEndRoom: false, isLive: true },
      { willEndRoom: false, isLive: true },
      { willEndRoom: true, isLive: false },
    ]);
  });

  test('holds the room when the last moderator leaves while the owner is disconnected', async () => {
    const room = await createVoiceRoom(server);
    const moderator = await room.addModerator();
    await disconnect(room.owner);
    await advanceAndExpire(SEAT_GRACE_PERIOD_MS);

    await moderator.send(roomCommands.leave);

    expect(await isLive(room)).toBe(true);
  });

  test('leaves the previous room on joining another', async () => {
    const [first, second] = [await createVoiceRoom(server), await createVoiceRoom(server)];
    const speaker = await first.addSpeaker();

    await speaker.socket.send(roomCommands.join, { roomId: second.id });

    expect((await first.getSnapshot()).seats[1]?.speaker).toBeNull();
  });

  test('stays in the current room when another refuses entry', async () => {
    const room = await createVoiceRoom(server);
    const privateRoom = await createVoiceRoom(server, { settings: { access: 'invite' } });

    await expect(
      room.owner.socket.send(roomCommands.join, { roomId: privateRoom.id }),
    ).rejects.toMatchObject({ code: 'NOT_FOUND' });

    expect(await isLive(room)).toBe(true);
  });

  test('ends up in one room after joining two at once', async () => {
    const rooms = [await createVoiceRoom(server), await createVoiceRoom(server)];
    const { socket } = await rooms[0]!.connectOutsider();

    await Promise.allSettled(
      rooms.map(room => socket.send(roomCommands.join, { roomId: room.id })),
    );

    const snapshots = await Promise.all(rooms.map(room => room.getSnapshot()));
    expect(snapshots.map(({ audience }) => audience.listenerCount).sort()).toEqual([0, 1]);
  });
});

describe('a second device', () => {
  async function moveToSecondDevice() {
    const room = await createVoiceRoom(server);
    await room.owner.send(seatCommands.setSelfMuted, { isSelfMuted: false });
    const secondDevice = await connectToRoom(await server.signIn(room.owner.id), room.id);
    return { room, snapshot: await secondDevice.join() };
  }

  test('takes over the seat, muted', async () => {
    const { room, snapshot } = await moveToSecondDevice();

    expect(snapshot.seats[0]).toMatchObject({ speaker: { isSelfMuted: true } });
    expect(await room.owner.socket.waitForEvent(roomEvents.exited)).toMatchObject({
      reason: 'replaced',
    });
  });

  test('is not displaced by a reconnect of the first', async () => {
    const { room } = await moveToSecondDevice();

    await expect(reconnect(room.owner)).rejects.toMatchObject({ code: 'NOT_IN_ROOM' });
  });

  test('is not taken out of the room by a leave from the first', async () => {
    const { room } = await moveToSecondDevice();

    await room.owner.send(roomCommands.leave);

    expect(await isLive(room)).toBe(true);
  });
});

describe('node failures', () => {
  test('frees the seats of a killed node one grace period after its last heartbeat', async () => {
    const room = await createVoiceRoom(server);
    const speaker = await room.addSpeaker();
    const nodeId = randomUUID();
    await updateParticipant(server.db, speaker.id, { nodeId, socketId: 'lost' });
    const heartbeatAt = sql<Date>`now() - ${NODE_TIMEOUT_MS + 1} * interval '1 millisecond'`;
    await server.db.insertInto('apiNodes').values({ id: nodeId, heartbeatAt }).execute();

    await releaseLostSockets(server.context);
    await advanceAndExpire(SEAT_GRACE_PERIOD_MS - NODE_TIMEOUT_MS);

    expect((await room.getSnapshot()).seats[1]?.speaker).toBeNull();
  });

  test('releases a socket whose disconnect was never recorded', async () => {
    const room = await createVoiceRoom(server);
    const listener = await room.addListener();
    await updateParticipant(server.db, listener.id, { socketId: 'lost' });

    await releaseLostSockets(server.context);

    expect((await room.getSnapshot()).audience.listenerCount).toBe(0);
  });

  test('makes clients reconnect after the node was declared dead', async () => {
    const { owner } = await createVoiceRoom(server);
    await deleteNode(server.db, server.context.realtime.nodeId);

    await sendHeartbeat(server.context);

    await expect.poll(() => owner.socket.socket.connected).toBe(false);
  });

  test('keeps the seats across an API restart', async () => {
    const speaker = await (await createVoiceRoom(server)).addSpeaker();
    await server.stopApp();
    await server.startApp();

    const { snapshot } = await reconnect(speaker);

    expect(snapshot.seats.slice(0, 2)).toMatchObject([
      { speaker: { isConnected: false } },
      { speaker: { user: { id: speaker.id }, isConnected: true } },
    ]);
  });
});

describe('domain events', () => {
  test('finishes the media listeners before it replies', async () => {
    const room = await createVoiceRoom(server);
    const speaker = await room.addSpeaker();
    const finishedEvents: string[] = [];
    const unsubscribe = server.context.domainEvents.onAny(async (name, data) => {
      await findParticipant(server.db, speaker.id);
      if ('roomId' in data && data.roomId === room.id) finishedEvents.push(name);
    });
    onTestFinished(unsubscribe);

    await room.owner.send(roomCommands.removeParticipant, { userId: speaker.id });

    expect(finishedEvents.sort()).toEqual(['roomMediaChanged', 'roomSocketDetached']);
  });

  test('does not fail a committed command when a listener throws', async () => {
    const room = await createVoiceRoom(server);
    onTestFinished(
      server.context.domainEvents.on('roomEnded', () => Promise.reject(new Error('SFU is down'))),
    );

    await room.owner.send(roomCommands.end);

    expect(await isLive(room)).toBe(false);
  });
});
