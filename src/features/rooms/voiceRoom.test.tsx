import { AppState } from 'react-native';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';

import { authRoutes, roomCommands, roomEvents, roomRoutes, seatCommands } from '@diwan/contract';

import { buildAccount, buildPage, buildUser } from '../../../test/app/builders';
import { emitEvent, mockCommand, mockRoute, setConnected } from '../../../test/app/fakeServer';
import { renderApp } from '../../../test/app/renderApp';
import {
  buildRoomMessage,
  buildSeat,
  buildSnapshot,
  ROOM_ID,
} from '../../../test/app/roomBuilders';
import { signOut, startSession } from '../../api';
import { applyBlock } from '../people/blocking';
import { stopRoomMedia, updateRoomMedia, useIsSpeaking } from '../roomMedia';
import { useMediaStore } from '../roomMedia/mediaStore';
import { startCamera } from './session/roomActions';
import { useRoomStore } from './session/roomStore';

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

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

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

async function openRoomWithCamera() {
  const setCameraOn = mockCommand(seatCommands.setCameraOn);
  const app = await openRoom(buildSnapshot({ speakers: [owner, account.profile] }));
  await act(startCamera);
  await updateOwnSeat(2, { isCameraOn: true });
  expect(getMediaIntent().isCameraOn).toBe(true);
  return { ...app, setCameraOn };
}

function updateOwnSeat(version, speakerFields) {
  return emitEvent(roomEvents.seatUpdated, {
    roomId: ROOM_ID,
    version,
    seats: [buildSeat(1, account.profile, speakerFields)],
  });
}

async function press(label) {
  await act(async () => void fireEvent.press(screen.getByLabelText(label)));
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

test('a block removes the lines of an author who has left', async () => {
  const message = buildRoomMessage('Silav');
  await openRoom(buildSnapshot({ speakers: [owner], messages: [message] }));

  await act(async () => applyBlock(message.author.id));

  expect(screen.queryByText('Silav')).toBeNull();
});

test('an unmute right after a mute opens the microphone', async () => {
  const { setSelfMuted } = await openRoomAndUnmute();
  setSelfMuted.mockReturnValue(new Promise(() => {}));
  await press('Mute');
  await press('Unmute');

  await updateOwnSeat(3, { isSelfMuted: true });
  await updateOwnSeat(4, { isSelfMuted: false });

  expect(getMediaIntent().isMicrophoneOpen).toBe(true);
});

test('a force-mute cancels an unmute that had not taken effect', async () => {
  mockCommand(seatCommands.setSelfMuted);
  await openRoom(buildSnapshot({ speakers: [owner, account.profile] }));
  await press('Unmute');
  await updateOwnSeat(2, { isForceMuted: true });

  await updateOwnSeat(3, { isSelfMuted: false });

  expect(getMediaIntent().isMicrophoneOpen).toBe(false);
});

test('a phone call silences the sound of a room-wide effect', async () => {
  await openRoom();
  await act(async () => useRoomStore.setState({ isInterrupted: true }));

  await emitEvent(roomEvents.effectTriggered, { roomId: ROOM_ID, version: 1, effect: 'petals' });

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('minimizing the room turns the camera off', async () => {
  const { setCameraOn } = await openRoomWithCamera();

  await press('Minimize');

  expect(getMediaIntent().isCameraOn).toBe(false);
  expect(setCameraOn).toHaveBeenLastCalledWith({ roomId: ROOM_ID, isCameraOn: false });
});

test('leaving the app turns the camera off', async () => {
  await openRoomWithCamera();
  AppState.currentState = 'background';

  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });

  await waitFor(() => expect(getMediaIntent().isCameraOn).toBe(false), { timeout: 10_000 });
});

test('opening the room from a screen above it returns to its one screen', async () => {
  const { navigate } = await openRoom();
  await navigate('Passkeys');

  await navigate('VoiceRoom', { roomId: ROOM_ID });

  expect(screen.getAllByLabelText('Minimize', { includeHiddenElements: true })).toHaveLength(1);
});

test('closing the screen of another room before it is entered keeps the current room', async () => {
  let resolvePreview;
  mockCommand(roomCommands.previewLeave, () => new Promise(resolve => (resolvePreview = resolve)));
  const { navigate, join } = await openRoom(buildSnapshot({ speakers: [account.profile] }));
  await navigate('VoiceRoom', { roomId: 'another-room' });
  await press('Close');

  await act(async () => resolvePreview({ willEndRoom: false }));

  expect(join).toHaveBeenCalledTimes(1);
});

test('signing out tells the server that the member has left', async () => {
  const leave = mockCommand(roomCommands.leave);
  mockRoute(authRoutes.signOut);
  await openRoom();

  await act(signOut);

  expect(leave).toHaveBeenCalledWith({ roomId: ROOM_ID });
});

test('the next account does not enter the room of the previous one', async () => {
  mockRoute(authRoutes.signOut);
  const { join } = await openRoom();
  await act(signOut);

  await act(() => startSession({ token: 'next', account: buildAccount() }));

  expect(await screen.findByText('Live now')).toBeOnTheScreen();
  expect(join).toHaveBeenCalledTimes(1);
});

test('an unmounted app does not end the room of its host', async () => {
  const leave = mockCommand(roomCommands.leave);
  await openRoom(buildSnapshot({ speakers: [account.profile] }));

  screen.unmount();

  expect(leave).not.toHaveBeenCalled();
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
