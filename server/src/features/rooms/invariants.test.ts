import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  findSeatOfUser,
  isMicrophoneOpen,
  roomCommands,
  roomEvents,
  seatCommands,
  type RoomSnapshot,
} from '@diwan/contract';

import { createVoiceRoom, type RoomClient } from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

const CLIENT_COUNT = 5;
/** The other seats start locked, so that claims collide. */
const OPEN_SEAT_COUNT = 3;

interface Input {
  userId: string;
  seatIndex: number;
  isEnabled: boolean;
}

const ACTIONS = {
  join: (actor: RoomClient) => actor.join(),
  leave: (actor: RoomClient) => actor.send(roomCommands.leave),
  request: (actor: RoomClient, { seatIndex }: Input) =>
    actor.send(seatCommands.request, { seatIndex }),
  answerRequest: (actor: RoomClient, { userId, isEnabled }: Input) =>
    actor.send(seatCommands.answerRequest, { userId, isApproved: isEnabled }),
  invite: (actor: RoomClient, { userId }: Input) => actor.send(seatCommands.invite, { userId }),
  answerInvitation: (actor: RoomClient, { isEnabled }: Input) =>
    actor.send(seatCommands.answerInvitation, { isAccepted: isEnabled }),
  take: (actor: RoomClient, { seatIndex }: Input) => actor.send(seatCommands.take, { seatIndex }),
  vacate: (actor: RoomClient, { userId }: Input) => actor.send(seatCommands.vacate, { userId }),
  lock: (actor: RoomClient, { seatIndex, isEnabled }: Input) =>
    actor.send(seatCommands.setLocked, { seatIndex, isLocked: !isEnabled }),
  unmute: (actor: RoomClient, { isEnabled }: Input) =>
    actor.send(seatCommands.setSelfMuted, { isSelfMuted: !isEnabled }),
  forceMute: (actor: RoomClient, { userId, isEnabled }: Input) =>
    actor.send(seatCommands.setForceMuted, { userId, isForceMuted: isEnabled }),
  camera: (actor: RoomClient, { isEnabled }: Input) =>
    actor.send(seatCommands.setCameraOn, { isCameraOn: isEnabled }),
  allowCamera: (actor: RoomClient, { isEnabled }: Input) =>
    actor.send(roomCommands.updateSettings, { changes: { cameraAllowed: isEnabled } }),
  appoint: (actor: RoomClient, { userId, isEnabled }: Input) =>
    actor.send(roomCommands.setModerator, { userId, isModerator: isEnabled }),
  remove: (actor: RoomClient, { userId }: Input) =>
    actor.send(roomCommands.removeParticipant, { userId }),
  liftBan: (actor: RoomClient, { userId }: Input) => actor.send(roomCommands.liftBan, { userId }),
};

const clientIndex = fc.noBias(fc.nat(CLIENT_COUNT - 1));
const stepArbitrary = fc
  .record({
    action: fc.noBias(fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]))),
    actorIndex: fc.oneof(
      { arbitrary: fc.constant(0), weight: 1 },
      { arbitrary: clientIndex, weight: 3 },
    ),
    targetIndex: clientIndex,
    seatIndex: fc.nat(OPEN_SEAT_COUNT - 1),
    isEnabled: fc.constantFrom(true, true, false),
  })
  // The owner stays, as the observer of every event.
  .filter(step => step.action !== 'leave' || step.actorIndex !== 0);
/** The steps of one batch run concurrently. */
const batchesArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }), {
  minLength: 25,
  maxLength: 25,
});

type Step = { action: string; actorId: string };

function listSpeakers({ seats }: RoomSnapshot) {
  return seats.flatMap(seat => seat.speaker ?? []);
}

function assertValidState(state: RoomSnapshot, ownerId: string) {
  const speakers = listSpeakers(state);
  const seatedOrQueuedIds = [...speakers.map(({ user }) => user), ...state.seatRequests].map(
    user => user.id,
  );
  expect(new Set(seatedOrQueuedIds).size).toBe(seatedOrQueuedIds.length);
  expect(state.seats.filter(seat => seat.isLocked && seat.speaker)).toEqual([]);
  expect(speakers.filter(speaker => speaker.isForceMuted && !speaker.isSelfMuted)).toEqual([]);
  expect(speakers.filter(speaker => speaker.isCameraOn && !state.details.cameraAllowed)).toEqual(
    [],
  );
  expect(state.details.owner.id).toBe(ownerId);
  expect(state.details.moderatorIds).not.toContain(ownerId);
}

