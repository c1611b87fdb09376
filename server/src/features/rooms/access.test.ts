import { describe, expect, test } from 'vitest';

import {
  regionalRoomCommands,
  roomCommands,
  roomEvents,
  roomRoutes,
  seatCommands,
  userRoutes,
} from '@diwan/contract';

import {
  connectToRoom,
  createBlock,
  createVoiceRoom,
  type RoomClient,
} from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';
import { updateUser } from '../users';
import { findReportableRoom } from './directory';

const server = useTestServer();

async function isListedFor({ member, roomId }: RoomClient) {
  const { items } = await member.call(roomRoutes.listLive, { query: {} });
  return items.some(card => card.id === roomId);
}

async function listInvitations({ member }: RoomClient) {
  return (await member.call(roomRoutes.getDirectory)).invitations;
}

describe('removal', () => {
  async function createRoomWithBan() {
    const room = await createVoiceRoom(server);
    const banned = await room.addSpeaker();
    await room.owner.send(roomCommands.removeParticipant, { userId: banned.id });
    return { room, banned };
  }

  test('sends the removed member the reason and nothing after it', async () => {
    const { room, banned } = await createRoomWithBan();

    await room.owner.sendMessage('Çû');

    await banned.socket.flush();
    expect(banned.socket.receivedEvents.at(-1)).toMatchObject({
      name: roomEvents.exited.name,
      payload: { reason: 'removed' },
    });
  });

  test('refuses the member on another device', async () => {
    const { room, banned } = await createRoomWithBan();
    const secondDevice = await connectToRoom(await server.signIn(banned.id), room.id);

    await expect(secondDevice.join()).rejects.toMatchObject({ code: 'ROOM_BANNED' });
  });

  test('takes the room out of the directory of the member', async () => {
    const { banned } = await createRoomWithBan();

    expect(await isListedFor(banned)).toBe(false);
  });

  test('bans a member who has already left', async () => {
    const room = await createVoiceRoom(server);
    const listener = await room.addListener();
    await listener.send(roomCommands.leave);

    await room.owner.send(roomCommands.removeParticipant, { userId: listener.id });

    const request = { params: { roomId: room.id }, query: {} };
    const { items } = await room.owner.member.call(roomRoutes.listBans, request);
    expect(items).toMatchObject([{ id: listener.id }]);
  });

  test('admits the member again once the ban is lifted', async () => {
    const { room, banned } = await createRoomWithBan();

    await room.owner.send(roomCommands.liftBan, { userId: banned.id });

    expect((await banned.join()).audience.listenerCount).toBe(1);
  });

  test('keeps out a member who joins at the moment of the ban', async () => {
    const room = await createVoiceRoom(server);
    const outsiders = await Promise.all([1, 2, 3, 4, 5].map(() => room.connectOutsider()));

    await Promise.allSettled(
      outsiders.flatMap(outsider => [
        room.owner.send(roomCommands.removeParticipant, { userId: outsider.id }),
        outsider.join(),
      ]),
    );

    expect((await room.getSnapshot()).audience.listenerCount).toBe(0);
  });
});

