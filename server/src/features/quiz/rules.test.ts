import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LANGUAGES, QUIZ_TIME_LIMIT_MS, QUIZ_TOPICS, REGIONS } from '@diwan/contract';

import { findQuestion, QUESTION_POOLS } from './questionBank';
import { drawOptionOrder, drawQuestionIds, scoreCorrectAnswer } from './rules';

const QUESTIONS = QUESTION_POOLS.flat();
const PROPERTY_OPTIONS = { seed: 9, numRuns: 100 };

const randomSourceArbitrary = fc
  .infiniteStream(fc.nat())
  .map(values => ({ getInt: (bound: number) => values.next().value % bound }));

describe('the question bank', () => {
  test('has at least 80 questions with distinct ids', () => {
    expect(new Set(QUESTIONS.map(question => question.id)).size).toBe(QUESTIONS.length);
    expect(QUESTIONS.length).toBeGreaterThanOrEqual(80);
  });

  test('covers every topic in every pool', () => {
    for (const pool of QUESTION_POOLS)
      expect(new Set(pool.map(question => question.topic))).toEqual(new Set(QUIZ_TOPICS));
  });

  test.each(LANGUAGES)('has distinct questions and options in %s', language => {
    const translations = QUESTIONS.map(question => question.translations[language]);

    expect(new Set(translations.map(({ text }) => text)).size).toBe(QUESTIONS.length);
    expect(translations.filter(({ options }) => new Set(options).size < 4)).toEqual([]);
  });

  test('uses no Arabic kaf or yeh in Sorani', () => {
    const translations = QUESTIONS.map(question => JSON.stringify(question.translations.ckb));

    expect(translations.filter(text => /[\u0643\u064a]/.test(text))).toEqual([]);
  });
});

test('a round has two questions from each region and two general ones', () => {
  fc.assert(
    fc.property(randomSourceArbitrary, random => {
      const regions = drawQuestionIds(random, []).map(id => findQuestion(id)!.region);

      for (const region of [...REGIONS, null])
        expect(regions.filter(drawnRegion => drawnRegion === region)).toHaveLength(2);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a round repeats no question of the previous six rounds', () => {
  fc.assert(
    fc.property(randomSourceArbitrary, random => {
      let seenIds: string[] = [];
      for (let count = 0; count < 20; count++) {
        const roundIds = drawQuestionIds(random, seenIds);

        expect(roundIds.filter(id => seenIds.slice(-60).includes(id))).toEqual([]);
        seenIds = [...seenIds.filter(id => !roundIds.includes(id)), ...roundIds];
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('the options appear in all 24 orders', () => {
  const randomSources = fc.sample(randomSourceArbitrary, { seed: 9, numRuns: 1000 });

  expect(new Set(randomSources.map(random => drawOptionOrder(random).join())).size).toBe(24);
});

test.each([
  [0, 100],
  [QUIZ_TIME_LIMIT_MS / 2, 75],
  [QUIZ_TIME_LIMIT_MS + 1000, 50],
])('a correct answer after %i ms scores %i', (elapsedMs, expectedScore) => {
  expect(scoreCorrectAnswer(elapsedMs)).toBe(expectedScore);
});
