import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { roomCommands, roomRoutes, seatCommands } from '@diwan/contract';

import { endRoom } from '../../../server/src/features/rooms';
import type { SeedContext } from '../seed/SeedContext';
import {
  approveSeatRequests,
  requestSeats,
  sendChatLines,
  sendReactions,
  talkInTurns,
  triggerEffects,
} from './rooms/behaviours';
import {
  ROOM_SCRIPTS,
  VISITOR_CHAT_LINES,
  VISITOR_HANDLES,
  type RoomScript,
} from './rooms/roomScripts';
import { ignoreRefusal, ScriptedParticipant } from './rooms/ScriptedParticipant';

const VISITOR_DELAY_MS = 3000;

/** Ends the rooms of an earlier run, which a restart within the grace period would otherwise double. */
async function endScriptedRooms({ context, members }: SeedContext): Promise<void> {
  const ownerIds = ROOM_SCRIPTS.map(script => members[script.owner].id);
  const rooms = await context.db
    .selectFrom('rooms')
    .select('id')
    .where('ownerId', 'in', ownerIds)
    .where('state', '=', 'live')
    .execute();
  for (const { id } of rooms) await endRoom(context, id);
}

async function hostRoom(
  { members }: SeedContext,
  script: RoomScript,
  signal: AbortSignal,
): Promise<void> {
  const { id: roomId } = await members[script.owner].api.call(roomRoutes.create, {
    body: {
      access: 'open',
      cameraAllowed: false,
      audioMode: 'speech',
      ...script.settings,
      idempotencyKey: randomUUID(),
    },
  });
  const owner = await ScriptedParticipant.join(members[script.owner], roomId);
  const participants = [owner];
  try {
    for (const handle of [...script.speakers, ...script.listeners])
      participants.push(await ScriptedParticipant.join(members[handle], roomId));
    const speakers = participants.slice(1, 1 + script.speakers.length);
    const listeners = participants.slice(1 + script.speakers.length);

    await owner.send(roomCommands.setNotice, { notice: script.notice });
    for (const [index, speaker] of speakers.entries()) {
      const { userId } = speaker;
      await owner.send(seatCommands.invite, { userId });
      await speaker.send(seatCommands.answerInvitation, { isAccepted: true });
      if (index === 0) await owner.send(roomCommands.setModerator, { userId, isModerator: true });
    }
    await Promise.all([
      approveSeatRequests(owner, signal),
      triggerEffects(owner, signal),
      talkInTurns(participants, signal),
      sendChatLines(participants, script.chatLines, signal),
      sendReactions(participants, signal),
      ...listeners.map(listener => requestSeats(listener, signal)),
    ]);
  } finally {
    for (const participant of participants) participant.close();
  }
}

async function visitRoom(
  { members }: SeedContext,
  roomId: string,
  signal: AbortSignal,
): Promise<void> {
  const visitors: ScriptedParticipant[] = [];
  try {
    for (const handle of VISITOR_HANDLES) {
      await setTimeout(VISITOR_DELAY_MS, undefined, { signal });
      visitors.push(await ScriptedParticipant.join(members[handle], roomId));
    }
    await Promise.all([
      talkInTurns(visitors, signal),
      sendChatLines(visitors, VISITOR_CHAT_LINES, signal),
      sendReactions(visitors, signal),
      ...visitors.map(visitor => requestSeats(visitor, signal)),
    ]);
  } finally {
    for (const visitor of visitors) visitor.close();
  }
}

/** Opens the scripted rooms in the background. Resolves to a function that stops the scripts. */
export async function startScriptedRooms(seed: SeedContext): Promise<() => Promise<void>> {
  const { context, members } = seed;
  const runs: Promise<unknown>[] = [];
  function runScript(script: (signal: AbortSignal) => Promise<void>): AbortController {
    const controller = new AbortController();
    const run = script(controller.signal)
      .catch(ignoreRefusal)
      .catch((error: unknown) => {
        if (!controller.signal.aborted) context.logger.error({ err: error }, 'room script failed');
      })
      .finally(() => controller.abort());
    runs.push(run);
    return controller;
  }

  await endScriptedRooms(seed);
  const hosts = ROOM_SCRIPTS.map(script => runScript(signal => hostRoom(seed, script, signal)));

  let visit: AbortController | undefined;
  const unsubscribe = context.domainEvents.on('roomOpened', ({ roomId, ownerId, isOpenAccess }) => {
    if (!isOpenAccess || ROOM_SCRIPTS.some(script => members[script.owner].id === ownerId)) return;
    visit?.abort();
    visit = runScript(signal => visitRoom(seed, roomId, signal));
  });

  return async () => {
    unsubscribe();
    for (const controller of [...hosts, visit]) controller?.abort();
    await Promise.all(runs);
    await endScriptedRooms(seed);
  };
}
