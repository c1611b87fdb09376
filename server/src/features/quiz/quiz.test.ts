import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  QUIZ_QUESTION_COUNT,
  QUIZ_TIME_LIMIT_MS,
  quizRoutes,
  rewardRoutes,
  type Language,
} from '@diwan/contract';

import { lookUpQuestion } from '../../../../test/support/quiz';
import type { TestMember } from '../../../../test/support/TestMember';
import { useTestServer } from '../../../../test/support/useTestServer';
import { ANSWER_GRACE_PERIOD_MS } from './rules';
import { purgeOldRounds } from './service';

const DAY_MS = 86_400_000;
const server = useTestServer();

async function startRound(player?: TestMember, language: Language = 'en') {
  const member = player ?? (await server.createMember());
  const { roundId } = await member.call(quizRoutes.startRound, {
    body: { idempotencyKey: randomUUID(), language },
  });
  return {
    member,
    roundId,
    async reveal(questionIndex: number) {
      const question = await member.call(quizRoutes.revealQuestion, {
        params: { roundId, questionIndex },
      });
      const { correctOption, explanation } = lookUpQuestion(question.text, language);
      return { question, explanation, correctIndex: question.options.indexOf(correctOption) };
    },
    answer: (questionIndex: number, optionIndex: number | null) =>
      member.call(quizRoutes.answerQuestion, {
        params: { roundId, questionIndex },
        body: { optionIndex },
      }),
  };
}

async function playRound(member: TestMember, correctCount: number) {
  const round = await startRound(member);
  const texts: string[] = [];
  let lastAnswer;
  for (let index = 0; index < QUIZ_QUESTION_COUNT; index++) {
    const { question, correctIndex } = await round.reveal(index);
    texts.push(question.text);
    lastAnswer = await round.answer(index, index < correctCount ? correctIndex : null);
  }
  return { round, texts, result: lastAnswer.result };
}

test('a question holds neither its answer nor its explanation', async () => {
  const { question } = await (await startRound()).reveal(0);

  expect(Object.keys(question)).toEqual(['topic', 'region', 'text', 'options', 'remainingMs']);
});

test("a wrong answer returns the correct option and the explanation in the round's language", async () => {
  const round = await startRound(undefined, 'ckb');
  const { correctIndex, explanation } = await round.reveal(0);

  const answer = await round.answer(0, (correctIndex + 1) % 4);

  expect(answer).toMatchObject({ correctOptionIndex: correctIndex, explanation, score: 0 });
});

test('a second answer does not replace the first', async () => {
  const round = await startRound();
  const { correctIndex } = await round.reveal(0);
  const firstAnswer = await round.answer(0, null);

  expect(await round.answer(0, correctIndex)).toEqual(firstAnswer);
});

test('a correct answer after the time limit scores nothing', async () => {
  const round = await startRound();
  const { correctIndex } = await round.reveal(0);

  server.clock.advance(QUIZ_TIME_LIMIT_MS + ANSWER_GRACE_PERIOD_MS + 1);

  expect(await round.answer(0, correctIndex)).toMatchObject({ chosenOptionIndex: null, score: 0 });
});

test('revealing a question again does not restart its timer', async () => {
  const round = await startRound();
  await round.reveal(0);

  server.clock.advance(QUIZ_TIME_LIMIT_MS);

  expect((await round.reveal(0)).question.remainingMs).toBe(0);
});

test('a question stays hidden until the previous one is answered', async () => {
  const round = await startRound();
  await round.reveal(0);

  await expect(round.reveal(1)).rejects.toMatchObject({ code: 'QUIZ_OUT_OF_ORDER' });
});

test('a question cannot be answered before it is revealed', async () => {
  const round = await startRound();

  await expect(round.answer(0, 0)).rejects.toMatchObject({ code: 'QUIZ_OUT_OF_ORDER' });
});

test("another member's round is not found", async () => {
  const { roundId } = await startRound();
  const otherMember = await server.createMember();

  await expect(
    otherMember.call(quizRoutes.revealQuestion, { params: { roundId, questionIndex: 0 } }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a finished round awards five points per correct answer', async () => {
  const member = await server.createMember();

  const { result } = await playRound(member, 7);

  expect(result).toMatchObject({ correctCount: 7, awardedPoints: 35 });
  expect((await member.call(rewardRoutes.getRewards)).points).toBe(35);
});

test('a retried last answer awards nothing more', async () => {
  const member = await server.createMember();
  const { round, result } = await playRound(member, 10);

  const retriedAnswer = await round.answer(QUIZ_QUESTION_COUNT - 1, 0);

  expect(retriedAnswer.result).toEqual(result);
  expect((await member.call(rewardRoutes.getRewards)).points).toBe(50);
});

test('a worse round keeps the monthly best', async () => {
  const member = await server.createMember();
  const { result } = await playRound(member, 8);

  await playRound(member, 1);

  expect(await member.call(quizRoutes.getMonthlyBest)).toEqual({ score: result.score });
});

test('four rounds in a row repeat no question', async () => {
  const member = await server.createMember();
  const texts = new Set<string>();

  for (let count = 0; count < 4; count++)
    (await playRound(member, 0)).texts.forEach(text => texts.add(text));

  expect(texts.size).toBe(4 * QUIZ_QUESTION_COUNT);
});

test('the purge removes a round after 30 days and keeps a newer one', async () => {
  const oldRound = await startRound();
  server.clock.advance(31 * DAY_MS);
  const newRound = await startRound();

  await purgeOldRounds(server.context);

  await expect(oldRound.reveal(0)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await expect(newRound.reveal(0)).resolves.toBeDefined();
});

test('erasing an account removes its rounds and scores', async () => {
  const member = await server.createMember();
  await playRound(member, 1);

  await server.db.deleteFrom('privateProfiles').where('userId', '=', member.id).execute();

  for (const table of ['quizRounds', 'quizScores'] as const) {
    const query = server.db.selectFrom(table).selectAll().where('userId', '=', member.id);
    expect(await query.execute()).toEqual([]);
  }
});
