import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  PAGE_SIZE,
  regionalRoomCommands,
  ROOM_MESSAGE_MAX_LENGTH,
  roomChatCommands,
  roomCommands,
  roomEvents,
  roomRoutes,
  SLOW_MODE_INTERVAL_MS,
  type Region,
} from '@diwan/contract';

import {
  connectToRoom,
  createBlock,
  createVoiceRoom,
  getRegionalRoom,
  type RoomClient,
} from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';
import { findReportableRoomMessage, setRoomMessageHidden } from './chat';

/** Stands still, so that slow mode does not depend on how fast a test runs. */
const clock = { nowMs: Date.now(), getNow: () => new Date(clock.nowMs) };
const server = useTestServer({ clock });

function listMessages({ member, roomId }: RoomClient, cursor?: string) {
  return member.call(roomRoutes.listMessages, { params: { roomId }, query: { cursor } });
}

async function listTexts(client: RoomClient) {
  return (await listMessages(client)).items.map(message => message.text);
}

async function enterRegion(region: Region) {
  const member = await server.createMember();
  const visitor = await connectToRoom(member, (await getRegionalRoom(member, region)).id);
  await visitor.send(regionalRoomCommands.enter);
  return visitor;
}

describe('voice room chat', () => {
  test('gives a late joiner the earlier lines, oldest first', async () => {
    const room = await createVoiceRoom(server);
    for (const text of ['yek', 'du']) await room.owner.sendMessage(text);

    const { messages } = await (await room.connectOutsider()).join();

    expect(messages.map(message => message.text)).toEqual(['yek', 'du']);
  });

  test('delivers a replayed send once', async () => {
    const { owner } = await createVoiceRoom(server);
    const payload = { text: 'Silav', idempotencyKey: randomUUID() };

    const replies = await Promise.all([1, 2].map(() => owner.send(roomChatCommands.send, payload)));

    expect(replies[0]).toEqual(replies[1]);
    expect(owner.socket.getEvents(roomEvents.messageNew)).toHaveLength(1);
  });

  test('removes a deleted line for everyone', async () => {
    const room = await createVoiceRoom(server);
    const listener = await room.addListener();
    const { id } = await listener.sendMessage('Şaş');

    await listener.send(roomChatCommands.delete, { messageId: id });

    const event = await room.owner.socket.waitForEvent(roomEvents.messageDeleted);
    expect(event.messageId).toBe(id);
    expect(await listTexts(room.owner)).toEqual([]);
  });

  test('does not let a host delete a line of another room', async () => {
    const [room, otherRoom] = [await createVoiceRoom(server), await createVoiceRoom(server)];
    const { id } = await otherRoom.owner.sendMessage('Silav');

    await expect(room.owner.send(roomChatCommands.delete, { messageId: id })).rejects.toMatchObject(
      {
        code: 'NOT_FOUND',
      },
    );
  });

  test('withholds the lines of a blocked member, live and in history', async () => {
    const room = await createVoiceRoom(server);
    const [blocker, blocked] = [await room.addListener(), await room.addListener()];
    await createBlock(server, blocker.id, blocked.id);

    await blocked.sendMessage('Silav');

    await blocker.socket.flush();
    expect(blocker.socket.getEvents(roomEvents.messageNew)).toEqual([]);
    expect(await listTexts(blocker)).toEqual([]);
  });

  test('purges the chat when the room ends', async () => {
    const room = await createVoiceRoom(server);
    await room.owner.sendMessage('Silav');

    await room.owner.send(roomCommands.end);

    const rows = server.db.selectFrom('roomMessages').selectAll().where('roomId', '=', room.id);
    expect(await rows.execute()).toEqual([]);
  });
});

