import { quizRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import {
  answerQuestion,
  getMonthlyBest,
  purgeOldRounds,
  revealQuestion,
  startRound,
} from './service';

export function registerQuiz({ context, http, jobs }: FeatureHost): void {
  http.handle(quizRoutes.getMonthlyBest, ({ userId }) => getMonthlyBest(context, userId));
  http.handle(quizRoutes.startRound, ({ userId, body }) => startRound(context, userId, body));
  http.handle(quizRoutes.revealQuestion, ({ userId, params }) =>
    revealQuestion(context, { userId, ...params }),
  );
  http.handle(quizRoutes.answerQuestion, ({ userId, params, body }) =>
    answerQuestion(context, { userId, ...params }, body.optionIndex),
  );

  jobs.schedule('purgeQuizRounds', '40 3 * * *', () => purgeOldRounds(context));
}
