import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { clockCommands, roomCommands, roomEvents, SEAT_COUNT } from '@diwan/contract';

import { buildUser } from '../../../test/app/builders';
import { emitEvent, mockCommand } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';
import { setApprovedVideo } from './approvedVideo';

const roomId = randomUUID();
const watchState = {
  url: 'https://www.youtube.com/watch?v=Ab3_dE-6gH9',
  playing: false,
  positionSec: 42,
  updatedAt: new Date().toISOString(),
};
const report = { reportedAtMs: 0, playerState: 2, positionSec: 0, durationSec: 300, isLive: false };

beforeEach(() => setApprovedVideo(null));

async function loadVideoAsListener() {
  mockCommand(clockCommands.getServerTime, () => ({ serverTimeMs: Date.now() }));
  mockCommand(roomCommands.join, {
    version: 1,
    details: {
      id: roomId,
      title: 'Şevbihêrk',
      background: 'lake',
      access: 'open',
      cameraAllowed: false,
      audioMode: 'speech',
      owner: buildUser(),
      moderatorIds: [],
      notice: null,
      createdAt: watchState.updatedAt,
    },
    seats: Array.from({ length: SEAT_COUNT }, (_unused, index) => ({
      index,
      isLocked: false,
      speaker: null,
    })),
    watchState,
    audience: { listenerCount: 1, listenerPreview: [] },
    viewer: { hasSeatRequest: false, seatInvitation: null },
    seatRequests: [],
    messages: [],
    blockedUserIds: [],
  });
  const { navigate, platform } = await renderApp();
  await navigate('VoiceRoom', { roomId });
  fireEvent.press(await screen.findByRole('button', { name: 'Load video' }));
  return platform.videoEmbed;
}

function postFromPage(message: string) {
  fireEvent(screen.getByLabelText('YouTube player'), 'message', message);
}

test('the embedded player is moved to the position of the room', async () => {
  const { runScript } = await loadVideoAsListener();

  postFromPage(JSON.stringify(report));

  await waitFor(() => expect(runScript).toHaveBeenCalledWith('player.seekTo(42, true)'));
});

test.each([
  [100, "This video isn't available"],
  [150, 'This video plays only on YouTube'],
  [153, "The video didn't load"],
])('YouTube error %i has its own message', async (errorCode, title) => {
  await loadVideoAsListener();

  postFromPage(JSON.stringify({ errorCode }));

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a message from the page that is no report is ignored', async () => {
  await loadVideoAsListener();

  postFromPage('not JSON');

  expect(screen.getByLabelText('YouTube player')).toBeOnTheScreen();
});

test('a link to another site needs another tap', async () => {
  await loadVideoAsListener();
  const url = 'https://videos.example.org/clip.mp4';

  await emitEvent(roomEvents.watchUpdated, {
    roomId,
    version: 2,
    watchState: { ...watchState, url },
  });

  expect(screen.getByText(/Loads from videos.example.org/)).toBeOnTheScreen();
});
