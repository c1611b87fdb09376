import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { nearbyRoutes } from '@diwan/contract';

import { buildPage } from '../../../test/app/builders';
import { mockRoute } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';
import { getPlatform } from '../../platform';

const CELL = { lat: 52.517395, lng: 13.397827 };

test('a position that arrives after hiding is not uploaded', async () => {
  mockRoute(nearbyRoutes.getLocation, { cell: CELL, version: 0 });
  mockRoute(nearbyRoutes.listMembers, buildPage());
  mockRoute(nearbyRoutes.hideLocation, { cell: null, version: 1 });
  const setLocation = mockRoute(nearbyRoutes.setLocation);
  const { navigate } = await renderApp();
  let resolvePosition;
  getPlatform().location.getPosition.mockReturnValue(
    new Promise(resolve => (resolvePosition = resolve)),
  );
  await navigate('Nearby');
  await waitFor(() => expect(getPlatform().location.getPosition).toHaveBeenCalled());

  fireEvent.press(screen.getByRole('switch', { name: 'Hide me' }));
  await screen.findByRole('button', { name: 'Show me in Nearby' });
  await act(async () => resolvePosition(CELL));

  expect(setLocation).not.toHaveBeenCalled();
});

test('opting in without a position names the cause', async () => {
  mockRoute(nearbyRoutes.getLocation, { cell: null, version: 0 });
  const { navigate } = await renderApp();
  getPlatform().location.getPosition.mockResolvedValue(null);
  await navigate('Nearby');

  fireEvent.press(await screen.findByRole('button', { name: 'Show me in Nearby' }));

  expect(await screen.findByText(/Your phone found no position/)).toBeOnTheScreen();
});

test('browsing by region is disabled while an opt-in waits for the position', async () => {
  mockRoute(nearbyRoutes.getLocation, { cell: null, version: 0 });
  const { navigate } = await renderApp();
  getPlatform().location.getPosition.mockReturnValue(new Promise(() => {}));
  await navigate('Nearby');

  fireEvent.press(await screen.findByRole('button', { name: 'Show me in Nearby' }));

  await waitFor(() => expect(getPlatform().location.getPosition).toHaveBeenCalled());
  expect(screen.getByRole('button', { name: 'Browse by region' })).toBeDisabled();
});
