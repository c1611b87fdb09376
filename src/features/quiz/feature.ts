import type { AppFeature } from '../../navigation/AppFeature';

export const quizFeature: AppFeature = {};