function assertValidTransition(before: RoomSnapshot, after: RoomSnapshot, steps: Step[]) {
  const hasStep = (action: string, actorId: string) =>
    steps.some(step => step.action === action && step.actorId === actorId);
  for (const speaker of listSpeakers(after)) {
    const previous = findSeatOfUser(before.seats, speaker.user.id)?.speaker;
    if (isMicrophoneOpen(speaker) && !(previous && isMicrophoneOpen(previous)))
      expect(hasStep('unmute', speaker.user.id), 'only the speaker opens a microphone').toBe(true);
    if (speaker.isCameraOn && !previous?.isCameraOn)
      expect(hasStep('camera', speaker.user.id), 'only the speaker opens a camera').toBe(true);
  }
  const ownerId = after.details.owner.id;
  if (after.details.moderatorIds.some(id => !before.details.moderatorIds.includes(id)))
    expect(hasStep('appoint', ownerId), 'only the owner appoints').toBe(true);
  if (!steps.some(step => step.actorId === ownerId)) {
    expect(after.details.moderatorIds).toEqual(before.details.moderatorIds);
    expect(findSeatOfUser(after.seats, ownerId)).toEqual(findSeatOfUser(before.seats, ownerId));
  }
}

/** A client that applies each event in version order must arrive at the server's state. */
function assertEventsReproduce(observer: RoomClient, initial: RoomSnapshot, final: RoomSnapshot) {
  const events = [
    ...observer.socket.getEvents(roomEvents.updated),
    ...observer.socket.getEvents(roomEvents.seatUpdated),
  ]
    .filter(event => event.version > initial.version)
    .sort((left, right) => left.version - right.version);
  const replica = structuredClone(initial);
  for (const event of events) {
    expect(event.version).toBe(++replica.version);
    if ('details' in event) replica.details = event.details;
    else for (const seat of event.seats) replica.seats[seat.index] = seat;
  }
  expect(replica).toMatchObject({
    version: final.version,
    details: final.details,
    seats: final.seats,
  });
}

async function assertBannedAreAbsent() {
  const rows = await server.db
    .selectFrom('roomMemberships as membership')
    .innerJoin('roomParticipants as participant', join =>
      join.onRef('participant.userId', '=', 'membership.userId'),
    )
    .select('membership.userId')
    .where('banId', 'is not', null)
    .execute();
  expect(rows).toEqual([]);
}

test('holds the seat and role invariants under random concurrent commands', async () => {
  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async batches => {
      const room = await createVoiceRoom(server, {
        settings: { cameraAllowed: true },
        speakerCount: 2,
        listenerCount: 2,
      });
      const clients = [...room.speakers, ...room.listeners, await room.addModerator()];
      for (const seatIndex of [3, 4, 5, 6, 7])
        await room.owner.send(seatCommands.setLocked, { seatIndex, isLocked: true });
      for (const listener of room.listeners) await listener.send(seatCommands.request);
      const initial = await room.getSnapshot();

      let state = initial;
      for (const batch of batches) {
        const steps = batch.map(step => ({ ...step, actorId: clients[step.actorIndex]!.id }));
        await Promise.all(
          steps.map(step =>
            ACTIONS[step.action](clients[step.actorIndex]!, {
              ...step,
              userId: clients[step.targetIndex]!.id,
            }).catch(error => expect(error.code).not.toBe('INTERNAL_ERROR')),
          ),
        );
        const nextState = await room.getSnapshot();
        assertValidState(nextState, room.owner.id);
        assertValidTransition(state, nextState, steps);
        await assertBannedAreAbsent();
        state = nextState;
      }
      assertEventsReproduce(room.owner, initial, state);
    }),
    { seed: 21_03, numRuns: 15, endOnFailure: true },
  );
}, 180_000);
