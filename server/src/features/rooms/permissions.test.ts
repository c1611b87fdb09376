import { describe, expect, test } from 'vitest';

import {
  roomChatCommands,
  roomCommands,
  roomRoutes,
  seatCommands,
  watchCommands,
} from '@diwan/contract';

import { createVoiceRoom, type RoomClient, type TestRoom } from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';
import { updateUser } from '../users';

const server = useTestServer();

const ACTOR_ROLES = ['owner', 'moderator', 'attendee', 'outsider'] as const;
const TARGET_ROLES = ['owner', 'moderator', 'attendee'] as const;
type Role = (typeof ACTOR_ROLES)[number];

const OWNER: Role[] = ['owner'];
const HOSTS: Role[] = ['owner', 'moderator'];
const PARTICIPANTS: Role[] = ['owner', 'moderator', 'attendee'];
const OWNER_PAIRS = ['owner on moderator', 'owner on attendee'];
const HOST_PAIRS = [...OWNER_PAIRS, 'moderator on attendee'];
const link = 'https://example.org/clip.mp4';

async function addClient(room: TestRoom, role: Role) {
  if (role === 'owner') return room.owner;
  if (role === 'moderator') return room.addModerator();
  return role === 'attendee' ? room.addListener() : room.connectOutsider();
}

async function seatClient(room: TestRoom, client: RoomClient) {
  if (client !== room.owner) await room.seat(client);
}

function getOutcome(request: Promise<unknown>) {
  return request.then(
    () => 'allowed',
    error => error.code,
  );
}

function getExpectedOutcome(isAllowed: boolean, actorRole: Role) {
  if (isAllowed) return 'allowed';
  return actorRole === 'outsider' ? 'NOT_IN_ROOM' : 'FORBIDDEN';
}

type Action = (actor: RoomClient, room: TestRoom) => Promise<unknown>;

const getParams = ({ roomId }: RoomClient) => ({ params: { roomId }, query: {} });

const ROOM_ACTIONS: [string, Role[], Action][] = [
  ['end', OWNER, actor => actor.send(roomCommands.end)],
  [
    'updateSettings',
    OWNER,
    actor => actor.send(roomCommands.updateSettings, { changes: { background: 'lake' } }),
  ],
  ['setNotice', HOSTS, actor => actor.send(roomCommands.setNotice, { notice: 'Bi xêr hatin' })],
  ['triggerEffect', HOSTS, actor => actor.send(roomCommands.triggerEffect, { effect: 'snow' })],
  ['take', HOSTS, actor => actor.send(seatCommands.take, { seatIndex: 4 })],
  [
    'setLocked',
    HOSTS,
    actor => actor.send(seatCommands.setLocked, { seatIndex: 4, isLocked: true }),
  ],
  ['listBans', HOSTS, actor => actor.member.call(roomRoutes.listBans, getParams(actor))],
  ['watch.start', HOSTS, actor => actor.send(watchCommands.start, { link })],
  ['watch.stop', HOSTS, actor => actor.send(watchCommands.stop)],
  [
    'watch.setPlayback',
    HOSTS,
    async (actor, room) => {
      await room.owner.send(watchCommands.start, { link });
      await actor.send(watchCommands.setPlayback, { playing: true });
    },
  ],
  ['previewLeave', PARTICIPANTS, actor => actor.send(roomCommands.previewLeave)],
  ['react', PARTICIPANTS, actor => actor.send(roomCommands.react, { reaction: '👏' })],
  ['request', PARTICIPANTS, actor => actor.send(seatCommands.request)],
  ['cancelRequest', PARTICIPANTS, actor => actor.send(seatCommands.cancelRequest)],
  [
    'answerInvitation',
    PARTICIPANTS,
    actor => actor.send(seatCommands.answerInvitation, { isAccepted: false }),
  ],
  ['send', PARTICIPANTS, actor => actor.sendMessage('Silav')],
  [
    'invite',
    PARTICIPANTS,
    async actor => actor.send(roomCommands.invite, { userId: (await server.createMember()).id }),
  ],
  [
    'listListeners',
    PARTICIPANTS,
    actor => actor.member.call(roomRoutes.listListeners, getParams(actor)),
  ],
  [
    'listMessages',
    PARTICIPANTS,
    actor => actor.member.call(roomRoutes.listMessages, getParams(actor)),
  ],
];

