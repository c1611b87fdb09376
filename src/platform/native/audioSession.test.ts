import { AppRegistry, Platform } from 'react-native';

import { setAudioModeAsync } from 'expo-audio';

import RoomAudio from '../../../modules/room-audio';
import { createAudioSession } from './audioSession';

jest.mock('../../../modules/room-audio', () => ({
  __esModule: true,
  HEADLESS_TASK_NAME: 'RoomAudio',
  default: {
    activate: jest.fn(async () => ['speaker']),
    deactivate: jest.fn(),
    showNotification: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

const isAndroid = Platform.OS === 'android';
const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation(() => {});

beforeEach(() => jest.clearAllMocks());

test('registers the headless task on Android only', () => {
  createAudioSession();

  expect(registerHeadlessTask.mock.calls.map(([name]) => name)).toEqual(
    isAndroid ? ['RoomAudio'] : [],
  );
});

test('configures expo-audio before the session, which it would overwrite', async () => {
  await createAudioSession().activate();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
  );
  expect(setAudioModeAsync.mock.invocationCallOrder[0]).toBeLessThan(
    RoomAudio.activate.mock.invocationCallOrder[0],
  );
});

test('configures expo-audio once per room', async () => {
  const audioSession = createAudioSession();

  await audioSession.activate();
  await audioSession.activate();
  await audioSession.deactivate();
  await audioSession.activate();

  expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
});

test('shows the notification on Android only', async () => {
  await createAudioSession().showNotification({ title: 'Title' });

  expect(RoomAudio.showNotification).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('changes the mode for a recording on iOS only', async () => {
  await createAudioSession().setRecordingAllowed(true);

  expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual(
    isAndroid ? [] : [true],
  );
});

test('forwards the type of a native event', () => {
  const listener = jest.fn();
  createAudioSession().subscribe(listener);

  RoomAudio.addListener.mock.lastCall[1]({ type: 'interruptionBegan' });

  expect(listener).toHaveBeenCalledWith('interruptionBegan');
});
