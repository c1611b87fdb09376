import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { REACTIONS, ROOM_EFFECTS, roomCommands, seatCommands } from '@diwan/contract';

import type { ScriptedParticipant } from './ScriptedParticipant';

// Each behaviour repeats until `signal` aborts, and then rejects with an AbortError.

function pickRandom<Item>(items: readonly Item[]): Item | undefined {
  return items[randomInt(Math.max(1, items.length))];
}

function waitRandomSeconds(min: number, max: number, signal: AbortSignal): Promise<void> {
  return setTimeout(randomInt(min * 1000, max * 1000), undefined, { signal });
}

export async function talkInTurns(
  participants: ScriptedParticipant[],
  signal: AbortSignal,
): Promise<never> {
  for (let turn = 0; ; turn++) {
    const speakers = participants.filter(participant => participant.isSeated);
    const speaker = speakers[turn % speakers.length];
    await speaker?.startTalking();
    await waitRandomSeconds(speaker ? 5 : 1, speaker ? 9 : 2, signal);
    speaker?.stopTalking();
  }
}

export async function sendChatLines(
  participants: ScriptedParticipant[],
  lines: string[],
  signal: AbortSignal,
): Promise<never> {
  for (;;) {
    for (const [index, line] of lines.entries()) {
      await participants.at(-1 - (index % participants.length))?.sendMessage(line);
      await waitRandomSeconds(6, 16, signal);
    }
  }
}

export async function sendReactions(
  participants: ScriptedParticipant[],
  signal: AbortSignal,
): Promise<never> {
  for (;;) {
    await waitRandomSeconds(2, 7, signal);
    const reaction = pickRandom(REACTIONS);
    if (reaction) await pickRandom(participants)?.send(roomCommands.react, { reaction });
  }
}

export async function triggerEffects(
  host: ScriptedParticipant,
  signal: AbortSignal,
): Promise<never> {
  for (;;) {
    await waitRandomSeconds(60, 120, signal);
    const effect = pickRandom(ROOM_EFFECTS);
    if (effect) await host.send(roomCommands.triggerEffect, { effect });
  }
}

/** The listener asks for a seat, and steps down some time later if it was granted. */
export async function requestSeats(
  listener: ScriptedParticipant,
  signal: AbortSignal,
): Promise<never> {
  for (;;) {
    await waitRandomSeconds(5, 15, signal);
    await listener.send(seatCommands.request);
    await waitRandomSeconds(40, 70, signal);
    await listener.send(seatCommands.vacate, { userId: listener.userId });
    await waitRandomSeconds(20, 40, signal);
  }
}

/** The host approves every raised hand after a short delay, a developer's too. */
export async function approveSeatRequests(
  host: ScriptedParticipant,
  signal: AbortSignal,
): Promise<never> {
  for (;;) {
    const userId = host.firstRequesterId;
    await waitRandomSeconds(1, 2, signal);
    if (userId && userId === host.firstRequesterId)
      await host.send(seatCommands.answerRequest, { userId, isApproved: true });
  }
}
