import { clockCommands, watchCommands } from '@diwan/contract';

import { defineExpectation, MEMBERS } from '../authorizationSupport/expectations';
import { ACTIVE_HOST, buildRoomInput, HOST } from '../authorizationSupport/rooms';

const VIDEO = { link: 'https://youtu.be/dQw4w9WgXcQ' };

export default [
  defineExpectation(
    watchCommands.start,
    ACTIVE_HOST,
    buildRoomInput(() => VIDEO),
  ),
  defineExpectation(
    watchCommands.setPlayback,
    ACTIVE_HOST,
    buildRoomInput(async room => {
      await room.owner.send(watchCommands.start, VIDEO);
      return { playing: true };
    }),
  ),
  defineExpectation(watchCommands.stop, HOST, buildRoomInput()),
  defineExpectation(clockCommands.getServerTime, MEMBERS),
];