describe.each(ROOM_ACTIONS)('%s', (_name, allowedRoles, act) => {
  test.each(ACTOR_ROLES)('by the %s', async actorRole => {
    const room = await createVoiceRoom(server);
    const actor = await addClient(room, actorRole);

    expect(await getOutcome(act(actor, room))).toBe(
      getExpectedOutcome(allowedRoles.includes(actorRole), actorRole),
    );
  });
});

describe.each([
  [
    'setSelfMuted',
    (actor: RoomClient) => actor.send(seatCommands.setSelfMuted, { isSelfMuted: false }),
  ],
  [
    'setCameraOn',
    (actor: RoomClient) => actor.send(seatCommands.setCameraOn, { isCameraOn: true }),
  ],
])('%s', (_name, act) => {
  test.each([
    ['owner', 'allowed'],
    ['moderator', 'NOT_SEATED'],
    ['attendee', 'NOT_SEATED'],
    ['outsider', 'NOT_IN_ROOM'],
  ] as const)('by the %s, while only the owner is seated', async (actorRole, expected) => {
    const room = await createVoiceRoom(server, { settings: { cameraAllowed: true } });

    expect(await getOutcome(act(await addClient(room, actorRole)))).toBe(expected);
  });
});

type TargetedAction = (actor: RoomClient, target: RoomClient, room: TestRoom) => Promise<unknown>;

const TARGETED_ACTIONS: [string, string[], TargetedAction][] = [
  [
    'setModerator',
    OWNER_PAIRS,
    (actor, { id }) => actor.send(roomCommands.setModerator, { userId: id, isModerator: true }),
  ],
  [
    'setModerator to false',
    OWNER_PAIRS,
    (actor, { id }) => actor.send(roomCommands.setModerator, { userId: id, isModerator: false }),
  ],
  [
    'removeParticipant',
    HOST_PAIRS,
    (actor, { id }) => actor.send(roomCommands.removeParticipant, { userId: id }),
  ],
  ['liftBan', HOST_PAIRS, (actor, { id }) => actor.send(roomCommands.liftBan, { userId: id })],
  ['seat.invite', HOST_PAIRS, (actor, { id }) => actor.send(seatCommands.invite, { userId: id })],
  [
    'answerRequest',
    HOST_PAIRS,
    async (actor, target) => {
      await target.send(seatCommands.request);
      await actor.send(seatCommands.answerRequest, { userId: target.id, isApproved: true });
    },
  ],
  [
    'setForceMuted',
    HOST_PAIRS,
    async (actor, target, room) => {
      await seatClient(room, target);
      await actor.send(seatCommands.setForceMuted, { userId: target.id, isForceMuted: true });
    },
  ],
  [
    'vacate',
    [...HOST_PAIRS, 'owner on owner'],
    async (actor, target, room) => {
      await seatClient(room, target);
      await actor.send(seatCommands.vacate, { userId: target.id });
    },
  ],
  [
    'message.delete',
    [...HOST_PAIRS, 'owner on owner'],
    async (actor, target) => {
      const { id } = await target.sendMessage('Silav');
      await actor.send(roomChatCommands.delete, { messageId: id });
    },
  ],
];

describe.each(TARGETED_ACTIONS)('%s', (_name, allowedPairs, act) => {
  test.each(ACTOR_ROLES.flatMap(actor => TARGET_ROLES.map(target => [actor, target] as const)))(
    'by the %s on the %s',
    async (actorRole, targetRole) => {
      const room = await createVoiceRoom(server);
      const actor = await addClient(room, actorRole);
      const target = await addClient(room, targetRole);

      expect(await getOutcome(act(actor, target, room))).toBe(
        getExpectedOutcome(allowedPairs.includes(`${actorRole} on ${targetRole}`), actorRole),
      );
    },
  );
});

test('takes the rights of a dismissed moderator away at once', async () => {
  const room = await createVoiceRoom(server);
  const moderator = await room.addModerator();

  await room.owner.send(roomCommands.setModerator, { userId: moderator.id, isModerator: false });

  expect(await getOutcome(moderator.send(seatCommands.take, { seatIndex: 4 }))).toBe('FORBIDDEN');
});

test('does not let a suspended moderator move a speaker off the seat', async () => {
  const room = await createVoiceRoom(server);
  const speaker = await room.addSpeaker();
  const moderator = await room.addModerator();
  await updateUser(server.db, moderator.id, { status: 'suspended' });

  expect(await getOutcome(moderator.send(seatCommands.vacate, { userId: speaker.id }))).toBe(
    'SUSPENDED',
  );
});
