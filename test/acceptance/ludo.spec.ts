import type { Page } from '@playwright/test';

import { ludoRoutes } from '@diwan/contract';

import { expect, getButton, getSheetButton, openTab, test } from '../support/browser';
import { befriendMembers, LoadedDice, setLudoBoard, startLudoMatch } from '../support/games';
import type { TestServer } from '../support/TestServer';

const dice = new LoadedDice();
test.use({ serverOptions: { random: dice } });

async function createPlayers(server: TestServer) {
  return [
    await server.createMember({ displayName: 'Azad' }),
    await server.createMember({ displayName: 'Hêvî' }),
  ];
}

/** Taps the token's centre, which a square-sized target above the button receives. */
function tapToken(page: Page, label: string) {
  return getButton(page, label).click({ force: true });
}

test('a member invites a friend, who joins from the Play hub', async ({ server, openApp }) => {
  const [host, guest] = await createPlayers(server);
  await befriendMembers(server, host, [guest]);
  const [hostPage, guestPage] = [await openApp({ member: host }), await openApp({ member: guest })];
  for (const page of [hostPage, guestPage]) await openTab(page, 'Play');

  await getButton(hostPage, 'Ludo').click();
  await hostPage.getByRole('checkbox', { name: 'Hêvî' }).click();
  await getButton(hostPage, 'Invite').click();
  await getButton(guestPage, 'Azad invites you to Ludo').click();
  await getButton(guestPage, 'Join').click();
  await getButton(hostPage, 'Start the match').click();

  for (const page of [hostPage, guestPage])
    await expect(page.getByText('0 of 4 home')).toHaveCount(2);
});

test('two members play through a capture to the win, and meet for a rematch', async ({
  server,
  openApp,
}) => {
  const [host, guest] = await createPlayers(server);
  const matchId = await startLudoMatch(server, host, [guest]);
  await setLudoBoard(server, matchId, {
    tokens: [[56, 56, 56, 50], [], [20, 22, -1, -1], []],
    turn: 2,
    rollCount: 90,
  });
  const path = `ludo/${matchId}`;
  const [hostPage, guestPage] = [
    await openApp({ member: host, path }),
    await openApp({ member: guest, path, reducedMotion: 'no-preference' }),
  ];
  await hostPage.getByText("Hêvî's turn").waitFor();

  dice.setRolls(2, 1);
  await getButton(guestPage, 'Roll the dice').click();
  await tapToken(guestPage, 'Capture with token 2');
  await getButton(guestPage, 'Roll the dice').click();
  await tapToken(guestPage, 'Move token 1 to square 21');
  await getButton(hostPage, 'Roll the dice').waitFor();
  const { position } = await host.call(ludoRoutes.get, { params: { matchId } });
  expect(position!.board.tokens).toEqual([[56, 56, 56, -1], [], [21, 24, -1, -1], []]);

  await setLudoBoard(server, matchId, {
    tokens: [[56, 56, 56, 53], [], [21, 24, -1, -1], []],
    rollCount: 90,
  });
  await hostPage.reload();
  dice.setRolls(3);
  await getButton(hostPage, 'Roll the dice').click();
  await expect(hostPage.getByText('Points earned: 50')).toBeVisible();
  await expect(guestPage.getByText('Azad won')).toBeVisible();

  await getButton(guestPage, 'Rematch').click();
  await guestPage.getByText('Waiting for your friends').waitFor();
  await getButton(hostPage, 'Rematch').click();
  await expect(getButton(guestPage, 'Start the match')).toBeEnabled();
});

test('a resignation gives the opponent the win', async ({ server, openApp }) => {
  const [host, guest] = await createPlayers(server);
  const path = `ludo/${await startLudoMatch(server, host, [guest])}`;
  const [hostPage, guestPage] = [
    await openApp({ member: host, path }),
    await openApp({ member: guest, path }),
  ];

  await getButton(guestPage, 'Resign').click();
  await getSheetButton(guestPage, 'Resign').click();

  await expect(hostPage.getByText('You won!')).toBeVisible();
});

test('input pauses while the server restarts, and the match continues', async ({
  server,
  openApp,
}) => {
  const [host, guest] = await createPlayers(server);
  const matchId = await startLudoMatch(server, host, [guest]);
  await setLudoBoard(server, matchId, {});
  const page = await openApp({ member: host, path: `ludo/${matchId}` });
  await getButton(page, 'Roll the dice').waitFor();

  await server.stopApp();
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await expect(getButton(page, 'Roll the dice')).toBeHidden();
  await server.startApp();
  dice.setRolls(2);
  await getButton(page, 'Roll the dice').click();

  await expect(page.getByText("Hêvî's turn")).toBeVisible();
});

test('a member without friends is offered to find people', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember(), path: 'ludo' });

  await expect(getButton(page, 'Find people')).toBeVisible();
});
