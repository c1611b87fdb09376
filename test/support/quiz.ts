import type { Page } from '@playwright/test';

import type { Language } from '@diwan/contract';

import { CORRECT_BANK_INDEX, QUESTION_POOLS } from '../../server/src/features/quiz/questionBank';

/** The question bank's entry for a question that a player sees. */
export function lookUpQuestion(text: string, language: Language = 'en') {
  const { options, explanation } = QUESTION_POOLS.flat()
    .map(question => question.translations[language])
    .find(translation => translation.text === text)!;
  return { correctOption: options[CORRECT_BANK_INDEX], wrongOption: options[1], explanation };
}

/** Presses an option of the question on screen, and returns the bank's entry. */
export async function answerOnScreen(page: Page, isCorrect: boolean, language: Language = 'en') {
  await page.getByRole('timer').waitFor();
  const text = await page.getByTestId('quiz-question').textContent();
  const entry = lookUpQuestion(text!, language);
  const name = isCorrect ? entry.correctOption : entry.wrongOption;
  await page.getByRole('button', { name, exact: true }).click();
  return entry;
}
