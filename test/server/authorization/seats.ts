import { seatCommands } from '@diwan/contract';

import {
  answerActiveMembers,
  answerMembers,
  defineExpectation,
} from '../authorizationSupport/expectations';
import {
  ACTIVE_HOST,
  ACTIVE_PARTICIPANTS,
  buildRoomInput,
  HOST,
  PARTICIPANTS,
} from '../authorizationSupport/rooms';

const addressSpeaker = fields =>
  buildRoomInput(async room => ({ userId: (await room.addSpeaker()).id, ...fields }));
/** The owner is the only actor on a seat. */
const SEATED = answerMembers('NOT_SEATED', { blocked: 'NOT_IN_ROOM', owner: 'ok' });

export default [
  defineExpectation(seatCommands.request, ACTIVE_PARTICIPANTS, buildRoomInput()),
  defineExpectation(seatCommands.cancelRequest, PARTICIPANTS, buildRoomInput()),
  defineExpectation(
    seatCommands.answerRequest,
    ACTIVE_HOST,
    buildRoomInput(async room => {
      const listener = await room.addListener();
      await listener.send(seatCommands.request);
      return { userId: listener.id, isApproved: true };
    }),
  ),
  defineExpectation(
    seatCommands.invite,
    ACTIVE_HOST,
    buildRoomInput(async room => ({ userId: (await room.addListener()).id })),
  ),
  // Nobody has an invitation.
  defineExpectation(
    seatCommands.answerInvitation,
    answerActiveMembers('FORBIDDEN', { blocked: 'NOT_IN_ROOM' }),
    buildRoomInput(() => ({ isAccepted: true })),
  ),
  defineExpectation(
    seatCommands.take,
    ACTIVE_HOST,
    buildRoomInput(() => ({ seatIndex: 3 })),
  ),
  defineExpectation(seatCommands.vacate, HOST, addressSpeaker({})),
  defineExpectation(
    seatCommands.setLocked,
    ACTIVE_HOST,
    buildRoomInput(() => ({ seatIndex: 3, isLocked: true })),
  ),
  defineExpectation(
    seatCommands.setSelfMuted,
    SEATED,
    buildRoomInput(() => ({ isSelfMuted: false })),
  ),
  defineExpectation(
    seatCommands.setForceMuted,
    ACTIVE_HOST,
    addressSpeaker({ isForceMuted: true }),
  ),
  defineExpectation(
    seatCommands.setCameraOn,
    SEATED,
    buildRoomInput(() => ({ isCameraOn: true })),
  ),
];
