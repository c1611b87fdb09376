import { useEffect, useEffectEvent, useState } from 'react';

import { quizRoutes, rewardRoutes, type QuizAnswer, type QuizQuestion } from '@diwan/contract';

import correctSound from '../../../assets/sounds/rewards/correct.mp3';
import wrongSound from '../../../assets/sounds/rewards/wrong.mp3';
import { callApi, createIdempotencyKey, refetchQueries } from '../../api';
import { playSound, playSuccessHaptic, playTapHaptic, useAsyncAction } from '../../components';
import { getLanguage } from '../../locale';

export interface QuizTurn {
  question: QuizQuestion;
  /** On the device's clock, in milliseconds. */
  deadline: number;
  /** Set once the player has pressed an option, and null once the time ran out. */
  pressedOptionIndex?: number | null;
  answer?: QuizAnswer;
}

export interface QuizRound {
  id: string;
  pastTurns: QuizTurn[];
  turn: QuizTurn;
}

export interface QuizGame {
  round: QuizRound | undefined;
  isLoadingQuestion: boolean;
  isAnswering: boolean;
  startRound(): Promise<void>;
  showNextQuestion(): Promise<void>;
  /** Null means that the time ran out. */
  submitAnswer(optionIndex: number | null): Promise<void>;
}

export function isAnsweredCorrectly({ answer }: Pick<QuizTurn, 'answer'>): boolean {
  return answer !== undefined && answer.chosenOptionIndex === answer.correctOptionIndex;
}

/** A failed request changes nothing, so the player can repeat the same step. */
export function useQuizGame(): QuizGame {
  const [round, setRound] = useState<QuizRound>();

  async function revealQuestion(roundId: string, pastTurns: QuizTurn[]): Promise<void> {
    const question = await callApi(quizRoutes.revealQuestion, {
      params: { roundId, questionIndex: pastTurns.length },
    });
    const deadline = Date.now() + question.remainingMs;
    setRound({ id: roundId, pastTurns, turn: { question, deadline } });
  }

  const [startRound, isStarting] = useAsyncAction(async () => {
    const { roundId } = await callApi(quizRoutes.startRound, {
      body: { idempotencyKey: createIdempotencyKey(), language: getLanguage() },
    });
    await revealQuestion(roundId, []);
  });

  const [showNextQuestion, isAdvancing] = useAsyncAction(async () => {
    if (round) await revealQuestion(round.id, [...round.pastTurns, round.turn]);
  });

  const [submitAnswer, isAnswering] = useAsyncAction(async (optionIndex: number | null) => {
    if (!round) return;
    const turn = { ...round.turn, pressedOptionIndex: optionIndex };
    setRound({ ...round, turn });
    const answer = await callApi(quizRoutes.answerQuestion, {
      params: { roundId: round.id, questionIndex: round.pastTurns.length },
      body: { optionIndex },
    });
    setRound({ ...round, turn: { ...turn, answer } });

    const isCorrect = isAnsweredCorrectly({ answer });
    playSound(isCorrect ? correctSound : wrongSound);
    (isCorrect ? playSuccessHaptic : playTapHaptic)();
    if (answer.result) void refetchQueries(rewardRoutes.getRewards);
  });

  const runningDeadline =
    round?.turn.pressedOptionIndex === undefined ? round?.turn.deadline : undefined;
  const submitTimeout = useEffectEvent(() => submitAnswer(null));
  useEffect(() => {
    if (runningDeadline === undefined) return;
    const timer = setTimeout(() => void submitTimeout(), runningDeadline - Date.now());
    return () => clearTimeout(timer);
  }, [runningDeadline]);

  return {
    round,
    isLoadingQuestion: isStarting || isAdvancing,
    isAnswering,
    startRound,
    showNextQuestion,
    submitAnswer,
  };
}
