import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';

import { roomCommands, roomEvents, roomRoutes, seatCommands } from '@diwan/contract';

import { buildAccount, buildPage, buildUser } from '../../../test/app/builders';
import { emitEvent, mockCommand, mockRoute, setConnected } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';
import {
  buildRoomMessage,
  buildSeat,
  buildSnapshot,
  ROOM_ID,
} from '../../../test/app/roomBuilders';
import { stopRoomMedia, updateRoomMedia, useIsSpeaking } from '../roomMedia';
import { useMediaStore } from '../roomMedia/mediaStore';

// `useIsSpeaking` runs once for each render of a seat's ring, so its calls count those renders.
jest.mock('../roomMedia', () => {
  const roomMedia = jest.requireActual('../roomMedia');
  return {
    ...roomMedia,
    startRoomMedia: jest.fn(),
    stopRoomMedia: jest.fn(),
    updateRoomMedia: jest.fn(),
    useIsSpeaking: jest.fn(roomMedia.useIsSpeaking),
  };
});

const account = buildAccount();
const owner = buildUser({ displayName: 'Azad' });

beforeEach(() => jest.clearAllMocks());

async function openRoom(snapshot = buildSnapshot({ speakers: [owner] })) {
  const join = mockCommand(roomCommands.join, snapshot);
  const app = await renderApp({ account });
  await app.navigate('VoiceRoom', { roomId: ROOM_ID });
  await screen.findByLabelText('Mute all');
  return { ...app, join };
}

async function openRoomAndUnmute() {
  const setSelfMuted = mockCommand(seatCommands.setSelfMuted);
  const app = await openRoom(buildSnapshot({ speakers: [owner, account.profile] }));
  await press('Unmute');
  await updateOwnSeat(2, { isSelfMuted: false });
  return { ...app, setSelfMuted };
}

function updateOwnSeat(version, speakerFields) {
  return emitEvent(roomEvents.seatUpdated, {
    roomId: ROOM_ID,
    version,
    seats: [buildSeat(1, account.profile, speakerFields)],
  });
}

async function press(label) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

function getMediaIntent() {
  return updateRoomMedia.mock.lastCall[0];
}

test('the Rooms tab lists a live room under the four regional rooms', async () => {
  mockRoute(
    roomRoutes.listLive,
    buildPage([
      {
        id: ROOM_ID,
        title: 'Şevbêrk',
        background: 'newroz',
        access: 'open',
        owner,
        speakers: [owner],
        listenerCount: 3,
      },
    ]),
  );
  await renderApp();

  await screen.findByText('Hosted by Azad');

  expect(screen.getAllByText('Public chat')).toHaveLength(4);
});

test('a title of two characters gets an inline error', async () => {
  const { navigate } = await renderApp();
  await navigate('CreateRoom');

  fireEvent.changeText(screen.getByLabelText('Title'), ' ab ');
  await press('Go live');

  expect(await screen.findByText('Use at least 3 characters.')).toBeOnTheScreen();
});

test('a listener is not asked for the microphone', async () => {
  const { platform } = await openRoom();

  expect(platform.permissions.request).not.toHaveBeenCalledWith('microphone');
});

test('"mute all" survives a reconnect', async () => {
  await openRoom();
  await press('Mute all');

  await setConnected(false);
  await setConnected(true);

  expect(getMediaIntent().isPlaybackMuted).toBe(true);
});

test('"mute all" silences the sound of a room-wide effect', async () => {
  await openRoom();
  await press('Mute all');

  await emitEvent(roomEvents.effectTriggered, { roomId: ROOM_ID, version: 1, effect: 'snow' });

  expect(screen.getByLabelText('Snow')).toBeOnTheScreen();
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('the microphone opens after a tap and the consent of the server', async () => {
  await openRoomAndUnmute();

  expect(getMediaIntent().isMicrophoneOpen).toBe(true);
});

test('the server alone cannot open the microphone or the camera', async () => {
  await openRoom(buildSnapshot({ speakers: [owner, account.profile] }));

  await updateOwnSeat(2, { isSelfMuted: false, isCameraOn: true });

  expect(getMediaIntent()).toMatchObject({ isMicrophoneOpen: false, isCameraOn: false });
});

test('the microphone stays closed after a force-mute is lifted', async () => {
  await openRoomAndUnmute();
  await updateOwnSeat(3, { isForceMuted: true });

  await updateOwnSeat(4, { isSelfMuted: false });

  expect(getMediaIntent().isMicrophoneOpen).toBe(false);
});

test('muting closes the microphone without a connection', async () => {
  await openRoomAndUnmute();
  await setConnected(false);

  await press('Mute');

  expect(getMediaIntent().isMicrophoneOpen).toBe(false);
});

test('a mute without a connection reaches the server after the reconnect', async () => {
  const { join, setSelfMuted } = await openRoomAndUnmute();
  await setConnected(false);
  await press('Mute');
  join.mockReturnValue(
    buildSnapshot({
      speakers: [owner],
      seats: [buildSeat(0, owner), buildSeat(1, account.profile, { isSelfMuted: false })],
    }),
  );

  await setConnected(true);

  expect(setSelfMuted).toHaveBeenLastCalledWith({ roomId: ROOM_ID, isSelfMuted: true });
});

test('a leave without a connection reaches the server after the reconnect', async () => {
  const leave = mockCommand(roomCommands.leave);
  await openRoom();
  await setConnected(false);
  await press('Leave the room');

  await setConnected(true);

  expect(leave).toHaveBeenCalledWith({ roomId: ROOM_ID });
});

test('a version gap fetches a new snapshot', async () => {
  const { join } = await openRoom();
  join.mockReturnValue(
    buildSnapshot({ version: 5, speakers: [owner, buildUser({ displayName: 'Zozan' })] }),
  );

  await emitEvent(roomEvents.seatUpdated, { roomId: ROOM_ID, version: 5, seats: [] });

  expect(await screen.findByText('Zozan')).toBeOnTheScreen();
});

test('removal stops the media', async () => {
  await openRoom();

  await emitEvent(roomEvents.exited, { roomId: ROOM_ID, version: 1, reason: 'removed' });

  await waitFor(() => expect(stopRoomMedia).toHaveBeenCalled());
});

test('a blocked speaker is silenced', async () => {
  await openRoom();

  await emitEvent(roomEvents.blocksUpdated, {
    roomId: ROOM_ID,
    version: 1,
    blockedUserIds: [owner.id],
  });

  expect(getMediaIntent().silencedUserIds).toEqual([owner.id]);
});

describe('render counts', () => {
  const speakers = Array.from({ length: 8 }, () => buildUser());

  beforeEach(async () => {
    await openRoom(buildSnapshot({ speakers }));
    useIsSpeaking.mockClear();
  });

  test('a chat line re-renders no seat', async () => {
    await emitEvent(roomEvents.messageNew, {
      roomId: ROOM_ID,
      version: 1,
      message: buildRoomMessage('Silav'),
    });

    expect(screen.getByText('Silav')).toBeOnTheScreen();
    expect(useIsSpeaking).not.toHaveBeenCalled();
  });

  test('a speaking event re-renders one seat', async () => {
    await act(async () => useMediaStore.setState({ speakingUserIds: [speakers[3].id] }));

    expect(new Set(useIsSpeaking.mock.calls.flat())).toEqual(new Set([speakers[3].id]));
  });
});
