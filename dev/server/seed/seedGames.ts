import { createId } from '../../../server/src/core';
import { recordSnakeScore } from '../../../server/src/features/snake';
import type { SeedHandle } from './members';
import type { SeedContext } from './SeedContext';

const RUN_DURATION_MS = 600_000;

const SNAKE_SCORES: [SeedHandle, number][] = [
  ['baran', 2480],
  ['lorin', 2110],
  ['jila', 1870],
  ['kawa', 1540],
  ['zozan_wan', 1320],
  ['rebin', 980],
  ['serin', 860],
  ['sipan', 640],
  ['ala', 530],
  ['dilan', 410],
  ['ciwan', 220],
  ['newal', 90],
];

export async function seedGames({ context, members }: SeedContext): Promise<void> {
  for (const [handle, score] of SNAKE_SCORES) {
    const userId = members[handle].id;
    await recordSnakeScore(context, {
      runId: createId(),
      userId,
      score,
      durationMs: RUN_DURATION_MS,
    });
  }
}
