import { act, fireEvent, screen } from '@testing-library/react-native';

import { storyRoutes } from '@diwan/contract';

import { buildPage, buildUser } from '../../../test/app/builders';
import { mockRoute } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';

afterEach(() => jest.useRealTimers());

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function openViewer(lifetimeMs = 3_600_000) {
  jest.useFakeTimers();
  const stories = ['Yek', 'Didu'].map((text, index) => ({
    id: String(index),
    text,
    colorIndex: 0,
    photo: null,
    hidden: false,
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + lifetimeMs).toISOString(),
  }));
  mockRoute(storyRoutes.list, buildPage([{ author: buildUser(), stories }]));
  const { navigate } = await renderApp();
  await navigate('Home', { screen: 'FeedTab' });
  fireEvent.press(await screen.findByLabelText(/^New story by/));
  await screen.findByText('Yek');
}

test('a story advances by itself', async () => {
  await openViewer();

  await advanceTime(7000);

  expect(screen.getByText('Didu')).toBeOnTheScreen();
});

test('holding pauses a story until the release', async () => {
  await openViewer();

  fireEvent(screen.getByLabelText('Next story'), 'pressIn');
  await advanceTime(8000);
  expect(screen.getByText('Yek')).toBeOnTheScreen();
  fireEvent(screen.getByLabelText('Next story'), 'pressOut');
  await advanceTime(7000);

  expect(screen.getByText('Didu')).toBeOnTheScreen();
});

test('an expired story leaves the screen without a request', async () => {
  await openViewer(10_000);
  fireEvent.press(screen.getByLabelText('Pause'));

  await advanceTime(16_000);

  expect(screen.queryByText('Yek')).toBeNull();
});