describe('an invite-only room', () => {
  const createPrivateRoom = () => createVoiceRoom(server, { settings: { access: 'invite' } });

  test('does not exist for an outsider', async () => {
    const room = await createPrivateRoom();
    const outsider = await room.connectOutsider();

    await expect(outsider.join()).rejects.toMatchObject({ code: 'NOT_FOUND' });
    expect(await isListedFor(outsider)).toBe(false);
    expect(await findReportableRoom(server.context, outsider.id, room.id)).toBeUndefined();
  });

  test('sends no event to an outsider who tried to enter', async () => {
    const room = await createPrivateRoom();
    const outsider = await room.connectOutsider();
    await Promise.allSettled([outsider.join(), outsider.send(regionalRoomCommands.enter)]);

    await room.owner.sendMessage('Veşartî');

    await outsider.socket.flush();
    expect(outsider.socket.receivedEvents).toEqual([]);
  });

  test('shows an invitation on the Rooms tab until the invitee joins', async () => {
    const room = await createPrivateRoom();
    const invitee = await room.connectOutsider();

    await room.owner.send(roomCommands.invite, { userId: invitee.id });

    await invitee.socket.waitForEvent(roomEvents.directoryChanged);
    expect(await listInvitations(invitee)).toMatchObject([
      { room: { id: room.id }, inviter: { id: room.owner.id } },
    ]);
    await invitee.join();
    expect(await listInvitations(invitee)).toEqual([]);
  });

  test('drops a dismissed invitation', async () => {
    const room = await createPrivateRoom();
    const invitee = await room.connectOutsider();
    await room.owner.send(roomCommands.invite, { userId: invitee.id });

    await invitee.send(roomCommands.dismissInvitation);

    expect(await listInvitations(invitee)).toEqual([]);
  });

  test('does not let an attendee invite', async () => {
    const room = await createPrivateRoom();
    const [listener, outsider] = [await room.addListener(), await room.connectOutsider()];

    await expect(listener.send(roomCommands.invite, { userId: outsider.id })).rejects.toMatchObject(
      {
        code: 'FORBIDDEN',
      },
    );
  });

  test('admits those who were present when it was closed, and not their invitees', async () => {
    const room = await createVoiceRoom(server);
    const [listener, invitee] = [await room.addListener(), await room.connectOutsider()];
    await listener.send(roomCommands.invite, { userId: invitee.id });

    await room.owner.send(roomCommands.updateSettings, { changes: { access: 'invite' } });

    await listener.send(roomCommands.leave);
    await expect(listener.join()).resolves.toMatchObject({ details: { access: 'invite' } });
    await expect(invitee.join()).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

describe('blocks', () => {
  test('hides the room from a member who blocks its owner', async () => {
    const room = await createVoiceRoom(server);
    const outsider = await room.connectOutsider();

    await createBlock(server, outsider.id, room.owner.id);

    expect(await isListedFor(outsider)).toBe(false);
    await expect(outsider.join()).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('puts out a speaker whom the owner blocks', async () => {
    const room = await createVoiceRoom(server);
    const speaker = await room.addSpeaker();

    await createBlock(server, room.owner.id, speaker.id);

    expect(await speaker.socket.waitForEvent(roomEvents.exited)).toMatchObject({
      reason: 'removed',
    });
    expect((await room.getSnapshot()).seats[1]?.speaker).toBeNull();
  });

  test('tells both participants whom to silence', async () => {
    const room = await createVoiceRoom(server);
    const [blocker, blocked] = [await room.addListener(), await room.addSpeaker()];

    await createBlock(server, blocker.id, blocked.id);

    const events = [blocker, blocked].map(({ socket }) =>
      socket.waitForEvent(roomEvents.blocksUpdated),
    );
    expect(await Promise.all(events)).toMatchObject([
      { blockedUserIds: [blocked.id] },
      { blockedUserIds: [blocker.id] },
    ]);
  });

  test('reveals a block only once both members are in the room', async () => {
    const room = await createVoiceRoom(server);
    const [blocker, blocked] = [await room.connectOutsider(), await room.connectOutsider()];
    await createBlock(server, blocker.id, blocked.id);

    expect((await blocked.join()).blockedUserIds).toEqual([]);
    await blocker.join();

    const { blockedUserIds } = await blocked.socket.waitForEvent(roomEvents.blocksUpdated);
    expect(blockedUserIds).toEqual([blocker.id]);
  });
});

describe('account changes', () => {
  test('shows a new display name on the seat', async () => {
    const room = await createVoiceRoom(server);
    const speaker = await room.addSpeaker();

    await speaker.member.call(userRoutes.updateProfile, { body: { displayName: 'Dîlan' } });

    await room.owner.socket.flush();
    expect(room.owner.socket.getEvents(roomEvents.seatUpdated).at(-1)?.seats).toMatchObject([
      { speaker: { user: { displayName: 'Dîlan' } } },
    ]);
  });

  test('turns a suspended speaker into a listener who cannot be seated', async () => {
    const room = await createVoiceRoom(server);
    const speaker = await room.addSpeaker();
    await updateUser(server.db, speaker.id, { status: 'suspended' });

    await server.context.domainEvents.emit('userSuspended', { userId: speaker.id });

    expect((await room.getSnapshot()).audience.listenerCount).toBe(1);
    await expect(
      room.owner.send(seatCommands.invite, { userId: speaker.id }),
    ).rejects.toMatchObject({
      code: 'PARTICIPANT_UNAVAILABLE',
    });
  });

  test('ends the room of a deleted account, even with a moderator in it', async () => {
    const room = await createVoiceRoom(server);
    const moderator = await room.addModerator();
    await updateUser(server.db, room.owner.id, { status: 'deleted' });

    await server.context.domainEvents.emit('accountDeleted', { userId: room.owner.id });

    expect(await moderator.socket.waitForEvent(roomEvents.exited)).toMatchObject({
      reason: 'ended',
    });
  });
});
