import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { POST_MAX_LENGTH, postEvents, postRoutes } from '@diwan/contract';

import { buildAccount, buildPage, buildUser } from '../../../test/app/builders';
import { emitEvent, mockRoute } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';

function buildPost(fields = {}) {
  return {
    id: randomUUID(),
    author: buildUser(),
    text: 'Silav',
    photos: [],
    likeCount: 4,
    commentCount: 0,
    isLiked: false,
    hidden: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

async function openFeed(post = buildPost()) {
  mockRoute(postRoutes.listFeed, buildPage([post]));
  const app = await renderApp();
  await app.navigate('Home', { screen: 'FeedTab' });
  await screen.findByText(post.text);
  return app;
}

async function typePost(text) {
  fireEvent.press(screen.getByLabelText('Write a post'));
  fireEvent.changeText(await screen.findByLabelText("What's on your mind?"), text);
}

const tapLikeButton = () =>
  act(async () => fireEvent.press(screen.getByLabelText(/^(Like|Unlike)$/)));

test('a like shows before the server answers', async () => {
  await openFeed();

  await tapLikeButton();

  expect(screen.getByLabelText('Unlike')).toHaveTextContent('5');
});

test.each([
  [2, 'Like', '4', 1],
  [3, 'Unlike', '5', 0],
])('%i rapid taps end in the state of the last', async (tapCount, label, count, unlikeCount) => {
  let answerLike;
  const like = mockRoute(postRoutes.like, () => new Promise(resolve => (answerLike = resolve)));
  const unlike = mockRoute(postRoutes.unlike, { likeCount: 4, commentCount: 0 });
  await openFeed();

  for (let index = 0; index < tapCount; index++) await tapLikeButton();
  await act(async () => answerLike({ likeCount: 5, commentCount: 0 }));

  await waitFor(() => expect(unlike).toHaveBeenCalledTimes(unlikeCount));
  expect(like).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText(label)).toHaveTextContent(count);
});

test('a failed like is taken back', async () => {
  mockRoute(postRoutes.like, () => Promise.reject({ code: 'INTERNAL_ERROR' }));
  await openFeed();

  await tapLikeButton();

  await screen.findByText('Something went wrong. Please try again.');
  expect(screen.getByLabelText('Like')).toHaveTextContent('4');
});

test("a refused post shows the rule's message, and a retry sends it", async () => {
  const create = mockRoute(postRoutes.create, ({ body }) => buildPost({ text: body.text }));
  create.mockRejectedValueOnce({ code: 'SUSPENDED' });
  await openFeed();
  await typePost('Rojbaş');

  fireEvent.press(screen.getByRole('button', { name: 'Post' }));
  await screen.findByText(/Your account is suspended/);
  fireEvent.press(screen.getByLabelText('Try again'));

  await waitFor(() => expect(screen.getAllByLabelText('Post options')).toHaveLength(2));
});

test('text above the limit is kept and cannot be posted', async () => {
  await openFeed();

  await typePost('a'.repeat(POST_MAX_LENGTH + 1));

  expect(screen.getByText('2,001/2,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('a suspended member gets the notice in place of the composer', async () => {
  const { navigate } = await renderApp({ account: buildAccount({ status: 'suspended' }) });
  fireEvent.press(await screen.findByLabelText('I understand'));

  await navigate('PostComposer');

  expect(await screen.findByText(/Your account is suspended/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("What's on your mind?")).toBeNull();
});

test("a deleted account's posts leave the feed", async () => {
  const post = buildPost();
  await openFeed(post);

  await emitEvent(postEvents.authorRemoved, { authorId: post.author.id });

  await waitFor(() => expect(screen.queryByText(post.text)).toBeNull());
});
