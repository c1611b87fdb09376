import { z } from 'zod';

import { defineRoute, idempotencyKeySchema, idSchema } from '../core';
import { languageSchema, regionSchema } from '../users';

export * from './errors';

export const QUIZ_QUESTION_COUNT = 10;
export const QUIZ_OPTION_COUNT = 4;
export const QUIZ_TIME_LIMIT_MS = 20_000;
export const QUIZ_POINTS_PER_CORRECT_ANSWER = 5;
export const QUIZ_TOPICS = [
  'geography',
  'language',
  'literature',
  'music',
  'food',
  'history',
] as const;

/** A question as the player sees it before answering. */
export const quizQuestionSchema = z.object({
  topic: z.enum(QUIZ_TOPICS),
  /** Null for a question about all four regions. */
  region: regionSchema.nullable(),
  text: z.string(),
  options: z.array(z.string()),
  remainingMs: z.int(),
});

export const quizResultSchema = z.object({
  score: z.int(),
  correctCount: z.int(),
  /** What the daily cap left of the round's points. */
  awardedPoints: z.int(),
  monthlyBestScore: z.int(),
});

export const quizAnswerSchema = z.object({
  /** Null when the time ran out. */
  chosenOptionIndex: z.int().nullable(),
  correctOptionIndex: z.int(),
  explanation: z.string(),
  score: z.int(),
  /** Set on the last answer of a round. */
  result: quizResultSchema.nullable(),
});

export type QuizTopic = (typeof QUIZ_TOPICS)[number];
export type QuizQuestion = z.infer<typeof quizQuestionSchema>;
export type QuizResult = z.infer<typeof quizResultSchema>;
export type QuizAnswer = z.infer<typeof quizAnswerSchema>;

const questionParamsSchema = z.object({
  roundId: idSchema,
  questionIndex: z.coerce
    .number<number>()
    .int()
    .min(0)
    .max(QUIZ_QUESTION_COUNT - 1),
});

export const quizRoutes = {
  getMonthlyBest: defineRoute({
    method: 'GET',
    path: '/quiz/monthly-best',
    access: 'member',
    response: z.object({ score: z.int().nullable() }),
  }),
  startRound: defineRoute({
    method: 'POST',
    path: '/quiz/rounds',
    access: 'activeMember',
    body: z.object({ idempotencyKey: idempotencyKeySchema, language: languageSchema }),
    response: z.object({ roundId: idSchema }),
    rateLimit: { name: 'quizRound', points: 120, durationSeconds: 3600 },
  }),
  /** The first call starts the question's timer. */
  revealQuestion: defineRoute({
    method: 'PUT',
    path: '/quiz/rounds/:roundId/questions/:questionIndex',
    access: 'activeMember',
    params: questionParamsSchema,
    response: quizQuestionSchema,
  }),
  /** The first answer counts, and a later call returns it. A null `optionIndex` gives up. */
  answerQuestion: defineRoute({
    method: 'PUT',
    path: '/quiz/rounds/:roundId/questions/:questionIndex/answer',
    access: 'activeMember',
    params: questionParamsSchema,
    body: z.object({
      optionIndex: z
        .int()
        .min(0)
        .max(QUIZ_OPTION_COUNT - 1)
        .nullable(),
    }),
    response: quizAnswerSchema,
  }),
};
