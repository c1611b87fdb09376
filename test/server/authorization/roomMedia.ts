import { mediaCommands } from '@diwan/contract';

import {
  answerActiveMembers,
  answerMembers,
  defineExpectation,
} from '../authorizationSupport/expectations';
import { buildRoomInput, PARTICIPANTS } from '../authorizationSupport/rooms';

const addInvalidSdp = buildRoomInput(() => ({ sdp: 'v=0' }));

export default [
  defineExpectation(
    mediaCommands.subscribe,
    PARTICIPANTS,
    buildRoomInput(() => ({ isNewConnection: true, isVideoReceived: false })),
  ),
  defineExpectation(mediaCommands.getIceServers, PARTICIPANTS, buildRoomInput()),
  // `INVALID_INPUT` shows that the caller passed the access checks.
  defineExpectation(
    mediaCommands.answer,
    answerMembers('INVALID_INPUT', { blocked: 'NOT_IN_ROOM' }),
    addInvalidSdp,
  ),
  defineExpectation(
    mediaCommands.publish,
    answerActiveMembers('NOT_SEATED', { blocked: 'NOT_IN_ROOM', owner: 'INVALID_INPUT' }),
    addInvalidSdp,
  ),
];
