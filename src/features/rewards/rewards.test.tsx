import { fireEvent, screen } from '@testing-library/react-native';

import { rewardRoutes } from '@diwan/contract';

import { mockRoute, setConnected } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';

const REWARDS = { points: 150, gamePointsToday: 0, nextSpinAt: null, ownedItemIds: [] };
const OPEN_BOX = 'Open a box for 100 points';

async function openRewards(rewards = REWARDS) {
  mockRoute(rewardRoutes.getRewards, rewards);
  const { navigate } = await renderApp();
  await navigate('Rewards');
  await screen.findByText('Mystery box');
}

test('a balance below the price names the missing points', async () => {
  await openRewards({ ...REWARDS, points: 70 });

  expect(screen.getByText('Points still needed: 30')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: OPEN_BOX })).toBeDisabled();
});

test('the wheel and the box are disabled offline', async () => {
  await openRewards();

  await setConnected(false);

  expect(screen.getByRole('button', { name: 'Spin' })).toBeDisabled();
  expect(screen.getByRole('button', { name: OPEN_BOX })).toBeDisabled();
});

test('a spin that another device has used disables the button', async () => {
  await openRewards();
  mockRoute(rewardRoutes.spinWheel, () => Promise.reject({ code: 'ALREADY_SPUN' }));
  mockRoute(rewardRoutes.getRewards, { ...REWARDS, nextSpinAt: '2099-01-01T00:00:00.000Z' });

  fireEvent.press(screen.getByRole('button', { name: 'Spin' }));

  expect(await screen.findByRole('button', { name: /^Next spin/ })).toBeDisabled();
});

test('an opened box reveals its item', async () => {
  await openRewards();
  mockRoute(rewardRoutes.openBox, {
    drawnItem: { itemId: 'river', isDuplicate: false },
    rewards: { ...REWARDS, points: 50, ownedItemIds: ['river'] },
  });

  fireEvent.press(screen.getByRole('button', { name: OPEN_BOX }));

  expect(await screen.findByRole('heading', { name: 'River' })).toBeOnTheScreen();
});
