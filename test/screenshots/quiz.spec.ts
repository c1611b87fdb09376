import { QUIZ_QUESTION_COUNT } from '@diwan/contract';

import { getButton, getSheetButton } from '../support/browser';
import { answerOnScreen } from '../support/quiz';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('quiz', async ({ server, openApp, t, capture }) => {
  const page = await openApp({ member: await server.createMember(), path: 'quiz' });
  const language = await page.evaluate(() => JSON.parse(localStorage.preferences).state.language);
  await getButton(page, t('quiz.start')).waitFor();
  await capture(page, 'quiz-1-intro');

  await getButton(page, t('quiz.start')).click();
  await page.getByRole('timer').waitFor();
  await capture(page, 'quiz-2-question');

  for (let index = 0; index < QUIZ_QUESTION_COUNT; index++) {
    await answerOnScreen(page, index % 3 !== 2, language);
    const isLast = index === QUIZ_QUESTION_COUNT - 1;
    const nextButton = getButton(page, t(isLast ? 'quiz.showResult' : 'quiz.next'));
    await nextButton.waitFor();
    if (index === 4) await capture(page, 'quiz-3-correct');
    if (index === 5) {
      await capture(page, 'quiz-4-wrong');
      await getButton(page, t('common.back')).click();
      await capture(page, 'quiz-5-leave');
      await getSheetButton(page, t('quiz.leave.cancel')).click();
    }
    await nextButton.click();
  }
  await getButton(page, t('quiz.playAgain')).waitFor();
  await capture(page, 'quiz-6-result');
});
