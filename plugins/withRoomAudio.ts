import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const SERVICE_NAME = 'expo.modules.roomaudio.RoomAudioService';

const ANDROID_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MICROPHONE',
  'POST_NOTIFICATIONS',
  'BLUETOOTH_CONNECT',
].map(name => `android.permission.${name}`);

const withForegroundService: ConfigPlugin = config =>
  withAndroidManifest(config, manifestConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      service => service.$['android:name'] !== SERVICE_NAME,
    );
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:exported': 'false',
      'android:foregroundServiceType': 'mediaPlayback|microphone',
      // Only a service that outlives its task receives onTaskRemoved.
      'android:stopWithTask': 'false',
    } as const;
    application.service = [...otherServices, { $: attributes }];
    return manifestConfig;
  });

const withBackgroundAudio: ConfigPlugin = config =>
  withInfoPlist(config, plistConfig => {
    plistConfig.modResults.UIBackgroundModes = ['audio'];
    return plistConfig;
  });

/** Declares what `modules/room-audio` needs to keep a room playing in the background. */
export const withRoomAudio: ConfigPlugin = config =>
  withBackgroundAudio(
    withForegroundService(AndroidConfig.Permissions.withPermissions(config, ANDROID_PERMISSIONS)),
  );
