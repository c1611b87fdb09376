import { randomUUID } from 'node:crypto';

import {
  directoryCommands,
  REACTIONS,
  regionalRoomCommands,
  ROOM_EFFECTS,
  roomChatCommands,
  roomCommands,
  roomRoutes,
} from '@diwan/contract';

import { createVoiceRoom, DEFAULT_ROOM_SETTINGS, getRegionalRoom } from '../../support/rooms';
import {
  ACTIVE_MEMBERS,
  defineExpectation,
  MEMBERS,
  OWNER_ONLY,
  UNBLOCKED_MEMBERS,
} from '../authorizationSupport/expectations';
import {
  ACTIVE_HOST,
  ACTIVE_PARTICIPANTS,
  buildRoomInput,
  HOST,
  PARTICIPANTS,
} from '../authorizationSupport/rooms';

const addressRoom = async fixture => ({
  params: await buildRoomInput(room => room.owner.sendMessage('Silav'))(fixture),
});
const addressListener = fields =>
  buildRoomInput(async room => ({ userId: (await room.addListener()).id, ...fields }));
const addressRegionalRoom = async ({ owner }) => ({
  roomId: (await getRegionalRoom(owner, 'bakur')).id,
});

export default [
  defineExpectation(roomRoutes.getDirectory, MEMBERS),
  defineExpectation(roomRoutes.listLive, MEMBERS, addressRoom),
  defineExpectation(roomRoutes.create, ACTIVE_MEMBERS, () => ({
    body: { ...DEFAULT_ROOM_SETTINGS, idempotencyKey: randomUUID() },
  })),
  defineExpectation(roomRoutes.listListeners, PARTICIPANTS, addressRoom),
  defineExpectation(roomRoutes.listBans, HOST, addressRoom),
  defineExpectation(roomRoutes.listMessages, PARTICIPANTS, addressRoom),
  defineExpectation(roomCommands.join, UNBLOCKED_MEMBERS, buildRoomInput()),
  defineExpectation(roomCommands.join, OWNER_ONLY, async ({ server, owner }) => ({
    roomId: (await createVoiceRoom(server, { owner, settings: { access: 'invite' } })).id,
  })),
  defineExpectation(roomCommands.leave, MEMBERS, buildRoomInput()),
  defineExpectation(roomCommands.previewLeave, PARTICIPANTS, buildRoomInput()),
  defineExpectation(roomCommands.end, HOST, buildRoomInput()),
  defineExpectation(
    roomCommands.updateSettings,
    ACTIVE_HOST,
    buildRoomInput(() => ({ changes: { title: 'Dengbêj' } })),
  ),
  defineExpectation(
    roomCommands.setNotice,
    ACTIVE_HOST,
    buildRoomInput(() => ({ notice: 'Bi xêr hatin' })),
  ),
  // The room is open, so an invitation grants nothing.
  defineExpectation(
    roomCommands.invite,
    ACTIVE_PARTICIPANTS,
    buildRoomInput(async room => ({ userId: (await room.connectOutsider()).id })),
  ),
  defineExpectation(roomCommands.dismissInvitation, MEMBERS, buildRoomInput()),
  defineExpectation(roomCommands.setModerator, ACTIVE_HOST, addressListener({ isModerator: true })),
  defineExpectation(roomCommands.removeParticipant, ACTIVE_HOST, addressListener({})),
  defineExpectation(roomCommands.liftBan, ACTIVE_HOST, addressListener({})),
  defineExpectation(
    roomCommands.react,
    ACTIVE_PARTICIPANTS,
    buildRoomInput(() => ({ reaction: REACTIONS[0] })),
  ),
  defineExpectation(
    roomCommands.triggerEffect,
    ACTIVE_HOST,
    buildRoomInput(() => ({ effect: ROOM_EFFECTS[0] })),
  ),
  defineExpectation(
    roomChatCommands.send,
    ACTIVE_PARTICIPANTS,
    buildRoomInput(() => ({ text: 'Silav', idempotencyKey: randomUUID() })),
  ),
  defineExpectation(
    roomChatCommands.delete,
    HOST,
    buildRoomInput(async room => ({ messageId: (await room.owner.sendMessage('Silav')).id })),
  ),
  defineExpectation(regionalRoomCommands.enter, MEMBERS, addressRegionalRoom),
  defineExpectation(regionalRoomCommands.exit, MEMBERS, addressRegionalRoom),
  defineExpectation(directoryCommands.subscribe, MEMBERS),
  defineExpectation(directoryCommands.unsubscribe, MEMBERS),
];
