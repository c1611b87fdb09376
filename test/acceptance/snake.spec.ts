import type { Page } from '@playwright/test';

import { snakeEvents } from '@diwan/contract';

import { SnakeBot } from '../../dev/server/scripted/games/SnakeBot';
import { createId } from '../../server/src/core';
import { recordSnakeScore } from '../../server/src/features/snake';
import { expect, getButton, openTab, test } from '../support/browser';
import { controlSnakeTicks } from '../support/games';

function getRanking(page: Page) {
  return page.getByRole('list', { name: 'Live ranking' });
}

test('two members play in one arena until they crash, and play again', async ({
  server,
  openApp,
}) => {
  const playTicks = controlSnakeTicks(server);
  const first = await openApp({
    member: await server.createMember({ displayName: 'Azad' }),
    path: 'snake',
  });
  const second = await openApp({
    member: await server.createMember({ displayName: 'Hêvî' }),
    path: 'snake',
  });

  for (const page of [first, second]) await getButton(page, 'Play').click();
  await expect(getRanking(first)).toContainText('Hêvî');
  await expect(getRanking(second)).toContainText('Azad');

  playTicks(40);
  for (const page of [first, second]) await getButton(page, 'Play again').click();

  await expect(getRanking(first)).toContainText('Hêvî');
});

for (const [language, playLabel, hint] of [
  ['en', 'Play', 'Swipe to steer'],
  ['ar', 'العب', 'اسحب للتوجيه'],
] as const) {
  test(`a swipe to the left turns the snake left in ${language}`, async ({ server, openApp }) => {
    const playTicks = controlSnakeTicks(server);
    const observer = await (await server.createMember()).connect();
    await new SnakeBot(observer).join();
    const page = await openApp({ member: await server.createMember(), path: 'snake', language });
    await getButton(page, playLabel).click();
    await page.getByText(hint, { exact: true }).waitFor();

    await page.mouse.move(340, 300);
    await page.mouse.down();
    await page.mouse.move(120, 305, { steps: 8 });
    await page.mouse.up();

    await expect
      .poll(() => {
        playTicks(1);
        const turns = observer.getEvents(snakeEvents.tick).flatMap(tick => tick.turns ?? []);
        return turns.filter(([slot]) => slot === 1);
      })
      .toEqual([[1, 'left']]);
  });
}

test('a lost connection ends the run and pauses input until it is back', async ({
  server,
  openApp,
}) => {
  controlSnakeTicks(server);
  const page = await openApp({ member: await server.createMember(), path: 'snake' });
  await getButton(page, 'Play').click();
  await getRanking(page).waitFor();

  await server.stopApp();
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await expect(getButton(page, 'Play again')).toBeDisabled();

  await server.startApp();
  await expect(getButton(page, 'Play again')).toBeEnabled();
});

test('the hub leads to the leaderboard with the own rank and the time to reset', async ({
  server,
  openApp,
}) => {
  const [leader, member] = [
    await server.createMember(),
    await server.createMember({ displayName: 'Azad' }),
  ];
  for (const [{ id: userId }, score] of [
    [leader, 900],
    [member, 400],
  ] as const)
    await recordSnakeScore(server.context, {
      runId: createId(),
      userId,
      score,
      durationMs: 60_000,
    });
  const page = await openApp({ member });

  await openTab(page, 'Play');
  await getButton(page, 'See all').click();

  await expect(page.getByText(/^Resets in/)).toBeVisible();
  await expect(getButton(page, 'Rank 2: Azad, score 400').last()).toBeVisible();
});