describe('review', () => {
  test('hides a line from everyone but its author', async () => {
    const room = await createVoiceRoom(server);
    const author = await room.addListener();
    const { id } = await author.sendMessage('Xirab');

    await setRoomMessageHidden(server.context, id, true);

    await room.owner.socket.waitForEvent(roomEvents.messageDeleted);
    expect([await listTexts(room.owner), await listTexts(author)]).toEqual([[], ['Xirab']]);
  });

  test('sends a restored line again', async () => {
    const room = await createVoiceRoom(server);
    const { id } = await room.owner.sendMessage('Baş');
    await setRoomMessageHidden(server.context, id, true);
    const listener = await room.addListener();

    await setRoomMessageHidden(server.context, id, false);

    expect((await listener.socket.waitForEvent(roomEvents.messageNew)).message.id).toBe(id);
  });

  test('lets only admitted members report a line of an invite-only room', async () => {
    const room = await createVoiceRoom(server, { settings: { access: 'invite' } });
    const [listener, outsider] = [await room.addListener(), await room.connectOutsider()];
    const { id } = await room.owner.sendMessage('Veşartî');

    expect(await findReportableRoomMessage(server.context, listener.id, id)).toMatchObject({
      authorId: room.owner.id,
      text: 'Veşartî',
    });
    expect(await findReportableRoomMessage(server.context, outsider.id, id)).toBeUndefined();
  });
});

describe('regional rooms', () => {
  test('delivers a line to the visitors of that region only', async () => {
    const [author, neighbour] = [await enterRegion('bakur'), await enterRegion('bakur')];
    const stranger = await enterRegion('basur');

    await author.sendMessage('Silav');

    await Promise.all([
      neighbour.socket.waitForEvent(roomEvents.messageNew),
      stranger.socket.flush(),
    ]);
    expect(stranger.socket.getEvents(roomEvents.messageNew)).toEqual([]);
  });

  test('rejects a second line during slow mode and names the remaining time', async () => {
    const author = await enterRegion('bakur');
    await author.sendMessage('yek');
    clock.nowMs += 500;

    await expect(author.sendMessage('du')).rejects.toMatchObject({
      code: 'SLOW_MODE',
      retryAfterMs: SLOW_MODE_INTERVAL_MS - 500,
    });
  });

  test('accepts one of several parallel lines', async () => {
    const author = await enterRegion('bakur');

    const results = await Promise.allSettled(
      ['yek', 'du', 'sê'].map(text => author.sendMessage(text)),
    );

    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
  });

  test('does not reset slow mode when the line is deleted', async () => {
    const author = await enterRegion('bakur');
    const { id } = await author.sendMessage('yek');
    await author.send(roomChatCommands.delete, { messageId: id });

    await expect(author.sendMessage('du')).rejects.toMatchObject({ code: 'SLOW_MODE' });
  });

  test('counts the length limit in code points', async () => {
    const author = await enterRegion('bakur');
    const longestText = '🌹'.repeat(ROOM_MESSAGE_MAX_LENGTH);

    await expect(author.sendMessage(`${longestText}!`)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
    await expect(author.sendMessage(longestText)).resolves.toMatchObject({ text: longestText });
  });

  test('does not let a visitor delete the line of another', async () => {
    const [author, visitor] = [await enterRegion('bakur'), await enterRegion('bakur')];
    const { id } = await author.sendMessage('Silav');

    await expect(visitor.send(roomChatCommands.delete, { messageId: id })).rejects.toMatchObject({
      code: 'FORBIDDEN',
    });
  });

  test('pages history without a gap or a repeat while new lines arrive', async () => {
    const texts = Array.from({ length: PAGE_SIZE + 2 }, (_unused, index) => `Line ${index}`);
    for (const text of texts) await (await enterRegion('rojhilat')).sendMessage(text);
    const reader = await enterRegion('rojhilat');

    const firstPage = await listMessages(reader);
    await reader.sendMessage('Newer');
    const secondPage = await listMessages(reader, firstPage.nextCursor!);

    const messages = [...firstPage.items, ...secondPage.items];
    expect(messages.map(message => message.text).reverse()).toEqual(texts);
  });

  test('counts each present member once', async () => {
    const [staying, exiting, closing] = await Promise.all(
      [1, 2, 3].map(() => enterRegion('rojava')),
    );
    const secondDevice = await connectToRoom(staying!.member, staying!.roomId);
    await secondDevice.send(regionalRoomCommands.enter);

    await exiting!.send(regionalRoomCommands.exit);
    closing!.socket.close();

    await expect
      .poll(() => getRegionalRoom(staying!.member, 'rojava'))
      .toMatchObject({ participantCount: 1 });
  });
});
