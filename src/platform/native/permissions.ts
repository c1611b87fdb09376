import { Linking } from 'react-native';

import { Camera } from 'expo-camera';
import { requestForegroundPermissionsAsync } from 'expo-location';

import type { Permissions } from '../permissions';

export function createPermissions(): Permissions {
  return {
    async request(kind) {
      const requestPermission =
        kind === 'location'
          ? requestForegroundPermissionsAsync
          : kind === 'camera'
            ? Camera.requestCameraPermissionsAsync
            : Camera.requestMicrophonePermissionsAsync;
      const { granted, canAskAgain } = await requestPermission();
      if (granted) return 'granted';
      return canAskAgain ? 'denied' : 'blocked';
    },
    openSettings: () => Linking.openSettings(),
  };
}
