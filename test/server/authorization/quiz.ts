import { randomUUID } from 'node:crypto';

import { quizRoutes } from '@diwan/contract';

import {
  ACTIVE_MEMBERS,
  ACTIVE_OWNER_ONLY,
  defineExpectation,
  MEMBERS,
} from '../authorizationSupport/expectations';

const buildRound = () => ({ body: { idempotencyKey: randomUUID(), language: 'en' as const } });

async function addressQuestion({ owner }) {
  const { roundId } = await owner.call(quizRoutes.startRound, buildRound());
  const params = { roundId, questionIndex: 0 };
  await owner.call(quizRoutes.revealQuestion, { params });
  return { params };
}

export default [
  defineExpectation(quizRoutes.getMonthlyBest, MEMBERS),
  defineExpectation(quizRoutes.startRound, ACTIVE_MEMBERS, buildRound),
  defineExpectation(quizRoutes.revealQuestion, ACTIVE_OWNER_ONLY, addressQuestion),
  defineExpectation(quizRoutes.answerQuestion, ACTIVE_OWNER_ONLY, async fixture => ({
    ...(await addressQuestion(fixture)),
    body: { optionIndex: 0 },
  })),
];
