import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { withRoomAudio } from '../plugins/withRoomAudio';
import type { Environment } from './Environment';
import { DEFAULT_USAGE_DESCRIPTIONS, NATIVE_LOCALES } from './usageDescriptions';

const LAUNCH_BACKGROUND_COLOR = '#140e0b';

/** Libraries and Expo's template declare these, and the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
].map(name => `android.permission.${name}`);

function getIconPath(name: string): string {
  return path.join(__dirname, '../assets/icons', `${name}.png`);
}

export function createExpoConfig(environment: Environment): ExpoConfig {
  const { name, slug, applicationId, passkeyHost, allowsCleartextTraffic } = environment;

  return withRoomAudio({
    name,
    slug,
    scheme: 'diwan',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getIconPath('icon'),
    locales: NATIVE_LOCALES,
    ios: {
      bundleIdentifier: applicationId,
      associatedDomains: passkeyHost ? [`webcredentials:${passkeyHost}`] : undefined,
      infoPlist: {
        ...DEFAULT_USAGE_DESCRIPTIONS,
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsCleartextTraffic },
      },
    },
    android: {
      package: applicationId,
      allowBackup: false,
      // Sheets and the room handle the back button through BackHandler.
      predictiveBackGestureEnabled: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: getIconPath('adaptive-foreground'),
        backgroundImage: getIconPath('adaptive-background'),
        monochromeImage: getIconPath('adaptive-monochrome'),
      },
    },
    plugins: [
      '@config-plugins/react-native-webrtc',
      // The room has its own foreground service.
      ['expo-audio', { enableBackgroundPlayback: false }],
      [
        'expo-build-properties',
        {
          android: {
            usesCleartextTraffic: allowsCleartextTraffic,
            // Compressed native libraries make a smaller download.
            useLegacyPackaging: true,
          },
        },
      ],
      ['expo-camera', { barcodeScannerEnabled: false }],
      ['expo-dev-client', { addGeneratedScheme: allowsCleartextTraffic }],
      // The system picker needs no access to the photo library.
      ['expo-image-picker', { photosPermission: false }],
      // supportsRTL and forcesRTL stay unset: on iOS they overwrite I18nManager at each start.
      'expo-localization',
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      // Its extraction rules also keep the app's data out of a device-to-device transfer.
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: getIconPath('splash'), imageWidth: 160, backgroundColor: LAUNCH_BACKGROUND_COLOR },
      ],
    ],
  });
}
