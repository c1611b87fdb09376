import type { Language } from '@diwan/contract';

export interface QuizTables {
  quizRounds: { id: string; userId: string; language: Language; createdAt: Date };
  quizTurns: {
    roundId: string;
    questionIndex: number;
    questionId: string;
    /** For each displayed option, its index in the question's `options`. */
    optionOrder: number[];
    revealedAt: Date | null;
    chosenOptionIndex: number | null;
    /** Null until the question is answered. */
    score: number | null;
  };
  /** `month` is YYYY-MM in UTC. */
  quizScores: { userId: string; month: string; score: number };
}
