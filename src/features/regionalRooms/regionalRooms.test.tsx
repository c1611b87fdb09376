import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { regionalRoomCommands, roomChatCommands, roomEvents, roomRoutes } from '@diwan/contract';

import { buildAccount, buildPage, buildUser } from '../../../test/app/builders';
import { emitEvent, mockCommand, mockRoute, setConnected } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';
import { buildTimeline } from './timeline';

const roomId = randomUUID();
let messageCount = 0;

function buildMessage(fields = {}) {
  const id = String(++messageCount).padStart(4, '0');
  return {
    id,
    roomId,
    author: buildUser(),
    text: 'Silav',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

async function openRoom({ messages = [], account = buildAccount() } = {}) {
  const listMessages = mockRoute(roomRoutes.listMessages, buildPage(messages));
  const enter = mockCommand(regionalRoomCommands.enter);
  const { navigate } = await renderApp({ account });
  if (account.profile.status === 'suspended')
    fireEvent.press(await screen.findByRole('button', { name: 'I understand' }));
  await navigate('RegionalRoom', { roomId, region: 'bakur' });
  await screen.findByText(messages[0]?.text ?? "It's quiet here");
  return { listMessages, enter };
}

function typeAndSend(text: string) {
  fireEvent.changeText(screen.getByLabelText('Write to everyone'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('a refusal by slow mode keeps the text and counts down the time that the server names', async () => {
  mockCommand(roomChatCommands.send, () =>
    Promise.reject({ code: 'SLOW_MODE', retryAfterMs: 60_000 }),
  );
  await openRoom();

  typeAndSend('Silav');

  expect(await screen.findByText(/You can send again in \d\d s/)).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('Silav')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('sending a failed line again reuses its idempotency key', async () => {
  const send = mockCommand(roomChatCommands.send, () => Promise.reject({ code: 'INTERNAL_ERROR' }));
  await openRoom();
  typeAndSend('Silav');
  await screen.findByDisplayValue('Silav');

  typeAndSend('Silav');

  await waitFor(() => expect(send).toHaveBeenCalledTimes(2));
  expect(send.mock.calls[1]).toEqual(send.mock.calls[0]);
  await screen.findByDisplayValue('Silav');
});

test('a line of a voice room does not appear', async () => {
  await openRoom();
  const voiceLine = buildMessage({ roomId: randomUUID(), text: 'Voice line' });

  await emitEvent(roomEvents.messageNew, { roomId: voiceLine.roomId, message: voiceLine });
  await emitEvent(roomEvents.messageNew, {
    roomId,
    message: buildMessage({ text: 'Regional line' }),
  });

  expect(await screen.findByText('Regional line')).toBeOnTheScreen();
  expect(screen.queryByText('Voice line')).toBeNull();
});

test('a line that arrives before the first page is added without another request', async () => {
  let resolvePage;
  const firstPage = new Promise(resolve => (resolvePage = resolve));
  const listMessages = mockRoute(roomRoutes.listMessages, () => firstPage);
  const { navigate } = await renderApp();
  await navigate('RegionalRoom', { roomId, region: 'bakur' });
  await waitFor(() => expect(listMessages).toHaveBeenCalled());
  await emitEvent(roomEvents.messageNew, { roomId, message: buildMessage({ text: 'Early line' }) });

  resolvePage(buildPage());

  expect(await screen.findByText('Early line')).toBeOnTheScreen();
  expect(listMessages).toHaveBeenCalledTimes(1);
});

test('a line that was deleted while offline disappears on reconnect', async () => {
  const { listMessages, enter } = await openRoom({ messages: [buildMessage()] });
  await setConnected(false);
  listMessages.mockImplementation(() => buildPage());

  await setConnected(true);

  expect(await screen.findByText("It's quiet here")).toBeOnTheScreen();
  expect(enter).toHaveBeenCalledTimes(2);
});

test('a suspended member gets a notice in place of the composer', async () => {
  await openRoom({ account: buildAccount({ status: 'suspended' }) });

  expect(screen.getByText(/You can read and listen/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write to everyone')).toBeNull();
});

test.each([
  [true, ['message', 'day', 'message']],
  [false, ['day', 'message', 'day', 'message']],
])('the timeline labels each day when hasOlderMessages is %s', (hasOlderMessages, expected) => {
  const messages = ['2026-03-21T12:00', '2026-03-20T12:00'].map(createdAt =>
    buildMessage({ createdAt }),
  );

  expect(buildTimeline(messages, hasOlderMessages).map(item => item.type)).toEqual(expected);
});
