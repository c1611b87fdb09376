import { QUIZ_QUESTION_COUNT, QUIZ_TIME_LIMIT_MS } from '@diwan/contract';

import { expect, getButton, getSheetButton, test } from '../support/browser';
import { answerOnScreen } from '../support/quiz';

test('a round explains each answer and pays for the correct ones', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember(), path: 'quiz' });
  await getButton(page, 'Start the quiz').click();

  for (let index = 0; index < QUIZ_QUESTION_COUNT; index++) {
    const { explanation } = await answerOnScreen(page, index < 8);
    await expect(page.getByText(explanation)).toBeVisible();
    await getButton(page, /^(Next question|See your result)$/).click();
  }

  await expect(page.getByText('8 of 10 correct')).toBeVisible();
  await expect(getButton(page, 'Points: 40')).toBeVisible();
});

test('an unanswered question times out', async ({ server, openApp }) => {
  const page = await openApp({
    member: await server.createMember(),
    path: 'quiz',
    preparePage: newPage => newPage.clock.install(),
  });
  await getButton(page, 'Start the quiz').click();
  await page.getByRole('timer').waitFor();

  await page.clock.fastForward(QUIZ_TIME_LIMIT_MS);

  await expect(page.getByText('Time is up')).toBeVisible();
});

test('an answer that did not arrive can be sent again', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember(), path: 'quiz' });
  await getButton(page, 'Start the quiz').click();
  await page.route('**/answer', route => route.abort(), { times: 1 });
  const { explanation } = await answerOnScreen(page, true);

  await getButton(page, 'Try again').click();

  await expect(page.getByText(explanation)).toBeVisible();
});

test('leaving an open round asks first', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember(), path: 'quiz' });
  await getButton(page, 'Start the quiz').click();
  await page.getByRole('timer').waitFor();

  await getButton(page, 'Back').click();
  await getSheetButton(page, 'Leave').click();

  await expect(page.getByRole('tab', { name: 'Play' })).toBeVisible();
});
