import { QUIZ_OPTION_COUNT, QUIZ_QUESTION_COUNT, QUIZ_TIME_LIMIT_MS } from '@diwan/contract';

import type { RandomSource } from '../../core';
import { QUESTION_POOLS } from './questionBank';

/** Covers the round trip on a slow mobile network. */
export const ANSWER_GRACE_PERIOD_MS = 3000;
const QUESTIONS_PER_POOL = QUIZ_QUESTION_COUNT / QUESTION_POOLS.length;
/** More than a round needs, so that the rounds do not repeat as a fixed cycle. */
const CANDIDATES_PER_POOL = 2 * QUESTIONS_PER_POOL;
const BASE_SCORE = 50;
const MAX_SPEED_BONUS = 50;

function shuffleItems<Item>(random: RandomSource, items: readonly Item[]): Item[] {
  const remainingItems = [...items];
  return items.flatMap(() => remainingItems.splice(random.getInt(remainingItems.length), 1));
}

/**
 * Draws a round from the questions of each pool that the player saw longest ago, or never.
 * `seenQuestionIds` is ordered from the least to the most recently seen.
 */
export function drawQuestionIds(random: RandomSource, seenQuestionIds: string[]): string[] {
  const questionIds = QUESTION_POOLS.flatMap(pool => {
    const candidateIds = shuffleItems(random, pool)
      .map(question => question.id)
      .sort((first, second) => seenQuestionIds.indexOf(first) - seenQuestionIds.indexOf(second))
      .slice(0, CANDIDATES_PER_POOL);
    return shuffleItems(random, candidateIds).slice(0, QUESTIONS_PER_POOL);
  });
  return shuffleItems(random, questionIds);
}

export function drawOptionOrder(random: RandomSource): number[] {
  return shuffleItems(random, [...Array(QUIZ_OPTION_COUNT).keys()]);
}

export function getRemainingMs(elapsedMs: number): number {
  return Math.min(QUIZ_TIME_LIMIT_MS, Math.max(0, QUIZ_TIME_LIMIT_MS - elapsedMs));
}

export function isAnswerInTime(elapsedMs: number): boolean {
  return elapsedMs <= QUIZ_TIME_LIMIT_MS + ANSWER_GRACE_PERIOD_MS;
}

export function scoreCorrectAnswer(elapsedMs: number): number {
  return (
    BASE_SCORE + Math.round((MAX_SPEED_BONUS * getRemainingMs(elapsedMs)) / QUIZ_TIME_LIMIT_MS)
  );
}
