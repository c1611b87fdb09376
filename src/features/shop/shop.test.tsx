import { fireEvent, screen } from '@testing-library/react-native';

import { rewardRoutes, shopRoutes } from '@diwan/contract';

import { createFakePlatform } from '../../../test/app/fakes';
import { mockRoute } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';
import { FakeStore } from '../../../test/fakes/FakeStore';
import { createStore } from '../../platform/native/store';

const BUY_AD_REMOVAL = 'Buy No ads for €4.99';

async function openShop({ store = new FakeStore(), ownedItemIds = [] } = {}) {
  mockRoute(shopRoutes.listPurchases, { productIds: [] });
  mockRoute(rewardRoutes.getRewards, {
    points: 0,
    gamePointsToday: 0,
    nextSpinAt: null,
    ownedItemIds,
  });
  const { navigate } = await renderApp({ platform: { ...createFakePlatform(), store } });
  await navigate('Shop');
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('the production store offers nothing', async () => {
  await openShop({ store: createStore() });

  expect(await screen.findByText('Nothing is on sale')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Waiting for the payment'],
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase failed'],
])('a %s purchase is explained and sends no receipt', async (status, expectedTitle) => {
  const redeemReceipt = mockRoute(shopRoutes.redeemReceipt);
  await openShop({ store: new FakeStore({ remove_ads: status }) });

  await pressButton(BUY_AD_REMOVAL);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(redeemReceipt).not.toHaveBeenCalled();
});

test('a payment that does not reach the server is reported as undelivered', async () => {
  mockRoute(shopRoutes.redeemReceipt, () => Promise.reject({ code: 'NETWORK' }));
  await openShop();

  await pressButton(BUY_AD_REMOVAL);

  expect(await screen.findByText('Paid, but not delivered yet')).toBeOnTheScreen();
});

test('a restore delivers an earlier purchase', async () => {
  const store = new FakeStore();
  await store.purchase('remove_ads');
  mockRoute(shopRoutes.redeemReceipt, { productIds: ['remove_ads'] });
  await openShop({ store });

  await pressButton('Restore purchases');

  expect(await screen.findByText('Purchases restored')).toBeOnTheScreen();
  expect(screen.queryByLabelText(BUY_AD_REMOVAL, { includeHiddenElements: true })).toBeNull();
});

test('an item that the member has won is not for sale', async () => {
  await openShop({ ownedItemIds: ['sun'] });

  await screen.findByRole('button', { name: /^Buy Simurgh/ });

  expect(screen.queryByRole('button', { name: /^Buy Sun/ })).toBeNull();
});
