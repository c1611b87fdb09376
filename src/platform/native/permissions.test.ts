import { PermissionsAndroid, Platform } from 'react-native';

import { Camera } from 'expo-camera';

import { createPermissions } from './permissions';

jest.mock('expo-camera', () => ({
  Camera: {
    getMicrophonePermissionsAsync: jest.fn(async () => ({ granted: false })),
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestMicrophonePermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
  },
}));
jest.mock('expo-location', () => ({}));

const requestOnAndroid = jest.spyOn(PermissionsAndroid, 'request');
const apiLevel = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the response %j means %s', async (response, expected) => {
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue(response);

  expect(await createPermissions().request('microphone')).toBe(expected);
});

test.each([
  ['bluetooth', 31],
  ['notifications', 33],
])('%s needs a permission only on Android from API level %i', async (kind, minimumApiLevel) => {
  requestOnAndroid.mockResolvedValue('never_ask_again');
  apiLevel.mockReturnValue(minimumApiLevel);

  expect(await createPermissions().request(kind)).toBe(
    Platform.OS === 'android' ? 'blocked' : 'granted',
  );
});

test.each([
  ['bluetooth', 30],
  ['notifications', 32],
])('%s is granted at API level %i', async (kind, level) => {
  requestOnAndroid.mockResolvedValue('never_ask_again');
  apiLevel.mockReturnValue(level);

  expect(await createPermissions().request(kind)).toBe('granted');
});

test('a granted permission is not requested again', async () => {
  Camera.getMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: true });

  await createPermissions().request('microphone');

  expect(Camera.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
});

test('a request waits for the open dialog', async () => {
  Camera.requestMicrophonePermissionsAsync.mockReturnValue(new Promise(() => {}));
  const permissions = createPermissions();

  void permissions.request('microphone');
  void permissions.request('camera');
  await new Promise(setImmediate);

  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
