import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';

import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import pLimit from 'p-limit';

import type { PermissionKind, Permissions, PermissionStatus } from '../permissions';

const ANDROID_STATUSES = {
  granted: 'granted',
  denied: 'denied',
  never_ask_again: 'blocked',
} as const;

type ExpoPermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/** Checks first: on Android, even the request for a granted permission pauses the activity. */
async function requestThroughExpo(
  check: ExpoPermissionCall,
  request: ExpoPermissionCall,
): Promise<PermissionStatus> {
  if ((await check()).granted) return 'granted';
  const { granted, canAskAgain } = await request();
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Below `minimumApiLevel`, and on iOS, the capability needs no runtime permission. */
async function requestOnAndroid(
  permission: Permission,
  minimumApiLevel: number,
): Promise<PermissionStatus> {
  if (Platform.OS !== 'android' || Platform.Version < minimumApiLevel) return 'granted';
  return ANDROID_STATUSES[await PermissionsAndroid.request(permission)];
}

const PERMISSION_REQUESTS: Record<PermissionKind, () => Promise<PermissionStatus>> = {
  microphone: () =>
    requestThroughExpo(
      Camera.getMicrophonePermissionsAsync,
      Camera.requestMicrophonePermissionsAsync,
    ),
  camera: () =>
    requestThroughExpo(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  location: () =>
    requestThroughExpo(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  bluetooth: () => requestOnAndroid('android.permission.BLUETOOTH_CONNECT', 31),
  notifications: () => requestOnAndroid('android.permission.POST_NOTIFICATIONS', 33),
};

export function createPermissions(): Permissions {
  // Android refuses a request that arrives while another one's dialog is open.
  const runInOrder = pLimit(1);
  return {
    request: kind => runInOrder(PERMISSION_REQUESTS[kind]),
    openSettings: () => Linking.openSettings(),
  };
}
