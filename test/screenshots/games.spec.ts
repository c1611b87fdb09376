import { ludoRoutes, snakeCommands, snakeEvents } from '@diwan/contract';

import { SnakeBot } from '../../dev/server/scripted/games/SnakeBot';
import { createSeedContext } from '../../dev/server/seed/SeedContext';
import { seedGames } from '../../dev/server/seed/seedGames';
import { expect, getButton, getSheetButton, openTab } from '../support/browser';
import { befriendMembers, controlSnakeTicks, inviteToLudo, setLudoBoard } from '../support/games';
import { defineScreenshots } from '../support/screenshots';
import type { TestServer } from '../support/TestServer';

async function signInPlayers(server: TestServer) {
  const seed = await createSeedContext(server.context, server.url);
  const handles = ['rojin', 'baran', 'jila', 'berivan', 'kawa', 'lorin'] as const;
  const [member, ...friends] = await Promise.all(
    handles.map(handle => server.signIn(seed.members[handle].id)),
  );
  return { seed, member, friends };
}

defineScreenshots('play hub', async ({ server, openApp, t, capture }) => {
  const { seed, member, friends } = await signInPlayers(server);
  await seedGames(seed);
  const page = await openApp({ member });
  await openTab(page, t('common.tabs.PlayTab'));
  await getButton(page, t('snake.leaderboard.seeAll')).waitFor();
  await capture(page, 'play-1-hub');

  await befriendMembers(server, member, friends);
  await inviteToLudo(friends[0], [member]);
  await getButton(page, /Baran.*(Ludo|لودۆ)/)
    .first()
    .waitFor();
  await capture(page, 'play-2-invitation');

  await getButton(page, t('snake.leaderboard.seeAll')).click();
  await getButton(page, t('snake.leaderboard.unranked')).waitFor();
  await capture(page, 'snake-2-leaderboard');
});

defineScreenshots('snake', async ({ server, openApp, t, capture }) => {
  const { member, friends } = await signInPlayers(server);
  const page = await openApp({ member, path: 'snake' });
  await getButton(page, t('snake.play')).waitFor();
  await capture(page, 'snake-1-start');

  await openTab(page, t('snake.tabs.leaderboard'));
  await page.getByText(t('snake.leaderboard.empty.title')).waitFor();
  await capture(page, 'snake-3-empty-leaderboard');
  await openTab(page, t('snake.tabs.arena'));

  const bots = await Promise.all(
    friends.map(async friend => {
      const socket = await friend.connect();
      socket.on(snakeEvents.ended, () => socket.socket.emit(snakeCommands.join.name, {}));
      const bot = new SnakeBot(socket);
      await bot.join();
      return bot;
    }),
  );
  await expect.poll(() => bots[0].state.tick).toBeGreaterThan(50);
  const playTicks = controlSnakeTicks(server);
  await getButton(page, t('snake.play')).click();
  await page.getByText(t('snake.swipeHint')).waitFor();
  await capture(page, 'snake-4-arena');

  playTicks(40);
  await getButton(page, t('snake.playAgain')).waitFor();
  await capture(page, 'snake-5-result');

  await getButton(page, t('snake.playAgain')).click();
  await page.getByText(t('snake.swipeHint')).waitFor();
  await server.stopApp();
  await page.getByText(t('common.reconnecting')).waitFor();
  await capture(page, 'snake-6-reconnecting');
});

defineScreenshots('ludo without a match', async ({ server, openApp, t, capture }) => {
  const member = await server.createMember();
  const page = await openApp({ member, path: `ludo/${member.id}` });
  await getButton(page, t('ludo.closed.action')).waitFor();
  await capture(page, 'ludo-9-closed');

  await getButton(page, t('ludo.closed.action')).click();
  await getButton(page, t('ludo.invite.empty.action')).waitFor();
  await capture(page, 'ludo-1-no-friends');

  await getButton(page, t('ludo.rules.title')).click();
  await getSheetButton(page, t('common.done')).waitFor();
  await capture(page, 'ludo-4-rules');
});

defineScreenshots('ludo', async ({ server, openApp, t, capture }) => {
  const { member, friends } = await signInPlayers(server);
  const guests = friends.slice(0, 3);
  await befriendMembers(server, member, friends);
  const page = await openApp({ member, path: 'ludo' });
  for (const { profile } of guests)
    await page.getByRole('checkbox', { name: profile.displayName }).click();
  await capture(page, 'ludo-2-invite');

  await getButton(page, t('ludo.invite.send')).click();
  await page.getByText(t('ludo.lobby.waitingForGuests')).last().waitFor();
  const [{ id: matchId }] = await member.call(ludoRoutes.listOpen);
  const input = { params: { matchId } };
  await guests[0].call(ludoRoutes.accept, input);
  await page.getByText(t('ludo.lobby.canStart')).last().waitFor();
  await capture(page, 'ludo-3-lobby');

  for (const guest of guests) await guest.call(ludoRoutes.accept, input);
  await member.call(ludoRoutes.start, input);
  // prettier-ignore
  const tokens = [[56, 17, 3, -1], [8, 8, 30, -1], [53, 47, -1, -1], [56, 56, 12, 0]];
  await setLudoBoard(server, matchId, { tokens });
  await page.reload();
  await getButton(page, t('ludo.roll')).waitFor();
  await capture(page, 'ludo-5-roll');

  await setLudoBoard(server, matchId, { tokens, dice: 6, rollCount: 90 });
  await page.reload();
  await page.getByText(t('ludo.turn.moveHint')).waitFor();
  await capture(page, 'ludo-6-move');

  await getButton(page, t('ludo.resign.action')).click();
  await getSheetButton(page, t('common.cancel')).waitFor();
  await capture(page, 'ludo-7-resign');

  await setLudoBoard(server, matchId, {
    tokens: [[56, 56, 56, 53], ...tokens.slice(1)],
    dice: 3,
    rollCount: 90,
  });
  await page.reload();
  await getButton(page, /4|٤/).last().click({ force: true });
  await getButton(page, t('ludo.result.rematch')).waitFor();
  await capture(page, 'ludo-8-result');
});
