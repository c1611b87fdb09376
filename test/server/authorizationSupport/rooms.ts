import { createVoiceRoom, RoomClient, type TestRoom } from '../../support/rooms';
import { answerActiveMembers, answerMembers, type Fixture } from './expectations';

/** `blocked` cannot enter the room, and the others are its attendees. */
export const PARTICIPANTS = answerMembers('ok', { blocked: 'NOT_IN_ROOM' });
export const ACTIVE_PARTICIPANTS = answerActiveMembers('ok', { blocked: 'NOT_IN_ROOM' });
export const HOST = answerMembers('FORBIDDEN', { blocked: 'NOT_IN_ROOM', owner: 'ok' });
export const ACTIVE_HOST = { ...HOST, suspended: 'SUSPENDED' } as const;

/** Returns a `buildInput` that opens the owner's room, lets the caller try to join, and adds `roomId`. */
export function buildRoomInput(
  buildFields: (room: TestRoom, fixture: Fixture) => unknown = () => ({}),
) {
  return async (fixture: Fixture) => {
    const { server, owner, caller, callerSocket } = fixture;
    const room = await createVoiceRoom(server, { owner, settings: { cameraAllowed: true } });
    const callerClient = new RoomClient(caller, callerSocket, room.id);
    if (caller === owner) Object.assign(room, { owner: callerClient });
    await callerClient.join().catch(error => {
      if (error.code !== 'NOT_FOUND') throw error;
    });
    return { roomId: room.id, ...((await buildFields(room, fixture)) as object) };
  };
}
