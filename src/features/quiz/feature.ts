import type { AppFeature } from '../../navigation/AppFeature';
import { QuizScreen } from './QuizScreen';

export const quizFeature: AppFeature = {
  screens: { Quiz: { component: QuizScreen, path: 'quiz' } },
};
