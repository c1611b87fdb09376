import { createFakePlatform } from '../../../test/app/fakes';
import { initializeI18n } from '../../locale';
import { setPlatform } from '../../platform';
import {
  restoreRoomAudio,
  selectAudioRoute,
  setRecordingActive,
  startRoomAudio,
  stopRoomAudio,
  updateRoomAudio,
} from './roomAudio';
import { useRoomAudioStore } from './roomAudioStore';

const SPEAKING = { isSeated: true, isMicrophoneOpen: true };
const MUTED = { isSeated: true, isMicrophoneOpen: false };
const LISTENING = { isSeated: false, isMicrophoneOpen: false };

let platform, audioSession, handlers;

/** The fakes resolve in microtasks, which all run before the next macrotask. */
const flushPromises = () => new Promise(setImmediate);
const getNotification = () => audioSession.showNotification.mock.lastCall[0];

async function enterRoom(...states) {
  startRoomAudio(handlers);
  states.forEach(updateRoomAudio);
  await flushPromises();
}

async function emitEvent(event) {
  audioSession.emit(event);
  await flushPromises();
}

beforeAll(() => initializeI18n('en'));
beforeEach(() => {
  platform = createFakePlatform();
  audioSession = platform.audioSession;
  handlers = {
    onMuteRequest: jest.fn(),
    onLeaveRequest: jest.fn(),
    onInterruptionChange: jest.fn(),
  };
  setPlatform(platform);
});
afterEach(async () => {
  stopRoomAudio();
  await flushPromises();
  useRoomAudioStore.setState(useRoomAudioStore.getInitialState());
});

test('a room starts on the loudspeaker', async () => {
  await enterRoom();

  expect(audioSession.selectRoute).toHaveBeenLastCalledWith('speaker');
});

test('a listener is asked only for notifications', async () => {
  await enterRoom(LISTENING);

  expect(platform.permissions.request.mock.calls).toEqual([['notifications']]);
});

test('a refused notification permission is not requested in the next room', async () => {
  platform.permissions.request.mockResolvedValue('denied');
  await enterRoom();
  stopRoomAudio();

  await enterRoom();

  expect(platform.permissions.request).toHaveBeenCalledTimes(1);
});

test.each([
  ['a listener', [LISTENING], false],
  ['a speaker who has not unmuted', [MUTED], false],
  ['an unmuted speaker', [SPEAKING], true],
  ['a speaker who muted again', [SPEAKING, MUTED], true],
  ['a speaker who stepped down', [SPEAKING, LISTENING], false],
])('the service of %s has the right microphone access', async (_name, states, usesMicrophone) => {
  await enterRoom(...states);

  expect(getNotification().usesMicrophone).toBe(usesMicrophone);
});

test.each([
  [SPEAKING, 'Mute'],
  [MUTED, null],
])('the notification for %j has the mute action %s', async (state, muteLabel) => {
  await enterRoom(state);

  expect(getNotification().muteLabel).toBe(muteLabel);
});

test.each([
  ['muteRequested', 'onMuteRequest'],
  ['interruptionBegan', 'onMuteRequest'],
  ['leaveRequested', 'onLeaveRequest'],
])('%s calls %s', async (event, handlerName) => {
  await enterRoom(SPEAKING);

  await emitEvent(event);

  expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
});

test('a phone call keeps the seat and is reported from start to end', async () => {
  await enterRoom(SPEAKING);

  await emitEvent('interruptionBegan');
  await emitEvent('interruptionEnded');

  expect(handlers.onInterruptionChange.mock.calls).toEqual([[true], [false]]);
  expect(handlers.onLeaveRequest).not.toHaveBeenCalled();
});

test('the session is left alone during a phone call', async () => {
  await enterRoom(SPEAKING);
  await emitEvent('interruptionBegan');
  audioSession.activate.mockClear();

  await emitEvent('sessionChanged');

  expect(audioSession.activate).not.toHaveBeenCalled();
});

test('the selected route returns after a phone call', async () => {
  await enterRoom();
  await selectAudioRoute('earpiece');
  await emitEvent('interruptionBegan');
  audioSession.selectRoute.mockClear();

  await emitEvent('interruptionEnded');

  expect(audioSession.selectRoute.mock.calls).toEqual([['earpiece']]);
});

test('a headset takes over when it connects', async () => {
  await enterRoom();
  audioSession.activate.mockResolvedValue(['speaker', 'earpiece', 'bluetooth']);

  await emitEvent('sessionChanged');

  expect(audioSession.selectRoute).toHaveBeenLastCalledWith('bluetooth');
});

test('a refused activation is repeated by the next sync', async () => {
  audioSession.activate.mockRejectedValue(new Error('Session is busy'));
  await enterRoom();
  audioSession.activate.mockResolvedValue(['speaker']);

  restoreRoomAudio();
  await flushPromises();

  expect(audioSession.selectRoute).toHaveBeenCalledWith('speaker');
});

test('a refused notification does not keep the audio on the earpiece', async () => {
  audioSession.showNotification.mockRejectedValue(new Error('App is in background'));

  await enterRoom();

  expect(audioSession.selectRoute).toHaveBeenCalledWith('speaker');
});

test('leaving releases the session', async () => {
  await enterRoom();

  stopRoomAudio();
  await flushPromises();

  expect(audioSession.deactivate).toHaveBeenCalledTimes(1);
});

test('moving straight to another room keeps the session', async () => {
  await enterRoom();

  stopRoomAudio();
  await enterRoom();

  expect(audioSession.deactivate).not.toHaveBeenCalled();
});

test('restoring outside a room activates nothing', async () => {
  restoreRoomAudio();
  await flushPromises();

  expect(audioSession.activate).not.toHaveBeenCalled();
});

test('a voice message mutes a speaker', async () => {
  await enterRoom(SPEAKING);

  await setRecordingActive(true);

  expect(handlers.onMuteRequest).toHaveBeenCalledTimes(1);
});

test('a voice message in a room keeps the session of the room', async () => {
  await enterRoom();

  await setRecordingActive(true);
  await setRecordingActive(false);

  expect(audioSession.setRecordingAllowed).not.toHaveBeenCalled();
});

test('a voice message outside a room allows recording until it ends', async () => {
  await setRecordingActive(true);
  await setRecordingActive(false);

  expect(audioSession.setRecordingAllowed.mock.calls).toEqual([[true], [false]]);
});
