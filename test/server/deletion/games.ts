import { randomUUID } from 'node:crypto';

import { quizRoutes } from '@diwan/contract';

import { startLudoMatch } from '../../support/games';
import type { Fixture } from '../deletionSupport/fixture';

export default async function fillGameTables({ server, member, friend }: Fixture) {
  await startLudoMatch(server, member, [friend]);
  await member.call(quizRoutes.startRound, {
    body: { idempotencyKey: randomUUID(), language: 'en' },
  });
  for (const table of ['snakeScores', 'quizScores'] as const)
    await server.db
      .insertInto(table)
      .values({ userId: member.id, month: '2027-01', score: 40 })
      .execute();
}
