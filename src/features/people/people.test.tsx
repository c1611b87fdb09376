import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { peopleEvents, peopleRoutes } from '@diwan/contract';

import { subscribeToBlock } from '.';
import { buildPage, buildUser } from '../../../test/app/builders';
import { emitEvent, mockRoute } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';

async function openFollowingList(fields = {}) {
  const person = buildUser({
    followStatus: 'none',
    isFollower: false,
    requiresApproval: false,
    ...fields,
  });
  mockRoute(peopleRoutes.listFollowing, buildPage([person]));
  const { navigate } = await renderApp();
  await navigate('FollowList', { userId: buildUser().id, relation: 'following' });
  await screen.findByText(person.displayName);
  return person;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('a follow shows before the server answers', async () => {
  await openFollowingList();

  pressButton('Follow');

  expect(screen.getByRole('button', { name: 'Following' })).toBeOnTheScreen();
});

test('a refused follow is taken back with the reason', async () => {
  mockRoute(peopleRoutes.follow, () => Promise.reject({ code: 'SUSPENDED' }));
  await openFollowingList();

  pressButton('Follow');

  expect(await screen.findByText(/Your account is suspended/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
});

test('an unfollow waits for the follow before it', async () => {
  let resolveFollow;
  mockRoute(peopleRoutes.follow, () => new Promise(resolve => (resolveFollow = resolve)));
  const unfollow = mockRoute(peopleRoutes.unfollow);
  await openFollowingList();

  pressButton('Follow');
  pressButton('Following');
  await waitFor(() => expect(resolveFollow).toBeDefined());
  expect(unfollow).not.toHaveBeenCalled();
  await act(async () => resolveFollow({ followStatus: 'following' }));

  await waitFor(() => expect(unfollow).toHaveBeenCalledTimes(1));
  expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
});

test('cancelling the question keeps the follow of a followers-only profile', async () => {
  const unfollow = mockRoute(peopleRoutes.unfollow);
  await openFollowingList({ followStatus: 'following', requiresApproval: true });

  pressButton('Following');
  await screen.findByText('Unfollow Azad?');
  pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Following' })).toBeOnTheScreen();
  expect(unfollow).not.toHaveBeenCalled();
});

test("another member's block removes their row and reaches the subscribers", async () => {
  const person = await openFollowingList();
  const listener = jest.fn();
  const unsubscribe = subscribeToBlock(listener);

  await emitEvent(peopleEvents.blockStarted, { userId: person.id });
  unsubscribe();

  expect(listener).toHaveBeenCalledWith(person.id);
  expect(screen.queryByText(person.displayName)).toBeNull();
});
