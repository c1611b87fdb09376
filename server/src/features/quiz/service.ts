import {
  QUIZ_POINTS_PER_CORRECT_ANSWER,
  QUIZ_QUESTION_COUNT,
  type Language,
  type QuizAnswer,
  type QuizQuestion,
  type QuizResult,
} from '@diwan/contract';

import { AppError, runIdempotently, type Database, type ServerContext } from '../../core';
import { awardGamePoints } from '../rewards';
import { CORRECT_BANK_INDEX, findQuestion, type BankQuestion } from './questionBank';
import {
  deleteRoundsBefore,
  findBestScore,
  insertRound,
  listSeenQuestionIds,
  listTurns,
  lockRound,
  updateTurn,
  upsertBestScore,
  type Turn,
} from './repository';
import {
  drawOptionOrder,
  drawQuestionIds,
  getRemainingMs,
  isAnswerInTime,
  scoreCorrectAnswer,
} from './rules';

const ROUND_RETENTION_MS = 30 * 86_400_000;

interface TurnRequest {
  userId: string;
  roundId: string;
  questionIndex: number;
}

function getUtcMonth(time: Date): string {
  return time.toISOString().slice(0, 7);
}

export async function getMonthlyBest(
  context: ServerContext,
  userId: string,
): Promise<{ score: number | null }> {
  return { score: await findBestScore(context.db, userId, getUtcMonth(context.clock.getNow())) };
}

export async function startRound(
  context: ServerContext,
  userId: string,
  { idempotencyKey, language }: { idempotencyKey: string; language: Language },
): Promise<{ roundId: string }> {
  const { resourceId } = await runIdempotently(
    context,
    { userId, idempotencyKey, operation: 'quiz.start' },
    async (transaction, roundId) => {
      const seenQuestionIds = await listSeenQuestionIds(transaction, userId);
      const turns = drawQuestionIds(context.random, seenQuestionIds).map(
        (questionId, questionIndex) => ({
          roundId,
          questionIndex,
          questionId,
          optionOrder: drawOptionOrder(context.random),
        }),
      );
      const round = { id: roundId, userId, language, createdAt: context.clock.getNow() };
      await insertRound(transaction, round, turns);
    },
  );
  return { roundId: resourceId };
}

/** Throws unless the round is the member's own and every earlier question is answered. */
async function lockTurn(
  transaction: Database,
  { userId, roundId, questionIndex }: TurnRequest,
): Promise<{ turn: Turn; question: BankQuestion; language: Language }> {
  const round = await lockRound(transaction, userId, roundId);
  const turns = round ? await listTurns(transaction, roundId) : [];
  const turn = turns[questionIndex];
  const question = turn && findQuestion(turn.questionId);
  if (!round || !question)
    throw new AppError('NOT_FOUND', `Round ${roundId} has no question ${questionIndex}`);
  if (turns[questionIndex - 1]?.score === null)
    throw new AppError('QUIZ_OUT_OF_ORDER', `Question ${questionIndex - 1} is not answered`);
  return { turn, question, language: round.language };
}

export function revealQuestion(
  context: ServerContext,
  request: TurnRequest,
): Promise<QuizQuestion> {
  return context.db.transaction().execute(async transaction => {
    const { turn, question, language } = await lockTurn(transaction, request);
    const now = context.clock.getNow();
    const revealedAt = turn.revealedAt ?? now;
    await updateTurn(transaction, turn, { revealedAt });

    const { text, options } = question.translations[language];
    return {
      topic: question.topic,
      region: question.region,
      text,
      options: turn.optionOrder.map(bankIndex => options[bankIndex]!),
      remainingMs: getRemainingMs(now.getTime() - revealedAt.getTime()),
    };
  });
}

/** A second call for the same round awards nothing more. */
async function finishRound(
  context: ServerContext,
  transaction: Database,
  { userId, roundId }: TurnRequest,
  finishedAt: Date,
): Promise<QuizResult> {
  const scores = (await listTurns(transaction, roundId)).map(turn => turn.score ?? 0);
  const score = scores.reduce((sum, turnScore) => sum + turnScore);
  const correctCount = scores.filter(turnScore => turnScore > 0).length;
  const awardedPoints = await awardGamePoints(context, transaction, {
    userId,
    game: 'quiz',
    points: correctCount * QUIZ_POINTS_PER_CORRECT_ANSWER,
    resourceId: roundId,
  });
  const month = getUtcMonth(finishedAt);
  const monthlyBestScore = await upsertBestScore(transaction, { userId, month, score });
  return { score, correctCount, awardedPoints, monthlyBestScore };
}

export function answerQuestion(
  context: ServerContext,
  request: TurnRequest,
  optionIndex: number | null,
): Promise<QuizAnswer> {
  return context.db.transaction().execute(async transaction => {
    const { turn, question, language } = await lockTurn(transaction, request);
    if (!turn.revealedAt)
      throw new AppError('QUIZ_OUT_OF_ORDER', `Question ${turn.questionIndex} is not revealed`);

    const correctOptionIndex = turn.optionOrder.indexOf(CORRECT_BANK_INDEX);
    let { chosenOptionIndex, score } = turn;
    if (score === null) {
      const elapsedMs = context.clock.getNow().getTime() - turn.revealedAt.getTime();
      chosenOptionIndex = isAnswerInTime(elapsedMs) ? optionIndex : null;
      score = chosenOptionIndex === correctOptionIndex ? scoreCorrectAnswer(elapsedMs) : 0;
      await updateTurn(transaction, turn, { chosenOptionIndex, score });
    }

    const isLastTurn = turn.questionIndex === QUIZ_QUESTION_COUNT - 1;
    return {
      chosenOptionIndex,
      correctOptionIndex,
      explanation: question.translations[language].explanation,
      score,
      result: isLastTurn ? await finishRound(context, transaction, request, turn.revealedAt) : null,
    };
  });
}

export function purgeOldRounds(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.clock.getNow().getTime() - ROUND_RETENTION_MS);
  return deleteRoundsBefore(context.db, cutoff);
}
